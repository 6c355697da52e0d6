import type { Dimensions, PhotoSize } from '@/domain/photos';

/** A chosen picture, upright and without its tags, as a JPEG in each size. */
export interface PreparedImage {
  versions: Record<PhotoSize, Dimensions & { bytes: Uint8Array<ArrayBuffer> }>;
  /** The original's `DateTimeOriginal` tag, if it had one. */
  exifTime: unknown;
}
