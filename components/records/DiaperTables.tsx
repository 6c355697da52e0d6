import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import { DIAPER_KINDS } from '@/domain/entities/record';
import { diaperUse, DIAPER_PERIODS, type DiaperUse } from '@/domain/records/diaper-use';
import type { RecentDiapers } from '@/lib/records/queries';
import { Text } from '../Text';
import { FigureTable } from './FigureTable';

export function DiaperTables({
  diapers,
  firstDay,
  today,
}: RecentDiapers & { today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const groups = [
    ...DIAPER_KINDS.map((kind) => ({
      name: t(`care.options.${kind}`),
      used: diapers.filter((diaper) => diaper.kind === kind),
    })),
    { name: t('care.diapers.all'), used: diapers },
  ];

  const table = (
    title: string,
    periods: readonly number[],
    format: (use: DiaperUse) => string,
  ): ReactElement => (
    <FigureTable
      title={title}
      cellWidth="20%"
      columns={periods.map((days) => (days === 1 ? t('common.today') : t('care.diapers.days', { days })))}
      rows={groups.map(({ name, used }) => ({
        name,
        cells: periods.map((days) => format(diaperUse(used, days, today, firstDay))),
      }))}
    />
  );

  return (
    <>
      {table(t('care.diapers.used'), DIAPER_PERIODS, ({ count }) => String(count))}
      {table(t('care.diapers.perDay'), DIAPER_PERIODS.slice(1), ({ perDay }) => perDay.toFixed(1))}
      <Text size="small" color="quiet">
        {t('care.diapers.hint')}
      </Text>
    </>
  );
}
