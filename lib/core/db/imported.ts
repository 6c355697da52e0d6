import { EARLIEST_YEAR } from '@/domain/input/date';
import type { Version } from '@/domain/protocol';
import { justAfter, type Queued } from './merge';

// An import and its Undo date their versions before 1970, where no phone's clock is. So they keep their order among
// themselves, and lose to every edit and deletion by the usual rule, on servers and phones of any release.
export const FIRST_STAMP = Date.UTC(EARLIEST_YEAR, 0);
const SLOWED_BY = 10;

/** Whether an import or its Undo wrote the version, and nobody has changed it since. */
export const isImported = ({ updatedAt }: Pick<Version, 'updatedAt'>): boolean => updatedAt < '1969';

/** The `updatedAt` for what an import or its Undo writes now, in place of `replaced`. */
export function importStamp(now: number, replaced: Pick<Version, 'updatedAt'>[]): string {
  const wanted = new Date(FIRST_STAMP + Math.floor(now / SLOWED_BY)).toISOString();
  return replaced.reduce((stamp, { updatedAt }) => justAfter(updatedAt, stamp), wanted);
}

/** The base of a change that replaces every earlier import, seen or not. */
export const overEarlierImports = (updatedAt: string): Version => ({
  updatedAt,
  deleted: true,
  payload: null,
});

/** A newly imported entry gives way to whatever the server has, except to an Undo that came before it. */
export function rankImported(ours: Version, queued: Queued, theirs: Version): Queued {
  const followsUndo = !queued.base && theirs.deleted && theirs.updatedAt < ours.updatedAt;
  return followsUndo ? { ...queued, base: overEarlierImports(ours.updatedAt) } : queued;
}
