import { useMemo } from 'react';
import { measurementOf, type GrowthMeasure, type Measurement } from '@/domain/growth/measurements';
import type { Baby } from '../babies';
import { usePagedEntries, type Paged } from '../queries';
import type { CareRecord } from '../records/queries';

/** Newest first. */
export function useMeasurements({ id, birthDate }: Baby, measure: GrowthMeasure): Paged<Measurement> {
  const { items: records, ...paging } = usePagedEntries('record', { babyId: id, kind: measure });
  const items = useMemo(() => {
    // The last tab's list lingers until this one's is read, and its centimetres must not be ranked as kilograms.
    if (records?.some((record) => record.type !== measure || record.babyId !== id)) return undefined;
    return (records as CareRecord<GrowthMeasure>[] | undefined)?.map((record) =>
      measurementOf(record, birthDate),
    );
  }, [records, id, birthDate, measure]);
  return { ...paging, items };
}
