import * as fc from 'fast-check';
import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { PHOTO_FORMATS } from '@/domain/photos';
import { seededRandom } from '@/scripts/sample/random';
import { frameFor } from './fit';
import { BOOK_ALLOWANCE, photosWithin } from './pictures';

const dataUri = (bytes) => `data:image/jpeg;base64,${bytes.toString('base64')}`;
const opened = (uri) => sharp(Buffer.from(uri.split(',')[1], 'base64'));
const resized = async (image, side) =>
  dataUri(await image.resize(side, side, { fit: 'inside' }).jpeg({ quality: 75 }).toBuffer());

// Coloured grain, which compresses worse than a photo does.
const random = seededRandom(1);
const grain = Buffer.from(Array.from({ length: 400 * 300 * 3 }, () => random.whole(0, 255)));
const picture = () => sharp(grain, { raw: { width: 400, height: 300, channels: 3 } });
const stored = {
  full: await resized(picture(), PHOTO_FORMATS.full.longestSide),
  thumb: await resized(picture(), PHOTO_FORMATS.thumb.longestSide),
};

async function bookWith(count) {
  const ids = Array.from({ length: count }, (_, index) => String(index));
  const source = {
    read: vi.fn(async (id, size) => (id === '1' ? null : stored[size])),
    shrink: (uri, side) => resized(opened(uri), side),
  };
  const uris = await photosWithin(source, ids, BOOK_ALLOWANCE, () => {});
  return { uris, sizesRead: new Set(source.read.mock.calls.map(([, size]) => size)) };
}

it('prints a few photos sharper than their thumbnails, and leaves out one that is missing', async () => {
  const { uris } = await bookWith(3);
  expect([...uris.keys()]).toEqual(['0', '2']);
  expect((await opened(uris.get('0')).metadata()).width).toBeGreaterThan(900);
});

it('fits 300 photos in the allowance without opening a full one', async () => {
  const { uris, sizesRead } = await bookWith(300);
  expect(uris.size).toBe(299);
  expect([...uris.values()].join('').length).toBeLessThanOrEqual(BOOK_ALLOWANCE);
  expect((await opened(uris.get('299')).metadata()).width).toBeGreaterThan(240);
  expect(sizesRead).toEqual(new Set(['thumb']));
});

it('frames usual photos whole, and any photo within the room', () => {
  const room = { width: 300, height: 240 };
  expect(frameFor({ width: 2048, height: 1536 }, room)).toEqual({ width: 300, height: 225 });
  expect(frameFor({ width: 1536, height: 2048 }, room)).toEqual({ width: 180, height: 240 });
  const side = fc.integer({ min: 1, max: 2048 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const frame = frameFor({ width, height }, room);
      return frame.width >= 160 && frame.width <= 300 && frame.height >= 160 && frame.height <= 240;
    }),
    { seed: 1 },
  );
});
