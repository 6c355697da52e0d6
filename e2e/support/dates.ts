import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, vi } from 'vitest';

/** The two ends of the clock, a half-hour change of clocks, and one that falls at midnight. */
const ZONES = [
  'UTC',
  'America/New_York',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Australia/Lord_Howe',
  'America/Santiago',
];

export const SEEDED = { seed: 20240229, numRuns: 200 };

const dateIn = (year, month, day) => new Date(Date.UTC(year, month, day)).toISOString().slice(0, 10);
const year = fc.integer({ min: 2000, max: 2040 });

/** Any day, and half of the time one where months end, or February does. */
export const anyDate = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.tuple(year, fc.integer({ min: 1, max: 365 })).map(([y, day]) => dateIn(y, 0, day)),
  },
  fc.tuple(year, fc.nat(11), fc.integer({ min: -2, max: 1 })).map(([y, month, day]) => dateIn(y, month, day)),
  fc.tuple(year, fc.integer({ min: 28, max: 30 })).map(([y, day]) => dateIn(y, 1, day)),
);

export function inEveryZone(tests: () => void) {
  describe.each(ZONES)('in %s', (zone) => {
    beforeAll(() => void vi.stubEnv('TZ', zone));
    afterAll(() => void vi.unstubAllEnvs());
    tests();
  });
}
