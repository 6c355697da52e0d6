import { searchWords } from '@/domain/milestones/search';
import type { EntryFilter } from '../db/entries';

const SEARCHED = "(payload ->> 'title') || ' ' || (payload ->> 'note')";
// Rules out most rows at a tenth of the cost of a GLOB.
const MAY_MATCH = '(length(payload) < length(CAST(payload AS BLOB)) OR payload LIKE ?)';

/** A milestone matches when each word of the query is in its title or its note. */
export function storyFilter(babyId: string, query: string): EntryFilter {
  const words = searchWords(query);
  if (words.length === 0) return { babyId };
  const conditions = words.map(
    ({ globs }) => `${MAY_MATCH} AND (${globs.map(() => `${SEARCHED} GLOB ?`).join(' OR ')})`,
  );
  const values = words.flatMap(({ globs, letters }) => [`%${letters}%`, ...globs]);
  return { babyId, where: [conditions.join(' AND '), ...values] };
}
