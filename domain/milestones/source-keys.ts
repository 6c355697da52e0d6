import { v5 } from 'uuid';

// A milestone's `sourceKey` names the suggestion or the computed day that it was saved from.
export const FIRST_PREFIX = 'first:';
export const DAY_PREFIX = 'day:';
export const BIRTH_KEY = 'birth';

/** A baby has each such day once, and its date follows from another. */
export function isComputedDay(sourceKey: string | null): boolean {
  return sourceKey === BIRTH_KEY || (sourceKey?.startsWith(DAY_PREFIX) ?? false);
}

/** The id of a saved computed day. Given one that is used up in place of the baby's, it gives the next. */
export function dayIdOf(babyId: string, sourceKey: string): string {
  return v5(sourceKey, babyId);
}
