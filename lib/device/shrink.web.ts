import { fittedWithin, PHOTO_FORMATS } from '@/domain/photos';

export async function shrinkPicture(uri: string, longestSide: number): Promise<string> {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  const size = fittedWithin(original, longestSide);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, size.width, size.height);
  original.close();
  return canvas.toDataURL('image/jpeg', PHOTO_FORMATS.thumb.quality);
}
