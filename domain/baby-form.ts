import type { CalendarDate } from './calendar';
import { BABY_NAME, type Sex } from './entities/baby';
import { parsePastDate } from './input/date';
import { parseChoice, parseForm, type ParsedForm } from './input/parsed';
import { parseText } from './input/text';

export interface TypedBaby {
  name: string;
  sex: Sex | null;
  birthDate: string;
}

export interface BabyDetails extends TypedBaby {
  sex: Sex;
}

export const BLANK_BABY: TypedBaby = { name: '', sex: null, birthDate: '' };

export function parseBaby(typed: TypedBaby, today: CalendarDate): ParsedForm<BabyDetails> {
  return parseForm({
    name: parseText(typed.name, BABY_NAME),
    sex: parseChoice(typed.sex),
    birthDate: parsePastDate(typed.birthDate, today),
  });
}
