import type { CalendarDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entities';
import {
  anniversaryOf,
  ownDay,
  parseDayKey,
  planOf,
  type ComputedDay,
  type Plan,
} from '@/domain/milestones/days';
import { BIRTH_KEY } from '@/domain/milestones/source-keys';
import { findEntry, listEntries, type EntryFilter } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';

type Milestone = Entry<'milestone'>;
type Baby = Pick<Entry<'baby'>, 'id' | 'birthDate' | 'born'>;

const AFTER_EVERY_DATE = '~';

export const NOT_PLANNED = "payload ->> 'planned' IS NOT 1";

/** The milestones that have happened, which are all that a story or a book may show. */
export function storyFilter(babyId: string): EntryFilter {
  return { babyId, where: [NOT_PLANNED] };
}

/** Soonest first. */
export async function readPlans(
  db: Reader,
  babyId: string,
  { from = '', before = AFTER_EVERY_DATE, limit = -1 }: Pick<EntryFilter, 'from' | 'before' | 'limit'> = {},
): Promise<Plan<Milestone>[]> {
  const rows = await db.all<{ id: string; payload: string }>(
    `SELECT id, payload FROM entries INDEXED BY plans_in_order
     WHERE entity = 'milestone' AND deleted = 0 AND payload ->> 'planned'
       AND baby_id = ? AND sort_key >= ? AND sort_key < ?
     ORDER BY sort_key, id LIMIT ?`,
    babyId,
    from,
    before,
    limit,
  );
  return rows.map(({ id, payload }) => planOf<Milestone>({ ...JSON.parse(payload), id }));
}

/** The milestone, or the plan, that was saved from a computed day or the birth. */
export async function findSavedDay(db: Reader, babyId: string, sourceKey: string): Promise<Milestone | null> {
  const [saved] = await listEntries(db, 'milestone', { babyId, kind: sourceKey, limit: 1 });
  return saved ?? null;
}

/** Null when the key names no day of this baby's. */
export async function computeDay(
  db: Reader,
  baby: Baby,
  key: string,
): Promise<ComputedDay<Milestone> | null> {
  const address = parseDayKey(key);
  if (!address) return null;
  if (address.kind !== 'anniversary')
    return baby.born ? ownDay(baby.birthDate, address.kind, address.count) : null;
  const milestone = await findEntry(db, 'milestone', address.milestoneId);
  return milestone?.babyId === baby.id && !milestone.planned ? anniversaryOf(milestone, address.count) : null;
}

/** The date of a computed day, or of the birth. */
export async function computeDate(db: Reader, baby: Baby, key: string): Promise<CalendarDate | null> {
  if (key === BIRTH_KEY) return baby.born ? baby.birthDate : null;
  return (await computeDay(db, baby, key))?.date ?? null;
}
