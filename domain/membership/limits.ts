/** How many of each a family may have without membership. */
export const FREE_LIMITS = {
  /** In one diary entry. */
  diaryPhotos: 9,
  /** Dated in one calendar month. */
  ledgerEntries: 100,
  babies: 1,
  growthExports: 0,
} as const;

export type Limit = keyof typeof FREE_LIMITS;

export const LIMITS = Object.keys(FREE_LIMITS) as Limit[];

/** How many more may be added. What a lapsed member has beyond the limit stays, and leaves no room. */
export function roomLeft(limit: Limit, used: number, premium: boolean): number {
  return premium ? Infinity : Math.max(0, FREE_LIMITS[limit] - used);
}
