import { daysBetween, localDateOf, type CalendarDate } from '../calendar';
import { rounded } from '../units';
import { clockMinutes, DAY_MINUTES, type DayRhythm } from './rhythm';

/** The room for a chart with a column for each date. */
export interface Canvas {
  width: number;
  height: number;
  fontSize: number;
  dates: CalendarDate[];
  dateText(date: CalendarDate): string;
}

export interface ChartLabel {
  text: string;
  x: number;
  y: number;
  anchor: 'middle' | 'end';
}

/** SVG paths and labels, the same for the screen and for paper. */
export interface Drawing<Series> {
  grid: string;
  labels: ChartLabel[];
  /** Filled, unless it is a `line`. */
  layers: { series: Series; path: string; line?: boolean }[];
  dateAt(x: number): CalendarDate | undefined;
}

/** The levels that get a rule and a label, from the bottom of the chart to its top. */
interface Axis {
  levels: number[];
  text(level: number): string;
}

interface Plot extends Omit<Drawing<never>, 'layers'> {
  column: number;
  bottom: number;
  /** Takes days from the start of the first. */
  x(days: number): number;
  y(level: number): number;
}

const GLYPH_WIDTH = 0.62;
const LABEL_GAP = 6;
const DATE_STEPS = [1, 2, 7, 14, 28, 42];

const tenths = (value: number): number => Math.round(value * 10) / 10;
const point = (x: number, y: number): string => `${tenths(x)} ${tenths(y)}`;

function box(x: number, top: number, width: number, bottom: number): string {
  return `M${point(x, top)}h${tenths(width)}V${tenths(Math.max(bottom, top + 1))}h${-tenths(width)}Z`;
}

