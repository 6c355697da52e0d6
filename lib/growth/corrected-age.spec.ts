import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { correctionEnd, suggestionsFrom } from '@/domain/age';
import { addDays, localInstantOf } from '@/domain/calendar';
import { measurementOf } from '@/domain/growth/measurements';
import { METRIC } from '@/domain/units';
import { anyDate, inEveryZone, SEEDED } from '@/e2e/support/dates';
import { formatBabyAge, formatBabyAgeToday, formatCorrectedAge } from '@/lib/family/ages';
import { describeMeasurement, isCharted, mayNeedDueDate, type ChartedBaby } from './describe';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

const boy = (dueDate) =>
  ({ name: 'Leo', sex: 'boy', born: true, birthDate: '2025-03-01', dueDate }) as ChartedBaby;
const early = boy('2025-04-26');

function weighed(baby, date, kg) {
  const record = { type: 'weight', kg, time: localInstantOf(date, 10).toISOString() } as never;
  return [{ baby, measure: 'weight', units: METRIC }, measurementOf(record, baby)] as const;
}

inEveryZone(() => {
  test.each([
    ['2025-04-26', '2025-03-15', 2, { age: '14d (34 weeks of pregnancy)', rank: 'no percentile' }],
    ['2025-04-26', '2025-04-26', 3.346, { age: '1m 25d (0d corrected)', rank: 'P50' }],
    ['2025-04-26', '2025-07-25', 6.4, { age: '4m 24d (2m 29d corrected)', rank: 'P53' }],
    ['2025-03-22', '2025-05-30', 6.4, { age: '2m 29d', rank: 'P53' }],
    ['2025-04-26', '2027-04-26', 12, { age: '2y 1m 25d' }],
  ])('a boy born on 2025-03-01 and due on %s, weighed on %s', (dueDate, date, kg, words) =>
    expect(describeMeasurement(...weighed(boy(dueDate), date, kg))).toMatchObject(words),
  );
});

test.each([
  ['37 weeks', '2025-03-22', null],
  ['36 weeks 6 days', '2025-03-23', '2027-03-23'],
  ['32 weeks', '2025-04-26', '2027-04-26'],
  ['31 weeks 6 days', '2025-04-27', '2028-04-27'],
])('after a birth at %s, due on %s, the correction ends on %s', (_, dueDate, end) =>
  expect(correctionEnd(boy(dueDate))).toBe(end),
);

test('only a baby under every curve, and without a due date, is asked for one', () => {
  expect(mayNeedDueDate(...weighed(boy(null), '2025-03-15', 2))).toBe(true);
  expect(mayNeedDueDate(...weighed(boy(null), '2025-03-15', 3.7))).toBe(false);
  expect(mayNeedDueDate(...weighed(boy('2025-03-02'), '2025-03-15', 2))).toBe(false);
});

test("an early baby is offered a newborn's firsts until the due date, and then those of the corrected age", () => {
  expect(suggestionsFrom(early, '2025-04-10')).toBe('2025-04-10');
  expect(suggestionsFrom(early, '2025-07-25')).toBe('2025-04-26');
  expect(suggestionsFrom(early, '2025-01-10')).toBe('2025-03-01');
});

test('however long overdue, an expected baby has no age, no curves and no firsts of a newborn', () => {
  fc.assert(
    fc.property(anyDate, fc.nat(400), (dueDate, daysOver) => {
      const baby = { ...early, born: false, birthDate: dueDate, dueDate };
      const today = addDays(dueDate, daysOver);
      const week = `pregnancy week ${40 + Math.ceil(daysOver / 7)}`;
      expect([formatBabyAge(baby, today), formatBabyAgeToday(baby, today)]).toEqual([week, week]);
      expect([formatCorrectedAge(baby, today), isCharted(baby)]).toEqual([null, false]);
      expect(suggestionsFrom(baby, today) > today).toBe(true);
    }),
    SEEDED,
  );
});
