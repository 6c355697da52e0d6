import { getLocales } from 'expo-localization';
import { METRIC, measureText, US_CUSTOMARY, type Measure, type Units } from '@/domain/units';
import { definePreference, usePreference } from '@/lib/kit/live/preferences';

const PHONES_UNITS = getLocales()[0].measurementSystem === 'us' ? US_CUSTOMARY : METRIC;

export const unitsChoice = definePreference<Units>('units', PHONES_UNITS);

export function useUnits(): Units {
  return usePreference(unitsChoice);
}

/** A stored, metric value in the chosen unit, with its symbol. */
export function formatMeasure(measure: Measure, stored: number, units: Units): string {
  return measureText(stored, units[measure]);
}
