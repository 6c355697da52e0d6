import { addDays, daysBetween, localDateOf, type CalendarDate } from '../calendar';
import type { RecordOf } from '../entities/record';
import { rounded } from '../units';

/** In days, the longest last. */
export const DIAPER_PERIODS = [1, 7, 30] as const;

type Diaper = Pick<RecordOf<'diaper'>, 'time' | 'kind'>;

export interface DiaperUse {
  count: number;
  perDay: number;
}

/**
 * Use in the `days` calendar days that end today. The average leaves out days before `firstDay`, on which
 * the first diaper was logged, so that a week-old baby's is not spread over a month.
 */
export function diaperUse(
  diapers: Diaper[],
  days: number,
  today: CalendarDate,
  firstDay: CalendarDate,
): DiaperUse {
  const from = addDays(today, 1 - days);
  const count = diapers
    .map(({ time }) => localDateOf(time))
    .filter((day) => day >= from && day <= today).length;
  const daysLogged = Math.min(days, Math.max(1, daysBetween(firstDay, today) + 1));
  return { count, perDay: rounded(count / daysLogged, 1) };
}
