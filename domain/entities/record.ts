import { z } from 'zod';
import { HOUR_MS } from '../calendar';
import { choice, flag, measured, minutes, type Field } from '../care/fields';
import { defineEntity } from './definition';
import { authorField, idField, instantField, optional, textField } from './fields';

export const RECORD_NOTE = { min: 0, max: 200 } as const;
export const LONGEST_SLEEP_HOURS = 20;

/** In the stored, metric units. */
const RANGES = {
  jaundice: { min: 0, max: 30 },
  height: { min: 30, max: 130 },
  weight: { min: 0.5, max: 35 },
  head: { min: 25, max: 60 },
  breastSide: { min: 0, max: 6 * 3600 },
  formula: { min: 1, max: 400 },
  temp: { min: 34, max: 43 },
  pumpSide: { min: 0, max: 1000 },
} as const;

export const SIDES = ['left', 'right'] as const;
export const AMOUNTS = ['small', 'medium', 'large'] as const;
const STOOL_COLORS = ['yellow', 'green', 'brown', 'black', 'red', 'white'] as const;
const STOOL_FORMS = ['watery', 'loose', 'soft', 'formed', 'hard'] as const;
export const DIAPER_KINDS = ['disposable', 'cloth', 'pull-up'] as const;

export type Side = (typeof SIDES)[number];

/** A record type's schema, form and messages all follow from this. */
export interface RecordDefinition {
  /** What the form asks, in order, by the stored field's name. */
  fields: Record<string, Field>;
  /** What is stored without being asked. */
  unasked?: Record<string, z.ZodType>;
  /** The fields are two sides. Either may be left empty, but not both. */
  sided?: boolean;
  /** It needs an end time. */
  lasts?: boolean;
  /** Fields that start from the last entry. */
  repeats?: string[];
  /** What other fields start from. Without either, a field starts empty. */
  defaults?: Record<string, string | boolean>;
  /** It can also log a diaper, which is marked so. */
  soils?: 'wet' | 'dirty';
}

/** When Stop was tapped, on a record that a timer made. */
const stoppedAt = optional(instantField, null);

// In the order of Home's grid.
const DEFINITIONS = {
  breast: {
    fields: { leftSec: minutes('left', RANGES.breastSide), rightSec: minutes('right', RANGES.breastSide) },
    unasked: { lastSide: optional(z.enum(SIDES), null), stoppedAt },
    sided: true,
  },
  formula: { fields: { ml: measured('amount', 'volume', RANGES.formula) }, repeats: ['ml'] },
  diaper: {
    fields: { wet: flag('wet'), dirty: flag('dirty'), kind: choice('kind', DIAPER_KINDS) },
    // The urine or stool record that logged it, and one of the other type that shares it.
    unasked: { linkedRecordId: optional(idField, null), sharedWithId: optional(idField, null) },
    repeats: ['kind'],
    defaults: { wet: true, kind: DIAPER_KINDS[0] },
  },
  // A paused timer is saved as its stretches, and the later ones name the first.
  sleep: { fields: {}, unasked: { stoppedAt, firstStretchId: optional(idField, null) }, lasts: true },
  urine: { fields: { amount: choice('amount', AMOUNTS) }, soils: 'wet' },
  stool: {
    fields: {
      color: choice('color', STOOL_COLORS),
      amount: choice('amount', AMOUNTS),
      form: choice('form', STOOL_FORMS),
      curds: flag('curds'),
    },
    soils: 'dirty',
  },
  pump: {
    fields: {
      leftMl: measured('left', 'volume', RANGES.pumpSide),
      rightMl: measured('right', 'volume', RANGES.pumpSide),
    },
    sided: true,
  },
  temp: { fields: { celsius: measured('temperature', 'temperature', RANGES.temp) } },
  weight: { fields: { kg: measured('weight', 'weight', RANGES.weight) } },
  height: { fields: { cm: measured('height', 'length', RANGES.height) } },
  head: { fields: { cm: measured('head', 'length', RANGES.head) } },
  jaundice: {
    fields: {
      forehead: measured('forehead', 'bilirubin', RANGES.jaundice),
      chest: measured('chest', 'bilirubin', RANGES.jaundice),
      cheek: measured('cheek', 'bilirubin', RANGES.jaundice),
    },
  },
} satisfies Record<string, RecordDefinition>;

