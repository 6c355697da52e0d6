// SQLite refuses a very long pattern or condition; this much of a pasted text already singles out its entry.
const MOST_CHARACTERS = 100;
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

// Latin, Greek and Cyrillic letters, Vietnamese letters, quotes, and full-width forms.
const VARIED_RANGES = [
  [0x41, 0x52f],
  [0x1e00, 0x1eff],
  [0x2018, 0x201d],
  [0xff01, 0xff5e],
] as const;

let variants: Map<string, string> | undefined;

function variantsOf(plain: string): string {
  if (!variants) {
    variants = new Map();
    for (const [first, last] of VARIED_RANGES) {
      for (let code = first; code <= last; code++) {
        const character = String.fromCharCode(code);
        const key = folded(character);
        if (key !== character) variants.set(key, (variants.get(key) ?? '') + character);
      }
    }
  }
  return variants.get(plain) ?? '';
}

function anyFormOf(character: string): string {
  const plain = folded(character);
  const isSingle = Array.from(plain).length === 1;
  const forms = [...new Set(isSingle ? plain + character + variantsOf(plain) : character)].join('');
  // In a set "]" is plain only when first and "^" only when not, and "-" between two others is a range.
  return plain === '^' || plain === '-' ? `[${forms.slice(1)}${plain}]` : `[${forms}]`;
}

export interface SearchWord {
  /** LIKE would tell É from é, and GLOB's sets need not. There are several where an accent may be stored apart from its letter. */
  globs: string[];
  /** Letters that any plain ASCII text with the word must have in a row, for a quick first look. */
  letters: string;
}

export function searchWords(query: string): SearchWord[] {
  const words = Array.from(query.trim()).slice(0, MOST_CHARACTERS).join('').split(/\s+/);
  return words.filter(Boolean).map((word) => {
    const spellings = new Set([word, word.normalize('NFC'), word.normalize('NFD')]);
    return {
      globs: [...spellings].map((spelling) => `*${Array.from(spelling, anyFormOf).join('')}*`),
      letters: /[a-z\d]+/.exec(folded(word))?.[0] ?? '',
    };
  });
}
