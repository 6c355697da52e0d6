import { ageOn } from '../age';
import type { CalendarDate } from '../calendar';
import { MILESTONE_NOTE, MILESTONE_TITLE } from '../entities/milestone';
import { parseDate } from '../input/date';
import { parseForm, refuse, type Parsed, type ParsedForm } from '../input/parsed';
import { parseText } from '../input/text';
import { parseAge } from './typed-age';

export interface TypedMilestone {
  title: string;
  date: string;
  note: string;
}

/** A date, or an age in its place. */
export function parseDateOrAge(typed: string, birthDate: CalendarDate): Parsed<CalendarDate> {
  const age = parseAge(typed, birthDate);
  return age.problem ? parseDate(typed) : age;
}

export function notAfter(date: Parsed<CalendarDate>, latest: CalendarDate): Parsed<CalendarDate> {
  return date.value && date.value > latest ? refuse('milestones.problems.future') : date;
}

export function parseMilestone(typed: TypedMilestone, birthDate: CalendarDate): ParsedForm<TypedMilestone> {
  return parseForm({
    title: parseText(typed.title, MILESTONE_TITLE),
    date: parseDateOrAge(typed.date, birthDate),
    note: parseText(typed.note, MILESTONE_NOTE),
  });
}

/**
 * A later day makes a plan. A date that was left alone changes nothing: a plan that has come still waits
 * to be confirmed, and a relative further east may have saved a milestone on this phone's tomorrow.
 */
export function isPlanOn(
  date: CalendarDate,
  today: CalendarDate,
  saved?: { date: CalendarDate; planned: boolean },
): boolean {
  return date === saved?.date ? saved.planned : date > today;
}

/** A wedding, or a mistyped year: worth one question. */
export function isBeforePregnancy(birthDate: CalendarDate, date: CalendarDate): boolean {
  return ageOn(birthDate, date).stage === 'earlier';
}
