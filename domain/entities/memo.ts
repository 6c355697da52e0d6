import { z } from 'zod';
import { defineEntity } from './definition';
import { authorField, idField, instantField, optional, textField } from './fields';

export const MEMO_TEXT = { min: 1, max: 200 } as const;

/** The sort key of a memo without a due time, which comes after every instant. */
export const UNDATED = '~';

export const memo = defineEntity({
  schema: z.object({
    familyId: idField,
    text: textField(MEMO_TEXT),
    dueAt: optional(instantField, null),
    done: z.boolean(),
    authorId: authorField,
  }),
  typedFields: ['text'],
  sortKey: (payload) => payload.dueAt ?? UNDATED,
  kind: (payload) => (payload.done ? 'done' : 'open'),
});
