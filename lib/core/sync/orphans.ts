import { deleteEntries } from '@/lib/core/db/edits';
import { IMPORTS_FROM, readLocal, type EntryKey } from '@/lib/core/db/outbox';
import type { Transaction } from '@/lib/core/db/store';
import { addLostNotice } from '@/lib/core/db/notices';

/** Deletes, each with a notice, the unsent entries of babies that are gone for good. The server sees to the rest. */
export async function deleteOrphans(tx: Transaction): Promise<void> {
  const keys = await tx.all<EntryKey>(
    `SELECT entity, id FROM outbox CROSS JOIN entries USING (entity, id)
     WHERE position < ${IMPORTS_FROM} AND touched <> '{}' AND deleted = 0
       AND baby_id IN (SELECT id FROM entries WHERE entity = 'baby' AND deleted = 1)`,
  );
  if (keys.length === 0) return;
  for (const { version } of await readLocal(tx, keys)) await addLostNotice(tx, version);
  await deleteEntries(tx, keys);
}
