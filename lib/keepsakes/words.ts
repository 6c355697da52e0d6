import { ageOn, type BabyDates } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entities';
import { ownDay, parseDayKey } from '@/domain/milestones/days';
import { formatBabyAge } from '@/lib/family/ages';
import { t } from '@/lib/kit/text/i18n';
import { dayTitle, titleSaysAge } from '@/lib/milestones/words';

/** "2 months, 5 days old": spelt out, for readers who do not know the app's "2m 5d". */
export function ageInWords(baby: BabyDates, date: CalendarDate): string {
  const age = ageOn(baby.birthDate, date);
  if (age.stage !== 'born' || !baby.born) return formatBabyAge(baby, date);
  const span = (['years', 'months', 'days'] as const)
    .filter((unit) => age.span[unit] > 0)
    .map((unit) => t(`keepsakes.age.${unit}`, { count: age.span[unit] }))
    .join(', ');
  return span ? t('keepsakes.age.old', { span }) : t('keepsakes.age.birth');
}

/** Whether the title is an age, such as "Day 100". It still is when the party was given a date of its own. */
export function isTitledByAge(
  { birthDate, born }: BabyDates,
  milestone: Pick<Entry<'milestone'>, 'title' | 'date' | 'sourceKey'>,
): boolean {
  const day = parseDayKey(milestone.sourceKey ?? '');
  const isOwnDay =
    day !== null &&
    day.kind !== 'anniversary' &&
    milestone.title === dayTitle(ownDay(birthDate, day.kind, day.count));
  return born && (isOwnDay || titleSaysAge(birthDate, milestone));
}

/** "3 months", and "1 year" for the twelfth. */
export function monthName(month: number): string {
  return month === 12 ? t('keepsakes.age.years', { count: 1 }) : t('keepsakes.age.months', { count: month });
}
