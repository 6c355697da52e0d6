import { MINUTE_MS } from '../calendar';
import type { RecordOf, Side } from '../entities/record';

// Two phones' clocks differ a little. A feed further ahead than this comes from one that is wrong.
const CLOCK_DRIFT_MS = 2 * MINUTE_MS;

/** Feeds from this instant on do not count as the latest. */
export function feedHorizon(now: number): string {
  return new Date(now + CLOCK_DRIFT_MS).toISOString();
}

/** Null when both sides were typed in, since their order is not known. */
export function lastSideOf({ leftSec, rightSec, lastSide }: RecordOf<'breast'>): Side | null {
  if (leftSec > 0 && rightSec > 0) return lastSide;
  return leftSec > 0 ? 'left' : 'right';
}

export function otherSide(side: Side | null): Side {
  return side === 'left' ? 'right' : 'left';
}
