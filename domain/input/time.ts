import { localDateOf, localInstantOf, padded, type CalendarDate } from '../calendar';
import { offer, plainText, refuse, type Parsed } from './parsed';

export interface ClockTime {
  hour: number;
  minute: number;
}

const CLOCK = /^(\d{1,2})(?:\s*[:.,h]?\s*(\d{2})(?::[0-5]\d)?)?\s*(?:([ap])\.?\s*m?\.?)?$/i;

/** Reads `21:05`, `2105`, `9.05 pm` and `9pm`. Without am or pm the clock has 24 hours. Seconds are dropped. */
export function parseTime(typed: string): Parsed<ClockTime> {
  const text = plainText(typed);
  if (text === '') return refuse('required');
  const match = CLOCK.exec(text);
  if (!match) return refuse('time');
  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]?.toLowerCase()];
  if (hour > 23 || minute > 59) return refuse('time');
  if (!half) return { value: { hour, minute } };
  if (hour > 12 && half === 'a') {
    const clock = `${hour - 12}:${padded(minute)}`;
    return offer([`${clock} AM`, `${clock} PM`], 'timeHalf', { hour });
  }
  return { value: { hour: (hour % 12) + (half === 'p' ? 12 : 0), minute } };
}

/** The text that a time field holds for an instant. */
export function timeText(instant: Date | number | string, twelveHour: boolean): string {
  const time = new Date(instant);
  const [hour, minute] = [time.getHours(), padded(time.getMinutes())];
  return twelveHour ? `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}` : `${padded(hour)}:${minute}`;
}

/** A clock time that the zone skips is refused; one that it repeats takes the first. */
export function instantAt(date: CalendarDate, { hour, minute }: ClockTime): Parsed<Date> {
  const instant = localInstantOf(date, hour, minute);
  const exists =
    localDateOf(instant) === date && instant.getHours() === hour && instant.getMinutes() === minute;
  return exists ? { value: instant } : refuse('timeSkipped');
}
