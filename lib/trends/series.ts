import { VOLUME_TOTALS } from '@/domain/care/totals';
import { isSleepFigure, type FigureName } from '@/domain/trends/days';
import { quantityText, rounded, type Units } from '@/domain/units';
import { formatDuration, formatMinutes } from '@/lib/care/describe';
import type { ColorName } from '@/lib/kit/theme/palettes';

export interface SeriesLook {
  color: ColorName;
  opacity?: number;
  shape?: 'dot' | 'diamond';
}

const PALE = 0.55;

const LOOKS = {
  night: { color: 'sleep' },
  naps: { color: 'sleep', opacity: PALE },
  longest: { color: 'sleep' },
  awake: { color: 'sleep' },
  feeds: { color: 'feed' },
  feedMarks: { color: 'feed', shape: 'dot' },
  breastSeconds: { color: 'feed' },
  formula: { color: 'feed' },
  breastMilk: { color: 'feed', opacity: PALE },
  otherMilk: { color: 'measure' },
  pumped: { color: 'feed' },
  diaperMarks: { color: 'diaper', shape: 'diamond' },
  wetDiapers: { color: 'diaper', opacity: PALE },
  dirtyDiapers: { color: 'diaper' },
  temp: { color: 'health', shape: 'dot' },
  doses: { color: 'measure', shape: 'diamond' },
  jaundice: { color: 'health', shape: 'dot' },
} satisfies Record<string, SeriesLook>;

export type Series = keyof typeof LOOKS;

export function lookOf(series: Series): SeriesLook {
  return LOOKS[series];
}

export function isLength(name: FigureName): boolean {
  return name === 'sleepSeconds' || isSleepFigure(name);
}

export function formatFigure(name: FigureName, amount: number, units: Units): string {
  if (isLength(name)) return formatDuration(amount);
  if (name === 'breastSeconds') return formatMinutes(amount);
  const isVolume = VOLUME_TOTALS.some((volume) => volume === name);
  return isVolume ? quantityText(amount, units.volume) : String(rounded(amount, 1));
}
