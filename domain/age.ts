import { addDays, addMonths, daysBetween, wholeMonthsBetween, type CalendarDate } from './calendar';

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

/** The week that is running: the fortieth ends on the due date. */
export function pregnancyWeekOn(dueDate: CalendarDate, date: CalendarDate): number {
  return 40 - Math.floor(daysBetween(date, dueDate) / 7);
}

export function ageOn(birthDate: CalendarDate, date: CalendarDate): Age {
  const daysLeft = daysBetween(date, birthDate);
  if (daysLeft <= 0) return { stage: 'born', span: spanBetween(birthDate, date) };
  if (daysLeft <= PREGNANCY_DAYS) return { stage: 'pregnancy', week: pregnancyWeekOn(birthDate, date) };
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

/** What a baby's ages are counted from. */
export interface BabyDates {
  birthDate: CalendarDate;
  dueDate: CalendarDate | null;
  born: boolean;
}

/** Week 37, from which a birth is at term, and week 32, before which it is very early. */
const TERM_DAYS = 37 * 7;
const VERY_EARLY_DAYS = 32 * 7;

/** How many days the pregnancy has lasted on that date. */
export function gestationOn(dueDate: CalendarDate, date: CalendarDate): number {
  return PREGNANCY_DAYS - daysBetween(date, dueDate);
}

/** The first day on which a baby born early has no corrected age any more. Null for any other baby. */
export function correctionEnd({ birthDate, dueDate, born }: BabyDates): CalendarDate | null {
  if (!born || !dueDate) return null;
  const gestation = gestationOn(dueDate, birthDate);
  if (gestation >= TERM_DAYS) return null;
  return addMonths(dueDate, gestation < VERY_EARLY_DAYS ? 36 : 24);
}

/** The due date, if the baby has a corrected age on that date. */
export function correctedFrom(baby: BabyDates, date: CalendarDate): CalendarDate | null {
  const end = correctionEnd(baby);
  return end && date >= baby.birthDate && date < end ? baby.dueDate : null;
}

/** What stands for the birth date when firsts are suggested. An early baby is still a newborn, an overdue one still unborn. */
export function suggestionsFrom(baby: BabyDates, date: CalendarDate): CalendarDate {
  if (!baby.born) return date < baby.birthDate ? baby.birthDate : addDays(date, 1);
  const dueDate = correctedFrom(baby, date);
  if (!dueDate) return baby.birthDate;
  return date < dueDate ? date : dueDate;
}
