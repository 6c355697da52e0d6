import { addDays, localDateOf, type CalendarDate } from '@/domain/calendar';
import { periodOfDays } from '@/domain/care/totals';
import type { Entry } from '@/domain/entities';
import { RECORD_TYPES, type RecordType } from '@/domain/entities/record';
import { latestRecord, type CareRecord } from '@/lib/care/queries';
import { countEntries, listEntries } from '@/lib/core/db/entries';
import type { Reader, Store } from '@/lib/core/db/store';
import type { Days } from './period';

const DAYS_PER_READ = 60;

const GROWTH_TYPES = ['weight', 'height', 'head'] as const;

/** The day of birth, or that of an earlier record. */
export async function logStart(db: Reader, baby: Entry<'baby'>): Promise<CalendarDate> {
  const [oldest] = await listEntries(db, 'record', { babyId: baby.id, oldestFirst: true, limit: 1 });
  const day = oldest && localDateOf(oldest.time);
  return day && day < baby.birthDate ? day : baby.birthDate;
}

export interface TypeCount {
  type: RecordType;
  count: number;
}

/** Counting each type by itself reads only the index. Types without a record are left out. */
export async function countByType(db: Reader, babyId: string, { first, last }: Days): Promise<TypeCount[]> {
  const filter = { babyId, ...periodOfDays(first, last) };
  const counts = await Promise.all(
    RECORD_TYPES.map(async (type) => ({
      type,
      count: await countEntries(db, 'record', { ...filter, kind: type }),
    })),
  );
  return counts.filter(({ count }) => count > 0);
}

/** The last weight, height and head size up to that day, however long before it. */
export async function latestGrowth(db: Reader, babyId: string, day: CalendarDate): Promise<CareRecord[]> {
  const { before } = periodOfDays(day);
  const records = await Promise.all(GROWTH_TYPES.map((type) => latestRecord(db, babyId, type, { before })));
  return records.filter((record) => record !== null);
}

/**
 * Hands over a period's records oldest first, some whole days at a time.
 * So years of them are never in memory at once, and a save does not wait for an export.
 */
export async function readInStretches(
  store: Store,
  babyId: string,
  days: Days,
  take: (records: CareRecord[]) => void,
): Promise<void> {
  for (let first = days.first; first <= days.last; first = addDays(first, DAYS_PER_READ)) {
    const last = addDays(first, DAYS_PER_READ - 1);
    const period = periodOfDays(first, last < days.last ? last : days.last);
    take(await store.read((db) => listEntries(db, 'record', { babyId, ...period, oldestFirst: true })));
  }
}
