import type { CalendarDate } from '../calendar';
import { isSameValue } from '../entities';
import {
  fieldsOf,
  lengthSeconds,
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
import { isBottle, MILKS } from './feeds';
import { choice } from './fields';
import { notTooEarly, parseEnd, parseStart, type TypedMoment, type TypedTime } from './moments';
import { listText, parseList } from './names';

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
    ([name, value]) =>
      repeats.includes(name) && value !== null && fields[name]?.schema.safeParse(value).success,
  );
  return { ...defaults, ...Object.fromEntries(repeated) };
}

const ANY_MILK = choice('milk', MILKS);

export type FormField = RecordField | typeof ANY_MILK;

/** What a type's form shows. All bottles share one, whose milk settles the type. */
export function formFields(type: RecordType): [name: string, field: FormField][] {
  return isBottle(type)
    ? [...fieldsOf(type).filter(([name]) => name !== 'milk'), ['milk', ANY_MILK]]
    : fieldsOf(type);
}

/** The type that a form saves, given what it holds. */
export function savedType(type: RecordType, { milk }: StoredValues): RecordType {
  if (!isBottle(type)) return type;
  return milk === 'formula' ? 'formula' : 'bottle';
}

/** Whether a field applies, given the record's other values. */
export function isAsked(type: RecordType, name: string, values: StoredValues): boolean {
  const flag = recordDefinition(type).onlyWith?.[name];
  return flag === undefined || values[flag] === true;
}

/** A field's stored value, but a length in seconds. */
export function valueOf(name: string, field: FormField, stored: StoredValues): unknown {
  return field.kind === 'length' ? lengthSeconds(stored) : stored[name];
}

/** A side can truly be 0, but a total or a length of 0 was left empty. */
export function isUnsaid(field: FormField, value: number): boolean {
  return value === 0 && (field.label === 'either' || field.kind === 'length');
}

export function typedValue(field: FormField, stored: unknown, units: Units): TypedValue {
  if (field.kind === 'flag') return stored === true;
  if (field.kind === 'choice') return typeof stored === 'string' ? stored : null;
  if (field.kind === 'words') return typeof stored === 'string' ? stored : '';
  if (field.kind === 'list') return Array.isArray(stored) ? listText(stored) : '';
  if (typeof stored !== 'number' || isUnsaid(field, stored)) return { text: '' };
  return field.kind === 'measure' ? typedAmount(stored, units[field.measure]) : typedMinutes(stored);
}

/** What the form's own fields show of stored values. */
export function typedValues(type: RecordType, stored: StoredValues, units: Units): TypedRecord['values'] {
  const values = (stored.type ?? type) === 'formula' ? { ...stored, milk: 'formula' } : stored;
  return Object.fromEntries(
    formFields(type).map(([name, field]) => [name, typedValue(field, valueOf(name, field, values), units)]),
  );
}

function parseValue(
  name: string,
  field: RecordField,
  typed: TypedRecord,
  { type, opened, units }: FormContext,
): Parsed<unknown> {
  const stored = valueOf(name, field, opened);
  const untouched = typedValue(field, stored, units);
  const { [name]: value = untouched } = typed.values;
  if (field.kind === 'flag') return { value };
  if (field.kind === 'choice') return field.optional ? { value } : parseChoice(value);
  if (field.kind === 'words') return parseText(value as string, field.limit);
  // Showing a value rounds it, so reading it back could change it. Another milk may have other rules, though.
  const isRetyped = isBottle(type) && opened.type !== type && !field.schema.safeParse(stored).success;
  if (stored !== undefined && isSameValue(value, untouched) && !isRetyped) return { value: stored };
  if (field.kind === 'list') return parseList(value as string, field);

  const amount = value as TypedAmount;
  const mayBeEmpty = recordDefinition(type).sided || field.kind === 'length';
  if (mayBeEmpty && plainText(amount.text) === '') return { value: 0 };
  return field.kind === 'measure'
    ? parseAmount(amount, field, units[field.measure])
    : parseMinutes(amount, field);
}

type ParsedFields = Record<string, Parsed<unknown>>;

function sideProblems(fields: ParsedFields, { type, opened }: FormContext): ParsedFields {
  const [left, right, either] = Object.keys(fields) as [string, string, string];
  if (Object.values(fields).every(({ value }) => value === 0))
    return { [left]: refuse(fields.endTime ? 'care.problems.noPumping' : 'care.problems.noSide') };
  // A total beside its own sides would count twice. An entry that came with both keeps them.
  const hasBoth = (amount: (name: string) => unknown): boolean =>
    Boolean(amount(either) && (amount(left) || amount(right)));
  const isTwice = hasBoth((name) => fields[name]!.value) && !hasBoth((name) => opened[name]);
  return isTwice ? { [either]: refuse('care.problems.sidesAndTotal') } : {};
}

/** Problems are named after the type's fields, or `date`, `time`, `endTime` and `note`. */
export function parseRecord(typed: TypedRecord, context: FormContext, now: number): ParsedForm<RecordValues> {
  const { type, birthDate } = context;
  const fields: ParsedFields = {};
  const read: StoredValues = {};
  for (const [name, field] of fieldsOf(type)) {
    fields[name] = isAsked(type, name, read) ? parseValue(name, field, typed, context) : { value: null };
    read[name] = fields[name].value;
  }
  if (recordDefinition(type).sided) Object.assign(fields, sideProblems(fields, context));

  const start = parseStart(typed.start, birthDate, now);
  if (context.moved && start.date.value) start.date = notTooEarly(start.date.value, birthDate);
  if (typed.end && start.time.value) fields.endTime = parseEnd(typed.end, start.time.value, now);
  if (typeof read.endTime === 'number' && start.time.value) {
    const end = new Date(Date.parse(start.time.value) + Math.round(read.endTime * 1000));
    fields.endTime = { value: read.endTime > 0 ? end.toISOString() : null };
  }

  const parsed = parseForm<StoredValues>({ ...fields, ...start, note: parseText(typed.note, RECORD_NOTE) });
  if (parsed.problems) return parsed;
  const { date: _, ...values } = parsed.values;
  return { values: values as RecordValues };
}
