import { gestationOn, type BabyDates } from '../age';
import { daysBetween, type CalendarDate } from '../calendar';
import { BABY_NAME, FARTHEST_DUE_DAYS, type Sex } from '../entities/baby';
import { parseDate, parsePastDate } from '../input/date';
import {
  parseChoice,
  parseForm,
  plainText,
  refuse,
  type Parsed,
  type ParsedForm,
  type Problem,
} from '../input/parsed';
import { parseText } from '../input/text';

export interface TypedBaby {
  name: string;
  sex: Sex | null;
  born: boolean;
  birthDate: string;
  dueDate: string;
}

export type BabyDetails = Pick<TypedBaby, 'name' | 'sex'> & BabyDates;

export const BLANK_BABY: TypedBaby = { name: '', sex: null, born: true, birthDate: '', dueDate: '' };

/** The whole weeks of pregnancy at which a birth can be. Dates that say otherwise hold a slip. */
const BIRTH_WEEKS = { first: 20, last: 45 };

/** The defaults serve a baby that an earlier release kept in a draft. */
export function typedBaby({ name, sex, birthDate, born = true, dueDate }: BabyDetails): TypedBaby {
  return born
    ? { name, sex, born, birthDate, dueDate: dueDate ?? '' }
    : { name, sex, born, birthDate: '', dueDate: dueDate ?? birthDate };
}

/** Why no baby with that due date can have been born on that day. */
export function gestationProblem(dueDate: CalendarDate, birthDate: CalendarDate): Problem | undefined {
  const weeks = Math.floor(gestationOn(dueDate, birthDate) / 7);
  if (weeks < BIRTH_WEEKS.first)
    return { code: 'birth.problems.tooEarly', values: { week: BIRTH_WEEKS.first } };
  if (weeks > BIRTH_WEEKS.last) return { code: 'birth.problems.tooLate', values: { week: BIRTH_WEEKS.last } };
}

/** The `stored` birth date is always allowed: for a relative far to the west it may still be tomorrow. */
export function parseBirthDate(typed: string, today: CalendarDate, stored?: BabyDates): Parsed<CalendarDate> {
  return parsePastDate(typed, stored?.born && stored.birthDate > today ? stored.birthDate : today);
}

function parseComingDueDate(typed: string, today: CalendarDate, stored?: BabyDates): Parsed<CalendarDate> {
  const due = parseDate(typed);
  if (due.problem || (stored?.born === false && due.value === stored.birthDate)) return due;
  if (daysBetween(today, due.value) > FARTHEST_DUE_DAYS)
    return refuse('birth.problems.tooFar', { days: FARTHEST_DUE_DAYS });
  return due.value < today && gestationProblem(due.value, today) ? refuse('birth.problems.longPast') : due;
}

function parseFormerDueDate(typed: string, birthDate?: CalendarDate): Parsed<CalendarDate | null> {
  if (plainText(typed) === '') return { value: null };
  const due = parseDate(typed);
  const problem = due.value && birthDate && gestationProblem(due.value, birthDate);
  return problem ? { problem } : due;
}

export function parseBaby(
  typed: TypedBaby,
  today: CalendarDate,
  stored?: BabyDates,
): ParsedForm<BabyDetails> {
  const common = { name: parseText(typed.name, BABY_NAME), born: { value: typed.born } };
  if (typed.born) {
    const birthDate = parseBirthDate(typed.birthDate, today, stored);
    const dueDate = parseFormerDueDate(typed.dueDate, birthDate.value);
    return parseForm<BabyDetails>({ ...common, sex: parseChoice(typed.sex), birthDate, dueDate });
  }
  const dueDate = parseComingDueDate(typed.dueDate, today, stored);
  const birthDate = { value: dueDate.value ?? '' };
  return parseForm<BabyDetails>({ ...common, sex: { value: typed.sex }, birthDate, dueDate });
}

/** Whether two babies come of one pregnancy. */
export function shareDueDate(a: BabyDates, b: BabyDates): boolean {
  return (a.dueDate ?? a.birthDate) === (b.dueDate ?? b.birthDate);
}

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/gu;

/** Whether the user typed the baby's name. Case, accents, spaces and emoji are not asked of them. */
export function isSameName(typed: string, name: string): boolean {
  const core = (text: string): string =>
    plainText(text).normalize('NFD').toLowerCase().match(LETTER_OR_DIGIT)?.join('') ?? text.trim();
  return core(typed) === core(name);
}
