/** A day as `YYYY-MM-DD`. It has no zone, so it reads the same on every phone, and it sorts as text. */
export type CalendarDate = string;

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function padded(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

export function dateOf({ year, month, day }: DateParts): CalendarDate {
  return `${padded(year, 4)}-${padded(month)}-${padded(day)}`;
}

export function partsOf(date: CalendarDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function daysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

// Day arithmetic runs in UTC, where every day has 24 hours.
export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Where the target month lacks the day, its last day serves. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  const start = partsOf(date);
  const index = start.year * 12 + start.month - 1 + months;
  const year = Math.floor(index / 12);
  const month = (index % 12) + 1;
  return dateOf({ year, month, day: Math.min(start.day, daysInMonth(year, month)) });
}

export function wholeMonthsBetween(from: CalendarDate, to: CalendarDate): number {
  const start = partsOf(from);
  const end = partsOf(to);
  const months = (end.year - start.year) * 12 + end.month - start.month;
  return addMonths(from, months) > to ? months - 1 : months;
}

/** The day on which an instant falls in this phone's zone. */
export function localDateOf(instant: Date | number | string): CalendarDate {
  const time = new Date(instant);
  return dateOf({ year: time.getFullYear(), month: time.getMonth() + 1, day: time.getDate() });
}

/** The instant at which this phone's clock shows that day and time; by default, the day's start. */
export function localInstantOf(date: CalendarDate, hour = 0, minute = 0): Date {
  const { year, month, day } = partsOf(date);
  return new Date(year, month - 1, day, hour, minute);
}
