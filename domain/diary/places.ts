import { z } from 'zod';

export const placeSchema = z.object({ name: z.string(), lat: z.number(), lng: z.number() });

export type Place = z.infer<typeof placeSchema>;
export type Position = Pick<Place, 'lat' | 'lng'>;
