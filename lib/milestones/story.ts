import { useMemo } from 'react';
import { storyRows, type StoryRow } from '@/domain/milestones/story';
import { usePagedEntries } from '../queries';
import type { BabyDates, Milestone } from './coming-days';
import { storyFilter } from './search';

export interface Story {
  /** Undefined until the first page is read; empty when no milestone matches. */
  rows: StoryRow<Milestone>[] | undefined;
  loadMore(): void;
}

export function useStory({ id, birthDate }: BabyDates, query: string): Story {
  const filter = storyFilter(id, query);
  const { items, hasMore, loadMore } = usePagedEntries('milestone', filter);
  const birth = filter.where ? 'hidden' : hasMore ? 'whenReached' : 'shown';
  const rows = useMemo(() => {
    // Just after a switch of babies, the pages at hand are still the other's.
    if (!items || items.some(({ babyId }) => babyId !== id)) return undefined;
    return items.length === 0 ? [] : storyRows(birthDate, items, birth);
  }, [items, id, birthDate, birth]);
  return { rows, loadMore };
}
