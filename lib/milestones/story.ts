import { useMemo } from 'react';
import { searchIn } from '@/domain/milestones/search';
import { storyRows, type StoryRow } from '@/domain/milestones/story';
import { listEntries } from '@/lib/core/db/entries';
import { usePagedEntries, useStored } from '@/lib/kit/live/queries';
import type { BabyDates, Milestone } from './coming-days';
import { storyFilter } from './queries';

export interface Story {
  /** Undefined until the first page is read; empty when no milestone matches. */
  rows: StoryRow<Milestone>[] | undefined;
  loadMore(): void;
}

/** All milestones are read when the search opens, so that typing waits for nothing. Undefined without a word to find. */
function useMatches(babyId: string, query: string | null): Milestone[] | undefined {
  const searching = query !== null;
  const all = useStored(['milestone'], ['searched', babyId, searching], async (db) =>
    searching ? listEntries(db, 'milestone', storyFilter(babyId)) : null,
  );
  const search = useMemo(() => all && searchIn(all), [all]);
  return useMemo(() => (query?.trim() ? search?.(query) : undefined), [search, query]);
}

/** `query` is null while the search is closed. */
export function useStory({ id, birthDate }: BabyDates, query: string | null): Story {
  const { items: pages, hasMore, loadMore } = usePagedEntries('milestone', storyFilter(id));
  const matches = useMatches(id, query);
  const items = matches ?? pages;
  const birth = matches ? 'hidden' : hasMore ? 'whenReached' : 'shown';
  const rows = useMemo(() => {
    // Just after a switch of babies, the milestones at hand are still the other's.
    if (!items || items.some(({ babyId }) => babyId !== id)) return undefined;
    return items.length === 0 ? [] : storyRows(birthDate, items, birth);
  }, [items, id, birthDate, birth]);
  return { rows, loadMore };
}
