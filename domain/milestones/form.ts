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

interface Bounds {
  birthDate: CalendarDate;
  today: CalendarDate;
  /** The date as stored. A relative further east may have saved it on a day that has yet to come here. */
  savedDate?: CalendarDate;
}

export function parseMilestone(
  typed: TypedMilestone,
  { birthDate, today, savedDate }: Bounds,
): ParsedForm<TypedMilestone> {
  const date = parseDateOrAge(typed.date, birthDate);
  return parseForm({
    title: parseText(typed.title, MILESTONE_TITLE),
    date: date.value === savedDate ? date : notAfter(date, today),
    note: parseText(typed.note, MILESTONE_NOTE),
  });
}

/** A wedding, or a mistyped year: worth one question. */
export function isBeforePregnancy(birthDate: CalendarDate, date: CalendarDate): boolean {
  return ageOn(birthDate, date).stage === 'earlier';
}
