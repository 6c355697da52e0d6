import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFolder } from './photo-files';

function dataUrlOf(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function openPhotoFolder(storageId: string): PhotoFolder {
  const files = createStore(`photos-${storageId}`, 'files');
  const find = (key: string): Promise<Blob | undefined> => get<Blob>(key, files);

  async function read(key: string): Promise<Blob> {
    const blob = await find(key);
    if (!blob) throw new Error(`There is no photo file ${key}.`);
    return blob;
  }

  return {
    keys: () => keys<string>(files),
    has: async (key) => (await find(key)) !== undefined,
    async open(key) {
      const blob = await find(key);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, close: () => URL.revokeObjectURL(uri) };
    },
    measure: async (key) => createImageBitmap(await read(key)),
    read: async (key) => new Uint8Array(await (await read(key)).arrayBuffer()),
    readBase64: async (key) => (await dataUrlOf(await read(key))).replace(/^[^,]*,/, ''),
    formPart: read,
    write: (key, bytes) => set(key, new Blob([bytes], { type: 'image/jpeg' }), files),
    remove: (key) => del(key, files),
    erase: () => clear(files),
  };
}
