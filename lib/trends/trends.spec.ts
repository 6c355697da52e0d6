import * as fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { addDays, localInstantOf, MINUTE_MS } from '@/domain/calendar';
import { periodOfDays, totalsOf } from '@/domain/care/totals';
import { datesFrom, trendDays } from '@/domain/trends/days';
import { roundLevels } from '@/domain/trends/drawing';
import { clockMinutes, rhythmOf } from '@/domain/trends/rhythm';
import { latestNight } from '@/domain/trends/sleep';
import { METRIC } from '@/domain/units';
import { inEveryZone, SEEDED } from '@/e2e/support/dates';
import { baby, formula, IMPERIAL, phoneWith, sheetOf, summaryWith } from '@/e2e/support/doctor';
import { describeTotals } from '@/lib/care/describe';
import { recordsIn } from '@/lib/care/queries';
import { formatDate } from '@/lib/kit/text/format';
import { formatFigure } from './series';
import { readTrends, trendsOf } from './trends';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

const instant = (time) => new Date(time).toISOString();
const sleep = (time, endTime) => ({ type: 'sleep', time: instant(time), endTime: instant(endTime) }) as never;

async function trendsWith(records, today = '2024-03-06', units = METRIC) {
  const store = await phoneWith(records);
  const stored = await store.read((db) => readTrends(db, baby.id, 7, today));
  const trends = trendsOf(stored, units);
  const charts = Object.fromEntries(
    trends.sections.flatMap((section) =>
      section.views.map(({ name, chart }) => [name ?? section.name, chart]),
    ),
  );
  return { ...trends, charts, store, stored };
}

const TWO_NIGHTS = [
  sleep('2024-03-04T18:30', '2024-03-05T01:00'),
  sleep('2024-03-05T01:30', '2024-03-05T07:30'),
  sleep('2024-03-05T09:30', '2024-03-05T10:15'),
  sleep('2024-03-05T13:15', '2024-03-05T15:00'),
  sleep('2024-03-05T19:30', '2024-03-06T03:00'),
  sleep('2024-03-06T03:20', '2024-03-06T06:20'),
];

it('splits a day’s sleep into night and naps by its start, and finds the time awake by day', async () => {
  const { charts } = await trendsWith(TWO_NIGHTS);
  expect(charts.total.wordsOn('2024-03-05')).toEqual(['Night 13 h 30 min', 'Naps 2 h 30 min']);
  expect(charts.longest.wordsOn('2024-03-05')).toEqual(['Longest stretch 7 h 30 min']);
  expect(charts.awake.wordsOn('2024-03-05')).toEqual(['Usual time awake 3 h']);
  expect(charts.awake.wordsOn('2024-03-06')).toEqual([]);
});

it.each([
  ['2024-03-05T12:00', 12.5, false],
  ['2024-03-05T19:10', 12.5, false],
  ['2024-03-06T03:10', 7.5, true],
  ['2024-03-06T08:00', 10.5, false],
])('at %s the latest night is %d hours', (now, hours, underWay) => {
  const logged = TWO_NIGHTS.filter(({ endTime }) => endTime <= instant(now));
  expect(latestNight(logged, Date.parse(now))).toEqual({ seconds: hours * 3600, underWay });
});

it('compares with the week before, without today and unlogged days, and shows only what was logged', async () => {
  const bottles = (day, count) => Array(count).fill(formula(`${day}T12:00`, 100));
  const { headlines, sections } = await trendsWith([
    ...bottles('2024-02-21', 20),
    ...bottles('2024-02-22', 9),
    ...bottles('2024-02-28', 8),
    ...bottles('2024-02-29', 7),
    ...bottles('2024-03-05', 6),
    ...bottles('2024-03-06', 1),
  ]);
  expect(headlines).toEqual([
    { name: 'sleepSeconds', average: null, change: null },
    { name: 'feeds', average: 6.5, change: -2 },
    { name: 'diapers', average: null, change: null },
  ]);
  expect(sections.map(({ name }) => name)).toEqual(['rhythm', 'feeds']);
});

