import type { ArchivedEntry } from '@/domain/archive/format';
import type { Incoming } from '@/domain/imports/incoming';
import { NOT_STOPPED } from '@/lib/care/queries';
import { commit } from '@/lib/core/db/commit';
import { readLocal } from '@/lib/core/db/outbox';
import type { Reader, Store, Transaction } from '@/lib/core/db/store';

const PAGE_SIZE = 2000;

/** Those of a later release too. A conflict holds only words that were replaced or deleted. */
export function countExported(db: Reader): Promise<{ entity: string; count: number }[]> {
  return db.all(
    "SELECT entity, count(*) AS count FROM entries WHERE deleted = 0 AND entity <> 'conflict' GROUP BY entity",
  );
}

/**
 * Hands over the live entries of the family and of these babies, a page at a time, so that a save never waits long.
 * It goes by id, since an edit made meanwhile can change an entry's place in any other order.
 */
export async function readInPages(
  store: Store,
  entity: string,
  babyIds: string[],
  take: (entries: ArchivedEntry[]) => Promise<void> | void,
): Promise<void> {
  const statement = `SELECT id, payload FROM entries
    WHERE entity = ? AND id > ? AND +deleted = 0
      AND coalesce(baby_id, iif(entity = 'baby', id, '')) IN (SELECT value FROM json_each(?))
      AND (entity <> 'timer' OR ${NOT_STOPPED})
    ORDER BY id LIMIT ?`;
  const owners = JSON.stringify(['', ...babyIds]);
  for (let after = ''; ;) {
    const rows = await store.read((db) =>
      db.all<{ id: string; payload: string }>(statement, entity, after, owners, PAGE_SIZE),
    );
    if (rows.length === 0) return;
    await take(rows.map(({ id, payload }) => ({ id, ...JSON.parse(payload) })));
    after = rows.at(-1)!.id;
  }
}

/** As the user's own edit, but with the fields that only a later release knows. */
export async function saveWhole(tx: Transaction, entry: Incoming): Promise<void> {
  const [local] = await readLocal(tx, [entry]);
  await commit(tx, [{ ...entry, deleted: false, local }]);
}
