import { searchPatterns } from '@/domain/milestones/search';
import type { EntryFilter } from '../db/entries';

const SEARCHED = "(payload ->> 'title') || ' ' || (payload ->> 'note')";

/** A milestone matches when each word of the query is in its title or its note. */
export function storyFilter(babyId: string, query: string): EntryFilter {
  const words = searchPatterns(query);
  if (words.length === 0) return { babyId };
  const conditions = words.map((patterns) => patterns.map(() => `${SEARCHED} GLOB ?`).join(' OR '));
  return { babyId, where: [`(${conditions.join(') AND (')})`, ...words.flat()] };
}
