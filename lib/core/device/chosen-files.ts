import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ReadableFile } from '@/domain/archive/zip-reader';

function readable(name: string, file: File): ReadableFile {
  return {
    name,
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

/** Empty if the user closes the picker. Any type is offered, since mail and cloud apps label a CSV in many ways. */
export async function chooseFiles(): Promise<ReadableFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => readable(name, new File(uri)));
}

/** Removes the picker's copies. Files that were chosen can no longer be read. */
export async function eraseChosenFiles(): Promise<void> {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  if (folder.exists) folder.delete();
}
