import { fittedWithin, PHOTO_FORMATS, type PhotoSize } from '@/domain/photos';
import type { PreparedImage } from './photo-resizer';

export type Versions = PreparedImage['versions'];

function drawn(source: ImageBitmap | OffscreenCanvas, size: PhotoSize): OffscreenCanvas {
  const { width, height } = fittedWithin(source, PHOTO_FORMATS[size].longestSide);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas.');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

async function encode(canvas: OffscreenCanvas, size: PhotoSize): Promise<Versions[PhotoSize]> {
  const { width, height } = canvas;
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_FORMATS[size].quality });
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
    const full = drawn(original, 'full');
    return { full: await encode(full, 'full'), thumb: await encode(drawn(full, 'thumb'), 'thumb') };
  } finally {
    original.close();
  }
}
