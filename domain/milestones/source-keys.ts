// A milestone's `sourceKey` names the suggestion or the computed day that it was saved from.
export const FIRST_PREFIX = 'first:';
export const DAY_PREFIX = 'day:';

export function isComputedDay(sourceKey: string | null): boolean {
  return sourceKey?.startsWith(DAY_PREFIX) ?? false;
}
