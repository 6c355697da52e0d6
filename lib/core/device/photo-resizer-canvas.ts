import { fittedWithin, PHOTO_FORMATS, type PhotoSize } from '@/domain/photos';
import type { PreparedImage } from './photo-resizer';

export type Versions = PreparedImage['versions'];

async function encode(original: ImageBitmap, size: PhotoSize): Promise<Versions[PhotoSize]> {
  const { longestSide, quality } = PHOTO_FORMATS[size];
  const { width, height } = fittedWithin(original, longestSide);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas.');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
}

/**
 * Null for a file that is no picture.
 * It uses the browser's own canvas, since expo-image-manipulator's web build resamples in JavaScript.
 */
export async function resizeOnCanvas(file: Blob): Promise<Versions | null> {
  const original = await createImageBitmap(file).catch(() => null);
  if (!original) return null;
  try {
    return { full: await encode(original, 'full'), thumb: await encode(original, 'thumb') };
  } finally {
    original.close();
  }
}
