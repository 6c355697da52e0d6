import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import { diaperUse } from '@/domain/care/diaper-use';
import { DIAPER_KINDS } from '@/domain/entities/record';
import type { CareRecord } from '@/lib/care/queries';
import { FigureTable } from './FigureTable';

interface DiaperTableProps {
  diapers: CareRecord<'diaper'>[];
  days: number;
  today: CalendarDate;
}

/** Use over some days, of each kind that the family has used lately and of all together. */
export function DiaperTable({ diapers, days, today }: DiaperTableProps): ReactElement {
  const { t } = useTranslation();
  const kinds = DIAPER_KINDS.filter((kind) => diapers.some((diaper) => diaper.kind === kind));
  const groups =
    diapers.every(({ kind }) => kind === kinds[0]) && kinds.length > 0 ? kinds : [...kinds, undefined];
  const averaged = days > 1;

  return (
    <FigureTable
      title={averaged ? t('care.diapers.lastDays', { days }) : t('common.today')}
      cellWidth="28%"
      columns={averaged ? [t('care.diapers.used'), t('care.diapers.perDay')] : [t('care.diapers.used')]}
      rows={groups.map((kind) => {
        const name = kind ? t(`care.options.${kind}`) : t('care.diapers.all');
        const { count, perDay } = diaperUse(diapers, days, today, kind);
        return { name, cells: averaged ? [String(count), perDay.toFixed(1)] : [String(count)] };
      })}
    />
  );
}
