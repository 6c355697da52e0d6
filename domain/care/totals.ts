import { addDays, DAY_MS, localDateOf, localInstantOf, type CalendarDate } from '../calendar';
import type { RecordOf, RecordPayload } from '../entities/record';

export interface Totals {
  feeds: number;
  breastSeconds: number;
  formulaMl: number;
  pumpMl: number;
  sleepSeconds: number;
  diapers: number;
  wetDiapers: number;
  dirtyDiapers: number;
  urines: number;
  stools: number;
}

export const NO_TOTALS: Readonly<Totals> = {
  feeds: 0,
  breastSeconds: 0,
  formulaMl: 0,
  pumpMl: 0,
  sleepSeconds: 0,
  diapers: 0,
  wetDiapers: 0,
  dirtyDiapers: 0,
  urines: 0,
  stools: 0,
};

/** Instants, `from` inclusive and `before` exclusive. */
export interface Period {
  from: string;
  before: string;
}

export function sleepSeconds({ time, endTime }: Pick<RecordOf<'sleep'>, 'time' | 'endTime'>): number {
  return (Date.parse(endTime) - Date.parse(time)) / 1000;
}

function shareOf(record: RecordPayload): Partial<Totals> {
  switch (record.type) {
    case 'breast':
      return { feeds: 1, breastSeconds: record.leftSec + record.rightSec };
    case 'formula':
      return { feeds: 1, formulaMl: record.ml };
    case 'pump':
      return { pumpMl: record.leftMl + record.rightMl };
    case 'sleep':
      return { sleepSeconds: sleepSeconds(record) };
    case 'diaper':
      return { diapers: 1, wetDiapers: Number(record.wet), dirtyDiapers: Number(record.dirty) };
    case 'urine':
      return { urines: 1 };
    case 'stool':
      return { stools: 1 };
    default:
      return {};
  }
}

function withRecord(totals: Totals, record: RecordPayload): Totals {
  const sum = { ...totals };
  for (const [name, share] of Object.entries(shareOf(record))) sum[name as keyof Totals] += share;
  return sum;
}

export function totalsOf(records: RecordPayload[]): Totals {
  return records.reduce(withRecord, NO_TOTALS);
}

/** A record counts whole on the day that it starts. Days come in the order of the records. */
export function totalsByDay(records: RecordPayload[]): Map<CalendarDate, Totals> {
  const days = new Map<CalendarDate, Totals>();
  for (const record of records) {
    const day = localDateOf(record.time);
    days.set(day, withRecord(days.get(day) ?? NO_TOTALS, record));
  }
  return days;
}

export function wholeMinutes(seconds: number): number {
  return Math.round(seconds / 60);
}

/** This phone's calendar days from `first` to `last`, both included. */
export function periodOfDays(first: CalendarDate, last = first): Period {
  return {
    from: localInstantOf(first).toISOString(),
    before: localInstantOf(addDays(last, 1)).toISOString(),
  };
}

export function last24Hours(now: number): Period {
  return { from: new Date(now - DAY_MS).toISOString(), before: new Date(now + 1).toISOString() };
}
