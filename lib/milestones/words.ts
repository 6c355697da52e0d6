import { daysBetween, type CalendarDate } from '@/domain/calendar';
import { MILESTONE_TITLE } from '@/domain/entities/milestone';
import { characterCount } from '@/domain/input/text';
import type { Chapter } from '@/domain/milestones/chapters';
import { ownDaysIn, type Dated, type Day, type OwnDay } from '@/domain/milestones/days';
import { wordsOf } from '@/domain/milestones/search';
import { parseAge } from '@/domain/milestones/typed-age';
import { t } from '@/lib/kit/text/i18n';

export function chapterHeading(chapter: Chapter): string {
  if (chapter.stage !== 'born') return t(`milestones.chapters.${chapter.stage}`);
  const { years, months } = chapter;
  if (years === 0)
    return months ? t('milestones.days.months', { count: months }) : t('milestones.chapters.newborn');
  return months
    ? t('milestones.days.months', { count: years * 12 + months })
    : t('milestones.chapters.years', { count: years });
}

/** "24 days ago", "yesterday", "today", "tomorrow" or "in 27 days". */
export function formatDistance(date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, date);
  if (days === 0) return t('milestones.distance.today');
  if (days === 1) return t('milestones.distance.tomorrow');
  if (days === -1) return t('milestones.distance.yesterday');
  return t(days > 0 ? 'milestones.distance.ahead' : 'milestones.distance.ago', { days: Math.abs(days) });
}

/** For what has happened. A relative further east may have saved it on this phone's tomorrow. */
export function formatSince(date: CalendarDate, today: CalendarDate): string {
  return formatDistance(date, date > today ? date : today);
}

export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(t('milestones.separator'));
}

export function anniversaryName(years: number): string {
  return t('milestones.days.anniversary', { count: years, ordinal: true });
}

/** "3 months old", "Day 100", "1st birthday" or "First smile, 1st anniversary". */
export function dayTitle(day: Day<Dated & { title: string }>): string {
  if (day.kind === 'plan') return day.milestone.title;
  const { count } = day;
  if (day.kind === 'anniversary') {
    return t('milestones.days.anniversaryOf', {
      title: day.milestone.title,
      anniversary: anniversaryName(count),
    });
  }
  if (day.kind === 'birthday') return t('milestones.days.birthday', { count, ordinal: true });
  return day.kind === 'months'
    ? t('milestones.days.months', { count })
    : t('milestones.days.dayNumber', { day: count });
}

/** The day's title within a milestone's limit. What gives way is the title that an anniversary quotes. */
export function fittedDayTitle(day: Day<Dated & { title: string }>): string {
  const excess = characterCount(dayTitle(day)) - MILESTONE_TITLE.max;
  if (excess <= 0 || day.kind !== 'anniversary') return dayTitle(day);
  const start = Array.from(day.milestone.title)
    .slice(0, -excess - 1)
    .join('');
  return dayTitle({ ...day, milestone: { ...day.milestone, title: `${start.trimEnd()}…` } });
}

type Titled = { title: string; date: CalendarDate };

const lettersOf = (text: string): string =>
  wordsOf(text)
    .join('')
    .replace(/[^\p{L}\p{N}]/gu, '');

function namesOf(day: OwnDay): string[] {
  const { kind, count } = day;
  const spelt = t('milestones.days.speltBirthdays', { returnObjects: true })[count - 1];
  if (kind === 'dayNumber') return [dayTitle(day), t('milestones.days.manyDays', { days: count })];
  return kind === 'birthday' && spelt ? [dayTitle(day), spelt] : [dayTitle(day)];
}

/** The baby's own day on that date, if the title names it: "1st birthday", "First birthday!" or "One year old". */
export function ownDayTitled(birthDate: CalendarDate, { title, date }: Titled): OwnDay | undefined {
  const [day] = ownDaysIn(birthDate, { from: date, until: date });
  if (!day) return undefined;
  const isAge = parseAge(title.replace(/[^\p{L}\p{N}]+$/u, ''), birthDate).value === date;
  return isAge || namesOf(day).map(lettersOf).includes(lettersOf(title)) ? day : undefined;
}

/** Then nothing beside it need say the age again. */
export function titleSaysAge(birthDate: CalendarDate, milestone: Titled): boolean {
  return (
    parseAge(milestone.title, birthDate).value === milestone.date ||
    ownDayTitled(birthDate, milestone) !== undefined
  );
}
