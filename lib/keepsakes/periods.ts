import { addDays, addMonths, wholeMonthsBetween, type CalendarDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entities';
import { parseDate } from '@/domain/input/date';
import type { Problem } from '@/domain/input/parsed';
import { listEntries } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';
import { t } from '@/lib/kit/text/i18n';
import { storyFilter } from '@/lib/milestones/queries';

/** The part of the story that a book tells. An end that is left out is open. */
export interface Period {
  from?: CalendarDate;
  before?: CalendarDate;
}

export interface NamedPeriod extends Period {
  name: string;
}

export function isInPeriod({ from, before }: Period, date: CalendarDate): boolean {
  return (!from || date >= from) && (!before || date < before);
}

function yearAround(birthDate: CalendarDate, date: CalendarDate): NamedPeriod {
  const years = date === birthDate ? 0 : Math.floor(wholeMonthsBetween(birthDate, addDays(date, -1)) / 12);
  const afterBirthday = (age: number): CalendarDate => addDays(addMonths(birthDate, age * 12), 1);
  return {
    name: t('keepsakes.book.year', { count: years + 1, ordinal: true }),
    from: years ? afterBirthday(years) : birthDate,
    before: afterBirthday(years + 1),
  };
}

/** The time before the birth, and each year of life, that has a milestone. A year ends with its birthday. */
export async function readPeriods(
  db: Reader,
  { id, birthDate, born }: Pick<Entry<'baby'>, 'id' | 'birthDate' | 'born'>,
  from?: CalendarDate,
): Promise<NamedPeriod[]> {
  const [first] = await listEntries(db, 'milestone', {
    ...storyFilter(id),
    from,
    oldestFirst: true,
    limit: 1,
  });
  if (!first || !born) return [];
  const period =
    first.date < birthDate
      ? { name: t('keepsakes.book.beforeBirth'), before: birthDate }
      : yearAround(birthDate, first.date);
  return [period, ...(await readPeriods(db, { id, birthDate, born }, period.before))];
}

type TypedPeriod = Record<'from' | 'until', string>;
export type PeriodProblems = Partial<Record<keyof TypedPeriod, Problem>>;

/** Both days are included, and either may be left empty. */
export function parsePeriod(typed: TypedPeriod): { period?: Period; problems?: PeriodProblems } {
  const [from, until] = [typed.from, typed.until].map((text) => (text.trim() ? parseDate(text) : undefined));
  if (from?.problem || until?.problem) return { problems: { from: from?.problem, until: until?.problem } };
  if (from && until && until.value < from.value)
    return { problems: { until: { code: 'keepsakes.book.backwards' } } };
  return { period: { from: from?.value, before: until && addDays(until.value, 1) } };
}
