import type { z } from 'zod';
import type { CalendarDate } from '../calendar';
import { definitionOf, type EntityName, type Payload } from '../entities';
import { DIARY_TEXT } from '../entities/diary';
import { MILESTONE_NOTE } from '../entities/milestone';
import { LONGEST_SLEEP_HOURS, RECORD_NOTE, recordDefinition } from '../entities/record';
import type { Problem } from '../input/parsed';
import { METRIC, quantityText, rounded } from '../units';
import { shortened, type Found } from './kinds';
import { leaveOut, problemOf, remembering, Unreadable } from './values';

/** What a row says besides what it holds, and where that goes. */
export interface Setting {
  familyId: string;
  babyId: string;
  date: CalendarDate;
  instant: number;
  ownWords: string;
  leftovers: string[];
  now: number;
}

export interface Made {
  kind: Found['kind'];
  entity: EntityName;
  payload: Payload;
}

function brokenRule(kind: Found['kind'], { issues: [issue] }: z.ZodError): Problem {
  const isRecord = kind !== 'milestone' && kind !== 'diary';
  const field = isRecord ? recordDefinition(kind).fields[String(issue?.path[0])] : undefined;
  if (field?.kind === 'minutes') return problemOf('tooLong', { hours: field.range.max / 3600 });
  if (field?.kind !== 'measure')
    return problemOf('rule', { text: `${issue?.path.join('.')} ${issue?.message}` });
  const unit = METRIC[field.measure];
  return problemOf('range', {
    min: quantityText(field.range.min, unit),
    max: quantityText(field.range.max, unit),
  });
}

function checked(kind: Found['kind'], fields: Payload): Made {
  const entity = kind === 'milestone' || kind === 'diary' ? kind : 'record';
  const { data, error } = definitionOf(entity).schema.safeParse(fields);
  if (error) throw new Unreadable(brokenRule(kind, error));
  return { kind, entity, payload: data };
}

// Most rows differ from an earlier one in their time alone, and the schema costs as much as all the rest of a row.
const recordAtZero = remembering((likeness: string) => {
  const [type, ms, babyId, note, fields] = JSON.parse(likeness);
  const [time, endTime] = [0, ms].map((instant) => new Date(instant).toISOString());
  return {
    ms,
    made: checked(type, { ...fields, babyId, note, type, time, endTime: ms > 0 ? endTime : null }),
  };
});

function recordAt(instant: number, likeness: string): Made {
  const { ms, made } = recordAtZero(likeness);
  const time = new Date(instant).toISOString();
  const endTime = ms > 0 ? new Date(instant + ms).toISOString() : null;
  return { ...made, payload: { ...made.payload, time, endTime } };
}

function diaryPages(text: string, { familyId, babyId, instant }: Setting): Made[] {
  const characters = Array.from(text);
  const pages: Made[] = [];
  for (let start = 0; start < characters.length; start += DIARY_TEXT.max) {
    const page = characters.slice(start, start + DIARY_TEXT.max).join('');
    const date = new Date(instant + pages.length).toISOString();
    if (page.trim()) pages.push(checked('diary', { familyId, babyId, date, text: page }));
  }
  return pages;
}

function joined(parts: string[]): string {
  return parts
    .filter((part, at) => part !== '' && parts.indexOf(part) === at)
    .join(' · ')
    .trim();
}

/** The entry for what a row holds. A note that is too long for it goes whole into the diary too. */
export function entriesOf({ kind, fields, seconds = 0, remarks = [] }: Found, setting: Setting): Made[] {
  const { babyId, date, instant, ownWords, leftovers, now } = setting;
  if (seconds > LONGEST_SLEEP_HOURS * 3600)
    throw new Unreadable(problemOf('tooLong', { hours: LONGEST_SLEEP_HOURS }));
  const hasEnd = seconds > 0 && (kind === 'sleep' || kind === 'pump' || kind === 'activity');
  const end = instant + (hasEnd ? seconds * 1000 : 0);
  if (instant < 0) leaveOut('longAgo');
  if (end > now) leaveOut('future');

  if (kind === 'diary')
    return diaryPages(joined([...remarks, ownWords, ...leftovers]) || leaveOut('noText'), setting);
  const length = seconds > 0 && !hasEnd ? `${rounded(seconds / 60, 1)} min` : '';
  const whole = joined([ownWords, ...remarks, length, ...leftovers]);
  const note = shortened(whole, kind === 'milestone' ? MILESTONE_NOTE : RECORD_NOTE);
  const entry =
    kind === 'milestone'
      ? checked(kind, { ...fields, babyId, note, date })
      : recordAt(instant, JSON.stringify([kind, end - instant, babyId, note, fields]));
  return note === whole ? [entry] : [entry, ...diaryPages(whole, setting)];
}
