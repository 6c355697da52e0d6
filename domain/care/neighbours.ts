import { HOUR_MS, MINUTE_MS } from '../calendar';
import { LONGEST_SLEEP_HOURS } from '../entities/record';
import type { Period } from './totals';

const ONE_DIAPER_MS = 5 * MINUTE_MS;

const instant = (ms: number): string => new Date(ms).toISOString();
/** Forms and rows show no seconds, so what happened within a minute counts as at its start. */
const minuteOf = (time: string): number => Math.floor(Date.parse(time) / MINUTE_MS) * MINUTE_MS;

/** When a urine or stool record must be, to be of the same diaper as one at `time`. */
export function sameDiaperPeriod(time: string): Period {
  return {
    from: instant(minuteOf(time) - ONE_DIAPER_MS),
    before: instant(minuteOf(time) + ONE_DIAPER_MS + MINUTE_MS),
  };
}

export function isSameDiaper(time: string, other: string): boolean {
  return Math.abs(minuteOf(time) - minuteOf(other)) <= ONE_DIAPER_MS;
}

export function restOfMinute(time: string): Period {
  return { from: time, before: instant(minuteOf(time) + MINUTE_MS) };
}

/** The next instant that still reads as the same minute. */
export function nextInMinute(time: string): string {
  return instant(Math.min(Date.parse(time) + 1, minuteOf(time) + MINUTE_MS - 1));
}

interface Sleep {
  time: string;
  endTime: string;
}

/** When a sleep must start, to be able to overlap this one. */
export function overlapPeriod({ time, endTime }: Sleep): Period {
  return { from: instant(Date.parse(time) - LONGEST_SLEEP_HOURS * HOUR_MS), before: endTime };
}

/** A sleep may start in the minute in which another ended. */
export function overlaps(one: Sleep, other: Sleep): boolean {
  return minuteOf(one.time) < minuteOf(other.endTime) && minuteOf(other.time) < minuteOf(one.endTime);
}
