import { correctedFrom, type BabyDates } from '../age';
import { daysBetween, localDateOf, type CalendarDate } from '../calendar';
import type { RecordOf } from '../entities/record';

export const GROWTH_MEASURES = ['height', 'weight', 'head'] as const;
export type GrowthMeasure = (typeof GROWTH_MEASURES)[number];

/** Which of the user's units each is shown in. */
export const MEASURED_AS = { height: 'length', weight: 'weight', head: 'length' } as const;

export interface Measurement {
  id: string;
  date: CalendarDate;
  /** The age that WHO's curves are read at. */
  ageDays: number;
  /** In cm or kg. */
  value: number;
}

/** For a relative further west, the birth weight can fall on the day before the birth date. */
export function dayOfLifeFor({ birthDate }: BabyDates, date: CalendarDate): CalendarDate {
  return daysBetween(date, birthDate) === 1 ? birthDate : date;
}

/** In days, and corrected for a baby born early, which makes it negative until the due date. */
export function curveAgeOn(baby: BabyDates, date: CalendarDate): number {
  const day = dayOfLifeFor(baby, date);
  return daysBetween(correctedFrom(baby, day) ?? baby.birthDate, day);
}

export function measurementOf(
  record: RecordOf<GrowthMeasure> & { id: string },
  baby: BabyDates,
): Measurement {
  const date = localDateOf(record.time);
  const value = record.type === 'weight' ? record.kg : record.cm;
  return { id: record.id, date, ageDays: curveAgeOn(baby, date), value };
}
