import type { FastifyInstance } from 'fastify';
import { DATA_FORMAT } from '@/domain/entities/formats';
import type { Account } from '@/domain/protocol';
import type { SignIn } from './auth/sign-in';
import { IDLE_SIGN_IN_LIFE_MS } from './auth/tokens';
import { requestErasure } from './db/erasure';
import { instantIn, type Database } from './db/tables';
import { inTransaction } from './db/transaction';
import { unauthorized } from './errors';
import { deleteFamily, removeMember } from './family/changes';
import { recordAccountDeletion } from './family/departures';
import { describeFamily, findFamily, lockFamilyIfAny } from './family/queries';
import { sha256 } from './limits';
import { lastRestoration } from './restoration';
import type { Services } from './services';
import { finishDeletion } from './upkeep';
import { lockUser, membershipOf } from './users';

/** Returns the id of the family that the user was in. */
export async function deleteUser(
  trx: Database,
  signIn: Pick<SignIn, 'signInsOf'>,
  userId: string,
): Promise<string | undefined> {
  const { email } = await lockUser(trx, userId);
  const family = await lockFamilyIfAny(trx, userId);
  if (family?.owner_id === userId) await deleteFamily(trx, family);
  else if (family) await removeMember(trx, family, userId);
  for (const secret_hash of await signIn.signInsOf(trx, userId)) {
    await trx
      .insertInto('deleted_sign_ins')
      .values({ secret_hash, expires_at: instantIn(IDLE_SIGN_IN_LIFE_MS) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await trx.deleteFrom('codes').where('email_hash', '=', sha256(email)).execute();
  await trx.deleteFrom('users').where('id', '=', userId).execute();
  await recordAccountDeletion(trx, userId);
  await requestErasure(trx);
  return family?.id;
}

export function accountRoutes(app: FastifyInstance, services: Services): void {
  const { db, signIn, wakeups } = services;

  app.get('/account', async ({ userId }): Promise<Account> => {
    const user = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(unauthorized);
    const family = await findFamily(db, userId);
    const member = await db
      .selectFrom('members')
      .select('joined_at')
      .where('user_id', '=', userId)
      .executeTakeFirst();
    return {
      user: { id: user.id, email: user.email, ...membershipOf(user) },
      family: family ? await describeFamily(db, family) : null,
      joinedAt: member?.joined_at,
      format: DATA_FORMAT,
      restoration: await lastRestoration(db),
    };
  });

  app.delete('/account', async ({ userId, log }, reply) => {
    const familyId = await inTransaction(db, (trx) => deleteUser(trx, signIn, userId));
    if (familyId) wakeups.wake(familyId);
    await finishDeletion(services, log);
    return reply.status(204).send();
  });
}
