import { addDays, localInstantOf } from '@/domain/calendar';
import { measurementOf, type GrowthMeasure, type Measurement } from '@/domain/growth/measurements';
import { lastDayOf, type ChartSpan } from '@/domain/growth/spans';
import type { Baby } from '../babies';
import { listEntries } from '../db/entries';
import type { Reader } from '../db/store';
import type { CareRecord } from '../records/queries';

/** Oldest first, up to the end of `span`; without one, all of them. */
export async function readMeasurements(
  db: Reader,
  { id: babyId, birthDate }: Baby,
  measure: GrowthMeasure,
  span?: ChartSpan,
): Promise<Measurement[]> {
  const before = span && localInstantOf(addDays(birthDate, lastDayOf(span) + 1)).toISOString();
  const records = await listEntries(db, 'record', { babyId, kind: measure, before, oldestFirst: true });
  return (records as CareRecord<GrowthMeasure>[]).map((record) => measurementOf(record, birthDate));
}
