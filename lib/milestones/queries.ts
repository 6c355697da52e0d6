import type { Entry } from '@/domain/entities';
import { anniversaryOf, ownDay, parseDayKey, type ComputedDay } from '@/domain/milestones/days';
import { findEntry, listEntries, type EntryFilter } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';

type Milestone = Entry<'milestone'>;

export const NOT_PLANNED = "payload ->> 'planned' IS NOT 1";

/** The milestones that have happened, which are all that a story or a book may show. */
export function storyFilter(babyId: string): EntryFilter {
  return { babyId, where: [NOT_PLANNED] };
}

/** The milestone, or the plan, that was saved from a computed day or the birth. */
export async function findSavedDay(db: Reader, babyId: string, sourceKey: string): Promise<Milestone | null> {
  const [saved] = await listEntries(db, 'milestone', { babyId, kind: sourceKey, limit: 1 });
  return saved ?? null;
}

/** Null when the key names no day of this baby's. */
export async function computeDay(
  db: Reader,
  baby: Pick<Entry<'baby'>, 'id' | 'birthDate'>,
  key: string,
): Promise<ComputedDay<Milestone> | null> {
  const address = parseDayKey(key);
  if (!address) return null;
  if (address.kind !== 'anniversary') return ownDay(baby.birthDate, address.kind, address.count);
  const milestone = await findEntry(db, 'milestone', address.milestoneId);
  return milestone?.babyId === baby.id ? anniversaryOf(milestone, address.count) : null;
}
