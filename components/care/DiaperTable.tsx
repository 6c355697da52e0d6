import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import { diaperUse } from '@/domain/care/diaper-use';
import { DIAPER_KINDS } from '@/domain/entities/record';
import type { RecentDiapers } from '@/lib/care/queries';
import { FigureTable } from './FigureTable';

interface DiaperTableProps extends RecentDiapers {
  days: number;
  today: CalendarDate;
}

/** Use over some days, of each kind that the family has used lately and of all together. */
export function DiaperTable({ diapers, firstDay, days, today }: DiaperTableProps): ReactElement {
  const { t } = useTranslation();
  const kinds = DIAPER_KINDS.map((kind) => ({
    name: t(`care.options.${kind}`),
    used: diapers.filter((diaper) => diaper.kind === kind),
  })).filter(({ used }) => used.length > 0);
  const groups = kinds.length === 1 ? kinds : [...kinds, { name: t('care.diapers.all'), used: diapers }];
  const averaged = days > 1;

  return (
    <FigureTable
      title={averaged ? t('care.diapers.lastDays', { days }) : t('common.today')}
      cellWidth="28%"
      columns={averaged ? [t('care.diapers.used'), t('care.diapers.perDay')] : [t('care.diapers.used')]}
      rows={groups.map(({ name, used }) => {
        const { count, perDay } = diaperUse(used, days, today, firstDay);
        return { name, cells: averaged ? [String(count), perDay.toFixed(1)] : [String(count)] };
      })}
    />
  );
}
