import { HOUR_MS, localDateOf, type CalendarDate } from '../calendar';
import { MEMO_TEXT } from '../entities/memo';
import { parseDate } from '../input/date';
import { parseForm, type Parsed, type Problems } from '../input/parsed';
import { parseText } from '../input/text';
import { instantAt, parseTime, timeText, type ClockTime } from '../input/time';

export interface MemoDetails {
  text: string;
  dueAt: string | null;
}

export interface TypedMemo {
  text: string;
  timed: boolean;
  date: string;
  time: string;
}

export type MemoField = 'text' | 'date' | 'time';

type ParsedMemo =
  { memo: MemoDetails; problems?: undefined } | { memo?: undefined; problems: Problems<MemoField> };

/** The form's fields for a memo. One without a due time is offered the next whole hour. */
export function typedMemo({ text, dueAt }: MemoDetails, now: number, twelveHour: boolean): TypedMemo {
  const due = dueAt ?? new Date(now + HOUR_MS).setMinutes(0, 0, 0);
  return { text, timed: dueAt !== null, date: localDateOf(due), time: timeText(due, twelveHour) };
}

/** `stored` stays while the fields still show it, since a clock time can stand for two instants. */
function dueAtOf(date: CalendarDate, time: ClockTime, stored: string | null): Parsed<string> {
  const { value: instant, problem } = instantAt(date, time);
  if (problem) return { problem };
  const untouched =
    stored !== null && localDateOf(stored) === date && timeText(stored, false) === timeText(instant, false);
  return { value: untouched ? stored : instant.toISOString() };
}

export function parseMemo(typed: TypedMemo, storedDueAt: string | null): ParsedMemo {
  const text = parseText(typed.text, MEMO_TEXT);
  if (!typed.timed) {
    return text.problem ? { problems: { text: text.problem } } : { memo: { text: text.value, dueAt: null } };
  }
  const { values, problems } = parseForm({ text, date: parseDate(typed.date), time: parseTime(typed.time) });
  if (problems) return { problems };
  const { value: dueAt, problem } = dueAtOf(values.date, values.time, storedDueAt);
  return problem ? { problems: { time: problem } } : { memo: { text: values.text, dueAt } };
}
