import { parse } from 'exifr';
import { fittedWithin, PHOTO_FORMATS, type PhotoSize } from '@/domain/photos';
import type { ChosenImage } from './photo-picker';
import type { PreparedImage } from './photo-resizer';

// The browser's own canvas, since expo-image-manipulator's web build resamples in JavaScript and freezes the page.
async function encode(original: ImageBitmap, size: PhotoSize): Promise<PreparedImage['versions'][PhotoSize]> {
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

export async function prepareImage({ uri }: ChosenImage): Promise<PreparedImage> {
  const file = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  const original = await createImageBitmap(file);
  try {
    const versions = { full: await encode(original, 'full'), thumb: await encode(original, 'thumb') };
    // exifr rejects formats that carry no tags, such as GIF.
    const tags = await parse(file, { pick: ['DateTimeOriginal'], reviveValues: false }).catch(() => null);
    return { versions, exifTime: tags?.DateTimeOriginal };
  } finally {
    original.close();
  }
}
