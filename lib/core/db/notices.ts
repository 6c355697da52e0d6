import { definitionOf } from '@/domain/entities';
import type { Change } from '@/domain/protocol';
import { readValue } from './key-values';
import type { Reader, Transaction } from './store';

/** A version that does not stand, kept so that the user can read it and put it back. */
export interface Notice {
  id: string;
  /** The user's edit gave way, another person's gave way to theirs, or the server said that it is not this family's. */
  reason: 'lost' | 'replaced' | 'refused';
  message: string | null;
  change: Change;
  /** The fields of it that gave way, where that is known. */
  fields: string[];
}

export async function addNotice(
  tx: Transaction,
  { reason, change, message = null, fields = [] }: Pick<Notice, 'reason' | 'change'> & Partial<Notice>,
): Promise<void> {
  await tx.run(
    'INSERT INTO notices (reason, message, change, fields) VALUES (?, ?, ?, ?)',
    reason,
    message,
    JSON.stringify(change),
    JSON.stringify(fields),
  );
  tx.announce('notices', 'noticeAdded');
}

/** Names, by id, the records whose deletion only took back a Stop. Another phone's Stop may bring them back unannounced. */
export const UNDONE = 'family.undoneStop.';

export async function addLostNotice(tx: Transaction, change: Change, fields: string[] = []): Promise<void> {
  if (change.deleted && (await readValue(tx, UNDONE + change.id))) return;
  if (!definitionOf(change.entity).losesQuietly) await addNotice(tx, { reason: 'lost', change, fields });
}

/** Newest first. */
export async function listNotices(db: Reader): Promise<Notice[]> {
  const rows = await db.all<Omit<Notice, 'change' | 'fields'> & { change: string; fields: string }>(
    'SELECT CAST(position AS TEXT) AS id, reason, message, change, fields FROM notices ORDER BY position DESC',
  );
  return rows.map((row) => ({ ...row, change: JSON.parse(row.change), fields: JSON.parse(row.fields) }));
}

export async function countNotices(db: Reader): Promise<number> {
  const [row] = await db.all<{ count: number }>('SELECT count(*) AS count FROM notices');
  return row?.count ?? 0;
}

export async function deleteNotice(tx: Transaction, id: string): Promise<void> {
  await tx.run('DELETE FROM notices WHERE position = ?', id);
  tx.announce('notices');
}
