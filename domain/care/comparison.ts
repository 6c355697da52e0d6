import { addMonths, localDateOf, localInstantOf, type CalendarDate } from '../calendar';
import type { RecordOf, RecordPayload } from '../entities/record';
import { roundedIn, shownValue, typedValueIn, type Measure, type Units } from '../units';
import type { Period } from './totals';

export const JAUNDICE_SITES = ['forehead', 'chest', 'cheek'] as const;

export interface Reading {
  measure: Measure;
  /** The figure as it is shown in these units. */
  valueIn(units: Units): number;
  /** It is also compared with the previous month. */
  monthly: boolean;
}

/** The mean of the sites as they read in these units, rounded once. */
export function jaundiceAverage(record: RecordOf<'jaundice'>, { bilirubin }: Units): number {
  const sum = JAUNDICE_SITES.reduce((total, site) => total + typedValueIn(record[site], bilirubin), 0);
  return roundedIn(sum / JAUNDICE_SITES.length, bilirubin);
}

function bodyReading(measure: Measure, stored: number): Reading {
  return { measure, valueIn: (units) => shownValue(stored, units[measure]), monthly: true };
}

/** The one figure by which a record is compared with earlier ones, where its type has one. */
export function readingOf(record: RecordPayload): Reading | null {
  switch (record.type) {
    case 'jaundice':
      return { measure: 'bilirubin', valueIn: (units) => jaundiceAverage(record, units), monthly: false };
    case 'height':
    case 'head':
      return bodyReading('length', record.cm);
    case 'weight':
      return bodyReading('weight', record.kg);
    default:
      return null;
  }
}

/** The calendar month before the one in which `time` falls on this phone. */
export function previousMonthOf(time: string): Period {
  const firstDay = `${localDateOf(time).slice(0, 7)}-01`;
  return {
    from: localInstantOf(addMonths(firstDay, -1)).toISOString(),
    before: localInstantOf(firstDay).toISOString(),
  };
}

/** A weight of the first month is also compared with the birth weight. */
export function isNewbornWeight({ type, time }: RecordPayload, birthDate: CalendarDate): boolean {
  return type === 'weight' && localDateOf(time) <= addMonths(birthDate, 1);
}
