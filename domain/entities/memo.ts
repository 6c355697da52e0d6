import { z } from 'zod';
import { defineEntity } from './definition';
import { authorField, idField, instantField, optional, textField } from './fields';

export const MEMO_TEXT = { min: 1, max: 200 } as const;

export const memo = defineEntity({
  schema: z.object({
    familyId: idField,
    text: textField(MEMO_TEXT),
    dueAt: optional(instantField, null),
    done: z.boolean(),
    authorId: authorField,
  }),
  // Memos without a due time sort after all that have one.
  sortKey: (payload) => payload.dueAt ?? '~',
  kind: (payload) => (payload.done ? 'done' : 'open'),
});
