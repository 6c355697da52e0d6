import type { EntityName } from '@/domain/entities';
import type { Change, Version } from '@/domain/protocol';
import type { Queued } from './merge';
import type { Reader, Transaction } from './store';

export interface EntryKey {
  entity: EntityName;
  id: string;
}

export const entryKeyOf = ({ entity, id }: EntryKey): string => `${entity}/${id}`;

export interface LocalEntry {
  version: Change;
  queued: Queued | null;
}

interface LocalRow extends EntryKey {
  updated_at: string;
  deleted: number;
  payload: string | null;
  base: string | null;
  touched: string | null;
  resent: string | null;
}

const COLUMNS = 'entity, id, updated_at, deleted, payload, base, touched, resent';
const WAITING = `SELECT ${COLUMNS}, position FROM outbox CROSS JOIN entries USING (entity, id)
  WHERE (refusal IS NULL) = ? ORDER BY outbox.entity <> 'baby', position LIMIT ?`;
const IS_LISTED = '(entity, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';

/** An import's changes wait from this position on, and the user's own before it. */
export const IMPORTS_FROM = 2 ** 40;
const LAST_IMPORTED = `(SELECT max(coalesce(max(position), 0), ${IMPORTS_FROM}) FROM outbox)`;

const listOf = (keys: EntryKey[]): string => JSON.stringify(keys.map(({ entity, id }) => [entity, id]));

function localOf({ entity, id, updated_at, deleted, payload, base, touched, resent }: LocalRow): LocalEntry {
  return {
    version: {
      entity,
      id,
      updatedAt: updated_at,
      deleted: deleted === 1,
      payload: JSON.parse(payload ?? 'null'),
    },
    queued:
      touched === null
        ? null
        : {
            base: JSON.parse(base ?? 'null'),
            touched: JSON.parse(touched),
            resent: JSON.parse(resent ?? 'null'),
          },
  };
}

/** This phone's version of these entries, tombstones included. */
export async function readLocal(db: Reader, keys: EntryKey[]): Promise<LocalEntry[]> {
  const statement = `SELECT ${COLUMNS} FROM entries LEFT JOIN outbox USING (entity, id) WHERE ${IS_LISTED}`;
  return (await db.all<LocalRow>(statement, listOf(keys))).map(localOf);
}

export type EntryState = EntryKey & { updatedAt: string; deleted: 0 | 1 };

/** `readLocal` without the payloads. */
export function readStates(db: Reader, keys: EntryKey[]): Promise<EntryState[]> {
  return db.all(
    `SELECT entity, id, updated_at AS updatedAt, deleted FROM entries WHERE ${IS_LISTED}`,
    listOf(keys),
  );
}

/** Every entry on the phone, a batch at a time. In the file's own order, which is many times quicker to write to. */
export async function forEachBatch(
  db: Reader,
  size: number,
  work: (locals: LocalEntry[]) => Promise<void>,
): Promise<void> {
  const statement = `SELECT entries.rowid AS place, ${COLUMNS} FROM entries LEFT JOIN outbox USING (entity, id)
    WHERE place > ? ORDER BY place LIMIT ?`;
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: (LocalRow & { place: number })[] = await db.all(statement, after, size);
    await work(rows.map(localOf));
    after = rows.at(-1)?.place;
  }
}

/**
 * The oldest waiting changes, or those that were refused. An entry waits once, however often it is edited,
 * and keeps its place. Babies go first, since the server refuses an entry whose baby it lacks.
 */
export async function readWaiting(
  db: Reader,
  limit: number,
  { refused = false } = {},
): Promise<LocalEntry[]> {
  return (await db.all<LocalRow>(WAITING, Number(!refused), limit)).map(localOf);
}

/** The user's own changes travel without an import's, which would hold them up on a slow link. */
export async function readNextBatch(db: Reader, limit: number): Promise<LocalEntry[]> {
  const rows = await db.all<LocalRow & { position: number }>(WAITING, 1, limit);
  const own = rows.findLastIndex(({ position }) => position < IMPORTS_FROM) + 1;
  return (own > 0 ? rows.slice(0, own) : rows).map(localOf);
}

