const EXCERPT_LENGTH = 160;

/** The start of a text on one line, never cut inside a character. */
export function excerptOf(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  return characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '');
}
