import { definitionOf, differingFields, isSameValue, type Payload } from '@/domain/entities';
import type { Change, Version } from '@/domain/protocol';

/** What the queue keeps about an entry that the server has yet to accept. */
export interface Queued {
  /** The newest version known to be on the server; null for a new entry. */
  base: Version | null;
  /** When each part was last edited here, by the names that `editedParts` gives, and `deleted`. */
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

const isIdList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every((item) => typeof item === 'string');

/** The fields that an edit changed, and as `field/id` each id that it put into a list or took out. */
export function editedParts(before: Payload, after: Payload): string[] {
  return differingFields(before, after).flatMap((field) => {
    const [had, has] = [before[field] ?? [], after[field]];
    if (!isIdList(had) || !isIdList(has)) return [field];
    const moved = [...had, ...has].filter((id) => had.includes(id) !== has.includes(id));
    return [field, ...moved.map((id) => `${field}/${id}`)];
  });
}

/** Lays the named parts of `ours` over `theirs`. Two lists of ids mix, so that nobody's photo is lost. */
export function layOver(theirs: Payload, ours: Payload, parts: string[]): Payload {
  const laid = { ...theirs };
  for (const field of differingFields(ours, theirs).filter((name) => parts.includes(name))) {
    const [our, their] = [ours[field], theirs[field]];
    const moved = (id: string): boolean => parts.includes(`${field}/${id}`);
    laid[field] =
      isIdList(our) && isIdList(their)
        ? [...new Set([...their.filter((id) => !moved(id) || our.includes(id)), ...our.filter(moved)])]
        : our;
  }
  return laid;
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

  const stands = (field: string): boolean =>
    isIdList(ours[field]) ||
    (touched[field] ?? '') > remote.updatedAt ||
    Boolean(base?.payload && isSameValue(base.payload[field], theirs[field]));
  const contested = differingFields(ours, theirs).filter((field) => field in touched);
  const standing = contested.filter(stands);
  const lost = standing.length < contested.length;
  const kept = Object.entries(touched).filter(([part]) => standing.includes(part.replace(/\/.*/, '')));

  const mixed = layOver(
    theirs,
    ours,
    kept.map(([part]) => part),
  );
  if (differingFields(mixed, theirs).length === 0) return takeRemote(lost);
  const { data: payload } = definitionOf(local.entity).schema.safeParse(mixed);
  if (!payload) return takeLaterWhole();
  return {
    version: { ...local, payload, updatedAt: justAfter(remote.updatedAt, local.updatedAt) },
    queued: { base: remote, touched: Object.fromEntries(kept) },
    lost,
  };
}
