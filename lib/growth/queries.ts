import { useMemo } from 'react';
import { correctedFrom } from '@/domain/age';
import { addDays, localInstantOf } from '@/domain/calendar';
import { measurementOf, type GrowthMeasure, type Measurement } from '@/domain/growth/measurements';
import { lastDayOf, type ChartSpan } from '@/domain/growth/spans';
import type { CareRecord } from '@/lib/care/queries';
import { listEntries } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';
import type { Baby } from '@/lib/family/babies';
import { usePagedEntries, type Paged } from '@/lib/kit/live/queries';

/** Newest first. */
export function useMeasurements(baby: Baby, measure: GrowthMeasure): Paged<Measurement> {
  const { items: records, ...paging } = usePagedEntries('record', { babyId: baby.id, kind: measure });
  const items = useMemo(() => {
    // The last tab's list lingers until this one's is read, and its centimetres must not be ranked as kilograms.
    if (records?.some((record) => record.type !== measure || record.babyId !== baby.id)) return undefined;
    return (records as CareRecord<GrowthMeasure>[] | undefined)?.map((record) => measurementOf(record, baby));
  }, [records, baby, measure]);
  return { ...paging, items };
}

/** Oldest first: those that a chart of `span` draws, or without one, all of them. */
export async function readMeasurements(
  db: Reader,
  baby: Baby,
  measure: GrowthMeasure,
  span?: ChartSpan,
): Promise<Measurement[]> {
  const start = correctedFrom(baby, baby.birthDate) ?? baby.birthDate;
  const before = span && localInstantOf(addDays(start, lastDayOf(span) + 1)).toISOString();
  const records = await listEntries(db, 'record', {
    babyId: baby.id,
    kind: measure,
    before,
    oldestFirst: true,
  });
  return (records as CareRecord<GrowthMeasure>[])
    .map((record) => measurementOf(record, baby))
    .filter(({ ageDays }) => !span || (ageDays >= 0 && ageDays <= lastDayOf(span)));
}
