import { MINUTE_MS } from '../calendar';
import type { RecordOf, RecordType, Side } from '../entities/record';

/** They share one form, whose choice of milk settles the type. */
export const BOTTLE_TYPES = ['formula', 'bottle'] as const;
/** What the feed reminder and the number of feeds count. Solids are not among them. */
export const FEED_TYPES = ['breast', ...BOTTLE_TYPES] as const;
export const MILKS = ['formula', 'breast', 'other'] as const;

export type BottleType = (typeof BOTTLE_TYPES)[number];
export type FeedType = (typeof FEED_TYPES)[number];
export type Milk = (typeof MILKS)[number];

export function isBottle(type: RecordType): type is BottleType {
  return BOTTLE_TYPES.some((bottle) => bottle === type);
}

// Two phones' clocks differ a little. A feed further ahead than this comes from one that is wrong.
const CLOCK_DRIFT_MS = 2 * MINUTE_MS;

/** Feeds from this instant on do not count as the latest. */
export function feedHorizon(now: number): string {
  return new Date(now + CLOCK_DRIFT_MS).toISOString();
}

/** Null for a total alone, and when both sides were typed in, since their order is not known. */
export function lastSideOf({ leftSec, rightSec, lastSide }: RecordOf<'breast'>): Side | null {
  if (leftSec > 0 && rightSec > 0) return lastSide;
  if (leftSec > 0) return 'left';
  return rightSec > 0 ? 'right' : null;
}

export function otherSide(side: Side | null): Side {
  return side === 'left' ? 'right' : 'left';
}
