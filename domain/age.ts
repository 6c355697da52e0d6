import { addMonths, daysBetween, wholeMonthsBetween, type CalendarDate } from './calendar';

export const PREGNANCY_DAYS = 280;

export interface Span {
  years: number;
  months: number;
  days: number;
}

export type Age =
  { stage: 'born'; span: Span } | { stage: 'pregnancy'; week: number } | { stage: 'earlier'; span: Span };

/** Whole months first, then the days left over. */
export function spanBetween(from: CalendarDate, to: CalendarDate): Span {
  const months = wholeMonthsBetween(from, to);
  return {
    years: Math.floor(months / 12),
    months: months % 12,
    days: daysBetween(addMonths(from, months), to),
  };
}

export function ageOn(birthDate: CalendarDate, date: CalendarDate): Age {
  const daysLeft = daysBetween(date, birthDate);
  if (daysLeft <= 0) return { stage: 'born', span: spanBetween(birthDate, date) };
  if (daysLeft <= PREGNANCY_DAYS) return { stage: 'pregnancy', week: 40 - Math.floor(daysLeft / 7) };
  return { stage: 'earlier', span: spanBetween(date, birthDate) };
}

/** The day of birth is Day 1. */
export function dayNumberOn(birthDate: CalendarDate, date: CalendarDate): number {
  return daysBetween(birthDate, date) + 1;
}

/** A relative whose zone is still on the day before the birth sees the day of birth. */
export function notBeforeBirth(birthDate: CalendarDate, today: CalendarDate): CalendarDate {
  return today < birthDate ? birthDate : today;
}