/** The server's reason for each change that it has refused, by the entry's id. */
export async function readRefusals(db: Reader): Promise<Record<string, string>> {
  const rows = await db.all<{ id: string; refusal: string }>(
    'SELECT id, refusal FROM outbox WHERE (refusal IS NULL) = 0',
  );
  return Object.fromEntries(rows.map(({ id, refusal }) => [id, refusal]));
}

/** Takes a change out of the others' way, until it is edited or tried again. */
export async function markRefused(tx: Transaction, { entity, id }: EntryKey, reason: string): Promise<void> {
  const statement = 'UPDATE outbox SET refusal = ? WHERE entity = ? AND id = ? AND refusal IS NOT ?';
  if ((await tx.run(statement, reason, entity, id, reason)) > 0) tx.announce('outbox');
}

export async function countWaiting(db: Reader): Promise<number> {
  const [row] = await db.all<{ count: number }>('SELECT count(*) AS count FROM outbox');
  return row?.count ?? 0;
}

export function countWaitingByEntity(db: Reader): Promise<{ entity: EntityName; count: number }[]> {
  return db.all('SELECT entity, count(*) AS count FROM outbox GROUP BY entity');
}

/** An edit takes an imported entry ahead with the user's own. A photo's edits only tell how its upload went. */
export async function enqueue(tx: Transaction, items: (EntryKey & Queued)[]): Promise<void> {
  if (items.length === 0) return;
  await tx.run(
    `INSERT INTO outbox (position, entity, id, base, touched, resent)
     SELECT (SELECT coalesce(max(position), 0) FROM outbox WHERE position < ${IMPORTS_FROM}) + 1 + key,
       value ->> 'entity', value ->> 'id', value ->> 'base', value ->> 'touched', value ->> 'resent'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET base = excluded.base, touched = excluded.touched, resent = excluded.resent, refusal = NULL,
       position = iif(excluded.touched = '{}' OR entity = 'photo', position, min(position, excluded.position))`,
    JSON.stringify(items),
  );
  tx.announce('outbox');
}

/** Queues behind all that the user does, now or later. No part counts as touched, so giving way raises no notice. */
export async function enqueueImported(
  tx: Transaction,
  keys: EntryKey[],
  base: Version | null,
): Promise<void> {
  if (keys.length === 0) return;
  await tx.run(
    `INSERT OR REPLACE INTO outbox (position, entity, id, base, touched)
     SELECT ${LAST_IMPORTED} + 1 + key, value ->> 0, value ->> 1, ?, '{}'
     FROM json_each(?)`,
    base && JSON.stringify(base),
    listOf(keys),
  );
  tx.announce('outbox');
}

/** Lets a change that was queued as the user's own wait among an import's. */
export async function queueWithImported(tx: Transaction, { entity, id }: EntryKey): Promise<void> {
  await tx.run(`UPDATE outbox SET position = ${LAST_IMPORTED} + 1 WHERE entity = ? AND id = ?`, entity, id);
}

export async function dequeue(tx: Transaction, keys: EntryKey[]): Promise<void> {
  if (keys.length === 0) return;
  await tx.run(`DELETE FROM outbox WHERE ${IS_LISTED}`, listOf(keys));
  tx.announce('outbox');
}

/** Queues all that this phone holds, as for a server that has none of it. */
export async function enqueueEverything(tx: Transaction): Promise<void> {
  await tx.run(
    `INSERT OR IGNORE INTO outbox (entity, id, base, touched)
     SELECT entity, id,
       json_object('updatedAt', updated_at, 'deleted', json(iif(deleted, 'true', 'false')), 'payload', json(payload)),
       '{}'
     FROM entries`,
  );
  await tx.run(`UPDATE outbox SET resent = '{"over":null}', refusal = NULL`);
  tx.announce('outbox', 'queued');
}
