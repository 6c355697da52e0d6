import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyDate, inEveryZone, SEEDED } from '../e2e/support/dates';
import { ageOn, dayNumberOn, notBeforeBirth, spanBetween } from './age';
import { addDays, addMonths } from './calendar';

inEveryZone(() => {
  it('leads from the birth, by months and then days, back to the date', () => {
    fc.assert(
      fc.property(anyDate, fc.nat(4000), (birth, daysOld) => {
        const date = addDays(birth, daysOld);
        const { years, months, days } = spanBetween(birth, date);
        expect(addDays(addMonths(birth, years * 12 + months), days)).toBe(date);
        expect(months).toBeLessThan(12);
        expect(days).toBeGreaterThanOrEqual(0);
        expect(days).toBeLessThan(31);
        expect(dayNumberOn(birth, date)).toBe(daysOld + 1);
      }),
      SEEDED,
    );
  });

  it('grows overnight by one day, or to the next whole month', () => {
    fc.assert(
      fc.property(anyDate, fc.nat(4000), (birth, daysOld) => {
        const [before, after] = [daysOld, daysOld + 1].map((days) => {
          const span = spanBetween(birth, addDays(birth, days));
          return [span.years * 12 + span.months, span.days];
        });
        expect([
          [before[0], before[1] + 1],
          [before[0] + 1, 0],
        ]).toContainEqual(after);
      }),
      SEEDED,
    );
  });

  it('counts pregnancy weeks for the 280 days before any birth', () => {
    fc.assert(
      fc.property(anyDate, (birth) => {
        const before = (days) => ageOn(birth, addDays(birth, -days));
        expect([1, 6, 7, 279, 280].map(before)).toEqual(
          [40, 40, 39, 1, 0].map((week) => ({ stage: 'pregnancy', week })),
        );
        expect([before(0).stage, before(281).stage]).toEqual(['born', 'earlier']);
      }),
      SEEDED,
    );
  });
});

it('shows the day of birth to a relative who is still on the day before', () => {
  expect(notBeforeBirth('2024-06-15', '2024-06-14')).toBe('2024-06-15');
  expect(notBeforeBirth('2024-06-15', '2024-06-16')).toBe('2024-06-16');
});
