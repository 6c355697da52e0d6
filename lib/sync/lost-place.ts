import type { Account, Family } from '@/domain/protocol';

/** A co-caregiver's place in a family, which went missing over a restore of the server. */
export interface LostPlace {
  family: Family;
  /** By the server's clock. A departure before this says nothing of the place, which the user had afterwards. */
  since: string;
}

export interface StoredAccount extends Account {
  /** The phone keeps this family's data, and counts as having no family so that it syncs with none. */
  waitingFor?: LostPlace & {
    /** The family that the server has the user in meanwhile. */
    otherFamily: Family | null;
  };
}

/** The place that a restore may have taken. Only the server can say whether the user departed instead. */
export function findLostPlace(previous: StoredAccount | undefined, account: Account): LostPlace | undefined {
  if (previous?.waitingFor) return previous.waitingFor;
  const family = previous?.family;
  if (!family || family.ownerId === account.user.id || family.id === account.family?.id) return undefined;
  const knownRestore = previous.restoration?.restoredAt ?? '';
  if (!account.restoration || account.restoration.restoredAt === knownRestore) return undefined;
  const joinedAt = previous.joinedAt ?? family.createdAt;
  return { family, since: joinedAt > knownRestore ? joinedAt : knownRestore };
}

export function ownerEmailOf({ members }: Family): string {
  return members.find(({ role }) => role === 'owner')?.email ?? '';
}

/** The same family, or one of the same owner with nobody new in it. By e-mail, since a restore can change ids. */
export function mayTakeOver(family: Family, lost: Family): boolean {
  if (ownerEmailOf(family) !== ownerEmailOf(lost)) return false;
  const known = new Set(lost.members.map(({ email }) => email));
  return family.id === lost.id || family.members.every(({ email }) => known.has(email));
}
