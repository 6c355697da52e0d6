import { z } from 'zod';
import { statusOf, type MembershipStatus } from '@/domain/membership/status';
import type { Membership, Plan } from '@/domain/protocol';
import type { Store } from '@/lib/core/db/store';
import type { Session } from '@/lib/core/session/state';
import { readAccount } from '@/lib/core/sync/account';
import { cachedStatus, cacheStatus } from './status';

/** What a store's billing would have to provide. A call that rejects leaves the status as it was. */
export interface Billing {
  /** From the server; when that is unreachable, what it last said. */
  getStatus(): Promise<MembershipStatus | null>;
  purchase(plan: Plan): Promise<MembershipStatus>;
  restore(): Promise<MembershipStatus>;
}

const purchaseAnswer = z.object({ isMember: z.boolean(), memberUntil: z.string().nullable() });

/** Call it only when the stored account has just come from the server: the days offline count from here. */
export async function confirmStatus(store: Store, purchased?: Membership): Promise<MembershipStatus> {
  const account = await store.read(readAccount);
  if (!account) throw new Error('This needs a signed-in account.');
  const status = statusOf({ ...account, user: { ...account.user, ...purchased } }, store.now());
  await cacheStatus(store.userId, status);
  return status;
}

/** Billing with no vendor: the app's own server grants or refuses, and nobody is charged. */
export function serverBilling({ api, exchange, store }: Session): Billing {
  async function restore(): Promise<MembershipStatus> {
    await exchange.refreshAccount();
    return confirmStatus(store);
  }

  async function purchase(plan: Plan): Promise<MembershipStatus> {
    const answer = await api({ method: 'POST', url: '/membership', data: { plan } });
    return confirmStatus(store, purchaseAnswer.parse(answer));
  }

  return { getStatus: () => restore().catch(cachedStatus), purchase, restore };
}
