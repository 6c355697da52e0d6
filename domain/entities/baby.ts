import { z } from 'zod';
import { defineEntity } from './definition';
import { authorField, dateField, idField, textField } from './fields';

export const SEXES = ['girl', 'boy'] as const;
export type Sex = (typeof SEXES)[number];

export const BABY_NAME = { min: 1, max: 30 } as const;

export const baby = defineEntity({
  schema: z.object({
    familyId: idField,
    name: textField(BABY_NAME),
    sex: z.enum(SEXES),
    birthDate: dateField,
    authorId: authorField,
  }),
  sortKey: (payload) => payload.birthDate,
  happenedAt: (payload) => payload.birthDate,
});
