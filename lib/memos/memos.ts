import type { Entry } from '@/domain/entities';
import { UNDATED } from '@/domain/entities/memo';
import { listEntries } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';
import { usePagedEntries, type Paged } from '@/lib/kit/live/queries';

export type Memo = Entry<'memo'>;
type DueMemo = Memo & { dueAt: string };

/** Open memos, soonest first, and then those that are done. */
export function useMemos(): Paged<Memo> {
  const open = usePagedEntries('memo', { kind: 'open', oldestFirst: true });
  const done = usePagedEntries('memo', { kind: 'done' });
  if (!open.items || open.hasMore) return open;
  // The two lists are read one after the other, so a memo that was just ticked may be in both.
  const openIds = new Set(open.items.map(({ id }) => id));
  return {
    ...done,
    items: done.items && [...open.items, ...done.items.filter(({ id }) => !openIds.has(id))],
  };
}

/** Open memos that are due from one time up to another, or any time later, soonest first. */
export function listDueMemos(db: Reader, limit: number, from: number, before?: number): Promise<DueMemo[]> {
  return listEntries(db, 'memo', {
    kind: 'open',
    from: new Date(from).toISOString(),
    before: before === undefined ? UNDATED : new Date(before).toISOString(),
    oldestFirst: true,
    limit,
  }) as Promise<DueMemo[]>;
}
