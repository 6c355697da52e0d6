import { readValue, writeValue } from '@/lib/core/db/key-values';
import type { Reader, Transaction } from '@/lib/core/db/store';

/** How far this phone has read the family's changes. */
export interface Progress {
  cursor: string;
  /** The share of the family's history that has arrived. Once it is 1, it stays 1. */
  fetched: number;
  /** When the phone last had all that the server holds. */
  syncedAt: number | null;
  /** Once the phone has caught up, and so knows that its cursor is still good, it reads all the changes again. */
  refetch?: boolean;
}

const PROGRESS = 'family.progress';
const ATTACHMENTS = 'family.restorations';

export async function readProgress(db: Reader): Promise<Progress> {
  return (await readValue<Progress>(db, PROGRESS)) ?? { cursor: '', fetched: 0, syncedAt: null };
}

export async function updateProgress(tx: Transaction, changes: Partial<Progress>): Promise<void> {
  await writeValue(tx, PROGRESS, { ...(await readProgress(tx)), ...changes });
  tx.announce('cursor');
}

/** How often the family has been attached to a server. */
export async function countAttachments(db: Reader): Promise<number> {
  return (await readValue<number>(db, ATTACHMENTS)) ?? 0;
}

export async function restartProgress(tx: Transaction): Promise<void> {
  await writeValue(tx, ATTACHMENTS, (await countAttachments(tx)) + 1);
  await updateProgress(tx, { cursor: '' });
  tx.announce('attached');
}

export function forgetProgress(tx: Transaction): Promise<void> {
  return writeValue(tx, PROGRESS, undefined);
}
