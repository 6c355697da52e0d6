import { randomUUID } from 'node:crypto';
import { MOST_CO_CAREGIVERS } from '@/domain/protocol';
import { requestErasure } from '../db/erasure';
import { instantIn, type Database, type FamilyRow } from '../db/tables';
import { Refusal } from '../errors';
import { lockUser } from '../users';
import { hasDeparted, joiningTime, recordDeparture } from './departures';
import { newInviteCode } from './invite-code';
import { findFamily, touchProfile } from './queries';

async function addMember(trx: Database, userId: string, familyId: string): Promise<void> {
  await trx
    .insertInto('members')
    .values({ user_id: userId, family_id: familyId, joined_at: await joiningTime(trx, familyId, userId) })
    .execute();
}

/** A family that the server lost gets its id back, by which its other phones know it. */
async function unusedId(trx: Database, userId: string, formerId: string | undefined): Promise<string> {
  if (!formerId || (await hasDeparted(trx, formerId, userId))) return randomUUID();
  for (const table of ['families', 'departed_families'] as const) {
    if (await trx.selectFrom(table).select('id').where('id', '=', formerId).executeTakeFirst())
      return randomUUID();
  }
  return formerId;
}

export async function createFamily(trx: Database, userId: string, formerId?: string): Promise<FamilyRow> {
  await lockUser(trx, userId);
  const existing = await findFamily(trx, userId);
  if (existing) return existing;
  const family: FamilyRow = {
    id: await unusedId(trx, userId, formerId),
    owner_id: userId,
    invite_code: newInviteCode(),
    created_at: instantIn(0),
    epoch: randomUUID(),
    counter: 0,
    profile_counter: 0,
  };
  await trx.insertInto('families').values(family).execute();
  await addMember(trx, userId, family.id);
  return family;
}

export async function joinFamily(trx: Database, userId: string, inviteCode: string): Promise<FamilyRow> {
  await lockUser(trx, userId);
  if (await findFamily(trx, userId)) throw new Refusal('already_in_family', 'You are already in a family.');
  const invited = await trx
    .selectFrom('families')
    .select('id')
    .where('invite_code', '=', inviteCode)
    .executeTakeFirst();
  const family = invited && (await touchProfile(trx, invited.id));
  // The code may have been renewed while this waited for the lock.
  if (family?.invite_code !== inviteCode) {
    throw new Refusal('unknown_invite_code', 'No family has this invite code.');
  }
  const members = await trx
    .selectFrom('members')
    .select('user_id')
    .where('family_id', '=', family.id)
    .execute();
  if (members.length > MOST_CO_CAREGIVERS) throw new Refusal('family_full', 'Family is full');
  await addMember(trx, userId, family.id);
  return family;
}

export async function renewInviteCode(trx: Database, family: FamilyRow): Promise<FamilyRow> {
  const invite_code = newInviteCode();
  // A restore renews every code in one transaction, which a single clash must not undo.
  if (
    await trx.selectFrom('families').select('id').where('invite_code', '=', invite_code).executeTakeFirst()
  ) {
    return renewInviteCode(trx, family);
  }
  await trx.updateTable('families').set({ invite_code }).where('id', '=', family.id).execute();
  await touchProfile(trx, family.id);
  return { ...family, invite_code };
}

/** Their entries stay with the family, without an author. What only they received goes. */
export async function dropMember(
  trx: Database,
  family: Pick<FamilyRow, 'id'>,
  userId: string,
): Promise<void> {
  await trx
    .deleteFrom('members')
    .where('family_id', '=', family.id)
    .where('user_id', '=', userId)
    .returning('user_id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'That user is not in your family.'));
  await trx
    .deleteFrom('entries')
    .where('family_id', '=', family.id)
    .where('private_to', '=', userId)
    .execute();
  await trx
    .updateTable('entries')
    .set({ author_id: null })
    .where('family_id', '=', family.id)
    .where('author_id', '=', userId)
    .execute();
}

/** However a member goes, the code that they know goes with them. */
export async function removeMember(trx: Database, family: FamilyRow, userId: string): Promise<FamilyRow> {
  await recordDeparture(trx, family.id, userId);
  await dropMember(trx, family, userId);
  return renewInviteCode(trx, family);
}

/** Its members, entries and photo rows go with it. `eraseDeleted` then removes the files. */
export async function deleteFamily(trx: Database, { id }: FamilyRow): Promise<void> {
  await recordDeparture(trx, id);
  await trx.deleteFrom('families').where('id', '=', id).execute();
  await trx.insertInto('departed_families').values({ id }).execute();
  await requestErasure(trx);
}
