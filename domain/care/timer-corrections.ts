import type { CalendarDate } from '../calendar';
import { SIDES, type Side } from '../entities/record';
import { plainText, refuse, type Parsed, type Problems } from '../input/parsed';
import { parseMinutes, type TypedAmount } from './amounts';
import { minutes } from './fields';
import { parseStart, type TypedMoment } from './moments';
import {
  countedUntil,
  elapsedSeconds,
  instantOf,
  isForgotten,
  isRunning,
  latestSide,
  LONGEST_BELIEVED_HOURS,
  started,
  startOf,
  type Stretches,
  type TimerType,
  type Timing,
} from './timers';

// A correction rewrites the stretches themselves, so a phone of any release reads the corrected times.

function believable(timer: Timing, now: number, code: string): Parsed<Stretches> {
  const hours = LONGEST_BELIEVED_HOURS[timer.type];
  return isForgotten(timer, now) ? refuse(code, { hours }) : { value: timer.stretches };
}

/** The first stretch grows or shrinks, and the rest stay as they happened. */
export function withStart({ type, stretches }: Timing, from: string, now: number): Parsed<Stretches> {
  const [first, ...rest] = stretches;
  const code = 'care.problems.timerStart';
  if (Date.parse(from) > now) return refuse(code, { hours: LONGEST_BELIEVED_HOURS[type] });
  if (first!.to !== null && from > first!.to) return refuse('care.problems.startAfterPause');
  return believable({ type, stretches: [{ ...first!, from }, ...rest] }, now, code);
}

/**
 * Sets the length of a feed's sides. The side that is running runs on, and a paused feed stays paused.
 * The feed begins at `start`, or as much earlier as it takes to hold both sides.
 */
export function withSides(
  timer: Timing,
  seconds: Partial<Record<Side, number>>,
  now: number,
  start = startOf(timer),
): Parsed<Stretches> {
  const firstSide = timer.stretches[0]!.side ?? 'left';
  const sides = [firstSide, ...SIDES.filter((side) => side !== firstSide)]
    .map((side) => ({ side, ms: (seconds[side] ?? elapsedSeconds(timer, now, side)) * 1000 }))
    .filter(({ ms }) => ms > 0);
  const end = countedUntil(timer, now);
  const begin = Math.min(Date.parse(start), end - sides.reduce((sum, { ms }) => sum + ms, 0));

  const counted = (sides.length > 0 ? sides : [{ side: firstSide, ms: 0 }]).map(({ side, ms }, index) => {
    const from = begin + (index > 0 ? sides[0]!.ms : 0);
    return { side, from: instantOf(from), to: instantOf(from + ms) };
  });
  const last = {
    side: latestSide(timer),
    from: instantOf(end),
    to: isRunning(timer) ? null : instantOf(end),
  };
  return believable({ ...timer, stretches: [...counted, last] }, now, 'care.problems.timerLength');
}

/** In seconds. An empty side is none, as on the record's form. */
export function parseSide(side: Side, typed: TypedAmount): Parsed<number> {
  const field = minutes(side, { min: 0, max: LONGEST_BELIEVED_HOURS.breast * 3600 });
  return plainText(typed.text) === '' ? { value: 0 } : parseMinutes(typed, field);
}

/** What was typed on a new record's form before its timer was started. */
export interface TypedBeforeStart {
  start?: TypedMoment;
  leftSec?: TypedAmount;
  rightSec?: TypedAmount;
  eitherSec?: TypedAmount;
}

/** A new timer that goes on from what was typed. Problems are named after the form's fields. */
export function parseTimerStart(
  typed: TypedBeforeStart,
  { type, side, birthDate }: { type: TimerType; side: Side | null; birthDate: CalendarDate },
  now: number,
): { stretches: Stretches; problems?: undefined } | { problems: Problems<string> } {
  if (plainText(typed.eitherSec?.text ?? '') !== '')
    return { problems: { eitherSec: { code: 'care.problems.timerBySide' } } };
  const timer = { type, stretches: started([], side, now) };
  const { date, time } = typed.start ? parseStart(typed.start, birthDate, now) : {};
  if (date?.problem) return { problems: { date: date.problem } };
  const from = time?.value ?? startOf(timer);
  const backdated = time?.problem ? time : withStart(timer, from, now);
  if (backdated.problem) return { problems: { time: backdated.problem } };

  const seconds: Partial<Record<Side, number>> = {};
  for (const one of SIDES) {
    const { value, problem } = parseSide(one, typed[`${one}Sec`] ?? { text: '' });
    if (problem) return { problems: { [`${one}Sec`]: problem } };
    if (value > 0) seconds[one] = value;
  }
  const [typedSide] = Object.keys(seconds);
  const { value: stretches, problem } = typedSide ? withSides(timer, seconds, now, from) : backdated;
  return problem ? { problems: { [`${typedSide}Sec`]: problem } } : { stretches };
}
