import { addDays, HOUR_MS, localDateOf, type CalendarDate } from '../calendar';
import { sleepSeconds } from '../care/totals';
import type { RecordOf, RecordPayload } from '../entities/record';

export const NIGHT_HOURS = { from: 19, until: 7 } as const;

// A longer gap between two sleeps means that one was not logged.
export const LONGEST_AWAKE_MS = 16 * HOUR_MS;

export type Sleep = Pick<RecordOf<'sleep'>, 'time' | 'endTime'>;

/** A night is named by the day of its evening. Null in the daytime. */
function nightAt(instant: number): CalendarDate | null {
  const hour = new Date(instant).getHours();
  if (hour < NIGHT_HOURS.until) return addDays(localDateOf(instant), -1);
  return hour >= NIGHT_HOURS.from ? localDateOf(instant) : null;
}

/** The night in which a sleep began or was half over. Null for a nap. */
export function nightOf({ time, endTime }: Sleep): CalendarDate | null {
  return nightAt(Date.parse(time)) ?? nightAt((Date.parse(time) + Date.parse(endTime)) / 2);
}

/** Oldest first. */
export function sleepsAmong(records: RecordPayload[]): Sleep[] {
  return records
    .filter((record) => record.type === 'sleep')
    .sort((a, b) => Date.parse(a.time) - Date.parse(b.time));
}

export interface Night {
  seconds: number;
  /** It is still that night. */
  underWay: boolean;
}

/** Tonight once it has a sleep, or else last night. `records` must reach back to the start of the day before yesterday. */
export function latestNight(records: RecordPayload[], now: number): Night | null {
  const sleeps = sleepsAmong(records);
  const tonight = nightAt(now);
  for (const night of [tonight, addDays(tonight ?? localDateOf(now), -1)]) {
    const slept = sleeps.filter((sleep) => night !== null && nightOf(sleep) === night);
    const seconds = slept.reduce((sum, sleep) => sum + sleepSeconds(sleep), 0);
    if (seconds > 0) return { seconds, underWay: night === tonight };
  }
  return null;
}

/** In seconds. Like every total, it counts a sleep whole on the day that it starts. */
export interface DaySleep {
  night: number;
  longest: number;
  /** Each time awake between two sleeps, but for the wakings within one night. */
  awake: number[];
}

export function sleepByDay(sleeps: Sleep[]): Map<CalendarDate, DaySleep> {
  const days = new Map<CalendarDate, DaySleep>();
  let lastToEnd: Sleep | undefined;
  for (const sleep of sleeps) {
    const date = localDateOf(sleep.time);
    const day = days.get(date) ?? { night: 0, longest: 0, awake: [] };
    days.set(date, day);
    const night = nightOf(sleep);
    if (night) day.night += sleepSeconds(sleep);
    day.longest = Math.max(day.longest, sleepSeconds(sleep));
    if (lastToEnd && !(night && night === nightOf(lastToEnd))) {
      const awakeMs = Date.parse(sleep.time) - Date.parse(lastToEnd.endTime);
      if (awakeMs > 0 && awakeMs <= LONGEST_AWAKE_MS) day.awake.push(awakeMs / 1000);
    }
    if (!lastToEnd || sleep.endTime > lastToEnd.endTime) lastToEnd = sleep;
  }
  return days;
}

/** The median, so that one nap that nobody logged does not move it. */
export function usualAwake({ awake }: DaySleep): number | null {
  const sorted = [...awake].sort((a, b) => a - b);
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  return low === undefined || high === undefined ? null : (low + high) / 2;
}
