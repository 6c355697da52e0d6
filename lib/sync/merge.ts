import { definitionOf, differingFields, isSameValue } from '@/domain/entities';
import type { Change, Version } from '@/domain/protocol';

/** What the queue keeps about an entry that the server has yet to accept. */
export interface Queued {
  /** The newest version known to be on the server; null for a new entry. */
  base: Version | null;
  /** When each field was last edited here. `deleted` counts as a field. */
  touched: Record<string, string>;
}

export interface Merged {
  version: Change;
  /** Null when nothing is left to send. */
  queued: Queued | null;
  /** Some of the user's edit gave way to a newer one. */
  lost: boolean;
}

/** `wanted`, or 1 ms past `previous` if that is later, so that a wrong clock cannot freeze an entry. */
export function justAfter(previous: string, wanted: string): string {
  return wanted > previous ? wanted : new Date(Date.parse(previous) + 1).toISOString();
}

/** Reconciles a queued edit with a version from the server. Where both changed a field, the later edit wins. */
export function merge(local: Change, queued: Queued, remote: Change): Merged {
  const { base, touched } = queued;
  const edited = Object.keys(touched).length > 0;
  const alreadySeen =
    base && (remote.updatedAt < base.updatedAt || (edited && remote.updatedAt === base.updatedAt));
  if (alreadySeen) return { version: local, queued, lost: false };

  const takeRemote = (lost: boolean): Merged => ({ version: remote, queued: null, lost });
  const takeLaterWhole = (): Merged =>
    local.updatedAt > remote.updatedAt
      ? { version: local, queued: { base: remote, touched }, lost: false }
      : takeRemote(true);

  if (!edited || (local.deleted && remote.deleted)) return takeRemote(false);
  const { payload: ours } = local;
  const { payload: theirs } = remote;
  if (local.deleted || !ours || !theirs) return takeLaterWhole();

  const differing = differingFields(ours, theirs);
  const contested = Object.entries(touched).filter(([field]) => differing.includes(field));
  const standing = contested.filter(
    ([field, editedAt]) =>
      editedAt > remote.updatedAt || (base?.payload && isSameValue(base.payload[field], theirs[field])),
  );
  const lost = standing.length < contested.length;
  if (standing.length === 0) return takeRemote(lost);

  const mixed = { ...theirs, ...Object.fromEntries(standing.map(([field]) => [field, ours[field]])) };
  const { data: payload } = definitionOf(local.entity).schema.safeParse(mixed);
  if (!payload) return takeLaterWhole();
  return {
    version: { ...local, payload, updatedAt: justAfter(remote.updatedAt, local.updatedAt) },
    queued: { base: remote, touched: Object.fromEntries(standing) },
    lost,
  };
}
