import { definitionOf, differingFields, isSameValue, type Payload } from '@/domain/entities';
import { parsePayload } from '@/domain/entities/formats';
import type { Change, Version } from '@/domain/protocol';

/** What the queue keeps about an entry that the server has yet to accept. */
export interface Queued {
  /** The newest version known to be on the server; null for a new entry. */
  base: Version | null;
  /** When each part was last edited here, by the names that `editedParts` gives, and `deleted`. */
  touched: Record<string, string>;
  /** Set by attaching: the server may lack `base`. `over` is the `updatedAt` of what it turned out to have instead. */
  resent?: { over: string | null } | null;
}

export interface Merged {
  version: Change;
  /** Null when nothing is left to send. */
  queued: Queued | null;
  /** The fields of the user's edit that gave way. */
  lost: string[];
  /** The fields whose value does justice to both edits. */
  agreed?: string[];
}

/** `wanted`, or 1 ms past `previous` if that is later, so that a wrong clock cannot freeze an entry. */
export function justAfter(previous: string, wanted: string): string {
  return wanted > previous ? wanted : new Date(Date.parse(previous) + 1).toISOString();
}

const isIdList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every((item) => typeof item === 'string');

/**
 * The fields that an edit changed, as `field/id` each id that it put into a list or took out,
 * and `field/order` if it did more to the order than to add at the end.
 */
export function editedParts(before: Payload, after: Payload): string[] {
  return differingFields(before, after).flatMap((field) => {
    const [had, has] = [before[field] ?? [], after[field]];
    if (!isIdList(had) || !isIdList(has)) return [field];
    const moved = [...had, ...has].filter((id) => had.includes(id) !== has.includes(id));
    const appended = [...new Set([...had.filter((id) => has.includes(id)), ...has])];
    const parts = isSameValue(appended, has) ? moved : [...moved, 'order'];
    return [field, ...parts.map((part) => `${field}/${part}`)];
  });
}

function mixedIds(their: string[], our: string[], isEdited: (part: string) => boolean): string[] {
  const kept = [...their.filter((id) => !isEdited(id) || our.includes(id)), ...our.filter(isEdited)];
  const leading = isEdited('order') ? our.filter((id) => kept.includes(id)) : [];
  return [...new Set([...leading, ...kept])];
}

/** Lays the named parts of `ours` over `theirs`. Two lists of ids mix, so that nobody's photo is lost. */
export function layOver(theirs: Payload, ours: Payload, parts: string[]): Payload {
  const laid = { ...theirs };
  for (const field of differingFields(ours, theirs).filter((name) => parts.includes(name))) {
    const [our, their] = [ours[field], theirs[field]];
    const isEdited = (part: string): boolean => parts.includes(`${field}/${part}`);
    laid[field] = isIdList(our) && isIdList(their) ? mixedIds(their, our, isEdited) : our;
  }
  return laid;
}

function isSameVersion(a: Version, b: Version): boolean {
  if (a.updatedAt !== b.updatedAt || a.deleted !== b.deleted) return false;
  return a.deleted || differingFields(a.payload ?? {}, b.payload ?? {}).length === 0;
}

/**
 * Reconciles a queued edit with a version from the server. Where both changed a field, the later edit wins.
 * In the `rewritten` fields, the server has words that this phone has itself replaced.
 */
export function merge(local: Change, queued: Queued, remote: Change, rewritten: string[] = []): Merged {
  const { base, touched, resent } = queued;
  const edited = Object.keys(touched).length > 0;
  if (base && (remote.updatedAt < base.updatedAt || (edited && isSameVersion(remote, base)))) {
    const over = resent && { over: remote.updatedAt > (resent.over ?? '') ? remote.updatedAt : resent.over };
    return { version: local, queued: { ...queued, resent: over }, lost: [] };
  }

  const takeRemote = (lost: string[]): Merged => ({ version: remote, queued: null, lost });
  const takeLaterWhole = (): Merged =>
    local.updatedAt > remote.updatedAt
      ? { version: local, queued: { base: remote, touched }, lost: [] }
      : takeRemote(Object.keys(touched).filter((part) => !part.includes('/')));

  if (!edited || (local.deleted && remote.deleted)) return takeRemote([]);
  const { payload: ours } = local;
  const { payload: theirs } = remote;
  const { outlives, outranks, reconcile, typedFields = [] } = definitionOf(local.entity);
  if (!base && local.deleted && theirs && outlives?.(theirs, ours)) return takeRemote([]);
  if (!base && remote.deleted && ours && outlives?.(ours, null)) {
    const version = { ...local, updatedAt: justAfter(remote.updatedAt, local.updatedAt) };
    return { version, queued: { base: remote, touched }, lost: [] };
  }
  if (local.deleted || !ours || !theirs) return takeLaterWhole();

  const agreed = reconcile?.(ours, layOver(theirs, ours, rewritten), base?.payload ?? null) ?? {};
  const isFirst = base ? undefined : outranks?.(ours, theirs);
  const isRanked = (field: string): boolean => isFirst !== undefined && !typedFields.includes(field);
  // Two phones that each made the entry both began without words, so an empty note erases none.
  const start =
    isFirst === undefined ? base?.payload : Object.fromEntries(typedFields.map((field) => [field, '']));
  const stands = (field: string): boolean =>
    isRanked(field)
      ? Boolean(isFirst)
      : isIdList(ours[field]) ||
        (touched[field] ?? '') > remote.updatedAt ||
        Boolean(start && isSameValue(start[field], theirs[field]));
  const contested = differingFields(ours, theirs).filter(
    (field) =>
      field in touched && !(field in agreed) && (isFirst === undefined || ours[field] !== start?.[field]),
  );
  const standing = contested.filter(stands);
  const lost = contested.filter((field) => !standing.includes(field) && !isRanked(field));
  const sent = [...standing, ...Object.keys(agreed)];
  const kept = Object.entries(touched).filter(([part]) => sent.includes(part.replace(/\/.*/, '')));

  const parts = kept.map(([part]) => part);
  const mixed = { ...layOver(theirs, ours, parts), ...agreed };
  if (differingFields(mixed, theirs).length === 0)
    return { ...takeRemote(lost), agreed: Object.keys(agreed) };
  const { known } = parsePayload(local.entity, mixed);
  if (!known) return takeLaterWhole();
  return {
    version: {
      ...local,
      payload: { ...mixed, ...known },
      updatedAt: justAfter(remote.updatedAt, local.updatedAt),
    },
    queued: { base: remote, touched: Object.fromEntries(kept) },
    lost,
    agreed: Object.keys(agreed),
  };
}
