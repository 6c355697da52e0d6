import { addDays, type CalendarDate } from '@/domain/calendar';
import { parsePastDate } from '@/domain/input/date';
import { parseForm, type ParsedForm } from '@/domain/input/parsed';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';

/** Calendar days on this phone, both included. */
export interface Days {
  first: CalendarDate;
  last: CalendarDate;
}

const LENGTHS = { week: 7, month: 30, quarter: 90 };

export const PERIODS = ['week', 'month', 'quarter', 'all', 'custom'] as const;
export type PeriodChoice = (typeof PERIODS)[number];

/** A period ends today, and starts no earlier than the baby's log. */
export function daysOf(
  choice: Exclude<PeriodChoice, 'custom'>,
  start: CalendarDate,
  today: CalendarDate,
): Days {
  const last = today < start ? start : today;
  const first = choice === 'all' ? start : addDays(last, 1 - LENGTHS[choice]);
  return { first: first < start ? start : first, last };
}

export function parseDays(typed: Record<keyof Days, string>, today: CalendarDate): ParsedForm<Days> {
  const parsed = parseForm<Days>({
    first: parsePastDate(typed.first, today),
    last: parsePastDate(typed.last, today),
  });
  if (!parsed.values || parsed.values.first <= parsed.values.last) return parsed;
  const values = { first: formatDate(parsed.values.first) };
  return { problems: { last: { code: 'doctor.problems.order', values } } };
}

export function formatDays({ first, last }: Days): string {
  return first === last
    ? formatDate(first)
    : t('doctor.span', { first: formatDate(first), last: formatDate(last) });
}
