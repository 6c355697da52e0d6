import { correctedFrom, correctionEnd, gestationOn, pregnancyWeekOn, type BabyDates } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendar';
import { formatAge, formatAgeToday, formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';

/** "34 weeks" or "34 weeks 3 days". */
export function formatGestation(dueDate: CalendarDate, date: CalendarDate): string {
  const days = gestationOn(dueDate, date);
  return t('birth.age.gestation', { weeks: Math.floor(days / 7), count: days % 7 });
}

/** As `formatAge`, but the weeks of pregnancy go on counting while the baby is overdue. */
export function formatBabyAge({ birthDate, born }: BabyDates, date: CalendarDate): string {
  if (born || date < birthDate) return formatAge(birthDate, date);
  return t('common.age.pregnancy', { week: pregnancyWeekOn(birthDate, date) });
}

/** "2m 5d · Day 66", or "pregnancy week 31". */
export function formatBabyAgeToday(baby: BabyDates, today: CalendarDate): string {
  return baby.born ? formatAgeToday(baby.birthDate, today) : formatBabyAge(baby, today);
}

/** "2m 29d corrected", or "34 weeks of pregnancy" before the due date. Null when no age is corrected. */
export function formatCorrectedAge(baby: BabyDates, date: CalendarDate): string | null {
  const dueDate = correctedFrom(baby, date);
  if (!dueDate) return null;
  return date < dueDate
    ? t('birth.age.beforeDue', { gestation: formatGestation(dueDate, date) })
    : t('birth.age.corrected', { age: formatAge(dueDate, date) });
}

/** "Born 1 March 2025", "Born 1 March 2025 at 32 weeks" or "Due 26 April 2025". */
export function formatBornOrDue(baby: BabyDates): string {
  const { birthDate, dueDate, born } = baby;
  const date = formatDate(birthDate);
  if (!dueDate || !correctionEnd(baby)) return t(born ? 'birth.age.born' : 'birth.age.due', { date });
  return t('birth.age.bornEarly', { date, gestation: formatGestation(dueDate, birthDate) });
}
