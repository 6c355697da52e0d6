import { sql } from 'kysely';
import { deleteUser } from '../account';
import { rotatingTokens } from '../auth/tokens';
import type { Database, Tables } from '../db/tables';
import { dropMember, renewInviteCode } from '../family/changes';
import { departuresSince, forgetFamilyDeletion } from '../family/departures';

type MemberRow = Tables['members'];

/** What a backup would give back to people who have lost it since. */
export interface Revocations {
  /** Members of the backup who have left or were removed. */
  members: MemberRow[];
  /** Members of the backup who have left and joined again. */
  rejoined: MemberRow[];
  /** Users of the backup who have deleted their account. */
  accounts: string[];
  /** The database being replaced has followed the backup's accounts ever since it was taken. */
  complete: boolean;
}

async function createdAt(db: Database): Promise<string> {
  const { rows } = await sql<{ at: string }>`select min(timestamp) as at from kysely_migration`.execute(db);
  return rows[0]?.at ?? '';
}

async function userIdsOf(db: Database): Promise<string[]> {
  return (await db.selectFrom('users').select('id').execute()).map(({ id }) => id);
}

/** Release 0.1.1 recorded a deleted account only by its sign-ins. */
async function usersWithDeletedSignIns(backup: Database, db: Database): Promise<Set<string>> {
  const deleted = await db.selectFrom('deleted_sign_ins').select('secret_hash').execute();
  const hashes = new Set(deleted.map(({ secret_hash }) => secret_hash));
  const signIns = await backup.selectFrom('sign_ins').select(['secret_hash', 'user_id']).execute();
  return new Set(signIns.flatMap(({ secret_hash, user_id }) => (hashes.has(secret_hash) ? user_id : [])));
}

/** Only a record counts. Someone whom `db` merely lacks may have been lost in an earlier restore. */
export async function findRevocations(backup: Database, db: Database): Promise<Revocations> {
  const departures = await departuresSince(backup, db);
  const signedOff = await usersWithDeletedSignIns(backup, db);
  const isDeleted = (userId: string): boolean => departures.deletedAccount(userId) || signedOff.has(userId);
  const [users, living] = [await userIdsOf(backup), new Set(await userIdsOf(db))];

  const members: MemberRow[] = [];
  const rejoined: MemberRow[] = [];
  for (const member of await backup.selectFrom('members').selectAll().execute()) {
    if (!departures.left(member.family_id, member.user_id)) continue;
    const again = await db
      .selectFrom('members')
      .selectAll()
      .where('user_id', '=', member.user_id)
      .where('family_id', '=', member.family_id)
      .executeTakeFirst();
    if (again) rejoined.push(again);
    else members.push(member);
  }

  const isOlder = (await createdAt(db)) <= (await createdAt(backup));
  const complete = isOlder && users.every((id) => living.has(id) || isDeleted(id));
  return { members, rejoined, accounts: users.filter(isDeleted), complete };
}

/** Runs on the restored rows. A family that was deleted stays restored, since that may be what the restore is for. */
export async function applyRevocations(trx: Database, found: Revocations): Promise<void> {
  for (const { family_id, user_id } of found.members) await dropMember(trx, { id: family_id }, user_id);
  for (const { user_id, joined_at } of found.rejoined) {
    await trx.updateTable('members').set({ joined_at }).where('user_id', '=', user_id).execute();
  }
  for (const userId of found.accounts) await deleteUser(trx, rotatingTokens(trx), userId);

  await trx.deleteFrom('codes').execute();
  for (const family of await trx.selectFrom('families').selectAll().execute()) {
    await forgetFamilyDeletion(trx, family.id);
    await renewInviteCode(trx, family);
  }
}
