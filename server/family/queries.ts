import type { Family } from '@/domain/protocol';
import type { Database, FamilyRow } from '../db/tables';
import { Refusal } from '../errors';
import { membershipOf } from '../users';

function noFamily(): Refusal {
  return new Refusal('no_family', 'You are not in a family. Create or join one first.');
}

export function requireOwner(family: FamilyRow, userId: string): void {
  if (family.owner_id !== userId) throw new Refusal('owner_only', "Only the family's owner can do that.");
}

export function findFamily(db: Database, userId: string): Promise<FamilyRow | undefined> {
  return db
    .selectFrom('members')
    .innerJoin('families', 'families.id', 'members.family_id')
    .selectAll('families')
    .where('members.user_id', '=', userId)
    .executeTakeFirst();
}

export async function requireFamily(db: Database, userId: string): Promise<FamilyRow> {
  const family = await findFamily(db, userId);
  if (!family) throw noFamily();
  return family;
}

/** Like `lockFamily`, for a user who may have none. */
export async function lockFamilyIfAny(
  trx: Database,
  userId: string,
  raiseBy = 0,
): Promise<FamilyRow | undefined> {
  const familyOfUser = trx.selectFrom('members').select('family_id').where('user_id', '=', userId);
  const family = await trx
    .updateTable('families')
    .set((row) => ({ counter: row('counter', '+', raiseBy) }))
    .where('id', '=', familyOfUser)
    .returningAll()
    .executeTakeFirst();
  // The user may have been removed by whoever held the lock before.
  return family && family.id === (await familyOfUser.executeTakeFirst())?.family_id ? family : undefined;
}

/**
 * Locks the user's family until the transaction ends, and raises its counter. Every write to a family
 * starts here, so counters become visible in order and nobody writes after their removal.
 */
export async function lockFamily(trx: Database, userId: string, raiseBy = 0): Promise<FamilyRow> {
  const family = await lockFamilyIfAny(trx, userId, raiseBy);
  if (!family) throw noFamily();
  return family;
}

/** Like `lockFamily`, for a write that the server makes by itself. */
export function raiseCounter(trx: Database, familyId: string, by: number): Promise<FamilyRow | undefined> {
  return trx
    .updateTable('families')
    .set((row) => ({ counter: row('counter', '+', by) }))
    .where('id', '=', familyId)
    .returningAll()
    .executeTakeFirst();
}

/** Tells the family's phones to read the account again. It locks the family too. */
export function touchProfile(trx: Database, familyId: string): Promise<FamilyRow | undefined> {
  return trx
    .updateTable('families')
    .set((row) => ({ counter: row('counter', '+', 1), profile_counter: row('counter', '+', 1) }))
    .where('id', '=', familyId)
    .returningAll()
    .executeTakeFirst();
}

export async function describeFamily(db: Database, family: FamilyRow): Promise<Family> {
  const users = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.user_id')
    .select(['users.id', 'users.email', 'users.member_until'])
    .where('members.family_id', '=', family.id)
    .orderBy('members.joined_at')
    .execute();
  return {
    id: family.id,
    ownerId: family.owner_id,
    inviteCode: family.invite_code,
    createdAt: family.created_at,
    premium: users.some((user) => user.id === family.owner_id && membershipOf(user).isMember),
    members: users.map(({ id, email }) => ({
      userId: id,
      email,
      role: id === family.owner_id ? 'owner' : 'caregiver',
    })),
  };
}
