import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { definitionOf, type EntityName, type Entry } from '@/domain/entities';
import { findEntry, listEntries, type EntryFilter } from '@/lib/core/db/entries';
import type { Reader, Topic } from '@/lib/core/db/store';
import { useSession, type Session } from '@/lib/core/session/state';

const PAGE_SIZE = 30;

notifyManager.setScheduler(queueMicrotask);

// Queries read the phone's own database: they need no network, and go stale only when it is written.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false, throwOnError: true },
  },
});

function readAgain(changed: ReadonlySet<Topic>, { paged }: { paged: boolean }): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [topics, name] }) =>
      (name === 'pages') === paged && (topics as Topic[]).some((topic) => changed.has(topic)),
  });
}

let listsRead = Promise.resolve();

/** A form waits for this before it closes, so that the list behind it is drawn once, with the new row. */
export function listsCaughtUp(): Promise<void> {
  return listsRead;
}

export function keepQueriesFresh({ store }: Session): () => void {
  const unsubscribe = store.subscribe((changed) => {
    // SQLite answers in order, and a list is what the user watches after a save, so the lists go first.
    listsRead = readAgain(changed, { paged: true });
    void readAgain(changed, { paged: false });
  });
  return () => {
    unsubscribe();
    queryClient.clear();
  };
}

/**
 * Reads from the database, and again after each write to one of `topics`. `key` names the query and all it depends on.
 * The result is undefined only until the first read; under a new key the old one stays until the new is there.
 * A long read is `paused` while its screen is covered, so that no save waits behind it.
 */
export function useStored<Result extends NonNullable<unknown> | null>(
  topics: Topic[],
  key: unknown[],
  read: (db: Reader) => Promise<Result>,
  { paused = false }: { paused?: boolean } = {},
): Result | undefined {
  const { store } = useSession();
  return useQuery<Result>({
    queryKey: [topics, ...key],
    queryFn: () => store.read(read),
    enabled: !paused,
    placeholderData: keepPreviousData,
  }).data;
}

export function useEntry<Name extends EntityName>(entity: Name, id: string): Entry<Name> | null | undefined {
  return useStored([entity], ['one', id], (db) => findEntry(db, entity, id));
}

export function useEntries<Name extends EntityName>(
  entity: Name,
  filter?: EntryFilter,
): Entry<Name>[] | undefined {
  return useStored([entity], ['list', filter], (db) => listEntries(db, entity, filter));
}

export interface Paged<Item> {
  items: Item[] | undefined;
  hasMore: boolean;
  loadMore(): void;
}

/** A list that is read a page at a time, so that it opens as quickly with years of entries as with days. */
export function usePagedEntries<Name extends EntityName>(
  entity: Name,
  filter: EntryFilter = {},
): Paged<Entry<Name>> {
  const { store } = useSession();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [[entity], 'pages', filter],
    queryFn: ({ pageParam: after }) =>
      store.read((db) => listEntries(db, entity, { ...filter, after, limit: PAGE_SIZE })),
    initialPageParam: undefined as EntryFilter['after'],
    getNextPageParam(page): EntryFilter['after'] {
      const last = page[PAGE_SIZE - 1];
      return last && { sortKey: definitionOf(entity).sortKey(last), id: last.id };
    },
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data?.pages.flat() as Entry<Name>[] | undefined, [data]);
  return { items, hasMore: hasNextPage, loadMore: () => void fetchNextPage({ cancelRefetch: false }) };
}
