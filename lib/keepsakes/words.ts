import { ageOn } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendar';
import { formatAge } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';

/** "2 months, 5 days old": spelt out, for readers who do not know the app's "2m 5d". */
export function ageInWords(birthDate: CalendarDate, date: CalendarDate): string {
  const age = ageOn(birthDate, date);
  if (age.stage !== 'born') return formatAge(birthDate, date);
  const span = (['years', 'months', 'days'] as const)
    .filter((unit) => age.span[unit] > 0)
    .map((unit) => t(`keepsakes.age.${unit}`, { count: age.span[unit] }))
    .join(', ');
  return span ? t('keepsakes.age.old', { span }) : t('keepsakes.age.birth');
}
