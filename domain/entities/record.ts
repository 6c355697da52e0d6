import { z } from 'zod';
import { HOUR_MS } from '../calendar';
import {
  choice,
  flag,
  inTenths,
  length,
  list,
  measured,
  minutes,
  optionalChoice,
  orZero,
  words,
  type Field,
} from '../care/fields';
import { defineEntity } from './definition';
import { authorField, idField, instantField, optional, textField } from './fields';

export const RECORD_NOTE = { min: 0, max: 200 } as const;
/** Of a medicine, a vaccine, an activity or a food. */
export const RECORD_NAME = { min: 1, max: 100 } as const;
export const DOSE_TEXT = { min: 0, max: 60 } as const;
export const MOST_FOODS = 30;
export const LONGEST_SLEEP_HOURS = 20;

/** In the stored, metric units. */
const RANGES = {
  jaundice: { min: 0, max: 30 },
  height: { min: 30, max: 130 },
  weight: { min: 0.5, max: 35 },
  head: { min: 25, max: 60 },
  breastSide: { min: 0, max: 6 * 3600 },
  formula: { min: 1, max: 400 },
  // The first days' milk is given by the drop.
  bottle: { min: 0.1, max: 400 },
  length: { min: 0, max: LONGEST_SLEEP_HOURS * 3600 },
  temp: { min: 34, max: 43 },
  pumpSide: { min: 0, max: 1000 },
} as const;

export const SIDES = ['left', 'right'] as const;
export const AMOUNTS = ['small', 'medium', 'large'] as const;
export const STOOL_COLORS = ['yellow', 'green', 'brown', 'black', 'red', 'white'] as const;
const STOOL_FORMS = ['watery', 'loose', 'soft', 'formed', 'hard'] as const;
export const DIAPER_KINDS = ['disposable', 'cloth', 'pull-up'] as const;
const BOTTLE_MILKS = ['breast', 'other'] as const;
export const REACTIONS = ['loved', 'liked', 'neutral', 'disliked', 'allergic'] as const;
export const DOSE_REMINDERS = ['2h', '3h', '4h', '6h', '8h', '12h', 'daily'] as const;

export type RecordGroup = 'feed' | 'sleep' | 'diaper' | 'health' | 'measure' | 'other';
export type Side = (typeof SIDES)[number];

/** A record type's schema, form, line in the Timeline and place in the exports all follow from this. */
export interface RecordDefinition {
  group: RecordGroup;
  /** What the form asks, in order, by the stored field's name. */
  fields: Record<string, Field>;
  /** What is stored without being asked. */
  unasked?: Record<string, z.ZodType>;
  /** Its amount is by side, or one total. Any field may be left empty, but not all. */
  sided?: boolean;
  /** It needs an end time. */
  lasts?: boolean;
  /** Fields that start from the last entry. */
  repeats?: string[];
  /** What other fields start from. Without either, a field starts empty. */
  defaults?: Record<string, string | boolean>;
  /** Fields that are asked, and count, only while a flag is set. */
  onlyWith?: Record<string, string>;
  /** It counts in a day's totals, which stand for it in the doctor's summary. Any other type gets a table there. */
  totalled?: boolean;
  /** One form can save it for several babies. */
  forSiblings?: boolean;
  /** It can also log a diaper, which is marked so. */
  soils?: 'wet' | 'dirty';
}

/** When Stop was tapped, on a record that a timer made. */
const stoppedAt = optional(instantField, null);

/** On a measurement of the birth: the date and clock time of birth that its time last followed. */
const bornAt = optional(z.string().regex(/^\d{4}-\d\d-\d\d( \d\d:\d\d)?$/), null);

// In the order of Home's grid.
const ON_HOME = {
  breast: {
    group: 'feed',
    fields: {
      leftSec: orZero(minutes('left', RANGES.breastSide)),
      rightSec: orZero(minutes('right', RANGES.breastSide)),
      eitherSec: orZero(minutes('either', RANGES.breastSide)),
    },
    unasked: { lastSide: optional(z.enum(SIDES), null), stoppedAt },
    sided: true,
    totalled: true,
  },
  formula: {
    group: 'feed',
    fields: { ml: measured('amount', 'volume', RANGES.formula) },
    repeats: ['ml'],
    totalled: true,
  },
  diaper: {
    group: 'diaper',
    fields: {
      wet: flag('wet'),
      dirty: flag('dirty'),
      color: optionalChoice('color', STOOL_COLORS),
      // Only an import leaves it unsaid.
      kind: { ...optionalChoice('kind', DIAPER_KINDS), staysChosen: true },
    },
    // The urine or stool record that logged it, and one of the other type that shares it.
    unasked: { linkedRecordId: optional(idField, null), sharedWithId: optional(idField, null) },
    onlyWith: { color: 'dirty' },
    repeats: ['kind'],
    forSiblings: true,
    totalled: true,
    defaults: { wet: true, kind: DIAPER_KINDS[0] },
  },
  // A paused timer is saved as its stretches, and the later ones name the first.
  sleep: {
    group: 'sleep',
    fields: {},
    unasked: { stoppedAt, firstStretchId: optional(idField, null) },
    lasts: true,
    totalled: true,
    forSiblings: true,
  },
  urine: { group: 'diaper', fields: { amount: choice('amount', AMOUNTS) }, soils: 'wet', totalled: true },
  stool: {
    group: 'diaper',
    fields: {
      color: choice('color', STOOL_COLORS),
      amount: choice('amount', AMOUNTS),
      form: choice('form', STOOL_FORMS),
      curds: flag('curds'),
    },
    soils: 'dirty',
  },
  pump: {
    group: 'feed',
    fields: {
      leftMl: orZero(measured('left', 'volume', RANGES.pumpSide)),
      rightMl: orZero(measured('right', 'volume', RANGES.pumpSide)),
      eitherMl: orZero(measured('either', 'volume', RANGES.pumpSide)),
      endTime: length(RANGES.length),
    },
    sided: true,
    totalled: true,
  },
  temp: { group: 'health', fields: { celsius: measured('temperature', 'temperature', RANGES.temp) } },
  weight: {
    group: 'measure',
    fields: { kg: measured('weight', 'weight', RANGES.weight) },
    unasked: { bornAt },
  },
  height: {
    group: 'measure',
    fields: { cm: measured('height', 'length', RANGES.height) },
    unasked: { bornAt },
  },
  head: { group: 'measure', fields: { cm: measured('head', 'length', RANGES.head) } },
  jaundice: {
    group: 'health',
    fields: {
      forehead: measured('forehead', 'bilirubin', RANGES.jaundice),
      chest: measured('chest', 'bilirubin', RANGES.jaundice),
      cheek: measured('cheek', 'bilirubin', RANGES.jaundice),
    },
  },
} satisfies Record<string, RecordDefinition>;

