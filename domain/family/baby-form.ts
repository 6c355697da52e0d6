import type { CalendarDate } from '../calendar';
import { BABY_NAME, type Sex } from '../entities/baby';
import { parsePastDate } from '../input/date';
import { parseChoice, parseForm, plainText, type ParsedForm } from '../input/parsed';
import { parseText } from '../input/text';

export interface TypedBaby {
  name: string;
  sex: Sex | null;
  birthDate: string;
}

export interface BabyDetails extends TypedBaby {
  sex: Sex;
}

export const BLANK_BABY: TypedBaby = { name: '', sex: null, birthDate: '' };

/** The `stored` birth date is always allowed: for a relative far to the west it may still be tomorrow. */
export function parseBaby(
  typed: TypedBaby,
  today: CalendarDate,
  stored?: CalendarDate,
): ParsedForm<BabyDetails> {
  return parseForm({
    name: parseText(typed.name, BABY_NAME),
    sex: parseChoice(typed.sex),
    birthDate: parsePastDate(typed.birthDate, stored && stored > today ? stored : today),
  });
}

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/gu;

/** Whether the user typed the baby's name. Case, accents, spaces and emoji are not asked of them. */
export function isSameName(typed: string, name: string): boolean {
  const core = (text: string): string =>
    plainText(text).normalize('NFD').toLowerCase().match(LETTER_OR_DIGIT)?.join('') ?? text.trim();
  return core(typed) === core(name);
}
