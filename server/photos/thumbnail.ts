import { buffer } from 'node:stream/consumers';
import { PHOTO_FORMATS } from '@/domain/photos';
import { Refusal } from '../errors';
import type { PhotoFile } from './store';

const { longestSide, quality } = PHOTO_FORMATS.thumb;
// A small file can claim a size that would fill the memory.
const MOST_PIXELS = 50_000_000;

export async function makeThumbnail(original: PhotoFile): Promise<Buffer> {
  // Loaded on first use, as an idle server has no need of its memory.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(await buffer(original.read()), { limitInputPixels: MOST_PIXELS, failOn: 'error' })
    .autoOrient()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer()
    .catch(() => {
      throw new Refusal('unsupported_type', 'This photo is damaged or too large to make a thumbnail of.');
    });
}
