import { z } from 'zod';
import { defineEntity } from './definition';
import { authorField, idField, instantField, optional } from './fields';
import { SIDES } from './record';

/** One unbroken run. The one that is still running has no end. */
const stretch = z.looseObject({
  side: optional(z.enum(SIDES), null),
  from: instantField,
  to: optional(instantField, null),
});

export const timer = defineEntity({
  schema: z.object({
    babyId: idField,
    type: z.enum(['breast', 'sleep']),
    stretches: z.array(stretch).min(1).max(500),
    // As typed so far. The record's limit is checked at Stop, so that no key or paste is dropped.
    note: optional(z.string(), ''),
    authorId: authorField,
  }),
  addedFields: { note: 2 },
  typedFields: ['note'],
  handsOverWords: true,
  sortKey: (payload) => payload.stretches[0]?.from ?? '',
  kind: (payload) => payload.type,
  losesQuietly: true,
});
