import { v5 } from 'uuid';
import { parseAmount, typedAmount, type TypedAmount } from '../care/amounts';
import { localDateOf, localInstantOf, padded, type CalendarDate } from '../calendar';
import type { Entry } from '../entities';
import { MILESTONE_NOTE } from '../entities/milestone';
import { fieldsOf, type RecordField } from '../entities/record';
import { parseForm, plainText, refuse, type Parsed, type ParsedForm } from '../input/parsed';
import { parseText } from '../input/text';
import { parseTime, timeText } from '../input/time';
import { symbolOf, type Unit, type Units } from '../units';
import { gestationProblem, parseBirthDate } from './baby-form';

/** The record type of each measurement of the birth, by the name of its value. */
export const BIRTH_RECORD_TYPES = { kg: 'weight', cm: 'height' } as const;
export type BirthMeasure = keyof typeof BIRTH_RECORD_TYPES;
export const BIRTH_MEASURES = Object.keys(BIRTH_RECORD_TYPES) as BirthMeasure[];

export function birthRecordIdOf(babyId: string, name: BirthMeasure): string {
  return v5(`birth:${name}`, babyId);
}

export type BirthMoment = Pick<Entry<'baby'>, 'birthDate' | 'birthTime'>;

/** The moment is the baby's, the note and the photos are a milestone's, and each measurement is a record's. */
export interface BirthValues extends BirthMoment, Record<BirthMeasure, number | null> {
  note: string;
  photoIds: string[];
}

export type Birth = Entry<'baby'> & BirthValues;

/** What a record of the birth keeps as `bornAt`. */
export function stampOf({ birthDate, birthTime }: BirthMoment): string {
  return birthTime ? `${birthDate} ${birthTime}` : birthDate;
}

/** Noon is on the same day in the most zones. */
function instantOf(date: CalendarDate, clock?: string | null): number {
  const [hour, minute] = (clock ?? '12:00').split(':').map(Number);
  return localInstantOf(date, hour, minute).getTime();
}

/**
 * The time of a record of the birth. One that `was` set by an earlier moment moves as far as that has moved,
 * so that phones in different zones agree, and a weighing an hour after the birth stays so.
 */
export function birthRecordTime(
  { birthDate, birthTime }: BirthMoment,
  now: number,
  was?: { time: string; bornAt: string },
): string {
  const [formerDate, formerClock] = was?.bornAt.split(' ') ?? [];
  const learnsClock = birthTime && !formerClock;
  const delay =
    was && formerDate && !learnsClock ? Date.parse(was.time) - instantOf(formerDate, formerClock) : 0;
  return new Date(Math.min(now, instantOf(birthDate, birthTime ?? formerClock) + delay)).toISOString();
}

export function birthTimeText(birthTime: string, twelveHour: boolean): string {
  // Any day serves on which no zone changed its clocks.
  return timeText(instantOf('2001-01-10', birthTime), twelveHour);
}

/** A draft may outlast a change of units, so it keeps the one that it was typed in. */
type TypedMeasure = TypedAmount & { unit: Unit };

export interface TypedBirth extends Record<BirthMeasure, TypedMeasure> {
  birthDate: string;
  birthTime: string;
  note: string;
  photoIds: string[];
}

export function birthField(name: BirthMeasure): Extract<RecordField, { kind: 'measure' }> {
  return fieldsOf(BIRTH_RECORD_TYPES[name]).flatMap(([, field]) =>
    field.kind === 'measure' ? field : [],
  )[0]!;
}

export function typedBirth(birth: BirthValues, units: Units, twelveHour: boolean): TypedBirth {
  const { birthDate, birthTime, note, photoIds } = birth;
  function measure(name: BirthMeasure): TypedMeasure {
    const [stored, unit] = [birth[name], units[birthField(name).measure]];
    return { ...(stored === null ? { text: '' } : typedAmount(stored, unit)), unit };
  }
  const clock = birthTime ? birthTimeText(birthTime, twelveHour) : '';
  return { birthDate, birthTime: clock, kg: measure('kg'), cm: measure('cm'), note, photoIds };
}

/** What a field in `unit` shows of an amount that may have been typed in another. */
export function retyped(name: BirthMeasure, typed: TypedMeasure, unit: Unit): TypedAmount {
  if (typed.unit === unit || plainText(typed.text) === '') return typed;
  const { value } = parseAmount(typed, birthField(name), typed.unit);
  return value === undefined ? { text: `${typed.text} ${symbolOf(typed.unit)}` } : typedAmount(value, unit);
}

function parseMeasure(name: BirthMeasure, typed: TypedMeasure): Parsed<number | null> {
  const isEmpty = plainText(typed.text) === '' && Number(typed.ounces ?? 0) === 0;
  return isEmpty ? { value: null } : parseAmount(typed, birthField(name), typed.unit);
}

function parseClock(typed: string): Parsed<string | null> {
  // An emptied field keeps its AM or PM.
  if (/^([AP]M)?$/.test(plainText(typed))) return { value: null };
  const { value, problem } = parseTime(typed);
  return problem ? { problem } : { value: `${padded(value.hour)}:${padded(value.minute)}` };
}

function parseDay(typed: string, opened: Birth, today: CalendarDate): Parsed<CalendarDate> {
  const date = parseBirthDate(typed, today, opened);
  const problem = date.value && opened.dueDate && gestationProblem(opened.dueDate, date.value);
  return problem ? { problem } : date;
}

/** Only what was `touched` is read: showing a value rounds it, so reading it back could change it. */
export function parseBirth(
  touched: Partial<TypedBirth>,
  opened: Birth,
  now: number,
): ParsedForm<BirthValues> {
  const read = <Name extends keyof TypedBirth>(
    name: Name,
    parse: (typed: TypedBirth[Name]) => Parsed<BirthValues[Name]>,
  ): Parsed<BirthValues[Name]> =>
    touched[name] === undefined ? { value: opened[name] } : parse(touched[name]);

  const birthDate = read('birthDate', (typed) => parseDay(typed, opened, localDateOf(now)));
  const birthTime = read('birthTime', parseClock);
  const isMoved = birthDate.value !== opened.birthDate || birthTime.value !== opened.birthTime;
  const isFuture =
    isMoved && birthDate.value && birthTime.value && instantOf(birthDate.value, birthTime.value) > now;
  return parseForm<BirthValues>({
    birthDate,
    birthTime: isFuture ? refuse('care.problems.future') : birthTime,
    kg: read('kg', (typed) => parseMeasure('kg', typed)),
    cm: read('cm', (typed) => parseMeasure('cm', typed)),
    note: read('note', (typed) => parseText(typed, MILESTONE_NOTE)),
    photoIds: { value: touched.photoIds ?? opened.photoIds },
  });
}
