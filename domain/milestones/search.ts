const QUOTES: Record<string, string> = { '‘': "'", '’': "'", '“': '"', '”': '"' };

/** Text without its case, accents, width and curly quotes. */
function folded(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’“”]/g, (quote) => QUOTES[quote] ?? quote)
    .normalize('NFC')
    .toLowerCase();
}

export function wordsOf(text: string): string[] {
  return folded(text).split(/\s+/).filter(Boolean);
}

/** Prepares the texts once. A milestone then matches when each word of a query is in its title or its note. */
export function searchIn<Milestone extends { title: string; note: string }>(
  milestones: Milestone[],
): (query: string) => Milestone[] {
  const texts = milestones.map(({ title, note }) => folded(`${title} ${note}`));
  return (query) => {
    const words = [...new Set(wordsOf(query))];
    return milestones.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}

// A word, or a part of one where a script has no spaces.
const PIECE = /\S{1,12}\s*/gu;
/** How far into a note a word is sure to show on a card. */
const SHOWN_CHARACTERS = 16;

/** The note in one paragraph, from just before the first word of the query that the title does not show. */
export function excerptOf({ title, note }: { title: string; note: string }, query: string): string {
  const pieces = note.replace(/\s+/g, ' ').match(PIECE) ?? [];
  const plain = pieces.map(folded);
  const places = wordsOf(query)
    .filter((word) => !folded(title).includes(word))
    .map((word) => plain.join('').indexOf(word));
  if (places.length === 0) return note;
  let ahead = Math.min(...places);
  const start = ahead < SHOWN_CHARACTERS ? 0 : plain.findIndex(({ length }) => (ahead -= length) < 0) - 1;
  return start > 0 ? `…${pieces.slice(start).join('')}` : pieces.join('');
}
