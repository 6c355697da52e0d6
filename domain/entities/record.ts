import { z } from 'zod';
import { HOUR_MS } from '../calendar';
import { defineEntity } from './definition';
import { authorField, idField, instantField, numberField, optional, textField } from './fields';

export const RECORD_NOTE = { min: 0, max: 200 } as const;
export const LONGEST_SLEEP_HOURS = 20;

/** In the stored, metric units. */
export const RANGES = {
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
export const STOOL_COLORS = ['yellow', 'green', 'brown', 'black', 'red', 'white'] as const;
export const STOOL_FORMS = ['watery', 'loose', 'soft', 'formed', 'hard'] as const;
export const DIAPER_KINDS = ['disposable', 'cloth', 'pull-up'] as const;

const common = z.object({
  babyId: idField,
  time: instantField,
  endTime: optional(instantField, null),
  note: optional(textField(RECORD_NOTE), ''),
  authorId: authorField,
});

const jaundiceSite = numberField(RANGES.jaundice);
const breastSide = numberField(RANGES.breastSide).int();
const pumpSide = numberField(RANGES.pumpSide).int();

const schema = z.discriminatedUnion('type', [
  common.extend({
    type: z.literal('jaundice'),
    forehead: jaundiceSite,
    chest: jaundiceSite,
    cheek: jaundiceSite,
  }),
  common.extend({ type: z.literal('height'), cm: numberField(RANGES.height) }),
  common.extend({ type: z.literal('weight'), kg: numberField(RANGES.weight) }),
  common.extend({ type: z.literal('head'), cm: numberField(RANGES.head) }),
  common
    .extend({
      type: z.literal('breast'),
      leftSec: breastSide,
      rightSec: breastSide,
      lastSide: optional(z.enum(SIDES), null),
    })
    .refine((feed) => feed.leftSec + feed.rightSec > 0, 'leftSec and rightSec must add up to more than 0'),
  common.extend({ type: z.literal('formula'), ml: numberField(RANGES.formula).int() }),
  common.extend({
    type: z.literal('stool'),
    color: z.enum(STOOL_COLORS),
    amount: z.enum(AMOUNTS),
    form: z.enum(STOOL_FORMS),
    curds: z.boolean(),
  }),
  common.extend({ type: z.literal('urine'), amount: z.enum(AMOUNTS) }),
  common.extend({ type: z.literal('sleep'), endTime: instantField }).refine((sleep) => {
    const length = Date.parse(sleep.endTime) - Date.parse(sleep.time);
    return length > 0 && length <= LONGEST_SLEEP_HOURS * HOUR_MS;
  }, `endTime must be after time, by ${LONGEST_SLEEP_HOURS} hours at most`),
  common.extend({ type: z.literal('temp'), celsius: numberField(RANGES.temp) }),
  common
    .extend({ type: z.literal('pump'), leftMl: pumpSide, rightMl: pumpSide })
    .refine((pump) => pump.leftMl + pump.rightMl > 0, 'leftMl and rightMl must add up to more than 0'),
  common.extend({
    type: z.literal('diaper'),
    kind: z.enum(DIAPER_KINDS),
    wet: z.boolean(),
    dirty: z.boolean(),
    linkedRecordId: optional(idField, null),
  }),
]);

export type RecordPayload = z.infer<typeof schema>;
export type RecordType = RecordPayload['type'];
export type RecordOf<Type extends RecordType> = Extract<RecordPayload, { type: Type }>;

export const record = defineEntity({
  schema,
  sortKey: (payload) => payload.time,
  kind: (payload) => payload.type,
  happenedAt: (payload) =>
    payload.endTime && payload.endTime > payload.time ? payload.endTime : payload.time,
});

export type Side = (typeof SIDES)[number];
