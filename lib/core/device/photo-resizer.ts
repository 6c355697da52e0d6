import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { fittedWithin, PHOTO_FORMATS, type PhotoSize, type Dimensions } from '@/domain/photos';
import type { ChosenImage } from './photo-picker';

/** A chosen picture, upright and without its tags, as a JPEG in each size. */
export interface PreparedImage {
  versions: Record<PhotoSize, Dimensions & { bytes: Uint8Array<ArrayBuffer> }>;
  /** The original's `DateTimeOriginal` tag, if it had one. */
  exifTime: unknown;
}

async function encode(original: ImageRef, size: PhotoSize): Promise<PreparedImage['versions'][PhotoSize]> {
  const { longestSide, quality } = PHOTO_FORMATS[size];
  const context = ImageManipulator.manipulate(original).resize(fittedWithin(original, longestSide));
  const resized = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => resized.release());
  const saved = new File(uri);
  const bytes = await saved.bytes();
  saved.delete();
  return { bytes, width, height };
}

/** Null for a file that is no picture. It fails when the cache has no room for the resized one. */
export async function prepareImage({ uri, exif }: ChosenImage): Promise<PreparedImage | null> {
  // The decoded picture is measured, because the picker's figures may be zero or from before it was turned upright.
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync().catch(() => null);
  try {
    if (!original) return null;
    const versions = { full: await encode(original, 'full'), thumb: await encode(original, 'thumb') };
    return { versions, exifTime: exif?.DateTimeOriginal };
  } finally {
    // A decoded picture takes some 50 MB, which the garbage collector is slow to notice.
    original?.release();
    context.release();
  }
}
