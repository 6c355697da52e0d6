import type { Dimensions } from '@/domain/photos';

/** The picture at `uri` in another size, as a JPEG data URI. */
export async function redrawn(
  uri: string,
  resize: (size: Dimensions) => Dimensions,
  quality: number,
): Promise<string> {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = resize(original);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  original.close();
  return canvas.toDataURL('image/jpeg', quality);
}