function dot(x: number, y: number, radius: number): string {
  const r = tenths(radius);
  return `M${point(x - r, y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
}

function diamond(x: number, y: number, radius: number): string {
  const r = tenths(radius);
  return `M${point(x - r, y)}l${r} ${-r} ${r} ${r} ${-r} ${r}Z`;
}

function plotOf({ width, height, fontSize, dates, dateText }: Canvas, { levels, text }: Axis): Plot {
  const widthOf = (words: string): number => words.length * GLYPH_WIDTH * fontSize;
  const left = Math.max(...levels.map((level) => widthOf(text(level)))) + LABEL_GAP;
  const [top, bottom] = [fontSize * 0.6, height - fontSize * 1.9];
  const [lowest = 0, highest = 1] = [levels[0], levels.at(-1)];
  const column = (width - left) / dates.length;
  const x = (days: number): number => left + days * column;
  const y = (level: number): number => bottom - ((level - lowest) / (highest - lowest)) * (bottom - top);

  const dateWidth = widthOf(dateText(dates.at(-1) ?? '')) + fontSize / 2;
  // The last date's label stands in from the edge, and so takes half its width again.
  const room = dateWidth > column ? dateWidth * 1.5 : dateWidth;
  const step = DATE_STEPS.find((days) => days * column >= room) ?? dates.length;
  const dateLabels = dates.flatMap((date, index): ChartLabel[] => {
    if ((dates.length - 1 - index) % step !== 0) return [];
    const words = dateText(date);
    const middle = Math.min(x(index + 0.5), width - widthOf(words) / 2);
    return [{ text: words, x: tenths(middle), y: tenths(height - fontSize * 0.3), anchor: 'middle' }];
  });
  const levelLabels = levels.map((level): ChartLabel => {
    return {
      text: text(level),
      x: tenths(left - LABEL_GAP),
      y: tenths(y(level) + fontSize * 0.35),
      anchor: 'end',
    };
  });
  return {
    column,
    bottom,
    x,
    y,
    grid: levels.map((level) => `M${point(left, y(level))}H${width}`).join(''),
    labels: [...levelLabels, ...dateLabels],
    dateAt: (at) => dates[Math.floor((at - left) / column)],
  };
}

/** At most five round levels that hold `low` and `high`, a whole number of `unit`s apart. */
export function roundLevels(low: number, high: number, unit: number): number[] {
  for (let power = unit; ; power *= 10) {
    for (const step of [1, 2, 3, 4, 5].map((factor) => factor * power)) {
      const first = Math.floor(low / step);
      const count = Math.max(1, Math.ceil(high / step) - first);
      if (count <= 4)
        return Array.from({ length: count + 1 }, (_, index) => rounded((first + index) * step, 3));
    }
  }
}

export type RhythmSeries = 'night' | 'naps' | 'feedMarks' | 'diaperMarks';

/** Midnight is at the top. */
export function drawRhythm(
  canvas: Canvas,
  days: DayRhythm[],
  hourText: (hour: number) => string,
): Drawing<RhythmSeries> {
  const levels = [24, 18, 12, 6, 0].map((hour) => hour * 60);
  const plot = plotOf(canvas, { levels, text: (minutes) => hourText(minutes / 60) });
  const { x, y, column } = plot;
  const radius = Math.max(1.1, Math.min(column * 0.22, canvas.fontSize / 4));
  const sleeps = (night: boolean): string[] =>
    days.flatMap(({ asleep }, index) =>
      asleep
        .filter((part) => part.night === night)
        .map(({ from, to }) => box(x(index + 0.1), y(from), column * 0.8, y(to))),
    );
  const feeds = days.flatMap((day, index) =>
    day.feeds.map((time) => dot(x(index + 0.3), y(clockMinutes(time)), radius)),
  );
  const diapers = days.flatMap((day, index) =>
    day.diapers.map((time) => diamond(x(index + 0.7), y(clockMinutes(time)), radius * 1.15)),
  );
  return {
    ...plot,
    layers: [
      { series: 'night', path: sleeps(true).join('') },
      { series: 'naps', path: sleeps(false).join('') },
      { series: 'diaperMarks', path: diapers.join('') },
      { series: 'feedMarks', path: feeds.join('') },
    ],
  };
}

export interface Bars<Series> extends Pick<Axis, 'text'> {
  /** An amount for each date. */
  amounts: { series: Series; byDay: number[] }[];
  /** For amounts that do not add up. Otherwise they are stacked. */
  sideBySide?: boolean;
  unit: number;
}

export function drawBars<Series>(
  canvas: Canvas,
  { amounts, sideBySide, unit, text }: Bars<Series>,
): Drawing<Series> {
  const under = (place: number, day: number): number =>
    sideBySide ? 0 : amounts.slice(0, place).reduce((sum, { byDay }) => sum + (byDay[day] ?? 0), 0);
  const tops = amounts.flatMap(({ byDay }, place) => byDay.map((amount, day) => under(place, day) + amount));
  const plot = plotOf(canvas, { levels: roundLevels(0, Math.max(0, ...tops), unit), text });
  const share = 0.7 / (sideBySide ? amounts.length : 1);
  const layers = amounts.map(({ series, byDay }, place) => {
    const bars = byDay.map((amount, day) => {
      const [left, base] = [plot.x(day + 0.15 + (sideBySide ? place * share : 0)), under(place, day)];
      return amount > 0 ? box(left, plot.y(base + amount), plot.column * share, plot.y(base)) : '';
    });
    return { series, path: bars.join('') };
  });
  return { ...plot, layers };
}

export interface Line<Series> extends Pick<Axis, 'text'> {
  series: Series;
  /** Oldest first. */
  readings: { time: string; value: number }[];
  /** Instants that are marked along the foot of the chart. */
  marks: { series: Series; times: string[] };
  unit: number;
}

export function drawLine<Series>(
  canvas: Canvas,
  { series, readings, marks, unit, text }: Line<Series>,
): Drawing<Series> {
  const values = readings.map(({ value }) => value);
  // The lowest reading stays clear of the marks.
  const low = Math.max(0, Math.min(...values) - unit / 2);
  const plot = plotOf(canvas, { levels: roundLevels(low, Math.max(...values), unit), text });
  const radius = canvas.fontSize / 4;
  const xOf = (time: string): number => {
    const days = daysBetween(canvas.dates[0] ?? '', localDateOf(time)) + clockMinutes(time) / DAY_MINUTES;
    return Math.min(plot.x(days), canvas.width - radius * 1.5);
  };
  const points = readings.map(({ time, value }) => [xOf(time), plot.y(value)] as const);
  return {
    ...plot,
    layers: [
      { series, path: `M${points.map(([x, y]) => point(x, y)).join('L')}`, line: true },
      { series, path: points.map(([x, y]) => dot(x, y, radius)).join('') },
      {
        series: marks.series,
        path: marks.times.map((time) => diamond(xOf(time), plot.bottom, radius * 1.5)).join(''),
      },
    ],
  };
}
