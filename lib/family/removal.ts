import type { Entry } from '@/domain/entities';
import { editEntry } from '@/lib/core/db/edits';
import { findEntry, listEntries } from '@/lib/core/db/entries';
import type { Reader, Transaction } from '@/lib/core/db/store';

export const NOT_REMOVED = { removedAt: null, removedBy: null };

export const IS_REMOVED = "payload ->> 'removedAt' IS NOT NULL";

/** The babies that screens, reminders and limits know of, oldest first. */
export function listBabies(db: Reader): Promise<Entry<'baby'>[]> {
  return listEntries(db, 'baby', { oldestFirst: true, where: [`NOT (${IS_REMOVED})`] });
}

/** Hides the baby from the whole family, and leaves its entries as they are. */
export async function removeBaby(tx: Transaction, id: string): Promise<void> {
  const baby = await findEntry(tx, 'baby', id);
  const removal = { removedAt: new Date(tx.now).toISOString(), removedBy: tx.userId };
  if (baby) await editEntry(tx, 'baby', baby, removal);
}

export async function bringBackBaby(tx: Transaction, id: string): Promise<void> {
  const baby = await findEntry(tx, 'baby', id);
  if (baby) await editEntry(tx, 'baby', baby, NOT_REMOVED);
}
