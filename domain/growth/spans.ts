/** WHO's month. */
export const DAYS_PER_MONTH = 365.25 / 12;

/** A range of the chart, from birth. */
export interface ChartSpan {
  months: number;
  monthsPerTick: number;
}

export const WHOLE_SPAN: ChartSpan = { months: 60, monthsPerTick: 12 };

/** Narrowest first. */
export const CHART_SPANS: ChartSpan[] = [
  { months: 2, monthsPerTick: 1 },
  { months: 6, monthsPerTick: 1 },
  { months: 12, monthsPerTick: 2 },
  { months: 24, monthsPerTick: 6 },
  { months: 36, monthsPerTick: 6 },
  WHOLE_SPAN,
];

export function lastDayOf({ months }: ChartSpan): number {
  return Math.round(months * DAYS_PER_MONTH);
}

/** The narrowest range that holds that age. */
export function spanFor(ageDays: number): ChartSpan {
  return CHART_SPANS.find((span) => ageDays <= lastDayOf(span)) ?? WHOLE_SPAN;
}
