import type { CalendarDate } from '@/domain/calendar';
import { NO_TOTALS, type Totals } from '@/domain/care/totals';
import { rounded, type Units } from '@/domain/units';
import { formatDuration, formatMinutes } from '@/lib/care/describe';
import { markup, type Html } from '@/lib/kit/documents/html';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { formatMeasure } from '@/lib/kit/text/units';
import { section, type TableColumn } from './tables';

type Day = [date: CalendarDate, totals: Totals];
type Row = { label: string; totals: Totals; bold?: boolean };

function formatsIn(units: Units): Record<keyof Totals, (amount: number) => string> {
  const count = (amount: number): string => String(rounded(amount, 1));
  const volume = (ml: number): string => formatMeasure('volume', ml, units);
  return {
    feeds: count,
    breastSeconds: formatMinutes,
    formulaMl: volume,
    pumpMl: volume,
    sleepSeconds: formatDuration,
    diapers: count,
    wetDiapers: count,
    dirtyDiapers: count,
    urines: count,
    stools: count,
  };
}

function averageOf(days: Day[], name: keyof Totals): number {
  return days.reduce((sum, [, totals]) => sum + totals[name], 0) / days.length;
}

/** Leaves out the columns that this family does not log, and the days on which nobody logged. */
export function dailyTotals(days: Day[], units: Units, today: CalendarDate): Html | false {
  const formats = formatsIn(units);
  const names = (Object.keys(formats) as (keyof Totals)[]).filter((name) =>
    days.some(([, totals]) => totals[name] > 0),
  );
  const logged = days.filter(([, totals]) => names.some((name) => totals[name] > 0));
  const rows: Row[] = logged.map(([date, totals]) => {
    const label = formatDate(date, 'short');
    return { label: date < today ? label : t('doctor.summary.unfinished', { date: label }), totals };
  });

  const finished = logged.filter(([date]) => date < today);
  if (finished.length > 1) {
    const totals = { ...NO_TOTALS };
    for (const name of names) totals[name] = averageOf(finished, name);
    rows.unshift({ label: t('doctor.summary.average'), totals, bold: true });
  }

  const column = (heading: string, text: (row: Row) => string): TableColumn<Row> => ({
    heading,
    cell: (row) => (row.bold ? markup`<b>${text(row)}</b>` : text(row)),
  });
  const columns = names.map((name) =>
    column(t(`doctor.columns.${name}`), ({ totals }) =>
      totals[name] > 0 ? formats[name](totals[name]) : t('doctor.summary.nothing'),
    ),
  );
  const table = section(
    t('doctor.summary.daily'),
    [column(t('doctor.columns.date'), (row) => row.label), ...columns],
    rows,
  );
  return table && markup`${table}<p class="aside">${t('doctor.summary.dailyNote')}</p>`;
}
