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
}

/** Largest first. */
export function slicesOf(categories: CategoryTotal[], kind: LedgerKind): Slice[] {
  const whole = totalsOf(categories)[kind];
  let passed = 0;
  return categories
    .filter((total) => total.kind === kind)
    .sort((a, b) => b.cents - a.cents)
    .map((total) => {
      const start = passed / whole;
      passed += total.cents;
      return { ...total, start, share: total.cents / whole };
    });
}
