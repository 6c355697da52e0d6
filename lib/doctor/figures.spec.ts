import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { readingOf } from '@/domain/care/comparison';
import { totalsOf } from '@/domain/care/totals';
import { METRIC, toStored, UNIT_CHOICES, type Unit, type Units } from '@/domain/units';
import { formula, IMPERIAL, sheetOf, summaryWith } from '@/e2e/support/doctor';
import { describeDifference, describeReading, describeRecord, describeTotals } from '@/lib/care/describe';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

const NOON = '2024-03-01T12:00';
const totalsLine = (records, units) => describeTotals(totalsOf(records, units), units);
const change = (later, earlier, units) => describeDifference(readingOf(later), readingOf(earlier), units);
const jaundice = (...sites) => ({
  type: 'jaundice' as const,
  time: NOON,
  forehead: sites[0],
  chest: sites[1],
  cheek: sites[2],
});

// The stored values are those that release 0.1.1 made of what was typed.
describe('in other units', () => {
  it.each([
    [6, formula(NOON, 118), '24 fl oz', 'formula'],
    [8, formula(NOON, 89), '24 fl oz', 'formula'],
    [6, { type: 'pump', time: NOON, leftMl: 59, rightMl: 44 }, '21 fl oz', 'pumped'],
  ])('%d of %j total %s', async (count, record, total, kind) => {
    const records = Array(count).fill(record);
    expect(totalsLine(records, IMPERIAL)).toBe(`${total} ${kind}`);
    expect((await summaryWith(records, IMPERIAL)).tables['Daily totals'][1]).toContain(`| ${total}`);
  });

  it('jaundice of 220 µmol/L at each site is 220, and 200 is then down 20', () => {
    const [first, second] = [jaundice(12.87, 12.87, 12.87), jaundice(11.7, 11.7, 11.7)];
    expect(describeRecord(first as never, IMPERIAL)).toBe('220 µmol/L average');
    expect(change(second, first, IMPERIAL)).toBe('down 20 µmol/L');
  });

  it('heights a quarter of an inch apart are each up 0.25', () => {
    const heights = [56.52, 57.15, 57.79, 58.42].map((cm) => ({ type: 'height', cm }));
    const changes = heights.slice(1).map((height, index) => change(height, heights[index], IMPERIAL));
    expect(changes).toEqual(Array(3).fill('up 0.25 in'));
  });
});

it('an average day leaves out the days on which nothing of that kind was logged', async () => {
  const diaper = (time, dirty) => ({ type: 'diaper', time, kind: 'cloth', wet: true, dirty });
  const { tables } = await summaryWith([
    ...Array(8).fill(formula(NOON, 100)),
    diaper('2024-03-02T12:00', false),
    diaper('2024-03-03T12:00', true),
  ]);
  expect(tables['Daily totals']).toEqual([
    'Date | Feeds | Formula | Diapers | Wet | Dirty',
    'Average day | 8 | 800 ml | 1 | 1 | 0.5',
    '1 Mar 2024 | 8 | 800 ml | – | – | –',
    '2 Mar 2024 | – | – | 1 | 1 | 0',
    '3 Mar 2024 | – | – | 1 | 1 | 1',
  ]);
});

// These read the printed text back and redo the sums on paper, in whole thousandths.
const numbersIn = (text) => (text.match(/\d+(?:\.\d+)?/g) ?? []).map((digits) => Math.round(digits * 1000));
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const meanTo = (step, numbers) => Math.round(sum(numbers) / numbers.length / step) * step;

/** Pounds count as 16 ounces, and hours as 60 minutes. */
function amountIn(text) {
  const sized = [...text.matchAll(/([\d.]+) ?(lb|h\b)?/g)];
  return sum(sized.map(([, digits, unit]) => numbersIn(digits)[0] * ({ lb: 16, h: 60 }[unit] ?? 1)));
}

function columnsOf([head, ...lines]) {
  const cells = lines.map((line) => line.split(' | '));
  return Object.fromEntries(head.split(' | ').map((name, index) => [name, cells.map((row) => row[index])]));
}

/** Typed in either of the measure's units, since caregivers choose their own. */
const stored = (measure, min, max) =>
  fc
    .tuple(
      fc.constantFrom<Unit>(...UNIT_CHOICES[measure]),
      fc.integer({ min: min * 100, max: max * 100 }),
      fc.constantFrom(1, 4, 10, 100),
    )
    .map(([unit, hundredths, steps]) => {
      const perUnit = toStored(1000, unit) / 1000;
      const typed = Math.round((hundredths / 100 / perUnit) * steps) / steps;
      return toStored(unit === 'ml' ? Math.round(typed) : typed, unit);
    });

