import { definitionOf } from '@/domain/entities';
import type { Change } from '@/domain/protocol';
import type { Reader, Transaction } from '@/lib/core/db/store';

/** A change that left the queue without being stored, kept so that the user can read what they typed. */
export interface Notice {
  id: string;
  reason: 'lost' | 'refused';
  message: string | null;
  change: Change;
}

export async function addNotice(
  tx: Transaction,
  reason: Notice['reason'],
  change: Change,
  message: string | null = null,
): Promise<void> {
  await tx.run(
    'INSERT INTO notices (reason, message, change) VALUES (?, ?, ?)',
    reason,
    message,
    JSON.stringify(change),
  );
  tx.announce('notices', 'noticeAdded');
}

export async function addLostNotice(tx: Transaction, change: Change): Promise<void> {
  if (!definitionOf(change.entity).losesQuietly) await addNotice(tx, 'lost', change);
}

/** Newest first. */
export async function listNotices(db: Reader): Promise<Notice[]> {
  const rows = await db.all<Omit<Notice, 'change'> & { change: string }>(
    'SELECT CAST(position AS TEXT) AS id, reason, message, change FROM notices ORDER BY position DESC',
  );
  return rows.map((row) => ({ ...row, change: JSON.parse(row.change) }));
}

export async function countNotices(db: Reader): Promise<number> {
  const [row] = await db.all<{ count: number }>('SELECT count(*) AS count FROM notices');
  return row?.count ?? 0;
}

export async function dismissNotice(tx: Transaction, id: string): Promise<void> {
  await tx.run('DELETE FROM notices WHERE position = ?', id);
  tx.announce('notices');
}
