import { daysBetween, localDateOf, type CalendarDate } from '../calendar';
import type { RecordOf } from '../entities/record';

export const GROWTH_MEASURES = ['height', 'weight', 'head'] as const;
export type GrowthMeasure = (typeof GROWTH_MEASURES)[number];

/** Which of the user's units each is shown in. */
export const MEASURED_AS = { height: 'length', weight: 'weight', head: 'length' } as const;

export interface Measurement {
  id: string;
  date: CalendarDate;
  ageDays: number;
  /** In cm or kg. */
  value: number;
}

export function measurementOf(
  record: RecordOf<GrowthMeasure> & { id: string },
  birthDate: CalendarDate,
): Measurement {
  const date = localDateOf(record.time);
  const days = daysBetween(birthDate, date);
  // For a relative further west, the birth weight can fall on the day before the birth date.
  const ageDays = days === -1 ? 0 : days;
  return { id: record.id, date, ageDays, value: record.type === 'weight' ? record.kg : record.cm };
}
