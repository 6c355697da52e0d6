import type { Change } from '@/domain/protocol';
import type { Reader, Transaction } from '../db/store';

/** A change that left the queue without being stored, kept so that the user can read what they typed. */
export interface Notice {
  position: number;
  at: string;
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
    'INSERT INTO notices (at, reason, message, change) VALUES (?, ?, ?, ?)',
    new Date(tx.now).toISOString(),
    reason,
    message,
    JSON.stringify(change),
  );
  tx.announce('notices');
}

export async function listNotices(db: Reader): Promise<Notice[]> {
  const rows = await db.all<Omit<Notice, 'change'> & { change: string }>(
    'SELECT * FROM notices ORDER BY position DESC',
  );
  return rows.map((row) => ({ ...row, change: JSON.parse(row.change) }));
}
