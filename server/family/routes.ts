import { randomInt, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { CODE_LENGTH, plainCode } from '@/domain/input/text';
import { MOST_CO_CAREGIVERS } from '@/domain/protocol';
import type { Database } from '../db/tables';
import { Refusal } from '../errors';
import type { Services } from '../services';
import { describeFamily, findFamily, touchProfile, type FamilyRow } from './queries';

// No 0, O, 1, I or L, which are mistaken for each other when a code is read out.
const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const joinBody = z.object({ inviteCode: z.string().transform(plainCode) });

function newInviteCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join(
    '',
  );
}

async function addMember(trx: Database, userId: string, familyId: string): Promise<void> {
  await trx
    .insertInto('members')
    .values({ user_id: userId, family_id: familyId, joined_at: new Date().toISOString() })
    .execute();
}

async function createFamily(trx: Database, userId: string): Promise<FamilyRow> {
  const existing = await findFamily(trx, userId);
  if (existing) return existing;
  const family: FamilyRow = {
    id: randomUUID(),
    owner_id: userId,
    invite_code: newInviteCode(),
    created_at: new Date().toISOString(),
    counter: 0,
    profile_counter: 0,
  };
  await trx.insertInto('families').values(family).execute();
  await addMember(trx, userId, family.id);
  return family;
}

async function joinFamily(trx: Database, userId: string, inviteCode: string): Promise<FamilyRow> {
  if (await findFamily(trx, userId)) throw new Refusal('already_in_family', 'You are already in a family.');
  const family = await trx
    .selectFrom('families')
    .selectAll()
    .where('invite_code', '=', inviteCode)
    .executeTakeFirst();
  if (!family) throw new Refusal('unknown_invite_code', 'No family has this invite code.');
  await touchProfile(trx, family.id);
  const members = await trx
    .selectFrom('members')
    .select('user_id')
    .where('family_id', '=', family.id)
    .execute();
  if (members.length > MOST_CO_CAREGIVERS) throw new Refusal('family_full', 'Family is full');
  await addMember(trx, userId, family.id);
  return family;
}

export function familyRoutes(app: FastifyInstance, { db, wakeups }: Services): void {
  app.post('/family', async ({ userId }) => {
    return describeFamily(db, await db.transaction().execute((trx) => createFamily(trx, userId)));
  });

  app.post('/family/join', async ({ userId, body }) => {
    const { inviteCode } = joinBody.parse(body);
    const family = await db.transaction().execute((trx) => joinFamily(trx, userId, inviteCode));
    wakeups.wake(family.id);
    return describeFamily(db, family);
  });
}
