import { v5 as derivedId } from 'uuid';
import { MINUTE_MS } from '../calendar';
import { FEED_INTERVAL_MINUTES } from '../entities/reminder';

export interface FeedSetting {
  enabled: boolean;
  intervalMin: number;
}

export const DEFAULT_FEED_SETTING: FeedSetting = { enabled: false, intervalMin: 180 };

/** Two phones of one user arrive at the same id, and so at one reminder for the baby. */
export function reminderIdOf(userId: string, babyId: string): string {
  return derivedId(babyId, userId);
}

export function feedDueAt(feedStart: string, intervalMin: number): number {
  return Date.parse(feedStart) + intervalMin * MINUTE_MS;
}

/** The next whole step in that direction, within the range. */
export function steppedInterval(intervalMin: number, direction: 1 | -1): number {
  const { min, max, step } = FEED_INTERVAL_MINUTES;
  const steps = (direction > 0 ? Math.floor : Math.ceil)(intervalMin / step) + direction;
  return Math.min(max, Math.max(min, steps * step));
}
