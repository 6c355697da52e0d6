import { z } from 'zod';
import { defineEntity } from './definition';
import { authorField, idField, instantField, numberField, optional, textField } from './fields';

export const MOODS = ['happy', 'calm', 'tired', 'sad', 'angry', 'excited'] as const;
export const SUBJECTS = ['baby', 'me', 'family'] as const;

export const DIARY_TEXT = { min: 0, max: 2000 } as const;
export const PLACE_NAME = { min: 0, max: 200 } as const;
export const MOST_DIARY_PHOTOS = 100;

export type Mood = (typeof MOODS)[number];

export function hasContent(entry: { text: string; mood: Mood | null; photoIds: string[] }): boolean {
  return entry.text.trim() !== '' || entry.mood !== null || entry.photoIds.length > 0;
}

export const diary = defineEntity({
  schema: z
    .object({
      familyId: idField,
      babyId: idField,
      date: instantField,
      mood: optional(z.enum(MOODS), null),
      subject: optional(z.enum(SUBJECTS), 'baby'),
      text: optional(textField(DIARY_TEXT), ''),
      placeName: optional(textField(PLACE_NAME), ''),
      lat: optional(numberField({ min: -90, max: 90 }), null),
      lng: optional(numberField({ min: -180, max: 180 }), null),
      photoIds: optional(z.array(idField).max(MOST_DIARY_PHOTOS), [] as string[]),
      authorId: authorField,
    })
    .refine(hasContent, 'needs text, a mood or a photo'),
  typedFields: ['text', 'placeName'],
  sortKey: (payload) => payload.date,
  kind: (payload) => (payload.photoIds.length > 0 ? 'withPhotos' : null),
  happenedAt: (payload) => payload.date,
});
