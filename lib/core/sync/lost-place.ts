import type { Account, Family } from '@/domain/protocol';

/** The user's place in a family, which went missing over a restore of the server. */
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

/** The user's own family is gone because the server went back to a backup from before it, not because anyone deleted it. */
function ownFamilyLost(previous: Account | undefined, { user, family, restoration }: Account): boolean {
  const held = previous?.family;
  if (!restoration || held?.ownerId !== user.id || held.id === family?.id) return false;
  return held.createdAt > (restoration.newestFamilyAt ?? '') && held.createdAt < restoration.restoredAt;
}

/** The user's own family was lost and can come back at once: its entries move only where nobody else is. */
export function lostInRestore(previous: Account | undefined, account: Account): boolean {
  return ownFamilyLost(previous, account) && (account.family?.members.length ?? 0) <= 1;
}

/** The owner's lost family, if the server should now make it anew. */
export function familyToRemake(previous: StoredAccount | undefined, account: Account): Family | undefined {
  if (account.family) return undefined;
  const held = lostInRestore(previous, account) ? previous?.family : previous?.waitingFor?.family;
  return held?.ownerId === account.user.id ? held : undefined;
}

/** The place that a restore may have taken. Only the server can say whether the user departed instead. */
export function findLostPlace(previous: StoredAccount | undefined, account: Account): LostPlace | undefined {
  if (previous?.waitingFor) return previous.waitingFor;
  const family = previous?.family;
  if (!family || family.id === account.family?.id) return undefined;
  if (family.ownerId === account.user.id) {
    const mustWait = ownFamilyLost(previous, account) && !lostInRestore(previous, account);
    return mustWait ? { family, since: family.createdAt } : undefined;
  }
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
