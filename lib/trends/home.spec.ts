import * as fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { HOUR_MS, localDateOf, localInstantOf, MINUTE_MS } from '@/domain/calendar';
import { periodOfDays, totalsOf } from '@/domain/care/totals';
import { trendDays } from '@/domain/trends/days';
import { latestNight } from '@/domain/trends/sleep';
import { METRIC } from '@/domain/units';
import { inEveryZone, SEEDED } from '@/e2e/support/dates';
import { baby, IMPERIAL, phoneWith } from '@/e2e/support/doctor';
import { readGlance } from '@/lib/care/glance';
import { recordsIn } from '@/lib/care/queries';
import { readTrends } from './trends';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

const amount = fc.integer({ min: 1, max: 400 });
const anyCare = fc.oneof(
  fc.record({ type: fc.constant('sleep'), minutes: fc.integer({ min: 1, max: 20 * 60 }) }),
  fc.record({ type: fc.constant('breast'), leftSec: amount, rightSec: fc.nat(3000) }),
  fc.record({ type: fc.constant('formula'), ml: amount }),
  fc.record({ type: fc.constant('bottle'), ml: amount, milk: fc.constantFrom('breast', 'other') }),
  fc.record({
    type: fc.constant('diaper'),
    kind: fc.constant('cloth'),
    wet: fc.boolean(),
    dirty: fc.boolean(),
  }),
);

/** Four days of care up to any moment of a day on which one of the zones changes its clocks, or of the next. */
const anyDays = fc
  .tuple(
    fc.constantFrom('2024-03-10', '2024-04-06', '2024-09-08', '2024-10-06', '2024-11-03'),
    fc.noBias(fc.nat(48 * 60)),
    fc.array(fc.tuple(fc.noBias(fc.nat(96 * 60)), anyCare), { minLength: 30, maxLength: 60 }),
  )
  .map(([date, minute, entries]) => {
    const now = localInstantOf(date).getTime() + minute * MINUTE_MS;
    const records = entries.map(([back, { minutes, ...fields }]: [number, { minutes?: number }]) => {
      const time = now - back * MINUTE_MS;
      return { ...fields, time, endTime: minutes && new Date(time + minutes * MINUTE_MS).toISOString() };
    });
    return { now, records };
  });

inEveryZone(() => {
  it("Home's figures are those of the Timeline and of Trends", async () => {
    const agrees = fc.asyncProperty(
      anyDays,
      fc.constantFrom(METRIC, IMPERIAL),
      async ({ now, records }, units) => {
        const [store, today] = [await phoneWith(records), localDateOf(now)];
        const home = await store.read((db) => readGlance(db, baby, now));
        const timeline = await store.read((db) => recordsIn(db, baby.id, periodOfDays(today)));
        const trends = await store.read((db) => readTrends(db, baby.id, 7, today));

        expect(totalsOf(home.today, units)).toEqual(totalsOf(timeline, units));
        expect(totalsOf(home.today, units)).toEqual(trendDays(trends.records, [today], units)[0].totals);
        const lastDay = trends.records.filter(({ time }) => now - Date.parse(time) <= 24 * HOUR_MS);
        expect(totalsOf(home.last24Hours, units)).toEqual(totalsOf(lastDay, units));
        expect(home.night).toEqual(latestNight(trends.records, now));
      },
    );
    await fc.assert(agrees, { ...SEEDED, numRuns: 20 });
  });
});
