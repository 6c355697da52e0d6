import { z } from 'zod';
import { addDays, HOUR_MS } from '../calendar';
import { defineEntity } from './definition';
import { authorField, dateField, idField, instantField, optional, textField } from './fields';

export const SEXES = ['girl', 'boy'] as const;
export type Sex = (typeof SEXES)[number];

export const BABY_NAME = { min: 1, max: 30 } as const;

/** How long a deleted baby can be brought back, by the server's clock. */
export const REMOVED_BABY_DAYS = 30;
/** The data format that added `removedAt` and `removedBy`. */
export const REMOVAL_FORMAT = 2;

/** The data format that added `born`, `dueDate`, `birthTime` and `portrait`. */
export const EXPECTING_FORMAT = 3;

/** How far ahead a due date can lie. */
export const FARTHEST_DUE_DAYS = 300;

const FURTHEST_ZONE_MS = 14 * HOUR_MS;
const BIRTH_FIELDS = ['birthDate', 'dueDate', 'sex'] as const;

export const baby = defineEntity({
  schema: z
    .object({
      familyId: idField,
      name: textField(BABY_NAME),
      sex: optional(z.enum(SEXES), null),
      /** The due date stands in for it until the birth. */
      birthDate: dateField,
      /** Only a person sets it: passing the due date is no birth. */
      born: optional(z.boolean(), true),
      dueDate: optional(dateField, null),
      /** As the clock showed it at the place of birth, so that it reads the same in every zone. */
      birthTime: optional(z.iso.time({ precision: -1, error: 'must be a time such as 04:12' }), null),
      /** A photo that the family picked, and the milestone that holds it. Without one, the birth's cover serves. */
      portrait: optional(z.object({ milestoneId: idField, photoId: idField }), null),
      /** Hides the baby. It is no tombstone, since on seeing one release 0.1.1 deletes the baby's entries. */
      removedAt: optional(instantField, null),
      removedBy: optional(idField, null),
      authorId: authorField,
    })
    .superRefine(({ born, sex }, context) => {
      if (born && !sex) context.addIssue({ code: 'invalid_value', path: ['sex'], values: [...SEXES] });
    }),
  addedFields: {
    removedAt: REMOVAL_FORMAT,
    removedBy: REMOVAL_FORMAT,
    born: EXPECTING_FORMAT,
    dueDate: EXPECTING_FORMAT,
    birthTime: EXPECTING_FORMAT,
    portrait: EXPECTING_FORMAT,
  },
  // Earlier releases know only a birth date. One that has come announces the birth; a later one is a new due date.
  impliedByEdit(stored, { birthDate, sex }, now) {
    if (stored.born !== false || birthDate === stored.birthDate) return {};
    return sex && Date.parse(birthDate) <= now + FURTHEST_ZONE_MS ? { born: true } : { dueDate: birthDate };
  },
  typedFields: ['name'],
  // `birthDate` changes its meaning with `born`, so the phone that changed the one has the say on the other.
  reconcile(ours, theirs, base) {
    if (!base || ours.born === theirs.born) return {};
    const [{ born, birthDate, dueDate, sex }, unaware] =
      ours.born === base.born ? [theirs, ours] : [ours, theirs];
    if (BIRTH_FIELDS.every((field) => unaware[field] === base[field])) return {};
    return born ? { born, birthDate, sex } : { born, birthDate, dueDate };
  },
  sortKey: (payload) => payload.birthDate,
  happenedAt: ({ born, birthDate }) => (born ? birthDate : addDays(birthDate, -FARTHEST_DUE_DAYS)),
});

/** What a new baby has besides its family, name, sex and birth date. */
export const BABY_DEFAULTS = {
  born: true,
  dueDate: null,
  birthTime: null,
  portrait: null,
  removedAt: null,
  removedBy: null,
};
