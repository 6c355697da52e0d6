import { fromStored, rounded, type Unit } from '../units';
import { BANDS, valueAt, type GrowthTable } from './lms';
import type { Measurement } from './measurements';
import { DAYS_PER_MONTH, lastDayOf, type ChartSpan } from './spans';

const SAMPLES = 60;
/** The last day of lying length and the first of standing height, which is 0.7 cm less. */
const STEP_DAYS = [730, 731];
const MOST_VALUE_STEPS = 8;
const VALUE_STEPS = [0.5, 1, 2, 5, 10, 20];

export interface ChartInput {
  table: GrowthTable;
  /** Oldest first. */
  measurements: Measurement[];
  span: ChartSpan;
  unit: Unit;
}

export interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `y` is the text's baseline. */
export interface ChartLabel extends Point {
  kind: 'month' | 'value' | 'percentile';
  number: number;
  anchor: 'start' | 'middle' | 'end';
}

/** SVG paths and places, for the screen and the PDF alike. */
export interface Chart {
  /** P3 to P97. */
  wideBand: string;
  /** P15 to P85. */
  narrowBand: string;
  /** The four curves that edge the bands. */
  edges: string;
  median: string;
  grid: string;
  trace: string;
  dots: string;
  labels: ChartLabel[];
}

const lineThrough = (points: Point[]): string =>
  points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

const areaBetween = (lower: Point[], upper: Point[]): string =>
  `${lineThrough([...lower, ...[...upper].reverse()])}Z`;

function dotAt(centre: Point, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `${lineThrough([centre])}m${-radius} 0${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
}

function multiples(step: number, first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

/** Closer together near birth, where the curves bend most. */
function sampleDays(lastDay: number): number[] {
  const days = multiples(1 / SAMPLES, 0, SAMPLES).map((part) => Math.round(lastDay * part ** 2));
  return [...new Set([...days, ...STEP_DAYS.filter((day) => day <= lastDay)])].sort((a, b) => a - b);
}

function valueTicks(values: number[]): number[] {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const step = VALUE_STEPS.find((size) => (high - low) / size <= MOST_VALUE_STEPS) ?? high;
  return multiples(step, Math.floor(low / step), Math.ceil(high / step));
}

/** Beside the curves' ends, moved apart from the median's where they would overlap. */
function percentileLabels(ends: Point[], fontSize: number): ChartLabel[] {
  const middle = (BANDS.length - 1) / 2;
  const yOf = (index: number): number => {
    const y = ends[index]?.y ?? 0;
    if (index < middle) return Math.max(y, yOf(index + 1) + fontSize);
    return index > middle ? Math.min(y, yOf(index - 1) - fontSize) : y;
  };
  return BANDS.map(({ percentile }, index) => ({
    kind: 'percentile',
    number: percentile,
    anchor: 'start',
    x: (ends[index]?.x ?? 0) + fontSize / 2,
    y: yOf(index) + fontSize / 3,
  }));
}

export function layOutChart(
  { table, measurements, span, unit }: ChartInput,
  { width, height, fontSize }: ChartSize,
): Chart {
  const lastDay = lastDayOf(span);
  const shown = measurements.filter(({ ageDays }) => ageDays >= 0 && ageDays <= lastDay);
  const days = sampleDays(lastDay);
  const references = BANDS.map(({ z }) =>
    days.flatMap((ageDays) => (table[ageDays] ? [{ ageDays, value: valueAt(z, table[ageDays]) }] : [])),
  );
  const ticks = valueTicks([...references.flat(), ...shown].map(({ value }) => fromStored(value, unit)));
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];

  const [left, right] = [2.4 * fontSize, width - 2.6 * fontSize];
  const [top, bottom] = [1.5 * fontSize, height - 1.8 * fontSize];
  const xOf = (day: number): number => left + (day / lastDay) * (right - left);
  const yOf = (value: number): number => bottom - ((value - low) / (high - low)) * (bottom - top);
  const place = ({ ageDays, value }: Pick<Measurement, 'ageDays' | 'value'>): Point => ({
    x: xOf(ageDays),
    y: yOf(fromStored(value, unit)),
  });

  const curves = references.map((curve) => curve.map(place));
  const [p3 = [], p15 = [], p50 = [], p85 = [], p97 = []] = curves;
  const points = shown.map(place);
  const months = multiples(span.monthsPerTick, 0, span.months / span.monthsPerTick).map((month) => ({
    month,
    x: xOf(Math.round(month * DAYS_PER_MONTH)),
  }));

  return {
    wideBand: areaBetween(p3, p97),
    narrowBand: areaBetween(p15, p85),
    edges: [p3, p15, p85, p97].map(lineThrough).join(''),
    median: lineThrough(p50),
    grid: [
      ...ticks.map((tick) => `${lineThrough([{ x: left, y: yOf(tick) }])}H${rounded(right, 1)}`),
      ...months.map(({ x }) => `${lineThrough([{ x, y: top }])}V${rounded(bottom, 1)}`),
    ].join(''),
    trace: lineThrough(points),
    // Smaller when there are many, or they would merge into one thick line.
    dots: points.map((point) => dotAt(point, points.length > 30 ? 2 : 4)).join(''),
    labels: [
      ...months.map(({ month, x }): ChartLabel => ({
        kind: 'month',
        number: month,
        anchor: 'middle',
        x,
        y: height - fontSize / 3,
      })),
      ...ticks.map((tick): ChartLabel => ({
        kind: 'value',
        number: tick,
        anchor: 'end',
        x: left - fontSize / 2,
        y: yOf(tick) + fontSize / 3,
      })),
      ...percentileLabels(
        curves.flatMap((curve) => curve.slice(-1)),
        fontSize,
      ),
    ],
  };
}
