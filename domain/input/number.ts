import { plainText } from './parsed';

/** A number and the word or sign after it, in lower case. */
export interface Term {
  value: number;
  /** What `1,000` or `1.000` is in a unit that is counted whole. Otherwise the same as `value`. */
  count: number;
  unit: string;
}

const FRACTION = /^(?:(\d+)[ -])?(\d+) ?\/ ?(\d+)/;
const SPACED_THOUSANDS = /^[1-9]\d{0,2}(?:[ ']\d{3})+(?![\d.,])/;
const DECIMAL = /^-?(?:\d+[.,]?\d*|[.,]\d+)/;
const MARKED_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function leadingNumber(text: string): (Omit<Term, 'unit'> & { length: number }) | undefined {
  const [fraction, whole = 0, over, under] = FRACTION.exec(text) ?? [];
  if (fraction) {
    // 41/2 is more likely 4 1/2 than twenty and a half.
    if (Number(over) >= Number(under)) return undefined;
    const value = Number(whole) + Number(over) / Number(under);
    return { value, count: value, length: fraction.length };
  }
  const [digits] = SPACED_THOUSANDS.exec(text) ?? DECIMAL.exec(text) ?? [];
  if (!digits) return undefined;
  const value = Number(digits.replace(/[ ']/g, '').replace(',', '.'));
  const count = MARKED_THOUSANDS.test(digits) ? Number(digits.replace(/\D/, '')) : value;
  return { value, count, length: digits.length };
}

/** Splits `3,45`, `4½ oz` or `7 lb, 8 oz` into its terms. Text that does not start with a number has none. */
export function termsOf(typed: string): Term[] {
  const terms: Term[] = [];
  let rest = plainText(typed).toLowerCase().replace(/\s+/g, ' ');
  while (rest !== '') {
    const number = leadingNumber(rest);
    if (!number) return [];
    const [words = ''] = /^\D*?(?=$|\d| [.,]\d)/.exec(rest.slice(number.length)) ?? [];
    const unit = words
      .replace(/([a-z])\./g, '$1')
      .trim()
      .replace(/(\D) ?(?:,|\band)$/, '$1');
    terms.push({ value: number.value, count: number.count, unit: unit.trim() });
    rest = rest.slice(number.length + words.length).trim();
  }
  return terms;
}

const UNDER_TWENTY =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const NUMBER_WORD = new RegExp(
  `\\b(?:(${TENS.join('|')})(?:[ -](${UNDER_TWENTY.slice(1, 10).join('|')}))?|(${UNDER_TWENTY.join('|')}))\\b`,
  'g',
);

/** Turns `twenty-one days` into `21 days`, and `a year and a half` into `1 1/2 year`. Takes lower case. */
export function withDigits(text: string): string {
  return text
    .replace(NUMBER_WORD, (_, tens?: string, ones = 'zero', small = ones) =>
      String((tens ? (TENS.indexOf(tens) + 2) * 10 : 0) + UNDER_TWENTY.indexOf(small)),
    )
    .replace(/\bhalf an?\b/g, '1/2')
    .replace(/\ban?\b(?! half)/g, '1')
    .replace(/(\d)( [a-z]+)? and a half\b/g, '$1 1/2$2');
}
