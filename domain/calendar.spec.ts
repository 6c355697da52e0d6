import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyDate, inEveryZone, SEEDED } from '../e2e/support/dates';
import {
  addDays,
  addMonths,
  daysBetween,
  localDateOf,
  localInstantOf,
  partsOf,
  wholeMonthsBetween,
} from './calendar';

inEveryZone(() => {
  it.each([
    ['2024-01-31', 1, '2024-02-29'],
    ['2024-01-31', 2, '2024-03-31'],
    ['2024-01-31', 3, '2024-04-30'],
    ['2023-08-30', 6, '2024-02-29'],
    ['2024-02-29', 12, '2025-02-28'],
    ['2024-02-29', 48, '2028-02-29'],
  ])('%s plus %i months is %s', (birth, months, date) => {
    expect(addMonths(birth, months)).toBe(date);
  });

  it('counts back the days that it added', () => {
    fc.assert(
      fc.property(anyDate, fc.integer({ min: -4000, max: 4000 }), (date, days) => {
        expect(daysBetween(date, addDays(date, days))).toBe(days);
      }),
      SEEDED,
    );
  });

  it("keeps the day of the month, or takes the month's last", () => {
    fc.assert(
      fc.property(anyDate, fc.nat(120), (date, months) => {
        const [from, to] = [partsOf(date), partsOf(addMonths(date, months))];
        const isLastDay = partsOf(addDays(addMonths(date, months), 1)).day === 1;
        expect((to.year - from.year) * 12 + to.month - from.month).toBe(months);
        expect(to.day === from.day || (to.day < from.day && isLastDay)).toBe(true);
      }),
      SEEDED,
    );
  });

  it('completes a month on its day, and not the day before', () => {
    fc.assert(
      fc.property(anyDate, fc.integer({ min: 1, max: 120 }), (date, months) => {
        const reached = addMonths(date, months);
        expect(wholeMonthsBetween(date, reached)).toBe(months);
        expect(wholeMonthsBetween(date, addDays(reached, -1))).toBe(months - 1);
      }),
      SEEDED,
    );
  });

  it("finds each time of the phone's day on that day", () => {
    fc.assert(
      fc.property(anyDate, fc.nat(23), fc.nat(59), (date, hour, minute) => {
        expect(localDateOf(localInstantOf(date, hour, minute))).toBe(date);
        expect(localDateOf(localInstantOf(date).getTime() - 1)).toBe(addDays(date, -1));
      }),
      SEEDED,
    );
  });
});
