import { addMonths, type CalendarDate } from '../calendar';
import type { LedgerCategory, LedgerKind } from '../entities/ledger';
import { parseDate } from '../input/date';

/** A month goes by its first day. */
export function monthOf(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** The month that a link names, or else today's. */
export function linkedMonth(param: unknown, today: CalendarDate): CalendarDate {
  return monthOf(parseDate(String(param)).value ?? today);
}

export function daysOfMonth(month: CalendarDate): { from: CalendarDate; before: CalendarDate } {
  return { from: month, before: addMonths(month, 1) };
}

export interface CategoryTotal {
  kind: LedgerKind;
  category: LedgerCategory;
  cents: number;
}

/** In cents. */
export type MonthTotals = Record<LedgerKind | 'balance', number>;

export function totalsOf(categories: CategoryTotal[]): MonthTotals {
  const sum = (kind: LedgerKind): number =>
    categories.reduce((cents, total) => cents + (total.kind === kind ? total.cents : 0), 0);
  return { income: sum('income'), expense: sum('expense'), balance: sum('income') - sum('expense') };
}

export interface Slice extends CategoryTotal {
  /** Where it starts and how much it takes, as parts of the whole pie. */
  start: number;
  share: number;
  /** Whole, and such that the slices add up to 100. */
  percent: number;
}

/** Each is rounded down, and the points that are left go to the largest remainders. */
function wholePercents(amounts: number[], whole: number): number[] {
  const percents = amounts.map((amount) => Math.floor((amount * 100) / whole));
  const left = percents.reduce((rest, percent) => rest - percent, 100);
  const raised = amounts
    .map((amount, index) => ({ index, remainder: (amount * 100) % whole }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, left)
    .map(({ index }) => index);
  return percents.map((percent, index) => percent + Number(raised.includes(index)));
}

/** Largest first. */
export function slicesOf(categories: CategoryTotal[], kind: LedgerKind): Slice[] {
  const whole = totalsOf(categories)[kind];
  const totals = categories.filter((total) => total.kind === kind).sort((a, b) => b.cents - a.cents);
  const percents = wholePercents(
    totals.map(({ cents }) => cents),
    whole,
  );
  let passed = 0;
  return totals.map((total, index) => {
    const start = passed / whole;
    passed += total.cents;
    return { ...total, start, share: total.cents / whole, percent: percents[index]! };
  });
}
