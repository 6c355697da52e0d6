import { useMemo, useState } from 'react';
import { searchIn } from '@/domain/milestones/search';
import { BIRTH_KEY } from '@/domain/milestones/source-keys';
import { storyRows, type StoryRow } from '@/domain/milestones/story';
import { listEntries } from '@/lib/core/db/entries';
import { usePagedEntries, useStored, type Paged } from '@/lib/kit/live/queries';
import { useWithCoverSizes } from '@/lib/photos/stored';
import type { BabyDates, Milestone } from './coming-days';
import { storyFilter } from './queries';

const MATCHES_PER_PAGE = 30;

export interface Story {
  /** Undefined until the first page is read; empty when no milestone matches. */
  rows: StoryRow<Milestone>[] | undefined;
  loadMore(): void;
}

/** All milestones are read when the search opens, so that typing waits for nothing. Undefined without a word to find. */
function useMatches(babyId: string, query: string | null): Paged<Milestone> | undefined {
  const searching = query !== null;
  const all = useStored(['milestone'], ['searched', babyId, searching], async (db) =>
    searching ? listEntries(db, 'milestone', storyFilter(babyId)) : null,
  );
  const search = useMemo(() => all && searchIn(all), [all]);
  const matches = useMemo(() => (query?.trim() ? search?.(query) : undefined), [search, query]);
  // In pages too, since each match that is listed waits for the size of its cover.
  const [scrolled, setScrolled] = useState({ query, count: MATCHES_PER_PAGE });
  const count = scrolled.query === query ? scrolled.count : MATCHES_PER_PAGE;
  const items = useMemo(() => matches?.slice(0, count), [matches, count]);
  if (!matches) return undefined;
  const hasMore = matches.length > count;
  return {
    items,
    hasMore,
    loadMore: () => hasMore && setScrolled({ query, count: count + MATCHES_PER_PAGE }),
  };
}

/** `query` is null while the search is closed. */
export function useStory({ id, birthDate, born }: BabyDates, query: string | null): Story {
  const pages = usePagedEntries('milestone', storyFilter(id));
  const matches = useMatches(id, query);
  const { items: read, hasMore, loadMore } = matches ?? pages;
  const items = useWithCoverSizes(read);
  const birth = matches ? 'hidden' : hasMore ? 'whenReached' : 'shown';
  const rows = useMemo(() => {
    // Just after a switch of babies, the milestones at hand are still the other's.
    if (!items || items.some(({ babyId }) => babyId !== id)) return undefined;
    // Outside a search the birth has a row of its own, saved or not.
    const listed = birth === 'hidden' ? items : items.filter(({ sourceKey }) => sourceKey !== BIRTH_KEY);
    return listed.length === 0 ? [] : storyRows({ birthDate, born }, listed, birth);
  }, [items, id, birthDate, born, birth]);
  return { rows, loadMore };
}
