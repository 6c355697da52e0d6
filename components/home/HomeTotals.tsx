import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { totalsOf, type Totals } from '@/domain/care/totals';
import type { RecordType } from '@/domain/entities/record';
import { quantityText } from '@/domain/units';
import { formatDuration, formatMinutes } from '@/lib/care/describe';
import type { Glance } from '@/lib/care/glance';
import { useUnits } from '@/lib/kit/text/units';
import { FigureTable } from '../care/FigureTable';

/** A line with a tile shows at zero too, while that tile is on Home. */
type Line = [name: string, total: keyof Totals, format: (total: number) => string, ...tiles: RecordType[]];

export function HomeTotals({ glance, tiles }: { glance: Glance; tiles: RecordType[] }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { today, last24Hours, night } = glance;
  const periods = [today, last24Hours].map((records) => totalsOf(records, units));
  const volume = (amount: number): string => quantityText(amount, units.volume);
  const lines: Line[] = [
    [t('home.totals.feeds'), 'feeds', String, 'breast', 'formula'],
    [t('care.totals.breast'), 'breastSeconds', formatMinutes, 'breast'],
    [t('care.types.formula'), 'formula', volume, 'formula'],
    [t('care.options.breast'), 'breastMilk', volume],
    [t('care.options.other'), 'otherMilk', volume],
    [t('care.totals.pumped'), 'pumped', volume],
    [t('home.totals.meals'), 'meals', String, 'solids'],
    [t('care.totals.diapers'), 'diapers', String, 'diaper'],
    [t('care.fields.wet'), 'wetDiapers', String, 'diaper'],
    [t('care.fields.dirty'), 'dirtyDiapers', String, 'diaper'],
    [t('care.types.urine'), 'urines', String],
    [t('care.types.stool'), 'stools', String],
    [t('care.types.sleep'), 'sleepSeconds', formatDuration, 'sleep'],
  ];
  const shown = lines.filter(
    ([, total, , ...own]) =>
      own.some((type) => tiles.includes(type)) || periods.some((totals) => totals[total] > 0),
  );
  return (
    <FigureTable
      title={t('care.totals.title')}
      cellWidth="35%"
      columns={[t('common.today'), t('care.totals.last24Hours')]}
      rows={shown.map(([name, total, format]) => ({
        name,
        cells: periods.map((totals) => format(totals[total])),
      }))}
      last={
        night && {
          name: t(night.underWay ? 'home.totals.tonight' : 'home.totals.lastNight'),
          figure: formatDuration(night.seconds),
        }
      }
    />
  );
}