const time = fc.integer({ min: 1, max: 5 }).map((day) => `2024-03-0${day}T12:00`);
const of = (type, fields) => fc.record({ type: fc.constant(type), time, ...fields });
const ml = stored('volume', 30, 380);
const site = stored('bilirubin', 1, 29);
const READINGS = [
  of('weight', { kg: stored('weight', 2, 14) }),
  of('height', { cm: stored('length', 45, 90) }),
  of('head', { cm: stored('length', 30, 50) }),
  of('jaundice', { forehead: site, chest: site, cheek: site }),
];

describe.each<[string, Units]>([
  ['metric', METRIC],
  ['other', IMPERIAL],
])('in %s units, the rows as shown', (_, units) => {
  it('add up to the totals and averages of the screens, the PDF and the spreadsheet', async () => {
    const seconds = fc.integer({ min: 60, max: 1800 });
    const anyRecord = fc.oneof(
      of('formula', { ml }),
      of('pump', { leftMl: ml, rightMl: ml }),
      of('breast', { leftSec: seconds, rightSec: seconds }),
    );
    const anyLog = fc.array(anyRecord, { minLength: 20, maxLength: 50, size: 'max' });
    const check = async (records) => {
      const table = columnsOf((await summaryWith(records, units)).tables['Daily totals']);
      const { rows } = await sheetOf(records, { units });
      const days = [...new Set(records.map((record) => record.time))].sort() as string[];

      for (const [type, column, entry] of [
        ['formula', 'Formula', 'Formula'],
        ['pump', 'Pumped', 'Pumping'],
      ]) {
        const [average, ...printed] = table[column];
        const logged = days.flatMap((day, index) => {
          const own = records.filter((record) => record.time === day && record.type === type);
          const total = sum(own.map((record) => amountIn(describeRecord(record, units))));
          const cells = rows
            .filter((row) => day.startsWith(row.Date))
            .flatMap((row) => Object.entries(row).filter(([heading]) => heading.startsWith(entry)));
          expect(amountIn(totalsLine(own, units))).toBe(total);
          expect(amountIn(printed[index])).toBe(total);
          expect(sum(cells.map(([, cell]) => amountIn(cell)))).toBe(total);
          return own.length > 0 ? [total] : [];
        });
        const mean = sum(logged) / logged.length;
        const inOunces = mean % 250 === 0 ? mean : meanTo(100, logged);
        expect(amountIn(average)).toBe(units.volume === 'ml' ? meanTo(1000, logged) : inOunces);
      }
      for (const [column, step] of [
        ['Breast', 1000],
        ['Feeds', 100],
      ] as const) {
        const [average, ...printed] = table[column].filter((cell) => cell !== '–').map(amountIn);
        expect(average).toBe(meanTo(step, printed));
      }
    };
    await fc.assert(fc.asyncProperty(anyLog, check), { seed: 13, numRuns: 40 });
  });

  it('differ by what the result card says', () => {
    const anyPair = fc.oneof(...READINGS.map((reading) => fc.tuple(reading, reading)));
    fc.assert(
      fc.property(anyPair, (pair) => {
        const [earlier, later] = pair.map((record) => amountIn(describeRecord(record, units)));
        const said = change(pair[1], pair[0], units);
        expect(amountIn(describeReading(readingOf(pair[1]), units))).toBe(later);
        expect(amountIn(said) * (said.startsWith('down') ? -1 : 1)).toBe(later - earlier);
      }),
      { seed: 13, numRuns: 2000 },
    );
  });

  it('are the readings of both exports, where jaundice is the mean of the sites beside it', async () => {
    const records = fc.sample(fc.oneof(...READINGS), { seed: 13, numRuns: 400 });
    const table = (await summaryWith(records, units)).tables.Jaundice.slice(1);
    const lines = table.map((line) => line.split(' | ').slice(3));
    for (const row of (await sheetOf(records, { units })).rows) {
      const cells = Object.entries(row).filter(([heading]) => heading.startsWith(row.Entry));
      const [heading, cell] = cells.at(-1);
      expect(Math.round(Number(cell) * (heading.endsWith('(lb)') ? 16_000 : 1000))).toBe(
        amountIn(row.Details),
      );
      if (row.Entry === 'Jaundice') lines.push(cells.map(([, site]) => site));
    }
    expect(lines.length).toBeGreaterThan(100);
    for (const line of lines) {
      const sites = line.map(amountIn);
      expect(sites.pop()).toBe(meanTo(units.bilirubin === 'mgdl' ? 100 : 1000, sites));
    }
  });
});
