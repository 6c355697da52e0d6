import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { last24Hours, periodOfDays, totalsOf, type Totals } from '@/domain/care/totals';
import { quantityText } from '@/domain/units';
import { formatDuration, formatMinutes } from '@/lib/care/describe';
import { recordsIn } from '@/lib/care/queries';
import { useNow, useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { useUnits } from '@/lib/kit/text/units';
import { FigureTable } from '../care/FigureTable';

export function HomeTotals({ babyId }: { babyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const today = useToday();
  const stored = useStored(['record'], ['homeTotals', babyId, today, useNow()], (db) =>
    Promise.all(
      [periodOfDays(today), last24Hours(Date.now())].map((period) => recordsIn(db, babyId, period)),
    ),
  );
  if (!stored) return null;

  const periods = stored.map((records) => totalsOf(records, units));
  const volume = (amount: number): string => quantityText(amount, units.volume);
  const lines: [name: string, total: keyof Totals, format: (total: number) => string][] = [
    [t('care.totals.breast'), 'breastSeconds', formatMinutes],
    [t('care.types.formula'), 'formula', volume],
    [t('care.totals.diapers'), 'diapers', String],
    [t('care.types.sleep'), 'sleepSeconds', formatDuration],
  ];
  if (periods.some(({ pumped }) => pumped > 0)) lines.push([t('care.totals.pumped'), 'pumped', volume]);
  return (
    <FigureTable
      title={t('care.totals.title')}
      cellWidth="35%"
      columns={[t('common.today'), t('care.totals.last24Hours')]}
      rows={lines.map(([name, total, format]) => ({
        name,
        cells: periods.map((totals) => format(totals[total])),
      }))}
    />
  );
}
