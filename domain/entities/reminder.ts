import { z } from 'zod';
import { defineEntity } from './definition';
import { authorField, idField, numberField } from './fields';

export const FEED_INTERVAL_MINUTES = { min: 60, max: 360, step: 15 } as const;

export const reminder = defineEntity({
  schema: z.object({
    babyId: idField,
    userId: idField,
    intervalMin: numberField(FEED_INTERVAL_MINUTES).int(),
    enabled: z.boolean(),
    authorId: authorField,
  }),
  sortKey: (payload) => payload.babyId,
  privateTo: (payload) => payload.userId,
  losesQuietly: true,
});
