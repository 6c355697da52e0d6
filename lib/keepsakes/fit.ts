import type { Dimensions } from '@/domain/photos';

/** In ems of bold type, on the generous side. */
function glyphWidth(glyph: string): number {
  if (/[\p{M}\p{Cf}]/u.test(glyph)) return 0;
  if (/[\sIijl.,:;'’!|]/.test(glyph)) return 0.3;
  if (/\p{Extended_Pictographic}/u.test(glyph)) return 1.3;
  if (/[MWmw@%\u2e80-\u{10ffff}]/u.test(glyph)) return 1;
  return /[\p{Lu}&]/u.test(glyph) ? 0.75 : 0.62;
}

// Lines break at words, and so are seldom full.
const LINE_FILL = 0.88;

/** The largest type size, up to `largest`, at which the text fits a block of that size. */
export function typeSizeFor(text: string, block: Dimensions, largest: number): number {
  const ems = Array.from(text).reduce((sum, glyph) => sum + glyphWidth(glyph), 0);
  const sizes = [1, 2, 3, 4].map((lines) =>
    Math.min((block.width * lines * (lines > 1 ? LINE_FILL : 1)) / ems, block.height / lines),
  );
  return Math.floor(Math.min(largest, Math.max(...sizes)));
}
