import { Readable } from 'node:stream';
import type { PhotoRow } from '../db/tables';

/** Bytes that are written but have no name yet, so that naming them is quick and cannot half fail. */
export interface Staged {
  keepAs(key: string): Promise<void>;
  /** Does nothing once they are kept. */
  discard(): Promise<void>;
}

export interface PhotoFile {
  size: number;
  read(): Readable;
}

/** Where the bytes of photos live. A key is `<family id>/<name>`. */
export interface PhotoStore {
  stage(bytes: Buffer): Promise<Staged>;
  find(key: string): Promise<PhotoFile | undefined>;
  /** Removes one file, or all of a family's if the key is its id. */
  remove(key: string): Promise<void>;
  /** Removes what a killed process staged. */
  sweep(): Promise<void>;
}

export function objectKeyOf({ family_id, id }: Pick<PhotoRow, 'family_id' | 'id'>): string {
  return `${family_id}/${id}`;
}

export function thumbnailKeyOf(photo: PhotoRow): string {
  return `${objectKeyOf(photo)}.thumb`;
}

export function fileOf(bytes: Buffer): PhotoFile {
  return { size: bytes.length, read: () => Readable.from(bytes) };
}

export function memoryStore(): PhotoStore {
  const files = new Map<string, Buffer>();
  return {
    stage: async (bytes) => ({ keepAs: async (key) => void files.set(key, bytes), discard: async () => {} }),
    async find(key) {
      const bytes = files.get(key);
      return bytes && fileOf(bytes);
    },
    async remove(key) {
      for (const name of files.keys()) if (name === key || name.startsWith(`${key}/`)) files.delete(name);
    },
    sweep: async () => {},
  };
}
