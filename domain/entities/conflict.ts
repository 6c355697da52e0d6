import { z } from 'zod';
import { defineEntity } from './definition';
import { authorField, idField, instantField, optional } from './fields';

const name = z.string().max(100);

/** Words that gave way to an edit whose author had not seen them. It carries them to the phones of both people. */
export const conflict = defineEntity({
  schema: z.object({
    familyId: optional(idField, null),
    babyId: optional(idField, null),
    entity: name,
    entryId: idField,
    field: name,
    /** The whole entry as it was with those words, so that it can come back even if it was deleted. */
    lost: z.looseObject({}),
    lostAt: instantField,
    /** The fingerprint of the words that took their place. */
    replacedBy: optional(name, null),
    authorId: authorField,
  }),
  sortKey: (payload) => payload.lostAt,
  losesQuietly: true,
});