type Definitions = typeof DEFINITIONS;
export type RecordType = keyof Definitions;

export const RECORD_TYPES = Object.keys(DEFINITIONS) as RecordType[];

/** A later release's record is stored and synced like any other, but has no definition here. */
export function isKnownType(type: string): boolean {
  return Object.hasOwn(DEFINITIONS, type);
}

export function recordDefinition(type: RecordType): RecordDefinition {
  return DEFINITIONS[type];
}

type ValueOf<Table> = Table extends unknown ? Table[keyof Table] : never;
export type RecordField = ValueOf<Definitions[RecordType]['fields']>;

export function fieldsOf(type: RecordType): [name: string, field: RecordField][] {
  return Object.entries<RecordField>(DEFINITIONS[type].fields);
}

const common = z.object({
  babyId: idField,
  time: instantField,
  endTime: optional(instantField, null),
  note: optional(textField(RECORD_NOTE), ''),
  authorId: authorField,
});

type Asked<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends { schema: z.ZodType<infer Value> } ? Value : never;
};
type Own<Definition extends RecordDefinition> = Asked<Definition['fields']> &
  (Definition extends { unasked: infer Shape } ? { [Name in keyof Shape]: z.infer<Shape[Name]> } : unknown) &
  (Definition extends { lasts: true } ? { endTime: string } : unknown);
type Flat<Parts> = { [Name in keyof Parts]: Parts[Name] };

export type RecordPayload = {
  [Type in RecordType]: Flat<z.infer<typeof common> & { type: Type } & Own<Definitions[Type]>>;
}[RecordType];
export type RecordOf<Type extends RecordType> = Extract<RecordPayload, { type: Type }>;

export function isPossibleSleep(lengthMs: number): boolean {
  return lengthMs > 0 && lengthMs <= LONGEST_SLEEP_HOURS * HOUR_MS;
}

export function hasTotal(type: RecordType, values: Record<string, unknown>): boolean {
  return fieldsOf(type).some(([name]) => values[name] !== 0);
}

function schemaOf(type: RecordType): z.ZodObject {
  const { fields, unasked, sided, lasts } = recordDefinition(type);
  const asked = Object.fromEntries(fieldsOf(type).map(([name, field]) => [name, field.schema]));
  const schema = common.extend({
    type: z.literal(type),
    ...asked,
    ...unasked,
    ...(lasts && { endTime: instantField }),
  } as z.ZodRawShape);
  if (sided) {
    const message = `${Object.keys(fields).join(' and ')} must add up to more than 0`;
    return schema.refine((values) => hasTotal(type, values), message);
  }
  if (!lasts) return schema;
  return schema.refine(
    ({ time, endTime }) => isPossibleSleep(Date.parse(String(endTime)) - Date.parse(String(time))),
    `endTime must be after time, by ${LONGEST_SLEEP_HOURS} hours at most`,
  );
}

const schemas = RECORD_TYPES.map(schemaOf) as [z.ZodObject, ...z.ZodObject[]];

export const record = defineEntity({
  schema: z.discriminatedUnion('type', schemas) as z.ZodType as z.ZodType<RecordPayload>,
  anyType: common.extend({ type: z.string() }),
  addedFields: { stoppedAt: 2, sharedWithId: 2, firstStretchId: 2 },
  // The feed or the sleep ended at the first Stop, whichever phone reaches the server first.
  outranks(ours, theirs) {
    const [our, their] = [ours, theirs].map((payload) => ('stoppedAt' in payload ? payload.stoppedAt : null));
    return !our || our === their ? undefined : Boolean(their && our < their);
  },
  typedFields: ['note'],
  sortKey: (payload) => payload.time,
  kind: (payload) => payload.type,
  happenedAt: (payload) =>
    payload.endTime && payload.endTime > payload.time ? payload.endTime : payload.time,
});
