import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween, localDateOf } from '@/domain/calendar';
import { record } from '@/domain/entities/record';
import { nightOf, sleepByDay, sleepsAmong } from '@/domain/trends/sleep';
import { seededRandom } from './random';
import { sampleLog } from './records';

function sample(now, ageDays, most, seed) {
  const [birthDate, random] = [addDays(localDateOf(now), -ageDays), seededRandom(seed)];
  const babyId = random.id();
  const { records } = sampleLog(birthDate, now, most, random);
  return records.map((fields) => ({
    ...record.schema.parse({ babyId, ...fields }),
    age: daysBetween(birthDate, localDateOf(String(fields.time))),
  }));
}

test("the sample's nights lengthen, its naps thin out, and nobody eats while asleep", () => {
  const hours = fc.integer({ min: 0, max: 365 * 24 });
  const isBelievable = fc.property(hours, fc.nat(), (hour, seed) => {
    const now = Date.UTC(2025, 0, 1, hour);
    const records = sample(now, 363, Infinity, seed);
    expect(records.filter(({ time, endTime }) => Date.parse(endTime ?? time) > now)).toEqual([]);

    const [first, last] = [1, 330].map((from) => {
      const sleeps = sleepsAmong(records.filter(({ age }) => age >= from && age < from + 30));
      const longest = [...sleepByDay(sleeps).values()].reduce((sum, day) => sum + day.longest, 0);
      return { naps: sleeps.filter((sleep) => !nightOf(sleep)).length / 30, hours: longest / 30 / 3600 };
    });
    expect(first.naps).toBeGreaterThan(3.5);
    expect(last.naps).toBeLessThanOrEqual(2);
    expect(first.hours).toBeLessThan(4);
    expect(last.hours).toBeGreaterThan(8);
    expect(records.findLast(({ type }) => type === 'solids').age).toBe(178);

    let asleepUntil = '';
    const whileAsleep = [...records].reverse().filter(({ type, time, endTime }) => {
      const isAsleep = time < asleepUntil;
      if (type === 'sleep') asleepUntil = endTime;
      return isAsleep && type !== 'pump';
    });
    expect(whileAsleep).toEqual([]);
  });
  fc.assert(isBelievable, { seed: 1, numRuns: 4, endOnFailure: true });
});

test('a history that is long enough holds as many records as a benchmark asks for', () => {
  expect(sample(Date.UTC(2025, 0, 1), Math.ceil(30_000 / 18), 30_000, 1)).toHaveLength(30_000);
});
