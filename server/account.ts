import type { FastifyInstance } from 'fastify';
import type { Account } from '@/domain/protocol';
import { describeFamily, findFamily, isMemberNow } from './family/queries';
import type { Services } from './services';

export function accountRoutes(app: FastifyInstance, { db }: Services): void {
  app.get('/account', async ({ userId }): Promise<Account> => {
    const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
    const family = await findFamily(db, userId);
    return {
      user: {
        id: user.id,
        email: user.email,
        isMember: isMemberNow(user.member_until),
        memberUntil: user.member_until,
      },
      family: family ? await describeFamily(db, family) : null,
    };
  });
}
