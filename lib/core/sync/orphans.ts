import { ENTITY_NAMES } from '@/domain/entities';
import { deleteEntries } from '@/lib/core/db/edits';
import { readLocal, type EntryKey } from '@/lib/core/db/outbox';
import type { Transaction } from '@/lib/core/db/store';
import { addLostNotice } from '@/lib/core/db/notices';

const BATCH_SIZE = 2000;

function findOrphans(tx: Transaction): Promise<EntryKey[]> {
  return tx.all<EntryKey>(
    `SELECT entity, id FROM entries INDEXED BY entries_in_order
     WHERE deleted = 0 AND entity IN (SELECT value FROM json_each(?))
       AND baby_id IN (SELECT id FROM entries WHERE entity = 'baby' AND deleted = 1)
     LIMIT ?`,
    JSON.stringify(ENTITY_NAMES),
    BATCH_SIZE,
  );
}

/**
 * Deletes the entries of deleted babies. Every phone does so, since each may hold some that the deleting
 * phone never saw. With `tell`, those that were still waiting to be sent leave a notice.
 */
export async function deleteOrphans(tx: Transaction, { tell }: { tell: boolean }): Promise<void> {
  for (let keys = await findOrphans(tx); keys.length > 0; keys = await findOrphans(tx)) {
    for (const { version, queued } of tell ? await readLocal(tx, keys) : []) {
      if (Object.keys(queued?.touched ?? {}).length > 0) await addLostNotice(tx, version);
    }
    await deleteEntries(tx, keys);
  }
}

export async function deleteBaby(tx: Transaction, id: string): Promise<void> {
  await deleteEntries(tx, [{ entity: 'baby', id }]);
  await deleteOrphans(tx, { tell: false });
}
