import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { addMonths } from '@/domain/calendar';
import { PLANS, type Membership, type Plan } from '@/domain/protocol';
import { instantIn } from './db/tables';
import { inTransaction } from './db/transaction';
import { Refusal } from './errors';
import { findFamily, requireOwner, touchProfile } from './family/queries';
import type { Services, Storage } from './services';
import { lockUser, membershipOf } from './users';

const MONTHS: Record<Plan, number> = { monthly: 1, yearly: 12 };

const purchaseBody = z.object({ plan: z.enum(PLANS) });

/** Adds the plan's time to whatever the user has left. */
export async function extendMembership(
  { db, wakeups }: Storage,
  userId: string,
  plan: Plan,
): Promise<Membership> {
  const { member_until, family } = await inTransaction(db, async (trx) => {
    const { isMember, memberUntil } = membershipOf(await lockUser(trx, userId));
    const from = isMember && memberUntil ? memberUntil : instantIn(0);
    const member_until = addMonths(from.slice(0, 10), MONTHS[plan]) + from.slice(10);
    await trx.updateTable('users').set({ member_until }).where('id', '=', userId).execute();
    const family = await findFamily(trx, userId);
    return { member_until, family: family && (await touchProfile(trx, family.id)) };
  });
  if (family) wakeups.wake(family.id);
  return membershipOf({ member_until });
}

export function membershipRoutes(app: FastifyInstance, services: Services): void {
  app.post('/membership', async ({ userId, body }) => {
    const { plan } = purchaseBody.parse(body);
    const family = await findFamily(services.db, userId);
    if (family) requireOwner(family, userId);
    if (services.settings.mode !== 'local') {
      throw new Refusal(
        'purchases_off',
        'This server sells no memberships. Ask whoever runs it to grant one.',
      );
    }
    return extendMembership(services, userId, plan);
  });
}
