import { expect, test } from 'vitest';
import { mendedFields } from './moments';

const when = ([date, time, end]) => ({
  start: { date, time, source: null },
  end: { time: end, source: null },
});

test.each([
  [
    'a date leaves unreadable times refused',
    ['03/06/2025', '13:00 am', '25:00'],
    ['2025-06-03', '13:00 am', '25:00'],
    ['date'],
  ],
  [
    'a date may bring readable times into the past',
    ['2025-06-03', '23:00', '23:30'],
    ['2025-06-02', '23:00', '23:30'],
    ['date', 'time', 'endTime'],
  ],
  ['a time leaves the date refused', ['03/06/2025', '13:00 am', ''], ['03/06/2025', '13:00', ''], ['time']],
  [
    'an end leaves the start refused',
    ['2025-06-03', '23:00', '25:00'],
    ['2025-06-03', '23:00', '25:0'],
    ['endTime'],
  ],
])('changing %s', (_, before, after, mended) =>
  expect(mendedFields(when(before), when(after))).toEqual(mended),
);
