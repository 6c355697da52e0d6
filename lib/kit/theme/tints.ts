import { isKnownType, type RecordType } from '@/domain/entities/record';
import type { ColorName } from './palettes';

/** A colour for marks and text, and the pale ground that goes behind it. */
export interface Tint {
  ink: ColorName;
  wash: ColorName;
}

/** A tint says which kind of care a record is, never whether it is good or bad. */
export const TINTS = {
  feed: { ink: 'feed', wash: 'feedWash' },
  sleep: { ink: 'sleep', wash: 'sleepWash' },
  diaper: { ink: 'diaper', wash: 'diaperWash' },
  health: { ink: 'health', wash: 'healthWash' },
  measure: { ink: 'measure', wash: 'measureWash' },
} as const satisfies Record<string, Tint>;

const PLAIN: Tint = { ink: 'quiet', wash: 'ground' };

const TINT_BY_TYPE = {
  breast: TINTS.feed,
  formula: TINTS.feed,
  bottle: TINTS.feed,
  pump: TINTS.feed,
  solids: TINTS.feed,
  sleep: TINTS.sleep,
  diaper: TINTS.diaper,
  urine: TINTS.diaper,
  stool: TINTS.diaper,
  temp: TINTS.health,
  jaundice: TINTS.health,
  medicine: TINTS.health,
  vaccine: TINTS.health,
  weight: TINTS.measure,
  height: TINTS.measure,
  head: TINTS.measure,
  activity: PLAIN,
};

export function tintOf(type: RecordType): Tint {
  return isKnownType(type) ? TINT_BY_TYPE[type] : PLAIN;
}
