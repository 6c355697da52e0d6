import { SEXES, type Sex } from '@/domain/entities/baby';
import type { ChartInput, ChartLabel } from '@/domain/growth/chart';
import { rankOf } from '@/domain/growth/lms';
import { MEASURED_AS, type GrowthMeasure, type Measurement } from '@/domain/growth/measurements';
import { symbolOf, type Units } from '@/domain/units';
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

export function describeMeasurement(
  { baby, measure, units }: Curve,
  { date, ageDays, value }: Measurement,
): Record<'date' | 'age' | 'value' | 'rank' | 'meaning', string> {
  const rank = rankOf(growthTable(measure, baby.sex), ageDays, value);
  const among = {
    rank,
    children: t(`growth.children.${baby.sex}`),
    less: t(`growth.measure.${measure}.less`),
  };
  return {
    date: formatDate(date, 'short'),
    age: formatAge(baby.birthDate, ageDays === 0 ? baby.birthDate : date),
    value: formatMeasure(MEASURED_AS[measure], value, units),
    rank: typeof rank === 'number' ? t('growth.percentile', { rank }) : t(`growth.rank.${rank}`),
    meaning:
      rank === 'outsideAges' ? '' : t(`growth.meaning.${typeof rank === 'number' ? 'within' : rank}`, among),
  };
}

export function referenceOf({ baby, measure, units }: Curve): Pick<ChartInput, 'table' | 'unit'> {
  return { table: growthTable(measure, baby.sex), unit: units[MEASURED_AS[measure]] };
}

export function chartCaption(curve: Curve): string {
  return t('growth.caption', {
    measure: t(`growth.measure.${curve.measure}.name`),
    unit: symbolOf(referenceOf(curve).unit),
    children: t(`growth.children.${curve.baby.sex}`),
  });
}

export function labelText({ kind, number }: ChartLabel): string {
  return kind === 'percentile' ? t('growth.percentile', { rank: number }) : String(number);
}
