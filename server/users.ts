import type { Membership } from '@/domain/protocol';
import { instantIn, type Database, type UserRow } from './db/tables';
import { unauthorized } from './errors';

/** Makes one user's calls take turns until the transaction ends. A user is locked before their family. */
export async function lockUser(trx: Database, userId: string): Promise<UserRow> {
  return trx
    .updateTable('users')
    .set((row) => ({ created_at: row.ref('created_at') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(unauthorized);
}

export function membershipOf({ member_until }: Pick<UserRow, 'member_until'>): Membership {
  return { isMember: member_until !== null && member_until > instantIn(0), memberUntil: member_until };
}
