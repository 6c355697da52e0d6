import { HOUR_MS, localInstantOf, MINUTE_MS, type CalendarDate } from '@/domain/calendar';
import type { Random } from './random';

/** Values by age in days. Between two ages the value moves evenly, and after the last it stays. */
export type Curve = Record<number, number>;

export function atAge(curve: Curve, ageDays: number): number {
  const ages = Object.keys(curve).map(Number);
  const from = ages.findLast((age) => age <= ageDays)!;
  const until = ages.find((age) => age > ageDays);
  if (until === undefined) return curve[from]!;
  return curve[from]! + ((curve[until]! - curve[from]!) * (ageDays - from)) / (until - from);
}

const BEDTIME_HOUR: Curve = { 0: 21.8, 60: 21, 150: 19.6, 365: 19.4 };
const NAPS: Curve = { 0: 5, 90: 4, 150: 3, 210: 3, 260: 2, 330: 2, 365: 1.8 };
const NAP_HOURS: Curve = { 0: 7.5, 90: 5, 150: 3.6, 260: 2.8, 365: 2.4 };
// With the bad weeks at four months.
const WAKINGS: Curve = { 0: 3, 60: 2, 105: 1.2, 125: 2.4, 160: 1.2, 240: 0.8, 300: 0.3 };
const WAKING_MINUTES: Curve = { 0: 45, 120: 28, 365: 22 };

export interface Span {
  from: number;
  until: number;
}

export interface Routine {
  /** From getting up to the first nap, between the naps, and from the last until bedtime. */
  awake: Span[];
  nightWakings: Span[];
  sleeps: Span[];
}

export function getsUpAt(date: CalendarDate, random: Random): number {
  return localInstantOf(date, 6, random.whole(10, 70)).getTime();
}

/** One day and the night after it. */
export function routineOf(date: CalendarDate, ageDays: number, day: Span, random: Random): Routine {
  const count = (curve: Curve): number => Math.floor(atAge(curve, ageDays) + random.between(0, 1));
  function shares(total: number, parts: number): number[] {
    const weights = Array.from({ length: parts }, () => random.between(0.8, 1.2));
    const sum = weights.reduce((a, b) => a + b, 0);
    return weights.map((weight) => Math.round((total * weight) / sum / MINUTE_MS) * MINUTE_MS);
  }
  /** `parts` spans of `total` length together, spread through `whole` and clear of its ends. */
  function spread(whole: Span, parts: number, total: number): Span[] {
    const gaps = shares(whole.until - whole.from - total, parts + 1);
    let until = whole.from;
    return shares(total, parts).map((length, index) => {
      until += gaps[index]! + length;
      return { from: until - length, until };
    });
  }
  const around = (spans: Span[], whole: Span): Span[] =>
    [whole.from, ...spans.map(({ until }) => until)].map((from, index) => ({
      from,
      until: spans[index]?.from ?? whole.until,
    }));

  const bedMinute = Math.round(atAge(BEDTIME_HOUR, ageDays) * 60) + random.whole(-20, 20);
  const bedtime = localInstantOf(date, 0, bedMinute).getTime();
  const daytime = { from: day.from, until: bedtime };
  const night = { from: bedtime, until: day.until };
  const naps = spread(daytime, count(NAPS), atAge(NAP_HOURS, ageDays) * HOUR_MS * random.between(0.85, 1.05));
  const wakings = count(WAKINGS);
  const nightWakings = spread(night, wakings, wakings * atAge(WAKING_MINUTES, ageDays) * MINUTE_MS);
  return { awake: around(naps, daytime), nightWakings, sleeps: [...naps, ...around(nightWakings, night)] };
}
