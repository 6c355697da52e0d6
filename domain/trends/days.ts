import { addDays, daysBetween, type CalendarDate } from '../calendar';
import { dailyAverage, isLogged, NO_TOTALS, totalsByDay, wholeMinutes, type Totals } from '../care/totals';
import type { RecordPayload } from '../entities/record';
import type { Units } from '../units';
import { sleepByDay, sleepsAmong, usualAwake, type DaySleep } from './sleep';

/** In days, the last of which is today. */
export const TREND_LENGTHS = [7, 14, 30, 90] as const;

export interface TrendDay {
  date: CalendarDate;
  totals: Totals;
  sleep?: DaySleep;
}

const SLEEP_FIGURES = ['night', 'naps', 'longest', 'awake'] as const;
type SleepFigure = (typeof SLEEP_FIGURES)[number];
export type FigureName = keyof Totals | SleepFigure;

export function isSleepFigure(name: FigureName): name is SleepFigure {
  return (SLEEP_FIGURES as readonly string[]).includes(name);
}

export function datesFrom(first: CalendarDate, last: CalendarDate): CalendarDate[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));
}

export function trendDays(records: RecordPayload[], dates: CalendarDate[], units: Units): TrendDay[] {
  const totals = totalsByDay(records, units);
  const sleep = sleepByDay(sleepsAmong(records));
  return dates.map((date) => ({ date, totals: totals.get(date) ?? NO_TOTALS, sleep: sleep.get(date) }));
}

const toMinute = (seconds: number): number => wholeMinutes(seconds) * 60;

/** Null where nothing of that kind was logged. Lengths are in seconds. */
export function figureOf({ totals, sleep }: TrendDay, name: FigureName): number | null {
  if (!isSleepFigure(name)) return isLogged(totals, name) ? totals[name] : null;
  if (!sleep) return null;
  // Naps are the rest, so that the two add up to the total as it is shown.
  if (name === 'naps') return toMinute(totals.sleepSeconds) - toMinute(sleep.night);
  const seconds = name === 'awake' ? usualAwake(sleep) : sleep[name];
  return seconds === null ? null : toMinute(seconds);
}

/** The average of those `days` on which it was logged. */
export function averageOf(days: TrendDay[], name: FigureName, units: Units): number | null {
  if (!isSleepFigure(name))
    return dailyAverage(
      days.map(({ totals }) => totals),
      name,
      units,
    );
  const amounts = days.map((day) => figureOf(day, name)).filter((amount) => amount !== null);
  if (amounts.length === 0) return null;
  if (name === 'naps')
    return (averageOf(days, 'sleepSeconds', units) ?? 0) - (averageOf(days, 'night', units) ?? 0);
  return toMinute(amounts.reduce((sum, amount) => sum + amount) / amounts.length);
}
