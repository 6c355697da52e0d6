import { v5 as derivedId } from 'uuid';
import { HOUR_MS } from '../calendar';
import type { Entry } from '../entities';
import { isPossibleSleep, RECORD_NOTE, type Side } from '../entities/record';
import { parseText } from '../input/text';

export type Timer = Entry<'timer'>;
export type TimerType = Timer['type'];
export type Stretches = Timer['stretches'];
export type Stretch = Stretches[number];
/** All that a timer's times depend on. */
export type Timing = Pick<Timer, 'type' | 'stretches'>;

/** Past these, a timer was more likely forgotten than right. */
export const LONGEST_BELIEVED_HOURS: Record<TimerType, number> = { breast: 2, sleep: 14 };
const LONGEST_PAUSE_IN_FEED_MS = HOUR_MS;

export const instantOf = (ms: number): string => new Date(ms).toISOString();

export function isTimed(type: string): type is TimerType {
  return type in LONGEST_BELIEVED_HOURS;
}

export function startOf({ stretches }: Timing): string {
  return stretches[0]!.from;
}

export function latestSide({ stretches }: Timing): Side | null {
  return stretches.at(-1)!.side;
}

export function isRunning({ stretches }: Timing): boolean {
  return stretches.some(({ to }) => to === null);
}

const endOf = ({ to }: Stretch, now: number): number => (to === null ? now : Date.parse(to));

// Another phone's clock may be ahead of this one's.
const lengthOf = (stretch: Stretch, now: number): number =>
  Math.max(0, endOf(stretch, now) - Date.parse(stretch.from));

/** When it was paused, or now while it runs. */
export function countedUntil({ stretches }: Timing, now: number): number {
  return endOf(stretches.at(-1)!, now);
}

/** Without pauses; of one side, or of the whole timer. */
export function elapsedSeconds({ stretches }: Timing, now: number, side?: Side): number {
  const counted = stretches.filter((stretch) => side === undefined || stretch.side === side);
  return Math.floor(counted.reduce((sum, stretch) => sum + lengthOf(stretch, now), 0) / 1000);
}

export function isForgotten(timer: Timing, now: number): boolean {
  return elapsedSeconds(timer, now) * 1000 > LONGEST_BELIEVED_HOURS[timer.type] * HOUR_MS;
}

/** It cannot be saved as it is. */
export function needsAsking(timer: Timer, now: number): boolean {
  return isForgotten(timer, now) || parseText(timer.note, RECORD_NOTE).problem !== undefined;
}

/** A feed that has been paused for so long that the next Start is another feed. */
export function isFeedOver(timer: Timing, now: number): boolean {
  return timer.type === 'breast' && now - countedUntil(timer, now) > LONGEST_PAUSE_IN_FEED_MS;
}

export function paused(stretches: Stretches, now: number): Stretches {
  return stretches.map((stretch) => ({ ...stretch, to: stretch.to ?? instantOf(now) }));
}

/** Starting one side pauses the other. */
export function started(stretches: Stretches, side: Side | null, now: number): Stretches {
  if (stretches.some((stretch) => stretch.to === null && stretch.side === side)) return stretches;
  return [...paused(stretches, now), { side, from: instantOf(now), to: null }];
}

/** A record retires its timer's id for good, so after Undo the timer goes on under this one. */
export function resumedIdOf(timerId: string): string {
  return derivedId('resumed', timerId);
}

export type TimedRecord = { id: string; babyId: string; time: string; note: string; stoppedAt: string } & (
  | { type: 'breast'; endTime: null; leftSec: number; rightSec: number; eitherSec: number; lastSide: Side }
  | { type: 'sleep'; endTime: string; firstStretchId: string | null }
);

/**
 * What a Stop saves: one feed, or a sleep for each stretch. The first has the timer's id and its note, and the
 * ids of the rest follow from it, so two phones make the same records. A record lasts a second at least.
 */
export function recordsOfTimer(timer: Timer, now: number): [TimedRecord, ...TimedRecord[]] {
  const { id, babyId, note } = timer;
  const common = { id, babyId, note: note.trim(), stoppedAt: instantOf(now) };
  if (timer.type === 'breast') {
    const lastSide = latestSide(timer) ?? 'left';
    const seconds = { left: elapsedSeconds(timer, now, 'left'), right: elapsedSeconds(timer, now, 'right') };
    if (seconds.left + seconds.right === 0) seconds[lastSide] = 1;
    const sides = { leftSec: seconds.left, rightSec: seconds.right, eitherSec: 0, lastSide };
    return [{ ...common, type: 'breast', time: startOf(timer), endTime: null, ...sides }];
  }

  const sleepOf = (stretch: Stretch): Extract<TimedRecord, { type: 'sleep' }> => ({
    ...common,
    type: 'sleep',
    time: stretch.from,
    endTime: instantOf(Date.parse(stretch.from) + Math.max(1000, lengthOf(stretch, now))),
    firstStretchId: null,
  });
  const [first = timer.stretches[0]!, ...rest] = timer.stretches.filter((one) => lengthOf(one, now) >= 1000);
  const later = rest.map((stretch, index) => ({
    ...sleepOf(stretch),
    id: derivedId(`stretch ${index + 2}`, id),
    note: '',
    firstStretchId: id,
  }));
  return [sleepOf(first), ...later];
}

const spanOf = ({ time, endTime }: TimedRecord): number => Date.parse(endTime ?? time) - Date.parse(time);

/** Of a forgotten timer's records, the one whose length is asked for, and those that are saved as they are. */
export interface Forgotten {
  asked: TimedRecord;
  others: TimedRecord[];
}

export function splitForgotten(timer: Timer, now: number): Forgotten {
  const records = recordsOfTimer(timer, now);
  const asked = records.reduce((longest, record) => (spanOf(record) > spanOf(longest) ? record : longest));
  // Release 0.1.1 let a forgotten timer go on, so it may have a second stretch that no sleep can be.
  return { asked, others: records.filter((record) => record !== asked && isPossibleSleep(spanOf(record))) };
}

/** `note` with words that reached it late. They take the place of `replaced`, and are added to anything else. */
export function withLateWords(note: string, words: string, replaced = ''): string {
  const [had, late] = [note.trim(), words.trim()];
  if (had === replaced.trim() || late.includes(had)) return late;
  return had.includes(late) ? had : `${had}\n${late}`;
}
