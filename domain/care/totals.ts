import { addDays, DAY_MS, localDateOf, localInstantOf, type CalendarDate } from '../calendar';
import type { RecordOf, RecordPayload } from '../entities/record';
import { rounded, roundedIn, shownValue, typedValueIn, type Units } from '../units';

export interface Totals {
  /** At the breast and by bottle. */
  feeds: number;
  breastSeconds: number;
  /** Milk is summed as its rows are shown, in the unit that is shown. */
  formula: number;
  /** By bottle, like `otherMilk`. */
  breastMilk: number;
  otherMilk: number;
  pumped: number;
  /** Of solids. */
  meals: number;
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
  formula: 0,
  breastMilk: 0,
  otherMilk: 0,
  pumped: 0,
  meals: 0,
  sleepSeconds: 0,
  diapers: 0,
  wetDiapers: 0,
  dirtyDiapers: 0,
  urines: 0,
  stools: 0,
};

/** The totals that are in the unit of volume. */
export const VOLUME_TOTALS: (keyof Totals)[] = ['formula', 'breastMilk', 'otherMilk', 'pumped'];

/** Instants, `from` inclusive and `before` exclusive. */
export interface Period {
  from: string;
  before: string;
}

export function sleepSeconds({ time, endTime }: Pick<RecordOf<'sleep'>, 'time' | 'endTime'>): number {
  return (Date.parse(endTime) - Date.parse(time)) / 1000;
}

const sumOf = (amounts: number[]): number => amounts.reduce((sum, amount = 0) => sum + amount, 0);

function shareOf(record: RecordPayload, { volume }: Units): Partial<Totals> {
  switch (record.type) {
    case 'breast':
      return { feeds: 1, breastSeconds: sumOf([record.leftSec, record.rightSec, record.eitherSec]) };
    case 'formula':
      return { feeds: 1, formula: shownValue(record.ml, volume) };
    case 'bottle':
      return {
        feeds: 1,
        [record.milk === 'breast' ? 'breastMilk' : 'otherMilk']: typedValueIn(record.ml, volume),
      };
    case 'pump':
      return {
        pumped: sumOf(
          [record.leftMl, record.rightMl, record.eitherMl].map((ml = 0) => shownValue(ml, volume)),
        ),
      };
    case 'solids':
      return { meals: 1 };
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

function withRecord(totals: Totals, record: RecordPayload, units: Units): Totals {
  const sum = { ...totals };
  for (const [name, share] of Object.entries(shareOf(record, units)) as [keyof Totals, number][])
    sum[name] = rounded(sum[name] + share, 3);
  return sum;
}

export function totalsOf(records: RecordPayload[], units: Units): Totals {
  return records.reduce((totals, record) => withRecord(totals, record, units), NO_TOTALS);
}

/** A record counts whole on the day that it starts. Days come in the order of the records. */
export function totalsByDay(records: RecordPayload[], units: Units): Map<CalendarDate, Totals> {
  const days = new Map<CalendarDate, Totals>();
  for (const record of records) {
    const day = localDateOf(record.time);
    days.set(day, withRecord(days.get(day) ?? NO_TOTALS, record, units));
  }
  return days;
}

const MILKS: (keyof Totals)[] = ['formula', 'breastMilk', 'otherMilk'];

/** Whether anything of its kind was logged. A day of wet diapers has truly had no dirty one, and one of formula no other milk. */
export function isLogged(totals: Totals, name: keyof Totals): boolean {
  if (MILKS.includes(name)) return MILKS.some((milk) => totals[milk] > 0);
  return totals[name === 'wetDiapers' || name === 'dirtyDiapers' ? 'diapers' : name] > 0;
}

/** Over the days on which that kind was logged, each as it is shown, and rounded once. Null where there is none. */
export function dailyAverage(days: Totals[], name: keyof Totals, units: Units): number | null {
  const amounts = days.filter((totals) => isLogged(totals, name)).map((totals) => totals[name]);
  if (amounts.length === 0) return null;
  const meanOf = (shown: number[]): number => sumOf(shown) / shown.length;
  if (name === 'breastSeconds' || name === 'sleepSeconds')
    return Math.round(meanOf(amounts.map(wholeMinutes))) * 60;
  const mean = meanOf(amounts);
  return VOLUME_TOTALS.includes(name) ? roundedIn(mean, units.volume) : rounded(mean, 1);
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
