import type { Payload } from '@/domain/entities';
import type { Change, ChangePage } from '@/domain/protocol';
import type { Database, EntryRow, FamilyRow } from '../db/tables';
import { Refusal } from '../errors';
import { requireFamily } from '../family/queries';

const PAGE_SIZE = 2000;

export function changeOf(row: EntryRow): Change {
  const payload =
    row.payload === null ? null : { ...(JSON.parse(row.payload) as Payload), authorId: row.author_id };
  return { entity: row.entity, id: row.id, updatedAt: row.updated_at, deleted: payload === null, payload };
}

/** A cursor is `<the family's epoch>.<counter>`. Refuses one from another family, or from before a restore. */
export function counterAt(cursor: string, family: FamilyRow): number {
  const counter = cursor === '' ? 0 : Number(cursor.slice(family.epoch.length + 1));
  const isIssued = Number.isInteger(counter) && counter >= 0 && counter <= family.counter;
  if (cursor !== '' && !(isIssued && cursor === `${family.epoch}.${counter}`)) {
    throw new Refusal('cursor_invalid', 'This cursor is no longer valid. Sync again from the start.');
  }
  return counter;
}

export async function readPage(db: Database, userId: string, since: string): Promise<ChangePage> {
  const family = await requireFamily(db, userId);
  const seen = counterAt(since, family);
  const rows = await db
    .selectFrom('entries')
    .selectAll()
    .where('family_id', '=', family.id)
    .where('counter', '>', seen)
    .where('counter', '<=', family.counter)
    .where((row) => row.or([row('private_to', 'is', null), row('private_to', '=', userId)]))
    .orderBy('counter')
    .limit(PAGE_SIZE + 1)
    .execute();
  const next = rows[PAGE_SIZE];
  const reached = next ? next.counter - 1 : family.counter;
  return {
    changes: rows.slice(0, PAGE_SIZE).map(changeOf),
    cursor: `${family.epoch}.${reached}`,
    more: next !== undefined,
    progress: next ? reached / family.counter : 1,
    familyChanged: family.profile_counter > seen && family.profile_counter <= reached,
  };
}
