import type { DateOrder } from '../input/date';
import type { Child } from './incoming';
import type { Found } from './kinds';
import type { Row } from './row';
import { keywordOf } from './values';

/** What a file may give without a unit, and the units that it may be in. */
export const UNSTATED_UNITS = {
  milk: ['ml', 'oz'],
  weight: ['kg', 'g', 'lb', 'oz'],
  height: ['cm', 'in'],
  head: ['cm', 'in'],
  temp: ['°C', '°F'],
} as const;

export type Unstated = keyof typeof UNSTATED_UNITS;
export type ChosenUnits = Partial<Record<Unstated, string>>;

/** One kind of file. Columns are named as `keywordOf` gives them, with or without the unit in their brackets. */
export interface Layout {
  /** The column of a row's time. With `needs`, it tells this kind of file from the others. */
  time: string;
  needs: string[];
  end?: string;
  /** Rows have a day, and no time of day. */
  dayAlone?: boolean;
  /** Its name must match too, where the header does not tell. */
  fileName?: RegExp;
  /** All its columns in order, for a file whose header is in another language. */
  untranslated?: { fileName: RegExp; columns: string[] };
  unstated?: [what: Unstated, column: string];
  read(row: Row): Found[];
}

export interface Tracker {
  /** Part of every id, so it never changes. */
  name: string;
  layouts: Layout[];
  /** The user's own words. */
  noteOf(row: Row): string;
  /** Columns that say nothing of the baby: the app's own keys, and who logged the row. */
  bookkeeping: string[];
  /** Null for a row that is the whole family's, and may come again in a sibling's file. */
  childOf(row: Row, zip?: string): Child | null;
  /** Whether the row describes the child, and not something that happened. */
  isProfile?(row: Row): boolean;
  /** The row's lasting id, where the app has one. */
  keyOf?(row: Row): string;
  /** Where a row says these itself. */
  instantOf?(row: Row): number | undefined;
  zoneColumn?: string;
  /** The order of dates that are spelled as the app itself spells them. */
  ownDates?: { spelling: RegExp; order: DateOrder };
}

export const childNamed = (name: string): Child => ({ key: keywordOf(name), name });
