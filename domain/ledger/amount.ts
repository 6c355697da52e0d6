import { LEDGER_AMOUNT } from '../entities/ledger';
import { offer, plainText, refuse, type Parsed } from '../input/parsed';

// Signs and ISO codes only: a word such as "k" or "cents" would change the amount.
const CURRENCY = '(?:[A-Z]{0,2}[$£¥\\u20a0-\\u20bf]|[฿元円원]|[A-Z]{3})';
const OUTER_CURRENCY = new RegExp(`^${CURRENCY}\\s*|\\s*${CURRENCY}$`, 'g');

/** Plain digits, or groups with one kind of separator: threes, or the twos of 1,23,456. */
const WHOLE_PART = /^(?:\d*|[1-9]\d{0,2}([., '’])(?:\d{2,3}\1)*\d{3})$/;

/** Reads `1,234.50`, `1.234,50`, `12,5` and `€ 1 234` alike. `thousandsMark` is that of the phone's region. */
export function parseMoney(typed: string, thousandsMark?: string | null): Parsed<number> {
  const plain = plainText(typed);
  if (plain === '') return refuse('required');
  const text = plain.replace(OUTER_CURRENCY, '');
  if (text.startsWith('-')) return refuse('ledger.problems.negative');
  // Thousands where the region writes them so. Elsewhere it may as well be a slip in the decimals.
  const loneMark = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1];
  if (loneMark) {
    const thousands = text.replace(loneMark, '');
    if (loneMark === thousandsMark) return { value: Number(thousands) };
    return offer([thousands, text.slice(0, -1)], 'ledger.problems.ambiguous');
  }

  // A mark that repeats groups thousands. Otherwise the last mark starts the decimals.
  const [, before = '', mark = '', after = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const [whole, decimals] = mark && !before.includes(mark) ? [before, after] : [text, ''];
  if (!WHOLE_PART.test(whole) || whole + decimals === '') return refuse('ledger.problems.amount');
  if (decimals.length > 2) return refuse('ledger.problems.decimals');

  const value = Number(`0${whole.replace(/\D/g, '')}.${decimals}`);
  const inRange = value >= LEDGER_AMOUNT.min && value <= LEDGER_AMOUNT.max;
  return inRange ? { value } : refuse('ledger.problems.range', LEDGER_AMOUNT);
}

export function centsOf(amount: number): number {
  return Math.round(amount * 100);
}
