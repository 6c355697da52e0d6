const FIRST_DELAY_MS = 500;

/** Doubles with each failure in a row up to `longestMs`, with jitter so that phones do not return together. */
export function backoffMs(failures: number, longestMs: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), longestMs) * (0.75 + Math.random() / 4);
}