it('averages every milk over the days with a bottle, so that they add up, and says how many those were', async () => {
  const bottle = (day, milk, ml) => ({ type: 'bottle', time: `2024-03-0${day}T09:00`, milk, ml });
  const { charts } = await trendsWith([
    ...[2, 3, 4].map((day) => bottle(day, 'breast', 400)),
    bottle(3, 'other', 100),
    bottle(4, 'other', 200),
    formula('2024-03-04T12:00', 120),
    { type: 'breast', time: '2024-03-05T09:00', leftSec: 600, rightSec: 0 },
  ]);
  expect(charts.bottles.legend.map(({ average }) => average)).toEqual([
    '40 ml a day on 3 days',
    '400 ml a day on 3 days',
    '100 ml a day on 3 days',
  ]);
});

describe('when the clock changes', () => {
  afterEach(() => void vi.unstubAllEnvs());

  it.each([
    ['2024-03-09T22:00-05:00', '2024-03-10T07:00-04:00', '2024-03-10', [0, 7], 23],
    ['2024-11-02T22:00-04:00', '2024-11-03T07:00-05:00', '2024-11-03', [0, 7], 25],
    ['2024-11-03T01:45-04:00', '2024-11-03T01:15-05:00', '2024-11-03', [1.75, 2.25], 25],
    ['2024-11-03T23:30-05:00', '2024-11-04T02:00-05:00', '2024-11-03', [23.5, 24], 25],
  ])('a sleep from %s to %s lies level with the clock', async (time, endTime, date, hours, length) => {
    vi.stubEnv('TZ', 'America/New_York');
    const [{ asleep }] = rhythmOf([sleep(time, endTime)], [date]);
    expect(asleep.map(({ from, to }) => [from / 60, to / 60])).toEqual([hours]);
    const { charts } = await trendsWith([sleep(time, endTime)], date);
    expect(charts.rhythm.wordsOn(date)[0]).toBe(`A day of ${length} hours`);
  });
});

it('an axis holds every value, in two to five levels', () => {
  const value = fc.double({ min: 0, max: 90_000, noNaN: true }).map((number) => Math.round(number * 10) / 10);
  fc.assert(
    fc.property(value, value, fc.constantFrom(1, 60, 3600), (one, other, unit) => {
      const levels = roundLevels(Math.min(one, other), Math.max(one, other), unit);
      expect([2, 3, 4, 5]).toContain(levels.length);
      expect(levels[0]).toBeLessThanOrEqual(Math.min(one, other));
      expect(levels.at(-1)).toBeGreaterThanOrEqual(Math.max(one, other));
    }),
    SEEDED,
  );
});

const amount = fc.integer({ min: 1, max: 400 });
const anyCare = fc.oneof(
  fc.record({ type: fc.constant('sleep'), seconds: fc.integer({ min: 20, max: 20 * 3600 }) }),
  fc.record({ type: fc.constant('breast'), leftSec: amount, rightSec: fc.nat(3000) }),
  fc.record({ type: fc.constant('formula'), ml: amount }),
  fc.record({ type: fc.constant('bottle'), ml: amount, milk: fc.constantFrom('breast', 'other') }),
  fc.record({ type: fc.constant('pump'), leftMl: amount, rightMl: fc.nat(200) }),
  fc.record({
    type: fc.constant('diaper'),
    kind: fc.constant('cloth'),
    wet: fc.boolean(),
    dirty: fc.boolean(),
  }),
);

/** A week and a day of care. Each of these weeks has a change of clocks in one of the zones. */
const anyWeek = fc
  .tuple(
    fc.constantFrom('2024-03-12', '2024-04-09', '2024-09-10', '2024-10-08', '2024-11-05'),
    fc.array(fc.tuple(fc.noBias(fc.nat(8 * 24 * 60 - 120)), anyCare), { minLength: 20, maxLength: 50 }),
    fc.constantFrom(METRIC, IMPERIAL),
  )
  .map(([today, entries, units]) => {
    const records = entries.map(([minute, { seconds, ...fields }]: [number, { seconds?: number }]) => {
      const time = localInstantOf(addDays(today, -7)).getTime() + minute * MINUTE_MS;
      return { ...fields, time: instant(time), endTime: seconds && instant(time + seconds * 1000) };
    });
    return { today, records, units, days: { first: addDays(today, -6), last: today } };
  });

