import { isNewbornWeight, previousMonthOf } from '@/domain/care/comparison';
import { findEntry } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';
import { findBirthRecord } from '@/lib/family/birth-records';
import { latestRecord, type CareRecord } from './queries';

/** What a result card compares a reading with. */
export interface EarlierRecords {
  previous: CareRecord | null;
  previousMonth: CareRecord | null;
  birth: CareRecord | null;
}

async function birthWeightBefore(db: Reader, record: CareRecord): Promise<CareRecord | null> {
  const baby = await findEntry(db, 'baby', record.babyId);
  if (!baby || !isNewbornWeight(record, baby.birthDate)) return null;
  const birth = await findBirthRecord(db, baby, 'kg');
  return birth && birth.time < record.time ? birth : null;
}

export async function earlierRecords(db: Reader, record: CareRecord): Promise<EarlierRecords> {
  const { babyId, type, time, id } = record;
  const [previous, previousMonth, birth] = await Promise.all([
    latestRecord(db, babyId, type, { after: { sortKey: time, id } }),
    latestRecord(db, babyId, type, previousMonthOf(time)),
    birthWeightBefore(db, record),
  ]);
  return { previous, previousMonth, birth };
}
