import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import type { Dimensions } from '@/domain/photos';

export interface OpenedFile {
  uri: string;
  /** Call it once the picture is no longer shown. */
  close(): void;
}

/** One account's photo files. A key is relative, because iOS moves the app's folder on an update. */
export interface PhotoFolder {
  keys(): Promise<string[]>;
  has(key: string): Promise<boolean>;
  open(key: string): Promise<OpenedFile | null>;
  measure(key: string): Promise<Dimensions>;
  read(key: string): Promise<Uint8Array>;
  readBase64(key: string): Promise<string>;
  /** The file as this platform's FormData takes it. */
  formPart(key: string): Promise<Blob>;
  /** A file is there whole, or not at all. */
  write(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(key: string): Promise<void>;
  erase(): Promise<void>;
}

export function openPhotoFolder(storageId: string): PhotoFolder {
  const folder = new Directory(Paths.document, 'photos', storageId);
  const fileAt = (key: string): File => new File(folder, key);
  return {
    keys: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    has: async (key) => fileAt(key).exists,
    async open(key) {
      const { exists, uri } = fileAt(key);
      return exists ? { uri, close() {} } : null;
    },
    measure: (key) => Image.getSize(fileAt(key).uri),
    read: (key) => fileAt(key).bytes(),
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
