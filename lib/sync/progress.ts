import { readFact, writeFact } from '../db/facts';
import type { Reader, Transaction } from '../db/store';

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
  return (await readFact<Progress>(db, PROGRESS)) ?? { cursor: '', fetched: 0, syncedAt: null };
}

export async function updateProgress(tx: Transaction, changes: Partial<Progress>): Promise<void> {
  await writeFact(tx, PROGRESS, { ...(await readProgress(tx)), ...changes });
  tx.announce('cursor');
}

/** How often this phone has seen the server go back to a backup. */
export async function countRestorations(db: Reader): Promise<number> {
  return (await readFact<number>(db, RESTORATIONS)) ?? 0;
}

export async function noteRestoration(tx: Transaction): Promise<void> {
  await writeFact(tx, RESTORATIONS, (await countRestorations(tx)) + 1);
  await updateProgress(tx, { cursor: '' });
  tx.announce('serverRestored');
}
