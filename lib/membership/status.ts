import { create } from 'zustand';
import { membershipStateOf, type MembershipStatus, type MembershipState } from '@/domain/membership/status';
import { readSecret, writeSecret } from '@/lib/core/device/secrets';
import { useNow } from '@/lib/kit/live/clock';

const secretName = (userId: string): string => `membership.${userId}`;

const useCache = create<{ status: MembershipStatus | null }>(() => ({ status: null }));

export async function loadStatus(userId: string): Promise<void> {
  useCache.setState({ status: await readSecret<MembershipStatus>(secretName(userId)) });
}

/** Null forgets it. */
export function cacheStatus(userId: string, status: MembershipStatus | null): Promise<void> {
  useCache.setState({ status });
  return writeSecret(secretName(userId), status);
}

export function cachedStatus(): MembershipStatus | null {
  return useCache.getState().status;
}

export function useMembershipStatus(): MembershipStatus | null {
  return useCache(({ status }) => status);
}

export function useMembershipState(): MembershipState {
  return membershipStateOf(useMembershipStatus(), useNow());
}