const DEFINITIONS = {
  ...ON_HOME,
  bottle: {
    group: 'feed',
    fields: {
      ml: inTenths(measured('amount', 'volume', RANGES.bottle)),
      milk: choice('milk', BOTTLE_MILKS),
    },
    repeats: ['ml', 'milk'],
    defaults: { milk: 'other' },
    totalled: true,
  },
  solids: {
    group: 'feed',
    fields: {
      foods: list('foods', RECORD_NAME, MOST_FOODS),
      reaction: optionalChoice('reaction', REACTIONS),
    },
    totalled: true,
  },
  medicine: {
    group: 'health',
    fields: {
      name: words('name', RECORD_NAME),
      dose: words('dose', DOSE_TEXT),
      // The latest dose of a medicine holds its reminder, so the whole family has it.
      remind: { ...optionalChoice('remind', DOSE_REMINDERS), isSetting: true },
    },
    forSiblings: true,
  },
  vaccine: { group: 'health', fields: { name: words('name', RECORD_NAME) } },
  activity: { group: 'other', fields: { name: words('name', RECORD_NAME), endTime: length(RANGES.length) } },
} satisfies Record<string, RecordDefinition>;

type Definitions = typeof DEFINITIONS;
export type RecordType = keyof Definitions;

export const RECORD_TYPES = Object.keys(DEFINITIONS) as RecordType[];
/** The tiles that Home starts with. */
export const DEFAULT_TILES = Object.keys(ON_HOME) as RecordType[];
/** The other tiles. A bottle has none, since it is a choice on the formula form. */
export const FURTHER_TILES = RECORD_TYPES.filter(
  (type) => !DEFAULT_TILES.includes(type) && type !== 'bottle',
);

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

/** The fields that the Timeline and the exports show. */
export function reportedFields(type: RecordType): [name: string, field: RecordField][] {
  return fieldsOf(type).filter(([, field]) => !field.isSetting);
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

/** From its time to its end. 0 without an end, or with one that an earlier release left behind when it moved the time. */
export function lengthSeconds({ time, endTime }: { time?: unknown; endTime?: unknown }): number {
  const ms = endTime ? Date.parse(String(endTime)) - Date.parse(String(time)) : 0;
  return isPossibleSleep(ms) ? ms / 1000 : 0;
}

export function hasTotal(type: RecordType, values: Record<string, unknown>): boolean {
  return fieldsOf(type).some(
    ([name, { kind }]) => (kind === 'length' ? lengthSeconds(values) : values[name]) !== 0,
  );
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
    const message = `one of ${Object.keys(fields).join(', ')} must give more than 0`;
    return schema.refine((values) => hasTotal(type, values), message);
  }
  if (!lasts && !fields.endTime) return schema;
  return schema.refine(
    (values) => values.endTime === null || lengthSeconds(values) > 0,
    `endTime must be after time, by ${LONGEST_SLEEP_HOURS} hours at most`,
  );
}

const schemas = RECORD_TYPES.map(schemaOf) as [z.ZodObject, ...z.ZodObject[]];

export const record = defineEntity({
  schema: z.discriminatedUnion('type', schemas) as z.ZodType as z.ZodType<RecordPayload>,
  anyType: common.extend({ type: z.string() }),
  addedFields: {
    stoppedAt: 2,
    sharedWithId: 2,
    firstStretchId: 2,
    eitherSec: 3,
    eitherMl: 3,
    color: 3,
    milk: 3,
    foods: 3,
    reaction: 3,
    name: 3,
    dose: 3,
    remind: 3,
    bornAt: 3,
  },
  // The feed or the sleep ended at the first Stop, whichever phone reaches the server first.
  outranks(ours, theirs) {
    const [our, their] = [ours, theirs].map((payload) => ('stoppedAt' in payload ? payload.stoppedAt : null));
    return !our || our === their ? undefined : Boolean(their && our < their);
  },
  typedFields: ['note', 'name', 'dose'],
  sortKey: (payload) => payload.time,
  kind: (payload) => payload.type,
  happenedAt: (payload) =>
    payload.endTime && payload.endTime > payload.time ? payload.endTime : payload.time,
});
