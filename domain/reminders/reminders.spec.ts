import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, localDateOf } from '../calendar';
import { idField } from '../entities/fields';
import { announcementsOf } from './days';
import { reminderIdOf, steppedInterval } from './feeds';
import { justPassed, soonest } from './limit';

const seeded = { seed: 7, numRuns: 200 };

afterEach(() => vi.unstubAllEnvs());

test("a reminder's id is a uuid that depends on its user and its baby alone", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.uuid({ version: 4 }), { minLength: 3, maxLength: 3 }), ([a, b, c]) => {
      expect(idField.parse(reminderIdOf(a, b))).toBe(reminderIdOf(a, b));
      expect(new Set([reminderIdOf(a, b), reminderIdOf(a, c), reminderIdOf(c, b)]).size).toBe(3);
    }),
    seeded,
  );
});

test.each([
  [120, 1, 135],
  [120, -1, 105],
  [60, -1, 60],
  [360, 1, 360],
  [100, 1, 105],
  [100, -1, 90],
] as const)('an interval of %i stepped by %i is %i', (from, direction, to) => {
  expect(steppedInterval(from, direction)).toBe(to);
});

test.each(['Europe/Berlin', 'America/New_York', 'Pacific/Kiritimati', 'Australia/Lord_Howe'])(
  'in %s a day is announced at the chosen hour, across clock changes',
  (zone) => {
    vi.stubEnv('TZ', zone);
    fc.assert(
      fc.property(fc.nat(730), fc.integer({ min: 3, max: 23 }), (offset, hour) => {
        const date = addDays('2024-01-01', offset);
        const times = announcementsOf(date, { enabled: true, hour, daysAhead: [1, 7] });
        expect(times.map(({ fireAt }) => [localDateOf(fireAt), new Date(fireAt).getHours()])).toEqual(
          [0, 1, 7].map((ahead) => [addDays(date, -ahead), hour]),
        );
      }),
      seeded,
    );
  },
);

test('an hour that the zone skips gives way to the next', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(announcementsOf('2023-03-12', { enabled: true, hour: 2, daysAhead: [] })).toEqual([
    { ahead: 0, fireAt: Date.parse('2023-03-12T03:00:00-04:00') },
  ]);
});

test('what is left out for lack of room is never sooner than what is kept', () => {
  const candidate = fc.record({ fireAt: fc.nat(1000) });
  fc.assert(
    fc.property(
      fc.array(candidate, { maxLength: 100, size: 'max' }),
      fc.nat(1000),
      fc.nat(64),
      (all, now, room) => {
        const kept = soonest(all, now, room);
        const coming = all.filter(({ fireAt }) => fireAt > now);
        const latestKept = Math.max(...kept.map(({ fireAt }) => fireAt));
        expect(kept).toHaveLength(Math.min(room, coming.length));
        expect(kept.filter((one) => !coming.includes(one))).toEqual([]);
        expect(coming.filter((one) => !kept.includes(one) && one.fireAt < latestKept)).toEqual([]);
      },
    ),
    seeded,
  );
});

test('a delayed alarm is waited for an hour', () => {
  const times = [-3_600_001, -3_600_000, 0, 1].map((fireAt) => ({ fireAt }));
  expect(justPassed(times, 0)).toEqual([{ fireAt: -3_600_000 }, { fireAt: 0 }]);
});
