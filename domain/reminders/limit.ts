import { HOUR_MS } from '../calendar';

/** iOS keeps this many notifications waiting, and past that not necessarily the soonest. */
export const MOST_PENDING = 64;

/** How long Android may hold back an inexact alarm. */
export const LONGEST_DELAY_MS = HOUR_MS;

/** The soonest of those still to come, as many as there is room for. */
export function soonest<Timed extends { fireAt: number }>(
  candidates: Timed[],
  now: number,
  room: number,
): Timed[] {
  return candidates
    .filter(({ fireAt }) => fireAt > now)
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, Math.max(0, room));
}

/** Those whose time has passed, but which a delayed alarm may still deliver. */
export function justPassed<Timed extends { fireAt: number }>(candidates: Timed[], now: number): Timed[] {
  return candidates.filter(({ fireAt }) => fireAt <= now && fireAt >= now - LONGEST_DELAY_MS);
}
