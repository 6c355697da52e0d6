import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Place } from '@/domain/diary/places';
import { PLACE_NAME } from '@/domain/entities/diary';
import { textField } from '@/domain/entities/fields';
import { Gazetteer } from './gazetteer/gazetteer';
import { readTowns } from './gazetteer/towns';
import type { Services } from './services';

const LOCAL_PLACES: Place[] = [
  { name: 'London, United Kingdom', lat: 51.5085, lng: -0.1257 },
  { name: 'New York City, NY, United States', lat: 40.7143, lng: -74.006 },
  { name: 'Paris, France', lat: 48.8534, lng: 2.3488 },
  { name: 'Shanghai, China', lat: 31.2222, lng: 121.4581 },
  { name: 'Sydney, Australia', lat: -33.8679, lng: 151.2073 },
];

const degrees = (most: number) =>
  z.string().trim().min(1).transform(Number).pipe(z.number().min(-most).max(most)).optional();

const search = z
  .object({ q: textField(PLACE_NAME).default(''), lat: degrees(90), lng: degrees(180) })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'lat and lng go together');

export function placeRoutes(app: FastifyInstance, { settings }: Services): void {
  let gazetteer: Promise<Gazetteer> | undefined;

  async function load(): Promise<Gazetteer> {
    try {
      return new Gazetteer(await readTowns());
    } catch (error) {
      gazetteer = undefined;
      throw error;
    }
  }

  app.get('/places', async (request): Promise<Place[]> => {
    const { q, lat, lng } = search.parse(request.query);
    if (settings.mode === 'local') return LOCAL_PLACES;
    const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
    // Loaded at the first search, so that a server whose families never search pays nothing.
    return (await (gazetteer ??= load())).search(q, near);
  });
}
