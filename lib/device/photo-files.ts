import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import type { PhotoFolder } from '../photos/folder';

export function openPhotoFolder(userId: string): PhotoFolder {
  const folder = new Directory(Paths.document, 'photos', userId);
  const fileAt = (key: string): File => new File(folder, key);
  return {
    keys: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    has: async (key) => fileAt(key).exists,
    async open(key) {
      const { exists, uri } = fileAt(key);
      return exists ? { uri, close() {} } : null;
    },
    measure: (key) => Image.getSize(fileAt(key).uri),
    readBase64: (key) => fileAt(key).base64(),
    // React Native streams a part of this shape from disk.
    formPart: async (key) => ({ uri: fileAt(key).uri, name: key, type: 'image/jpeg' }) as unknown as Blob,
    async write(key, bytes) {
      folder.create({ intermediates: true, idempotent: true });
      const partial = fileAt(`${key}.part`);
      partial.write(bytes);
      partial.moveSync(fileAt(key), { overwrite: true });
    },
    remove: async (key) => fileAt(key).delete(),
    async erase() {
      if (folder.exists) folder.delete();
    },
  };
}
