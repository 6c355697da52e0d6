import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { Directory, File, Paths } from './expo-file-system';

let choice: Record<string, string | Uint8Array> | null = null;

/** What the user picks next, as contents by file name. Without it, they close the picker. */
export function chooseDocuments(files: Record<string, string | Uint8Array>) {
  choice = files;
}

// Like the library, it copies each file into the cache under a random name.
export const getDocumentAsync = jest.fn(async (_options) => {
  if (!choice) return { canceled: true, assets: null };
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const assets = Object.entries(choice).map(([name, content]) => {
    const copy = new File(folder, randomUUID() + path.extname(name));
    copy.write(content);
    return { name, uri: copy.uri, size: copy.size, lastModified: Date.now() };
  });
  choice = null;
  return { canceled: false, assets };
});
