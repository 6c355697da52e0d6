import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { last24Hours, periodOfDays, type Totals } from '@/domain/care/totals';
import { formatDuration, formatMinutes } from '@/lib/care/describe';
import { readTotals } from '@/lib/care/queries';
import { useNow, useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { formatMeasure, useUnits } from '@/lib/kit/text/units';
import { FigureTable } from '../care/FigureTable';

export function HomeTotals({ babyId }: { babyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const today = useToday();
  const periods = useStored(['record'], ['homeTotals', babyId, today, useNow()], (db) =>
    Promise.all(
      [periodOfDays(today), last24Hours(Date.now())].map((period) => readTotals(db, babyId, period)),
    ),
  );
  if (!periods) return null;

  const volume = (ml: number): string => formatMeasure('volume', ml, units);
  const lines: [name: string, total: keyof Totals, format: (total: number) => string][] = [
    [t('care.totals.breast'), 'breastSeconds', formatMinutes],
    [t('care.types.formula'), 'formulaMl', volume],
    [t('care.totals.diapers'), 'diapers', String],
    [t('care.types.sleep'), 'sleepSeconds', formatDuration],
  ];
  if (periods.some(({ pumpMl }) => pumpMl > 0)) lines.push([t('care.totals.pumped'), 'pumpMl', volume]);
  return (
    <FigureTable
      title={t('care.totals.title')}
      cellWidth="34%"
      columns={[t('common.today'), t('care.totals.last24Hours')]}
      rows={lines.map(([name, total, format]) => ({
        name,
        cells: periods.map((totals) => format(totals[total])),
      }))}
    />
  );
}
