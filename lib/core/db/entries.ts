import { definitionOf, type EntityName, type Entry } from '@/domain/entities';
import { isKnownEntity } from '@/domain/entities/formats';
import type { Change } from '@/domain/protocol';
import type { Reader, SqlValue, Transaction } from './store';

export interface EntryFilter {
  /** Left out for entities that belong to the family rather than to a baby. */
  babyId?: string;
  kind?: string;
  /** The lowest sort key, inclusive. */
  from?: string;
  /** The highest sort key, exclusive. */
  before?: string;
  /** Continue after this entry, in the list's order. */
  after?: { sortKey: string; id: string };
  oldestFirst?: boolean;
  limit?: number;
  /** A further condition, which may read fields as `payload ->> 'name'`. */
  where?: [condition: string, ...values: SqlValue[]];
}

type Condition = [condition: string, ...values: SqlValue[]];

function whereClause(entity: EntityName, filter: EntryFilter): Condition {
  const { babyId = null, kind, from, before, after, oldestFirst, where } = filter;
  const conditions: Condition[] = [['deleted = 0 AND entity = ? AND baby_id IS ?', entity, babyId]];
  if (kind !== undefined) conditions.push(['kind = ?', kind]);
  if (from !== undefined) conditions.push(['sort_key >= ?', from]);
  if (before !== undefined) conditions.push(['sort_key < ?', before]);
  if (after) conditions.push([`(sort_key, id) ${oldestFirst ? '>' : '<'} (?, ?)`, after.sortKey, after.id]);
  if (where) conditions.push(where);
  return [
    conditions.map(([text]) => `(${text})`).join(' AND '),
    ...conditions.flatMap(([, ...values]) => values),
  ];
}

function entryOf<Name extends EntityName>(row: { id: string; payload: string }): Entry<Name> {
  return { ...JSON.parse(row.payload), id: row.id };
}

/** Newest first, by the entity's sort key. */
export async function listEntries<Name extends EntityName>(
  db: Reader,
  entity: Name,
  filter: EntryFilter = {},
): Promise<Entry<Name>[]> {
  const [condition, ...values] = whereClause(entity, filter);
  const order = filter.oldestFirst ? 'ASC' : 'DESC';
  // Left to itself, SQLite may walk the whole history in order to find a rare kind.
  const index = filter.kind === undefined ? 'entries_in_order' : 'entries_by_kind';
  const rows = await db.all<{ id: string; payload: string }>(
    `SELECT id, payload FROM entries INDEXED BY ${index} WHERE ${condition}
     ORDER BY sort_key ${order}, id ${order} LIMIT ?`,
    ...values,
    filter.limit ?? -1,
  );
  return rows.map((row) => entryOf<Name>(row));
}

export async function countEntries(
  db: Reader,
  entity: EntityName,
  filter: EntryFilter = {},
): Promise<number> {
  const [condition, ...values] = whereClause(entity, filter);
  const [row] = await db.all<{ count: number }>(
    `SELECT count(*) AS count FROM entries WHERE ${condition}`,
    ...values,
  );
  return row?.count ?? 0;
}

export async function findEntry<Name extends EntityName>(
  db: Reader,
  entity: Name,
  id: string,
): Promise<Entry<Name> | null> {
  const [row] = await db.all<{ id: string; payload: string }>(
    'SELECT id, payload FROM entries WHERE entity = ? AND id = ? AND deleted = 0',
    entity,
    id,
  );
  return row ? entryOf<Name>(row) : null;
}

/** Stores versions in one statement, which is many times quicker than one each. */
export async function putVersions(tx: Transaction, versions: Change[]): Promise<void> {
  if (versions.length === 0) return;
  const rows = versions.map(({ entity, id, updatedAt, deleted, payload }) => {
    // An entity of a later release is kept whole, in no list.
    const { kind, sortKey } = isKnownEntity(entity) ? definitionOf(entity) : {};
    const columns = payload ? [payload.babyId, kind?.(payload), sortKey?.(payload), payload] : [];
    return [entity, id, updatedAt, Number(deleted), ...columns];
  });
  const changed = await tx.run(
    `INSERT INTO entries
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       updated_at = excluded.updated_at, deleted = excluded.deleted, baby_id = excluded.baby_id,
       kind = excluded.kind, sort_key = excluded.sort_key, payload = excluded.payload
     WHERE excluded.updated_at <> updated_at OR excluded.payload IS NOT payload OR excluded.sort_key IS NOT sort_key`,
    JSON.stringify(rows),
  );
  if (changed > 0) tx.announce(...versions.map(({ entity }) => entity));
}
