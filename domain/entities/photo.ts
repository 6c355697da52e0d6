import { z } from 'zod';
import { defineEntity } from './definition';
import { authorField, idField, numberField, optional, textField } from './fields';

const pixels = numberField({ min: 1, max: 100_000 }).int();

export const photo = defineEntity({
  schema: z.object({
    familyId: idField,
    objectKey: optional(textField({ min: 0, max: 200 }), ''),
    width: pixels,
    height: pixels,
    uploadState: z.enum(['pending', 'uploaded', 'failed']),
    authorId: authorField,
  }),
  sortKey: (payload) => payload.objectKey,
  kind: (payload) => payload.uploadState,
  losesQuietly: true,
});
