import { z } from 'zod';
import { isComputedDay } from '../milestones/source-keys';
import { defineEntity } from './definition';
import { authorField, dateField, idField, optional, textField } from './fields';

export const MILESTONE_TITLE = { min: 1, max: 50 } as const;
export const MILESTONE_NOTE = { min: 0, max: 2000 } as const;

export const milestone = defineEntity({
  schema: z
    .object({
      babyId: idField,
      title: textField(MILESTONE_TITLE),
      date: dateField,
      note: optional(textField(MILESTONE_NOTE), ''),
      photoId: optional(idField, null),
      /** The suggestion or computed day that it came from. */
      sourceKey: optional(textField({ min: 1, max: 100 }), null),
      anniversary: optional(z.boolean(), true),
      authorId: authorField,
    })
    // A saved birthday has no anniversary of its own, or the next birthday would be listed twice.
    .transform((fields) => ({
      ...fields,
      anniversary: fields.anniversary && !isComputedDay(fields.sourceKey),
    })),
  typedFields: ['title', 'note'],
  sortKey: (payload) => payload.date,
  kind: (payload) => payload.sourceKey,
  happenedAt: (payload) => payload.date,
});
