import { plainText, refuse, type Parsed } from './parsed';

/** Reads `3.45`, `3,45` and `3.45 kg` alike. A unit other than one of `units` is refused, never ignored. */
export function parseNumber(typed: string, units: readonly string[] = []): Parsed<number> {
  const text = plainText(typed).toLowerCase();
  if (text === '') return refuse('required');
  const [, digits, unit] = /^(-?(?:\d+[.,]?\d*|[.,]\d+))\s*(\D*)$/.exec(text) ?? [];
  if (digits === undefined) return refuse('number');
  if (unit && !units.some((known) => plainText(known).toLowerCase() === unit)) {
    return units[0] ? refuse('unit', { unit: units[0] }) : refuse('number');
  }
  return { value: Number(digits.replace(',', '.')) };
}
