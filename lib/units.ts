import { METRIC, measureText, type Measure, type Units } from '@/domain/units';
import { definePreference, usePreference } from './preferences';

export const unitsChoice = definePreference<Units>('units', METRIC);

export function useUnits(): Units {
  return usePreference(unitsChoice);
}

/** A stored, metric value in the chosen unit, with its symbol. */
export function formatMeasure(measure: Measure, stored: number, units: Units): string {
  return measureText(stored, units[measure]);
}
