import type { CalendarDate } from '@/domain/calendar';
import { dailyAverage, isLogged, type Totals } from '@/domain/care/totals';
import { quantityText, type Units } from '@/domain/units';
import { formatDuration, formatMinutes } from '@/lib/care/describe';
import { markup, type Html } from '@/lib/kit/documents/html';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { section, type TableColumn } from './tables';

const MOST_ROOMY_COLUMNS = 9;

type Day = [date: CalendarDate, totals: Totals];
type Row = { label: string; figure(name: keyof Totals): number | null; bold?: boolean };

function formatsIn(units: Units): Record<keyof Totals, (amount: number) => string> {
  const volume = (amount: number): string => quantityText(amount, units.volume);
  return {
    feeds: String,
    breastSeconds: formatMinutes,
    formula: volume,
    breastMilk: volume,
    otherMilk: volume,
    pumped: volume,
    meals: String,
    sleepSeconds: formatDuration,
    diapers: String,
    wetDiapers: String,
    dirtyDiapers: String,
    urines: String,
    stools: String,
  };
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
    return {
      label: date < today ? label : t('doctor.summary.unfinished', { date: label }),
      figure: (name) => (isLogged(totals, name) ? totals[name] : null),
    };
  });

  const finished = logged.filter(([date]) => date < today).map(([, totals]) => totals);
  if (finished.length > 1)
    rows.unshift({
      label: t('doctor.summary.average'),
      figure: (name) => dailyAverage(finished, name, units),
      bold: true,
    });

  const column = (heading: string, text: (row: Row) => string): TableColumn<Row> => ({
    heading,
    cell: (row) => (row.bold ? markup`<b>${text(row)}</b>` : text(row)),
  });
  const columns = names.map((name) =>
    column(t(`doctor.columns.${name}`), (row) => {
      const figure = row.figure(name);
      return figure === null ? t('doctor.summary.nothing') : formats[name](figure);
    }),
  );
  const table = section(
    t('doctor.summary.daily'),
    [column(t('doctor.columns.date'), (row) => row.label), ...columns],
    rows,
  );
  const look = names.length > MOST_ROOMY_COLUMNS ? 'crowded' : '';
  return (
    table && markup`<div class="${look}">${table}</div><p class="aside">${t('doctor.summary.dailyNote')}</p>`
  );
}
