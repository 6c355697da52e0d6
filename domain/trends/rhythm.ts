import { addDays, localDateOf, localInstantOf, MINUTE_MS, type CalendarDate } from '../calendar';
import { FEED_TYPES } from '../care/feeds';
import type { RecordPayload } from '../entities/record';
import { nightOf, sleepsAmong, type Sleep } from './sleep';

export const DAY_MINUTES = 24 * 60;

/** The part of a sleep that lies on one day. `from` and `to` are minutes on the clock's face. */
export interface Asleep {
  from: number;
  to: number;
  night: boolean;
  sleep: Sleep;
}

export interface DayRhythm {
  date: CalendarDate;
  asleep: Asleep[];
  feeds: string[];
  diapers: string[];
}

/** By the clock and not by the time since midnight, so that 7:00 is level on a day of 23 or 25 hours. */
export function clockMinutes(instant: number | string): number {
  const time = new Date(instant);
  return time.getHours() * 60 + time.getMinutes() + time.getSeconds() / 60;
}

function partOn(date: CalendarDate, sleep: Sleep): Asleep | null {
  const [dayStart, dayEnd] = [localInstantOf(date).getTime(), localInstantOf(addDays(date, 1)).getTime()];
  const start = Math.max(Date.parse(sleep.time), dayStart);
  const end = Math.min(Date.parse(sleep.endTime), dayEnd);
  if (end <= start) return null;
  const from = clockMinutes(start);
  const to = end === dayEnd ? DAY_MINUTES : clockMinutes(end);
  // In the hour that the clock repeats, a sleep can end earlier than it began.
  const byLength = Math.min(DAY_MINUTES, from + (end - start) / MINUTE_MS);
  return { from, to: to > from ? to : byLength, night: nightOf(sleep) !== null, sleep };
}

/** `records` must begin a day before `dates`, for the sleep that lies across the first midnight. */
export function rhythmOf(records: RecordPayload[], dates: CalendarDate[]): DayRhythm[] {
  const days = dates.map((date): DayRhythm => ({ date, asleep: [], feeds: [], diapers: [] }));
  const byDate = new Map(days.map((day) => [day.date, day]));
  for (const sleep of sleepsAmong(records)) {
    for (const date of new Set([localDateOf(sleep.time), localDateOf(sleep.endTime)])) {
      const part = byDate.has(date) && partOn(date, sleep);
      if (part) byDate.get(date)?.asleep.push(part);
    }
  }
  for (const record of records) {
    const isFeed = FEED_TYPES.some((type) => type === record.type);
    const marks = isFeed ? 'feeds' : record.type === 'diaper' && 'diapers';
    if (marks) byDate.get(localDateOf(record.time))?.[marks].push(record.time);
  }
  for (const { feeds, diapers } of days) [feeds, diapers].forEach((times) => times.sort());
  return days;
}

export function isBlank({ asleep, feeds, diapers }: DayRhythm): boolean {
  return asleep.length + feeds.length + diapers.length === 0;
}
