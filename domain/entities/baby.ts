import { z } from 'zod';
import { defineEntity } from './definition';
import { authorField, dateField, idField, instantField, optional, textField } from './fields';

export const SEXES = ['girl', 'boy'] as const;
export type Sex = (typeof SEXES)[number];

export const BABY_NAME = { min: 1, max: 30 } as const;

/** How long a deleted baby can be brought back, by the server's clock. */
export const REMOVED_BABY_DAYS = 30;
/** The data format that added `removedAt` and `removedBy`. */
export const REMOVAL_FORMAT = 2;

export const baby = defineEntity({
  schema: z.object({
    familyId: idField,
    name: textField(BABY_NAME),
    sex: z.enum(SEXES),
    birthDate: dateField,
    /** Hides the baby. It is no tombstone, since on seeing one release 0.1.1 deletes the baby's entries. */
    removedAt: optional(instantField, null),
    removedBy: optional(idField, null),
    authorId: authorField,
  }),
  addedFields: { removedAt: REMOVAL_FORMAT, removedBy: REMOVAL_FORMAT },
  typedFields: ['name'],
  sortKey: (payload) => payload.birthDate,
  happenedAt: (payload) => payload.birthDate,
});
