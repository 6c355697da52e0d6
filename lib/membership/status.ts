import { create } from 'zustand';
import { standingOf, type MembershipStatus, type Standing } from '@/domain/membership/status';
import { useNow } from '../clock';
import { readSecret, writeSecret } from '../device/secrets';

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

export function useStanding(): Standing {
  return standingOf(useMembershipStatus(), useNow());
}
