import { Directory, Paths } from 'expo-file-system';

let users = 0;

/** The picker copies each original here, location tags included. Android's camera leaves two copies. */
export async function erasePickerCache(): Promise<void> {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  if (folder.exists) folder.delete();
}

/** Runs work that picks or reads originals. They are erased once no such work is left. */
export async function withPickerCache(work: () => Promise<void>): Promise<void> {
  users++;
  try {
    await work();
  } finally {
    if (--users === 0) await erasePickerCache().catch(console.error);
  }
}
