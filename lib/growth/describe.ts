import { correctionEnd } from '@/domain/age';
import { SEXES, type Sex } from '@/domain/entities/baby';
import type { ChartInput, ChartLabel } from '@/domain/growth/chart';
import { BANDS, rankOf } from '@/domain/growth/lms';
import {
  dayOfLifeFor,
  MEASURED_AS,
  type GrowthMeasure,
  type Measurement,
} from '@/domain/growth/measurements';
import { symbolOf, type Units } from '@/domain/units';
import { formatCorrectedAge, formatGestation } from '@/lib/family/ages';
import type { Baby } from '@/lib/family/babies';
import { formatAge, formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { formatMeasure } from '@/lib/kit/text/units';
import { growthTable } from './tables';

/** A baby that WHO has curves for. */
export type ChartedBaby = Baby & { sex: Sex };

export function isCharted(baby: Baby): baby is ChartedBaby {
  return baby.born && SEXES.some((sex) => sex === baby.sex);
}

/** Whose curve it is, of what, and in which units. */
export interface Curve {
  baby: ChartedBaby;
  measure: GrowthMeasure;
  units: Units;
}

function describeRank(
  { baby, measure }: Curve,
  { ageDays, value }: Measurement,
  isCorrected: boolean,
): Record<'rank' | 'meaning', string> {
  if (isCorrected && ageDays < 0)
    return { rank: t('growth.rank.beforeDue'), meaning: t('growth.meaning.beforeDue') };
  const rank = rankOf(growthTable(measure, baby.sex), ageDays, value);
  if (rank === 'outsideAges') return { rank: t('growth.rank.outsideAges'), meaning: '' };
  const among = {
    rank,
    children: t(`growth.children.${baby.sex}`),
    age: t(isCorrected ? 'growth.meaning.correctedAge' : 'growth.meaning.age'),
    less: t(`growth.measure.${measure}.less`),
  };
  return typeof rank === 'number'
    ? { rank: t('growth.percentile', { rank }), meaning: t('growth.meaning.within', among) }
    : { rank: t(`growth.rank.${rank}`), meaning: t(`growth.meaning.${rank}`, among) };
}

export function describeMeasurement(
  curve: Curve,
  measurement: Measurement,
): Record<'date' | 'age' | 'value' | 'rank' | 'meaning', string> {
  const { baby, measure, units } = curve;
  const day = dayOfLifeFor(baby, measurement.date);
  const [age, corrected] = [formatAge(baby.birthDate, day), formatCorrectedAge(baby, day)];
  return {
    date: formatDate(measurement.date, 'short'),
    age: corrected ? t('growth.bothAges', { age, corrected }) : age,
    value: formatMeasure(MEASURED_AS[measure], measurement.value, units),
    ...describeRank(curve, measurement, corrected !== null),
  };
}

/** Why and for how long the curves use the corrected age. Null for a baby born at term. */
export function describeCorrection(baby: Baby): string | null {
  const { name, birthDate, dueDate } = baby;
  const end = correctionEnd(baby);
  if (!dueDate || !end) return null;
  const gestation = formatGestation(dueDate, birthDate);
  return t('growth.correction', { name, gestation, due: formatDate(dueDate), end: formatDate(end) });
}

const FIRST_TWO_YEARS_DAYS = 730;

/** Whether a measurement lies under every curve, for a baby whose age a due date might correct. */
export function mayNeedDueDate({ baby, measure }: Curve, { ageDays, value }: Measurement): boolean {
  if (baby.dueDate || ageDays > FIRST_TWO_YEARS_DAYS) return false;
  const rank = rankOf(growthTable(measure, baby.sex), ageDays, value);
  return rank === 'below' || (typeof rank === 'number' && rank < BANDS[0].percentile);
}

export function referenceOf({ baby, measure, units }: Curve): Pick<ChartInput, 'table' | 'unit'> {
  return { table: growthTable(measure, baby.sex), unit: units[MEASURED_AS[measure]] };
}

export function chartCaption(curve: Curve): string {
  return t(correctionEnd(curve.baby) ? 'growth.correctedCaption' : 'growth.caption', {
    measure: t(`growth.measure.${curve.measure}.name`),
    unit: symbolOf(referenceOf(curve).unit),
    children: t(`growth.children.${curve.baby.sex}`),
  });
}

export function labelText({ kind, number }: ChartLabel): string {
  return kind === 'percentile' ? t('growth.percentile', { rank: number }) : String(number);
}
