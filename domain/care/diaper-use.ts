import { addDays, localDateOf, type CalendarDate } from '../calendar';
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
 * Use of one kind, or of all, in the `days` calendar days that end today. The average is over the days on
 * which any diaper was logged, so that a week-old baby's, or a week without the app, does not thin it out.
 */
export function diaperUse(
  diapers: Diaper[],
  days: number,
  today: CalendarDate,
  kind?: Diaper['kind'],
): DiaperUse {
  const from = addDays(today, 1 - days);
  const logged = diapers
    .map((diaper) => ({ kind: diaper.kind, day: localDateOf(diaper.time) }))
    .filter(({ day }) => day >= from && day <= today);
  const count = logged.filter((diaper) => !kind || diaper.kind === kind).length;
  return { count, perDay: rounded(count / (new Set(logged.map(({ day }) => day)).size || 1), 1) };
}
