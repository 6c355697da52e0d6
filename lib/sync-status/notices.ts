import type { EntityName, Entry, Payload } from '@/domain/entities';
import { conflictKeyOf } from '@/lib/core/db/conflicts';
import { deleteEntries, deleteEntry, editEntry } from '@/lib/core/db/edits';
import { addNotice, deleteNotice, type Notice } from '@/lib/core/db/notices';
import type { Transaction } from '@/lib/core/db/store';
import { textIn } from '@/lib/core/db/words';

/** Once their author is done with words that gave way, the family's copy of them goes too. */
export async function dismissNotice(tx: Transaction, { id, reason, change, fields }: Notice): Promise<void> {
  await deleteNotice(tx, id);
  if (reason !== 'lost') return;
  await deleteEntries(
    tx,
    fields.map((field) => conflictKeyOf({ version: change, field, text: textIn(change, field) })),
  );
}

/** `shown` is the entry as the notice showed it, or null if it is deleted, in which case it comes back. Returns the Undo. */
export async function putBack(
  tx: Transaction,
  notice: Notice,
  shown: Entry<EntityName> | null,
): Promise<(tx: Transaction) => Promise<void>> {
  const { entity, id, payload } = notice.change;
  const fieldsOf = (from: Payload | null): Payload =>
    Object.fromEntries(notice.fields.map((field) => [field, from?.[field]]));
  const restored = { ...(shown ?? payload), ...fieldsOf(payload), id } as Entry<EntityName>;
  await editEntry(tx, entity, shown ?? restored, fieldsOf(payload));
  await dismissNotice(tx, notice);
  return async (later) => {
    await (shown ? editEntry(later, entity, restored, fieldsOf(shown)) : deleteEntry(later, entity, id));
    await addNotice(later, notice);
  };
}
