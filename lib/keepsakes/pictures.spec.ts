import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { PHOTO_FORMATS } from '@/domain/photos';
import { seededRandom } from '@/scripts/sample/random';
import { BOOK_ALLOWANCE, photosEach, photosWithin } from './pictures';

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

async function bookWith(count, shareOf = (_index) => 1) {
  const ids = Array.from({ length: count }, (_, index) => ({ id: String(index), share: shareOf(index) }));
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

it('spends less on a photo that is printed small', async () => {
  const { uris } = await bookWith(3, (index) => (index ? 0.1 : 1));
  expect(uris.get('2').length).toBeLessThan(uris.get('0').length / 4);
});

it('shows every photo of a usual book, and at least each cover of a very long one', () => {
  expect([50, 100, 2000].map((milestones) => photosEach(Array(milestones).fill(20)))).toEqual([20, 10, 1]);
});
