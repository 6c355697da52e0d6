import { getCalendars, getLocales } from 'expo-localization';
import { ageOn, dayNumberOn, notBeforeBirth, type Span } from '@/domain/age';
import { addDays, type CalendarDate } from '@/domain/calendar';
import type { Problem } from '@/domain/input/parsed';
import { timeText } from '@/domain/input/time';
import { t } from './i18n';

const { languageCode, languageTag, digitGroupingSeparator } = getLocales()[0];
// The words are English; an English phone's region decides between "6 March" and "March 6".
const LOCALE = languageCode === 'en' ? languageTag : 'en-GB';

export const THOUSANDS_MARK = digitGroupingSeparator;

// A calendar date parses as midnight UTC, so formatting it in UTC gives the same day in every zone.
const formatter = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' });

const DATE_STYLES = {
  full: formatter({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
  long: formatter({ day: 'numeric', month: 'long', year: 'numeric' }),
  short: formatter({ day: 'numeric', month: 'short', year: 'numeric' }),
  dayAndMonth: formatter({ day: 'numeric', month: 'short' }),
  withWeekday: formatter({ weekday: 'short', day: 'numeric', month: 'short' }),
  initial: formatter({ weekday: 'narrow' }),
  month: formatter({ month: 'long', year: 'numeric' }),
};

export function formatDate(date: CalendarDate, style: keyof typeof DATE_STYLES = 'long'): string {
  return DATE_STYLES[style].format(Date.parse(date));
}

/** "Today", "Yesterday", or the date. */
export function formatDay(date: CalendarDate, today: CalendarDate, style?: keyof typeof DATE_STYLES): string {
  if (date === today) return t('common.today');
  return date === addDays(today, -1) ? t('common.yesterday') : formatDate(date, style);
}

const { uses24hourClock } = getCalendars()[0];

// A browser does not say, so there the locale decides.
export const TWELVE_HOUR_CLOCK =
  uses24hourClock === null
    ? new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12 === true
    : !uses24hourClock;

export function formatTime(instant: Date | number | string): string {
  return timeText(instant, TWELVE_HOUR_CLOCK);
}

function formatSpan(span: Span): string {
  const units = (['years', 'months', 'days'] as const).filter((unit) => span[unit] > 0);
  return (
    units.map((unit) => t(`common.age.${unit}`, { n: span[unit] })).join(' ') ||
    t('common.age.days', { n: 0 })
  );
}

/** "1y 2m 5d", "pregnancy week 38" or "1y 2m before birth". */
export function formatAge(birthDate: CalendarDate, date: CalendarDate): string {
  const age = ageOn(birthDate, date);
  if (age.stage === 'pregnancy') return t('common.age.pregnancy', { week: age.week });
  const span = formatSpan(age.span);
  return age.stage === 'born' ? span : t('common.age.earlier', { span });
}

/** "2m 5d · Day 66". A relative whose zone is still on the day before the birth reads "0d · Day 1". */
export function formatAgeToday(birthDate: CalendarDate, today: CalendarDate): string {
  const day = notBeforeBirth(birthDate, today);
  return t('common.ageAndDay', { age: formatAge(birthDate, day), day: dayNumberOn(birthDate, day) });
}

export function formatProblem({ code, values }: Problem): string {
  const month = code === 'dateDay' ? formatDate(String(values?.month), 'month') : values?.month;
  return t([`problems.${code}`, code], { ...values, month, defaultValue: t('problems.unknown') });
}
