import { isKnownType, recordDefinition, type RecordGroup, type RecordType } from '@/domain/entities/record';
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
  other: { ink: 'quiet', wash: 'ground' },
} as const satisfies Record<RecordGroup, Tint>;

export function tintOf(type: RecordType): Tint {
  return TINTS[isKnownType(type) ? recordDefinition(type).group : 'other'];
}
