import type { Family } from '@/domain/protocol';
import type { Database, Tables } from '../db/tables';
import { Refusal } from '../errors';

export type FamilyRow = Tables['families'];

export function noFamily(): Refusal {
  return new Refusal('no_family', 'You are not in a family. Create or join one first.');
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

/** Tells the family's phones to read the account again, and locks the family's row until the transaction ends. */
export async function touchProfile(trx: Database, familyId: string): Promise<void> {
  await trx
    .updateTable('families')
    .set((row) => ({ counter: row('counter', '+', 1), profile_counter: row('counter', '+', 1) }))
    .where('id', '=', familyId)
    .execute();
}

export function isMemberNow(memberUntil: string | null): boolean {
  return memberUntil !== null && memberUntil > new Date().toISOString();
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
    premium: users.some((user) => user.id === family.owner_id && isMemberNow(user.member_until)),
    members: users.map(({ id, email }) => ({
      userId: id,
      email,
      role: id === family.owner_id ? 'owner' : 'caregiver',
    })),
  };
}
