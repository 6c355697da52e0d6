import { PREGNANCY_DAYS } from '../age';
import { addDays, DAY_MS, localDateOf, localInstantOf, type CalendarDate } from '../calendar';
import { isPossibleSleep, LONGEST_SLEEP_HOURS } from '../entities/record';
import { parseDate, parsePastDate } from '../input/date';
import { refuse, type Parsed } from '../input/parsed';
import { instantAt, parseTime, timeText, type ClockTime } from '../input/time';

export interface TypedTime {
  time: string;
  /** The instant that filled the field. It stands, to the millisecond, for as long as the text agrees with it. */
  source: string | null;
}

export interface TypedMoment extends TypedTime {
  date: string;
  /** What the user has said of a new record's time besides its digits. A date settles AM or PM too. */
  settled?: 'half' | 'date';
}

export function typedMoment(instant: number | string, twelveHour: boolean): TypedMoment {
  const source = new Date(instant).toISOString();
  return { date: localDateOf(source), time: timeText(source, twelveHour), source };
}

/**
 * A new record's moment with a typed time: the last time that the clock showed it, unless the date is settled.
 * `halfUnsaid` tells that only the digits were typed, beside an AM or PM that was there already.
 */
export function withTypedTime(
  moment: TypedMoment,
  time: string,
  halfUnsaid: boolean,
  now: number,
): TypedMoment {
  if (moment.settled === 'date') return { ...moment, time };
  const settled = halfUnsaid ? moment.settled : 'half';
  const today = localDateOf(now);
  const readings = settled ? [time] : ['AM', 'PM'].map((half) => time.replace(/[AP]M$/, half));
  const [last] = [time, ...readings]
    .flatMap((text) => {
      const { value: clock } = parseTime(text);
      if (!clock) return [];
      const days = [today, addDays(today, -1)];
      return days.map((date) => ({ time: text, date, at: +localInstantOf(date, clock.hour, clock.minute) }));
    })
    .filter(({ at }) => at <= now)
    .sort((a, b) => b.at - a.at);
  return { ...moment, time: last?.time ?? time, date: last?.date ?? moment.date, settled };
}

export interface When {
  start: TypedMoment;
  end?: TypedTime;
}

/** The fields whose messages a change may have mended. A time that cannot be read stays so on any day. */
export function mendedFields(before: When, { start, end }: When): string[] {
  const isMended = (was = '', time = ''): boolean => was !== time || !parseTime(time).problem;
  const isStartMoved = start.date !== before.start.date || start.time !== before.start.time;
  const mended = {
    date: start.date !== before.start.date,
    time: isStartMoved && isMended(before.start.time, start.time),
    endTime: isMended(before.end?.time, end?.time),
  };
  return Object.entries(mended).flatMap(([field, is]) => (is ? field : []));
}

function shows(instant: string, { hour, minute }: ClockTime): boolean {
  const time = new Date(instant);
  return time.getHours() === hour && time.getMinutes() === minute;
}

export interface ParsedStart {
  date: Parsed<CalendarDate>;
  /** The instant, once the date is right too. */
  time: Parsed<string | null>;
}

export function notTooEarly(date: CalendarDate, birthDate: CalendarDate): Parsed<CalendarDate> {
  const earliest = addDays(birthDate, -PREGNANCY_DAYS);
  return date < earliest ? refuse('care.problems.tooEarly', { earliest }) : { value: date };
}

export function parseStart(typed: TypedMoment, birthDate: CalendarDate, now: number): ParsedStart {
  const { source } = typed;
  const clock = parseTime(typed.time);
  if (
    source &&
    clock.value &&
    shows(source, clock.value) &&
    parseDate(typed.date).value === localDateOf(source)
  ) {
    return { date: { value: localDateOf(source) }, time: { value: source } };
  }

  const past = parsePastDate(typed.date, localDateOf(now));
  const date = past.problem ? past : notTooEarly(past.value, birthDate);
  if (clock.problem) return { date, time: clock };
  if (date.problem) return { date, time: { value: null } };

  const instant = instantAt(date.value, clock.value);
  if (instant.problem) return { date, time: instant };
  const isFuture = instant.value.getTime() > now;
  return { date, time: isFuture ? refuse('care.problems.future') : { value: instant.value.toISOString() } };
}

/** The end is the first time after the start that the clock shows what was typed, so it needs no date. */
export function parseEnd({ time, source }: TypedTime, start: string, now: number): Parsed<string> {
  const clock = parseTime(time);
  if (clock.problem) return clock;
  const lengthTo = (end: string): number => Date.parse(end) - Date.parse(start);
  const checked = (end: string): Parsed<string> =>
    isPossibleSleep(lengthTo(end))
      ? { value: end }
      : refuse('care.problems.sleepLength', { hours: LONGEST_SLEEP_HOURS });

  if (source && shows(source, clock.value) && lengthTo(source) > 0 && lengthTo(source) < DAY_MS) {
    return checked(source);
  }
  if (shows(start, clock.value)) return checked(start);

  const began = new Date(start);
  const isSameDay = clock.value.hour * 60 + clock.value.minute > began.getHours() * 60 + began.getMinutes();
  const instant = instantAt(addDays(localDateOf(start), isSameDay ? 0 : 1), clock.value);
  if (instant.problem) return instant;
  const end = checked(instant.value.toISOString());
  return end.value && instant.value.getTime() > now ? refuse('care.problems.futureEnd') : end;
}
