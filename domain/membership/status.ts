import { DAY_MS } from '../calendar';
import type { Account, Membership } from '../protocol';

export const OFFLINE_DAYS = 7;

/** What the server last said of the user's own membership, and of the family's. */
export interface MembershipStatus extends Membership {
  /** The family's owner is someone else, and a member. */
  throughOwner: boolean;
  /** When the server said so, by this phone's clock. */
  checkedAt: number;
}

/** `unconfirmed` is a membership that the server has not vouched for within `OFFLINE_DAYS`. */
export type MembershipState = 'member' | 'throughOwner' | 'unconfirmed' | 'lapsed' | 'free';

export function statusOf({ user, family }: Account, now: number): MembershipStatus {
  return {
    isMember: user.isMember,
    memberUntil: user.memberUntil,
    throughOwner: family !== null && family.premium && family.ownerId !== user.id,
    checkedAt: now,
  };
}

function isStillMember({ isMember, memberUntil, checkedAt }: MembershipStatus, now: number): boolean {
  const end = memberUntil === null ? Infinity : Date.parse(memberUntil);
  // An end that had passed when the server called the user a member shows that this phone's clock is ahead.
  return isMember && (now < end || end <= checkedAt);
}

export function membershipStateOf(status: MembershipStatus | null, now: number): MembershipState {
  if (!status) return 'free';
  const member = isStillMember(status, now);
  if (!member && !status.throughOwner) return status.memberUntil === null ? 'free' : 'lapsed';
  if (Math.abs(now - status.checkedAt) > OFFLINE_DAYS * DAY_MS) return 'unconfirmed';
  return member ? 'member' : 'throughOwner';
}

export function isPremium(state: MembershipState): boolean {
  return state === 'member' || state === 'throughOwner';
}
