import { addMonths, localDateOf } from '../calendar';
import type { Entry } from '../entities';
import type { RecordOf } from '../entities/record';
import { shownValue } from '../units';

export const FEVER_CELSIUS = 38;
/** Below this age, NICE guideline NG143 counts any fever as a high risk. It is never a corrected age. */
export const YOUNG_MONTHS = 3;

type Temperature = Pick<RecordOf<'temp'>, 'celsius' | 'time'>;

/** Goes by the reading as it is shown, so that 38.0 °C always counts. */
export function isFever({ celsius }: Pick<Temperature, 'celsius'>): boolean {
  return shownValue(celsius, 'celsius') >= FEVER_CELSIUS;
}

export function isYoungFever(reading: Temperature, baby: Pick<Entry<'baby'>, 'born' | 'birthDate'>): boolean {
  return baby.born && isFever(reading) && localDateOf(reading.time) < addMonths(baby.birthDate, YOUNG_MONTHS);
}