const minutesIn = (text) =>
  [...text.matchAll(/(\d+) (h|min)/g)].reduce(
    (sum, [, count, unit]) => sum + count * (unit === 'h' ? 60 : 1),
    0,
  );

inEveryZone(() => {
  it('Trends, Home, the Timeline, the PDF and the spreadsheet agree', async () => {
    await fc.assert(
      fc.asyncProperty(anyWeek, async ({ today, records, units, days }) => {
        const { dates, headlines, charts, store, stored } = await trendsWith(records, today, units);
        const [head, ...lines] = (await summaryWith(records, units, { days })).tables['Daily totals'].map(
          (line) => line.split(' | '),
        );
        const printed = (row, column) =>
          lines.find(([label]) => label.startsWith(row))?.[head.indexOf(column)] ?? '–';
        const { rows } = await sheetOf(records, { units, days });

        for (const { date, totals } of trendDays(stored.records, dates, units)) {
          const onHome = totalsOf(
            await store.read((db) => recordsIn(db, baby.id, periodOfDays(date))),
            units,
          );
          expect(totals).toEqual(onHome);
          const words = ['count', 'breast', 'bottles', 'diapers', 'pumped'].flatMap(
            (view) => charts[view]?.wordsOn(date) ?? [],
          );
          const shown = (name) => words.find((line) => line.startsWith(name))?.slice(name.length + 1) ?? '–';
          const row = formatDate(date, 'short');
          for (const name of ['Feeds', 'Formula', 'Breast milk', 'Other milk', 'Wet', 'Dirty', 'Pumped'])
            if (head.includes(name)) expect(shown(name), name).toBe(printed(row, name));
            // The PDF leaves out a column of nothing but zeros.
            else expect(shown(name), name).toMatch(/^(–|0)( |$)/);
          expect(shown('At the breast')).toBe(printed(row, 'Breast'));
          expect(minutesIn(charts.total?.wordsOn(date).join() ?? '')).toBe(minutesIn(printed(row, 'Sleep')));
          const inTimeline = String(describeTotals(onHome, units)).replace(/\s/g, ' ');
          for (const name of ['Formula', 'Breast milk', 'Pumped', 'At the breast'])
            if (/^[^–]*[1-9]/.test(shown(name))) expect(inTimeline).toContain(shown(name));
          const inSheet = rows.filter((line) => line.Date === date && line.Entry === 'Diaper');
          expect(inSheet).toHaveLength(totals.diapers);
        }

        // The PDF gives no average of one day.
        fc.pre(lines[0][0] === 'Average day');
        const columns = { sleepSeconds: 'Sleep', feeds: 'Feeds', diapers: 'Diapers' };
        for (const { name, average } of headlines)
          expect(average === null ? '–' : formatFigure(name, average, units)).toBe(
            printed('Average', columns[name]),
          );
      }),
      { ...SEEDED, numRuns: 15 },
    );
  });

  it('the rhythm has every feed, and each sleep where it began and ended', () => {
    fc.assert(
      fc.property(anyWeek, ({ today, records }) => {
        const days = rhythmOf(records as never, datesFrom(addDays(today, -7), addDays(today, 1)));
        expect(days.flatMap(({ feeds }) => feeds)).toHaveLength(totalsOf(records as never, METRIC).feeds);
        const parts = days.flatMap(({ asleep }) => asleep);
        expect(parts.filter(({ from, to }) => from < 0 || to <= from || to > 24 * 60)).toEqual([]);
        for (const record of records.filter(({ endTime }) => endTime)) {
          const own = parts.filter((part) => part.sleep === record);
          const drawn = own.reduce((sum, { from, to }) => sum + to - from, 0);
          const [start, end] = [new Date(record.time), new Date(record.endTime)];
          const shift = Math.abs(start.getTimezoneOffset() - end.getTimezoneOffset());
          expect(own[0].from).toBe(clockMinutes(record.time));
          expect(Math.abs(drawn - (+end - +start) / MINUTE_MS)).toBeLessThan(shift + 0.001);
        }
      }),
      { ...SEEDED, numRuns: 50 },
    );
  });
});
