import { PREGNANCY_DAYS } from '../age';
import { addDays, DAY_MS, localDateOf, type CalendarDate } from '../calendar';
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
}

export function typedMoment(instant: number | string, twelveHour: boolean): TypedMoment {
  const source = new Date(instant).toISOString();
  return { date: localDateOf(source), time: timeText(source, twelveHour), source };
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

  const earliest = addDays(birthDate, -PREGNANCY_DAYS);
  const past = parsePastDate(typed.date, localDateOf(now));
  const date = past.value && past.value < earliest ? refuse('care.problems.tooEarly', { earliest }) : past;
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
