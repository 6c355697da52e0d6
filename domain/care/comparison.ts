import { addMonths, localDateOf, localInstantOf } from '../calendar';
import type { RecordOf, RecordPayload } from '../entities/record';
import { rounded, type Measure } from '../units';
import type { Period } from './totals';

export function jaundiceAverage({ forehead, chest, cheek }: RecordOf<'jaundice'>): number {
  return rounded((forehead + chest + cheek) / 3, 1);
}

export interface Reading {
  measure: Measure;
  value: number;
  /** It is also compared with the previous month. */
  monthly: boolean;
}

/** The one figure by which a record is compared with earlier ones, where its type has one. */
export function readingOf(record: RecordPayload): Reading | null {
  switch (record.type) {
    case 'jaundice':
      return { measure: 'bilirubin', value: jaundiceAverage(record), monthly: false };
    case 'height':
    case 'head':
      return { measure: 'length', value: record.cm, monthly: true };
    case 'weight':
      return { measure: 'weight', value: record.kg, monthly: true };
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
