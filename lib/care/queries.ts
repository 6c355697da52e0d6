import { addDays, type CalendarDate } from '@/domain/calendar';
import { DIAPER_PERIODS } from '@/domain/care/diaper-use';
import { FEED_TYPES, feedHorizon, type FeedType } from '@/domain/care/feeds';
import { overlapPeriod, overlaps } from '@/domain/care/neighbours';
import { startOf, type Timer, type TimerType } from '@/domain/care/timers';
import { periodOfDays, type Period } from '@/domain/care/totals';
import type { Entry } from '@/domain/entities';
import { isKnownType, recordDefinition, type RecordType } from '@/domain/entities/record';
import { listEntries, type EntryFilter } from '@/lib/core/db/entries';
import { readLocal } from '@/lib/core/db/outbox';
import type { Reader } from '@/lib/core/db/store';

export type CareRecord<Type extends RecordType = RecordType> = Extract<Entry<'record'>, { type: Type }>;

export async function latestRecord<Type extends RecordType>(
  db: Reader,
  babyId: string,
  type: Type,
  filter: EntryFilter = {},
): Promise<CareRecord<Type> | null> {
  const [record] = await listEntries(db, 'record', { ...filter, babyId, kind: type, limit: 1 });
  return (record as CareRecord<Type> | undefined) ?? null;
}

export async function latestOfTypes<Type extends RecordType>(
  db: Reader,
  babyId: string,
  types: readonly Type[],
  filter: EntryFilter = {},
): Promise<CareRecord<Type> | null> {
  const latest = await Promise.all(types.map((type) => latestRecord(db, babyId, type, filter)));
  return latest.reduce((a, b) => (b && (!a || b.time > a.time) ? b : a), null);
}

/** The diaper that was logged along with a urine or stool record. */
export async function linkedDiaper(
  db: Reader,
  { id, babyId, type }: CareRecord,
): Promise<CareRecord<'diaper'> | null> {
  if (!isKnownType(type) || !recordDefinition(type).soils) return null;
  return latestRecord(db, babyId, 'diaper', {
    where: ["? IN (payload ->> 'linkedRecordId', payload ->> 'sharedWithId')", id],
  });
}

// A late edit from an offline phone can bring a stopped timer back. Its record, even a deleted one, outranks it.
export const NOT_STOPPED =
  "NOT EXISTS (SELECT 1 FROM entries AS saved WHERE saved.entity = 'record' AND saved.id = entries.id)";

export async function isStopped(db: Reader, timerId: string): Promise<boolean> {
  return (await readLocal(db, [{ entity: 'record', id: timerId }])).length > 0;
}

/** If two offline phones each started one, the second shows once the first is stopped. */
export async function openTimer(db: Reader, babyId: string, type: TimerType): Promise<Timer | null> {
  const filter: EntryFilter = { babyId, kind: type, where: [NOT_STOPPED], oldestFirst: true, limit: 1 };
  return (await listEntries(db, 'timer', filter))[0] ?? null;
}

export interface LatestFeed {
  /** When the feed started. */
  time: string;
  /** Null while the feed is still being timed. */
  record: CareRecord<FeedType> | null;
}

/** Depends on the topics `record` and `timer`. */
export async function latestFeed(db: Reader, babyId: string, now: number): Promise<LatestFeed | null> {
  const before = feedHorizon(now);
  const [record, timers] = await Promise.all([
    latestOfTypes(db, babyId, FEED_TYPES, { before }),
    listEntries(db, 'timer', { babyId, kind: 'breast', before, where: [NOT_STOPPED], limit: 1 }),
  ]);
  const feeds: LatestFeed[] = [
    ...(record ? [{ time: record.time, record }] : []),
    ...timers.map((timer) => ({ time: startOf(timer), record: null })),
  ];
  return feeds.sort((a, b) => Date.parse(b.time) - Date.parse(a.time))[0] ?? null;
}

export function recordsIn(db: Reader, babyId: string, period: Period): Promise<CareRecord[]> {
  return listEntries(db, 'record', { babyId, ...period });
}

/** Another sleep of the same baby that shares some of this one's time. */
export async function overlappingSleep(
  db: Reader,
  sleep: { id?: string; babyId: string; time: string; endTime: string },
): Promise<CareRecord<'sleep'> | null> {
  const near = await listEntries(db, 'record', {
    babyId: sleep.babyId,
    kind: 'sleep',
    ...overlapPeriod(sleep),
  });
  return (
    (near as CareRecord<'sleep'>[]).find((other) => other.id !== sleep.id && overlaps(sleep, other)) ?? null
  );
}

/** Null where no diaper was ever logged. */
export async function recentDiapers(
  db: Reader,
  babyId: string,
  today: CalendarDate,
): Promise<CareRecord<'diaper'>[] | null> {
  if (!(await latestRecord(db, babyId, 'diaper'))) return null;
  const period = periodOfDays(addDays(today, 1 - Math.max(...DIAPER_PERIODS)), today);
  return (await listEntries(db, 'record', { babyId, kind: 'diaper', ...period })) as CareRecord<'diaper'>[];
}
