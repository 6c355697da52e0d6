import type { Dimensions, PhotoSize } from '@/domain/photos';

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
  readBase64(key: string): Promise<string>;
  /** The file as this platform's FormData takes it. */
  formPart(key: string): Promise<Blob>;
  /** A file is there whole, or not at all. */
  write(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(key: string): Promise<void>;
  erase(): Promise<void>;
}

export function keyOf(id: string, size: PhotoSize): string {
  return `${id}.${size}.jpg`;
}

export function idOfKey(key: string): string {
  return key.replace(/\..*/, '');
}
