import { distinctBy } from '@/domain/care/names';
import type { Reader } from '@/lib/core/db/store';
import type { CareRecord } from './queries';

export type NamedType = 'medicine' | 'vaccine' | 'activity';

/** The latest record of each medicine, vaccine or activity, newest first. `from` leaves out those not logged since. */
export async function latestOfEachName<Type extends NamedType>(
  db: Reader,
  babyId: string,
  type: Type,
  from = '',
): Promise<CareRecord<Type>[]> {
  // SQLite takes a group's other columns from the row that has the maximum.
  const rows = await db.all<{ id: string; payload: string }>(
    `SELECT id, payload, max(sort_key || id) AS latest FROM entries INDEXED BY entries_by_kind
     WHERE deleted = 0 AND entity = 'record' AND baby_id = ? AND kind = ? AND sort_key >= ?
     GROUP BY payload ->> 'name' ORDER BY latest DESC`,
    babyId,
    type,
    from,
  );
  const records: CareRecord<NamedType>[] = rows.map(({ id, payload }) => ({ ...JSON.parse(payload), id }));
  return distinctBy(records, ({ name }) => name) as CareRecord<Type>[];
}
