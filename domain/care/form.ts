import type { CalendarDate } from '../calendar';
import { isSameValue } from '../entities';
import {
  fieldsOf,
  hasTotal,
  RECORD_NOTE,
  recordDefinition,
  type RecordField,
  type RecordPayload,
  type RecordType,
} from '../entities/record';
import { parseChoice, parseForm, plainText, refuse, type Parsed, type ParsedForm } from '../input/parsed';
import { parseText } from '../input/text';
import type { Units } from '../units';
import { parseAmount, parseMinutes, typedAmount, typedMinutes, type TypedAmount } from './amounts';
import { notTooEarly, parseEnd, parseStart, type TypedMoment, type TypedTime } from './moments';

/** Stored values by the names of their fields. */
export type StoredValues = Record<string, unknown>;
export type TypedValue = TypedAmount | string | boolean | null;

export interface TypedRecord {
  start: TypedMoment;
  /** Only types that last have one. */
  end?: TypedTime;
  note: string;
  /** The fields that the user has touched. */
  values: Record<string, TypedValue>;
}

export interface FormContext {
  type: RecordType;
  /** What the form opened with. */
  opened: StoredValues;
  units: Units;
  birthDate: CalendarDate;
  /** It goes to another baby, so even an untouched time must fit that baby's birth. */
  moved?: boolean;
}

/** The time, the note and the fields that the type asks for. */
export type RecordValues = StoredValues & { time: string; note: string };

/** What a new entry starts from. No reading is ever guessed. */
export function startingValues(type: RecordType, last: RecordPayload | null): StoredValues {
  const { fields, defaults, repeats = [] } = recordDefinition(type);
  const repeated = Object.entries(last ?? {}).filter(
    // A later release's choice is not one that this release can save.
    ([name, value]) => repeats.includes(name) && fields[name]?.schema.safeParse(value).success,
  );
  return { ...defaults, ...Object.fromEntries(repeated) };
}

export function typedValue(field: RecordField, stored: unknown, units: Units): TypedValue {
  if (field.kind === 'flag') return stored === true;
  if (field.kind === 'choice') return typeof stored === 'string' ? stored : null;
  if (typeof stored !== 'number') return { text: '' };
  return field.kind === 'minutes' ? typedMinutes(stored) : typedAmount(stored, units[field.measure]);
}

function parseValue(
  name: string,
  field: RecordField,
  typed: TypedRecord,
  context: FormContext,
): Parsed<unknown> {
  const { type, opened, units } = context;
  const untouched = typedValue(field, opened[name], units);
  const value = typed.values[name] ?? untouched;
  if (field.kind === 'flag') return { value };
  if (field.kind === 'choice') return parseChoice(value);
  // Showing a value rounds it, so reading it back could change it.
  if (opened[name] !== undefined && isSameValue(value, untouched)) return { value: opened[name] };

  const amount = value as TypedAmount;
  if (recordDefinition(type).sided && plainText(amount.text) === '') return { value: 0 };
  return field.kind === 'minutes'
    ? parseMinutes(amount, field)
    : parseAmount(amount, field, units[field.measure]);
}

/** Problems are named after the type's fields, or `date`, `time`, `endTime` and `note`. */
export function parseRecord(typed: TypedRecord, context: FormContext, now: number): ParsedForm<RecordValues> {
  const { type, birthDate } = context;
  const own = fieldsOf(type).map(([name, field]) => [name, parseValue(name, field, typed, context)] as const);
  const fields: Record<string, Parsed<unknown>> = Object.fromEntries(own);
  const amounts = Object.fromEntries(own.map(([name, { value }]) => [name, value]));
  if (recordDefinition(type).sided && !hasTotal(type, amounts))
    fields[own[0]![0]] = refuse('care.problems.noSide');

  const start = parseStart(typed.start, birthDate, now);
  if (context.moved && start.date.value) start.date = notTooEarly(start.date.value, birthDate);
  if (typed.end && start.time.value) fields.endTime = parseEnd(typed.end, start.time.value, now);

  const parsed = parseForm<StoredValues>({ ...fields, ...start, note: parseText(typed.note, RECORD_NOTE) });
  if (parsed.problems) return parsed;
  const { date: _, ...values } = parsed.values;
  return { values: values as RecordValues };
}
