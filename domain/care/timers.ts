import { HOUR_MS } from '../calendar';
import type { Entry } from '../entities';
import type { Side } from '../entities/record';

export type Timer = Entry<'timer'>;
export type TimerType = Timer['type'];
type Stretches = Timer['stretches'];

/** Past these, a timer was more likely forgotten than right. */
const LONGEST_BELIEVED_MS: Record<TimerType, number> = { breast: 2 * HOUR_MS, sleep: 14 * HOUR_MS };

export function isTimed(type: string): type is TimerType {
  return type in LONGEST_BELIEVED_MS;
}

export function startOf({ stretches }: Timer): string {
  return stretches[0]!.from;
}

export function latestSide({ stretches }: Timer): Side | null {
  return stretches[stretches.length - 1]!.side;
}

export function isRunning({ stretches }: Timer): boolean {
  return stretches.some(({ to }) => to === null);
}

/** Without pauses; of one side, or of the whole timer. */
export function elapsedSeconds({ stretches }: Timer, now: number, side?: Side): number {
  const lengths = stretches
    .filter((stretch) => side === undefined || stretch.side === side)
    // Another phone's clock may be ahead of this one's.
    .map(({ from, to }) => Math.max(0, (to === null ? now : Date.parse(to)) - Date.parse(from)));
  return Math.floor(lengths.reduce((sum, length) => sum + length, 0) / 1000);
}

export function isForgotten(timer: Timer, now: number): boolean {
  return elapsedSeconds(timer, now) * 1000 > LONGEST_BELIEVED_MS[timer.type];
}

export function paused(stretches: Stretches, now: number): Stretches {
  return stretches.map((stretch) => ({ ...stretch, to: stretch.to ?? new Date(now).toISOString() }));
}

/** Starting one side pauses the other. */
export function started(stretches: Stretches, side: Side | null, now: number): Stretches {
  if (stretches.some((stretch) => stretch.to === null && stretch.side === side)) return stretches;
  return [...paused(stretches, now), { side, from: new Date(now).toISOString(), to: null }];
}

export type TimedRecord = { babyId: string; time: string; stoppedAt: string } & (
  | { type: 'breast'; endTime: null; leftSec: number; rightSec: number; lastSide: Side }
  | { type: 'sleep'; endTime: string }
);

/** What stopping the timer saves. It lasts a second at least, since a record cannot be empty. */
export function recordOfTimer(timer: Timer, now: number): TimedRecord {
  const common = { babyId: timer.babyId, time: startOf(timer), stoppedAt: new Date(now).toISOString() };
  if (timer.type === 'sleep') {
    const end = Date.parse(common.time) + Math.max(1, elapsedSeconds(timer, now)) * 1000;
    return { ...common, type: 'sleep', endTime: new Date(end).toISOString() };
  }
  const lastSide = latestSide(timer) ?? 'left';
  const seconds = { left: elapsedSeconds(timer, now, 'left'), right: elapsedSeconds(timer, now, 'right') };
  if (seconds.left + seconds.right === 0) seconds[lastSide] = 1;
  return {
    ...common,
    type: 'breast',
    endTime: null,
    leftSec: seconds.left,
    rightSec: seconds.right,
    lastSide,
  };
}
