import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayOfExifTime, fittedWithin, startsLikeImage } from './photos';

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [2048, 100, 2048, 100],
  [800, 600, 800, 600],
  [30_000, 2, 2048, 1],
])('%i × %i becomes %i × %i', (width, height, fittedWidth, fittedHeight) => {
  expect(fittedWithin({ width, height }, 2048)).toEqual({ width: fittedWidth, height: fittedHeight });
});

test('the longest side is the limit, or as it was if that is less', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const fitted = fittedWithin({ width, height }, 2048);
      expect(Math.max(fitted.width, fitted.height)).toBe(Math.min(2048, Math.max(width, height)));
    }),
    { seed: 1 },
  );
});

test.each([
  ['2024:05:04 23:30:00', '2024-05-04'],
  ['2024-05-04T00:05:00', '2024-05-04'],
  ['0000:00:00 00:00:00', null],
  ['    :  :     :  :  ', null],
  ['2023:02:29 10:00:00', null],
  ['1970:01:01 00:00:12', null],
  ['1980:01:04 09:00:00', null],
  ['2000:01:01 00:03:00', null],
  [undefined, null],
])('the EXIF time %j is the day %j', (time, day) => {
  expect(dayOfExifTime(time)).toBe(day);
});

test.each([
  ['\xff\xd8\xff\xe0', true],
  ['\x89PNG\r\n', true],
  ['RIFF\n\0\0\0WEBP', true],
  ['<!doctype html>', false],
  ['', false],
])('%j starts like a picture: %j', (start, isPicture) => {
  expect(startsLikeImage(Buffer.from(start, 'latin1'))).toBe(isPicture);
});
