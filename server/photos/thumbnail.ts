import { buffer } from 'node:stream/consumers';
import { Refusal } from '../errors';
import type { PhotoFile } from './store';

const LONGEST_SIDE = 400;
// A small file can claim a size that would fill the memory.
const MOST_PIXELS = 50_000_000;

export async function makeThumbnail(original: PhotoFile): Promise<Buffer> {
  // Loaded on first use, as an idle server has no need of its memory.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(await buffer(original.read()), { limitInputPixels: MOST_PIXELS, failOn: 'error' })
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(() => {
      throw new Refusal('unsupported_type', 'This photo is damaged or too large to make a thumbnail of.');
    });
}
