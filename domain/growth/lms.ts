/** WHO's Box-Cox power, median and coefficient of variation for one day of age. */
export type Lms = readonly [l: number, m: number, s: number];

/** Indexed by age in days. */
export type GrowthTable = readonly Lms[];

/** The z-score of each drawn percentile, lowest first. */
export const BANDS = [
  { percentile: 3, z: -1.880793608 },
  { percentile: 15, z: -1.036433389 },
  { percentile: 50, z: 0 },
  { percentile: 85, z: 1.036433389 },
  { percentile: 97, z: 1.880793608 },
] as const;

// Where L passes through zero, both formulas take their limit.
export function zScoreOf(value: number, [l, m, s]: Lms): number {
  return l === 0 ? Math.log(value / m) / s : ((value / m) ** l - 1) / (l * s);
}

export function valueAt(z: number, [l, m, s]: Lms): number {
  return l === 0 ? m * Math.exp(s * z) : m * (1 + l * s * z) ** (1 / l);
}

/** The normal distribution's share below `z`, from 0 to 100, by its power series. */
export function percentileOf(z: number): number {
  if (Math.abs(z) > 6) return z < 0 ? 0 : 100;
  let sum = 0;
  for (let term = z, odd = 3; Math.abs(term) > 1e-12; term *= (z * z) / odd, odd += 2) sum += term;
  return 100 * (0.5 + (sum * Math.exp((-z * z) / 2)) / Math.sqrt(2 * Math.PI));
}

/** A whole percentile from 1 to 99, or why there is none. */
export type Rank = number | 'below' | 'above' | 'outsideAges';

export function rankOf(table: GrowthTable, ageDays: number, value: number): Rank {
  const lms = table[ageDays];
  if (!lms) return 'outsideAges';
  const percentile = percentileOf(zScoreOf(value, lms));
  if (percentile < 1) return 'below';
  return percentile > 99 ? 'above' : Math.round(percentile);
}
