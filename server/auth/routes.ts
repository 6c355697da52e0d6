import type { FastifyInstance, FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { idField } from '@/domain/entities/fields';
import { emailSchema, plainCode } from '@/domain/input/text';
import { instantIn, type Database } from '../db/tables';
import { inTransaction } from '../db/transaction';
import { Refusal, unauthorized } from '../errors';
import { networkOf } from '../limits';
import type { Services } from '../services';

const codeBody = z.object({ email: emailSchema });
const verifyBody = codeBody.extend({
  code: z.string().transform(plainCode),
  formerId: idField.optional(),
  retryKey: idField.optional(),
});
const refreshBody = z.object({ refreshToken: z.string() });

/** An account that a restore lost gets its id back, which is what the phone keeps its data under. */
async function unusedId(trx: Database, formerId: string | undefined): Promise<string> {
  if (!formerId) return randomUUID();
  const taken = await trx.selectFrom('users').select('id').where('id', '=', formerId).executeTakeFirst();
  return taken ? randomUUID() : formerId;
}

export function authRoutes(app: FastifyInstance, { db, signIn }: Services): void {
  app.post('/auth/code', async (request, reply) => {
    await signIn.sendCode(codeBody.parse(request.body).email, networkOf(request));
    return reply.status(204).send();
  });

  app.post('/auth/verify', async (request) => {
    const { email, code, formerId, retryKey } = verifyBody.parse(request.body);
    if (!(await signIn.acceptCode(email, code, networkOf(request), retryKey)))
      throw new Refusal('wrong_code', 'The code is wrong or has expired.');
    return inTransaction(db, async (trx) => {
      const newId = await unusedId(trx, formerId);
      const user = await trx
        .insertInto('users')
        .values({ id: newId, email, created_at: instantIn(0) })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returning('id')
        .executeTakeFirstOrThrow();
      return { ...(await signIn.issueTokens(trx, user.id)), isNewUser: user.id === newId };
    });
  });

  app.post('/auth/refresh', async (request) => {
    const { refreshToken } = refreshBody.parse(request.body);
    const tokens = await signIn.refresh(refreshToken);
    if (tokens) return tokens;
    // A token that is merely unknown proves no deletion: the server may have been restored from a backup.
    const deleted = await db
      .selectFrom('deleted_sign_ins')
      .select('secret_hash')
      .where('secret_hash', '=', signIn.signInOf(refreshToken))
      .executeTakeFirst();
    throw deleted
      ? new Refusal('account_deleted', 'This account has been deleted.')
      : new Refusal('refresh_refused', 'This sign-in has ended. Sign in again.');
  });

  app.post('/auth/sign-out', async (request, reply) => {
    await signIn.signOut(refreshBody.parse(request.body).refreshToken);
    return reply.status(204).send();
  });
}

export async function authenticate(request: FastifyRequest, { signIn }: Services): Promise<void> {
  const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const userId = token && (await signIn.userOf(token));
  if (!userId) throw unauthorized();
  request.userId = userId;
}
