import { addDays, type CalendarDate } from '@/domain/calendar';
import { periodOfDays } from '@/domain/care/totals';
import type { RecordPayload } from '@/domain/entities/record';
import { averageOf, datesFrom, trendDays } from '@/domain/trends/days';
import { rounded, type Units } from '@/domain/units';
import { listEntries } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';
import type { trends as words } from '@/lib/kit/text/en/trends';
import { barChart, readingsChart, rhythmChart, type Chart } from './charts';

const HEADLINES = ['sleepSeconds', 'feeds', 'diapers'] as const;

/** The records of `length` days up to `today` and of as many before, oldest first. */
export interface TrendRecords {
  babyId: string;
  length: number;
  today: CalendarDate;
  records: RecordPayload[];
}

export interface Headline {
  name: (typeof HEADLINES)[number];
  average: number | null;
  /** From the period before, between the two as they are shown. */
  change: number | null;
}

export interface ChartView {
  /** Only where its section has several. */
  name?: keyof typeof words.views;
  chart: Chart;
}

export interface TrendSection {
  name: keyof typeof words.sections;
  views: ChartView[];
}

export interface Trends {
  dates: CalendarDate[];
  headlines: Headline[];
  /** Only those with something to show. */
  sections: TrendSection[];
}

/** It begins a day early, for the sleep that lies across the first midnight. */
export function recordsFor(
  db: Reader,
  babyId: string,
  first: CalendarDate,
  last: CalendarDate,
): Promise<RecordPayload[]> {
  return listEntries(db, 'record', { babyId, ...periodOfDays(addDays(first, -1), last), oldestFirst: true });
}

export async function readTrends(
  db: Reader,
  babyId: string,
  length: number,
  today: CalendarDate,
): Promise<TrendRecords> {
  return {
    babyId,
    length,
    today,
    records: await recordsFor(db, babyId, addDays(today, 1 - 2 * length), today),
  };
}

function section(
  name: TrendSection['name'],
  ...views: [chart: Chart | null, name?: ChartView['name']][]
): TrendSection {
  return { name, views: views.flatMap(([chart, view]) => (chart ? { name: view, chart } : [])) };
}

export function trendsOf({ length, today, records }: TrendRecords, units: Units): Trends {
  const both = trendDays(records, datesFrom(addDays(today, 1 - 2 * length), today), units);
  const [before, days] = [both.slice(0, length), both.slice(length)];
  const dates = days.map(({ date }) => date);
  const { from } = periodOfDays(addDays(today, 1 - length));
  const own = records.filter(({ time }) => time >= from);
  const bars = barChart.bind(null, days, units);

  const headlines = HEADLINES.map((name): Headline => {
    const [average, earlier] = [averageOf(days.slice(0, -1), name, units), averageOf(before, name, units)];
    return {
      name,
      average,
      change: average === null || earlier === null ? null : rounded(average - earlier, 1),
    };
  });
  const sections = [
    section('rhythm', [rhythmChart(records, dates)]),
    section(
      'sleep',
      [bars('night', 'naps'), 'total'],
      [bars('longest'), 'longest'],
      [bars('awake'), 'awake'],
    ),
    section(
      'feeds',
      [bars('feeds'), 'count'],
      [bars('breastSeconds'), 'breast'],
      [bars('formula', 'breastMilk', 'otherMilk'), 'bottles'],
    ),
    section('diapers', [bars('wetDiapers', 'dirtyDiapers')]),
    section('pumped', [bars('pumped')]),
    section('temp', [readingsChart(own, units, 'temp')]),
    section('jaundice', [readingsChart(own, units, 'jaundice')]),
  ];
  return { dates, headlines, sections: sections.filter(({ views }) => views.length > 0) };
}
