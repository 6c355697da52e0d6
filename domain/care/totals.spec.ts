import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { METRIC } from '../units';
import { jaundiceAverage } from './comparison';
import { diaperUse } from './diaper-use';
import { last24Hours, NO_TOTALS, periodOfDays, totalsByDay, totalsOf, wholeMinutes } from './totals';

afterEach(() => vi.unstubAllEnvs());

const HOUR = 3_600_000;
const iso = (ms) => new Date(ms).toISOString();
const hoursIn = ({ from, before }) => (Date.parse(before) - Date.parse(from)) / HOUR;

// A week in which Europe's and America's clocks both go back.
const anyRecord = fc
  .record({
    start: fc.integer({ min: Date.parse('2024-10-26'), max: Date.parse('2024-11-05') }),
    type: fc.constantFrom('breast', 'formula', 'sleep', 'diaper', 'pump', 'weight'),
    size: fc.integer({ min: 1, max: 400 }),
  })
  .map(({ start, type, size }) => ({
    type,
    time: iso(start),
    endTime: iso(start + size * 60_000),
    ...{ leftSec: size, rightSec: 7, ml: size, leftMl: size, rightMl: 3, wet: true, dirty: size > 200 },
  }));

test.each(['Europe/Berlin', 'America/New_York', 'Pacific/Kiritimati'])(
  'in %s each record counts once, on the day whose period holds its start',
  (zone) => {
    vi.stubEnv('TZ', zone);
    fc.assert(
      fc.property(fc.array(anyRecord, { maxLength: 60, size: 'max' }), (records) => {
        const days = totalsByDay(records, METRIC);
        for (const [day, totals] of days) {
          const { from, before } = periodOfDays(day);
          expect(totals).toEqual(
            totalsOf(
              records.filter(({ time }) => time >= from && time < before),
              METRIC,
            ),
          );
        }
        for (const name of Object.keys(NO_TOTALS)) {
          const summed = [...days.values()].reduce((sum, totals) => sum + totals[name], 0);
          expect(summed).toBe(totalsOf(records.slice().reverse(), METRIC)[name]);
        }
      }),
      { seed: 4 },
    );
  },
);

test('each type adds to its own totals, and seconds are summed before rounding', () => {
  const totals = totalsOf(
    [
      ...Array(3).fill({ type: 'breast', leftSec: 60, rightSec: 20 }),
      { type: 'formula', ml: 90 },
      { type: 'pump', leftMl: 30, rightMl: 45 },
      { type: 'sleep', time: '2024-03-05T22:00:00Z', endTime: '2024-03-06T06:00:00Z' },
      { type: 'diaper', wet: true, dirty: true },
      { type: 'diaper', wet: true, dirty: false },
      { type: 'stool' },
      { type: 'weight', kg: 4 },
    ],
    METRIC,
  );
  expect(totals).toEqual({
    feeds: 4,
    breastSeconds: 240,
    formula: 90,
    breastMilk: 0,
    otherMilk: 0,
    meals: 0,
    pumped: 75,
    sleepSeconds: 8 * 3600,
    diapers: 2,
    wetDiapers: 2,
    dirtyDiapers: 1,
    urines: 0,
    stools: 1,
  });
  expect(wholeMinutes(totals.breastSeconds)).toBe(4);
});

test('a day is the local one, of 23 to 25 hours, while the last 24 hours are always 24', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect([
    ...totalsByDay([{ type: 'formula', ml: 90, time: '2024-03-07T02:50:00Z' }], METRIC).keys(),
  ]).toEqual(['2024-03-06']);
  expect(hoursIn(periodOfDays('2024-03-10'))).toBe(23);
  expect(hoursIn(periodOfDays('2024-11-03'))).toBe(25);
  expect(hoursIn(last24Hours(Date.parse('2024-11-03T20:00:00Z')))).toBeCloseTo(24);
});

test('the jaundice average is rounded to a tenth, halves up', () => {
  expect(jaundiceAverage({ forehead: 10, chest: 12, cheek: 11 }, METRIC)).toBe(11);
  expect(jaundiceAverage({ forehead: 10, chest: 10, cheek: 11 }, METRIC)).toBe(10.3);
  expect(jaundiceAverage({ forehead: 1.15, chest: 1.15, cheek: 1.15 }, METRIC)).toBe(1.2);
});

test('the diaper average counts only the days on which a diaper was logged', () => {
  vi.stubEnv('TZ', 'UTC');
  const diapers = ['02-28', '02-29', '03-06', '03-06'].map((day) => ({ time: `2024-${day}T12:00:00Z` }));
  const use = (days) => diaperUse(diapers, days, '2024-03-06');
  expect([use(1), use(7), use(30)]).toEqual([
    { count: 2, perDay: 2 },
    { count: 3, perDay: 1.5 },
    { count: 4, perDay: 1.3 },
  ]);
});
