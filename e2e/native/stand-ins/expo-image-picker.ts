import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from './expo-file-system';

const cancelled = async (_options) => ({ canceled: true, assets: null });

export const launchCameraAsync = jest.fn(cancelled);
export const launchImageLibraryAsync = jest.fn(cancelled);
export const getPendingResultAsync = jest.fn(async () => null);
export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));

export const copies = new Directory(Paths.cache, 'ImagePicker');

/** What the picker answers when the user chooses these pictures: copies in the cache, with their tags. */
export function chosen(...pictures: { bytes: Uint8Array; exif?: object }[]) {
  copies.create({ idempotent: true });
  const assets = pictures.map(({ bytes, exif }) => {
    const copy = new File(copies, `${randomUUID()}.jpg`);
    copy.write(bytes);
    // The library may report no size.
    return { uri: copy.uri, width: 0, height: 0, exif };
  });
  return { canceled: false, assets };
}
