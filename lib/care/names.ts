import { distinctBy } from '@/domain/care/names';
import type { RecordType } from '@/domain/entities/record';
import type { Reader } from '@/lib/core/db/store';
import { foodsOf } from './foods';
import type { CareRecord } from './queries';

export type NamedType = 'medicine' | 'vaccine' | 'activity';

/** The latest record of each medicine, vaccine or activity, newest first. */
export async function latestOfEachName<Type extends NamedType>(
  db: Reader,
  babyId: string,
  type: Type,
): Promise<CareRecord<Type>[]> {
  // SQLite takes a group's other columns from the row that has the maximum.
  const rows = await db.all<{ id: string; payload: string }>(
    `SELECT id, payload, max(sort_key || id) AS latest FROM entries INDEXED BY entries_by_kind
     WHERE deleted = 0 AND entity = 'record' AND baby_id = ? AND kind = ?
     GROUP BY payload ->> 'name' ORDER BY latest DESC`,
    babyId,
    type,
  );
  const records: CareRecord<NamedType>[] = rows.map(({ id, payload }) => ({ ...JSON.parse(payload), id }));
  return distinctBy(records, ({ name }) => name) as CareRecord<Type>[];
}

/** The names or foods that were logged for these babies, the first baby's and the latest first. */
export async function usedNames(db: Reader, babyIds: string[], type: RecordType): Promise<string[]> {
  const used = await Promise.all(
    babyIds.map((id) => (type === 'solids' ? foodsOf(db, id) : latestOfEachName(db, id, type as NamedType))),
  );
  return used.flatMap((items) => items.map(({ name }) => name));
}
