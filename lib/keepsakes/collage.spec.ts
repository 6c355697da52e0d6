import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { collageOf } from './collage';

const UPRIGHT = { width: 1536, height: 2048 };
const LANDSCAPE = { width: 2048, height: 1536 };
const ROOM = { width: 884, height: 830 };
const GAP = 12;
const area = ({ width, height }) => width * height;

it('frames one usual photo whole', () => {
  const room = { width: 300, height: 240 };
  expect(collageOf([LANDSCAPE], room)).toMatchObject({ width: 300, height: 225 });
  expect(collageOf([UPRIGHT], room)).toMatchObject({ width: 180, height: 240 });
});

it('keeps any photos in their shapes, inside the room and a gap apart', () => {
  const side = fc.integer({ min: 1, max: 2048 });
  const photos = fc.array(fc.record({ width: side, height: side }), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  });
  const check = (given) => {
    const { width, height, tiles } = collageOf(given, ROOM, GAP);
    expect(Math.max(width - ROOM.width, height - ROOM.height)).toBeCloseTo(0);
    for (const [index, { photo, frame: a }] of tiles.entries()) {
      expect(a.width / a.height).toBeCloseTo(Math.min(Math.max(photo.width / photo.height, 2 / 3), 2));
      expect(Math.min(a.left, a.top, width - a.left - a.width, height - a.top - a.height)).toBeGreaterThan(
        -0.01,
      );
      expect(Math.min(a.width, a.height)).toBeGreaterThan(60);
      const distances = tiles
        .slice(0, index)
        .map(({ frame: b }) => Math.max(a.left - b.left - b.width, a.top - b.top - b.height));
      expect(Math.min(...distances)).toBeGreaterThan(GAP - 0.01);
    }
  };
  fc.assert(fc.property(photos, check), { seed: 1 });
});

it.each([3, 5, 8, 13, 20])(
  'fills the room with %i photos, and shows none much larger than the cover',
  (count) => {
    for (const kinds of [[UPRIGHT], [LANDSCAPE], [UPRIGHT, LANDSCAPE], [LANDSCAPE, UPRIGHT]]) {
      const collage = collageOf(
        Array.from({ length: count }, (_, index) => kinds[index % kinds.length]),
        ROOM,
        GAP,
      );
      const areas = collage.tiles.map(({ frame }) => area(frame));
      expect(area(collage) / area(ROOM)).toBeGreaterThan(0.6);
      expect(areas[0] / Math.max(...areas)).toBeGreaterThan(0.9);
    }
  },
);
