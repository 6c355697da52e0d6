import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { AMOUNTS, SIDES } from '@/domain/entities/record';
import type { Random } from './random';

type Fields = Record<string, unknown>;

const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

/** Curves that run near a girl's median through the first years. */
function measurements(ageDays: number, random: Random): Fields[] {
  const grown = (atBirth: number, early: number, yearly: number): number =>
    atBirth + early * (1 - Math.exp(-ageDays / 120)) + (yearly * ageDays) / 365;
  return [
    { type: 'weight', kg: rounded(grown(3.25, 3.7, 2.3) * random.between(0.99, 1.01), 2) },
    { type: 'height', cm: rounded(Math.min(grown(49.3, 13.5, 11.8), 125), 1) },
    { type: 'head', cm: rounded(Math.min(grown(34, 9.4, 1.9), 52), 1) },
  ];
}

function feed(random: Random): Fields {
  if (random.chance(0.4)) return { type: 'formula', ml: random.whole(9, 18) * 10 };
  const seconds = (): number => random.whole(4, 12) * 60;
  return { type: 'breast', leftSec: seconds(), rightSec: seconds(), lastSide: random.pick(SIDES) };
}

function occasional(ageDays: number, random: Random): Fields {
  const site = (): number => rounded(random.between(11, 13) - ageDays * 0.6, 1);
  if (ageDays < 14 && random.chance(0.5))
    return { type: 'jaundice', forehead: site(), chest: site(), cheek: site() };
  const amount = random.pick(AMOUNTS);
  return random.pick([
    {
      type: 'stool',
      color: random.pick(['yellow', 'green', 'brown']),
      amount,
      form: 'soft',
      curds: random.chance(0.2),
    },
    { type: 'urine', amount },
    { type: 'pump', leftMl: random.whole(3, 9) * 10, rightMl: random.whole(3, 9) * 10 },
    { type: 'temp', celsius: rounded(random.between(36.4, 37.3), 1) },
  ]);
}

/**
 * Rounds of feed, diaper and sleep about three hours apart, from now back to the birth or until there are `most`.
 * A day always holds about 20 records, so a larger count means a longer history and not a busier day.
 */
export function sampleRecords(bornAt: number, now: number, most: number, random: Random): Fields[] {
  const records: Fields[] = [];
  const add = (at: number, fields: Fields): void => {
    if (at <= now) records.push({ time: new Date(at).toISOString(), ...fields });
  };
  let measuredAt = Infinity;
  for (
    let at = now - 95 * MINUTE_MS;
    at > bornAt && records.length < most;
    at -= random.between(2.6, 3.6) * HOUR_MS
  ) {
    const ageDays = (at - bornAt) / DAY_MS;
    add(at, feed(random));
    if (random.chance(0.8))
      add(at + 25 * MINUTE_MS, { type: 'diaper', kind: 'disposable', wet: true, dirty: random.chance(0.3) });
    const wakesAt = at + random.whole(90, 145) * MINUTE_MS;
    if (wakesAt < now && random.chance(0.65))
      add(at + 35 * MINUTE_MS, { type: 'sleep', endTime: new Date(wakesAt).toISOString() });
    if (random.chance(0.25)) add(at + 20 * MINUTE_MS, occasional(ageDays, random));
    if (measuredAt - at > 21 * DAY_MS) {
      measuredAt = at;
      measurements(ageDays, random).forEach((fields) => add(at + 15 * MINUTE_MS, fields));
    }
  }
  return records.slice(0, most);
}
