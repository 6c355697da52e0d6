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
