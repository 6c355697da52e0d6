import { readValue, writeValue } from '@/lib/core/db/key-values';
import type { Reader, Transaction } from '@/lib/core/db/store';

/** How far this phone has read the family's changes. */
export interface Progress {
  cursor: string;
  /** The share of the family's history that has arrived. Once it is 1, it stays 1. */
  fetched: number;
  /** When the phone last had all that the server holds. */
  syncedAt: number | null;
}

const PROGRESS = 'family.progress';
const RESTORATIONS = 'family.restorations';

export async function readProgress(db: Reader): Promise<Progress> {
  return (await readValue<Progress>(db, PROGRESS)) ?? { cursor: '', fetched: 0, syncedAt: null };
}

export async function updateProgress(tx: Transaction, changes: Partial<Progress>): Promise<void> {
  await writeValue(tx, PROGRESS, { ...(await readProgress(tx)), ...changes });
  tx.announce('cursor');
}

/** How often this phone has seen the server go back to a backup. */
export async function countRestorations(db: Reader): Promise<number> {
  return (await readValue<number>(db, RESTORATIONS)) ?? 0;
}

export async function noteRestoration(tx: Transaction): Promise<void> {
  await writeValue(tx, RESTORATIONS, (await countRestorations(tx)) + 1);
  await updateProgress(tx, { cursor: '' });
  tx.announce('serverRestored');
}
