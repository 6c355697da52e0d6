import { router } from 'expo-router';
import { roomLeft, type Limit } from '@/domain/membership/limits';
import { isPremium, membershipStateOf } from '@/domain/membership/status';
import { cachedStatus } from './status';

/** How many more the user may add beside the `used` that are there: `Infinity` with premium. */
export function roomFor(limit: Limit, used: number): number {
  return roomLeft(limit, used, isPremium(membershipStateOf(cachedStatus(), Date.now())));
}

/** Whether `adding` more are allowed. If not, the membership screen opens over the caller's and names the limit. */
export function passGate(limit: Limit, used = 0, adding = 1): boolean {
  if (adding <= roomFor(limit, used)) return true;
  router.push({ pathname: '/membership', params: { limit } });
  return false;
}
