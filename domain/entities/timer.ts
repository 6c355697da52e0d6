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
    authorId: authorField,
  }),
  sortKey: (payload) => payload.stretches[0]?.from ?? '',
  kind: (payload) => payload.type,
  losesQuietly: true,
});
