import { HOUR_MS, localDateOf, padded, type CalendarDate } from '@/domain/calendar';
import { jaundiceAverage } from '@/domain/care/comparison';
import { periodOfDays, VOLUME_TOTALS } from '@/domain/care/totals';
import type { RecordOf, RecordPayload } from '@/domain/entities/record';
import { averageOf, figureOf, type FigureName, type TrendDay } from '@/domain/trends/days';
import { drawBars, drawLine, drawRhythm, type Canvas, type Drawing } from '@/domain/trends/drawing';
import { isBlank, rhythmOf, type DayRhythm } from '@/domain/trends/rhythm';
import { shownValue, symbolOf, type Units } from '@/domain/units';
import { describeRecord } from '@/lib/care/describe';
import { formatTime, TWELVE_HOUR_CLOCK } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { formatFigure, isLength, type Series } from './series';

export interface Chart {
  legend: { series: Series; name: string; average?: string }[];
  draw(canvas: Canvas): Drawing<Series>;
  /** What the chart shows of a day, in words. Empty where nothing was logged. */
  wordsOn(date: CalendarDate): string[];
}

function hourText(hour: number): string {
  if (!TWELVE_HOUR_CLOCK) return padded(hour);
  return t(`trends.hourOfDay.${hour % 24 < 12 ? 'am' : 'pm'}`, { hour: hour % 12 || 12 });
}

const named = (series: Series, value: string): string =>
  t('trends.named', { name: t(`trends.series.${series}`), value });

function rhythmWords({ date, asleep, feeds, diapers }: DayRhythm): string[] {
  const sleeps = (night: boolean): string[] =>
    asleep
      .filter((part) => part.night === night)
      .map(({ sleep }) =>
        t('trends.between', { from: formatTime(sleep.time), to: formatTime(sleep.endTime) }),
      );
  const kinds: [Series, string[]][] = [
    ['night', sleeps(true)],
    ['naps', sleeps(false)],
    ['feedMarks', feeds.map(formatTime)],
    ['diaperMarks', diapers.map(formatTime)],
  ];
  const words = kinds.flatMap(([series, times]) => (times.length > 0 ? named(series, times.join(', ')) : []));
  const { from, before } = periodOfDays(date);
  const hours = (Date.parse(before) - Date.parse(from)) / HOUR_MS;
  return hours === 24 || words.length === 0 ? words : [t('trends.dayLength', { hours }), ...words];
}

/** Like the other charts, it is null where it would be empty. */
export function rhythmChart(records: RecordPayload[], dates: CalendarDate[]): Chart | null {
  const days = rhythmOf(records, dates);
  if (days.every(isBlank)) return null;
  const shown = ['night', 'naps', 'feedMarks', 'diaperMarks'] as const;
  return {
    legend: shown.map((series) => ({ series, name: t(`trends.series.${series}`) })),
    draw: (canvas) => drawRhythm(canvas, days, hourText),
    wordsOn: (date) => days.filter((day) => day.date === date).flatMap(rhythmWords),
  };
}

type Barred = FigureName & Series;

const MILK_FIGURES: FigureName[] = ['breastSeconds', ...VOLUME_TOTALS];

function axisOf(name: Barred, units: Units): { unit: number; text(level: number): string } {
  const unit = isLength(name) ? 3600 : name === 'breastSeconds' ? 60 : 1;
  return { unit, text: (level) => (level === 0 ? '0' : formatFigure(name, level, units)) };
}

function averageText(days: TrendDay[], name: Barred, units: Units): string | undefined {
  const average = averageOf(days, name, units);
  if (average === null) return undefined;
  const amount = formatFigure(name, average, units);
  if (name === 'longest' || name === 'awake') return t('trends.onAverage', { amount });
  const daysWith = (figure: FigureName): number =>
    days.filter((day) => figureOf(day, figure) !== null).length;
  // One bottle in a week at the breast is not a bottle a day.
  const isOccasional = MILK_FIGURES.includes(name) && daysWith(name) < daysWith('feeds');
  return isOccasional
    ? t('trends.onSomeDays', { amount, count: daysWith(name) })
    : t('trends.aDay', { amount });
}

/** The last of `days` is today, which is unfinished and so in no average. */
export function barChart(days: TrendDay[], units: Units, ...names: [Barred, ...Barred[]]): Chart | null {
  const logged = names.filter((name) =>
    days.some((day) => (MILK_FIGURES.includes(name) ? figureOf(day, name) : figureOf(day, name) !== null)),
  );
  if (logged.length === 0) return null;
  return {
    legend: logged.map((series) => ({
      series,
      name: t(`trends.series.${series}`),
      average: averageText(days.slice(0, -1), series, units),
    })),
    draw: (canvas) =>
      drawBars(canvas, {
        amounts: logged.map((series) => ({ series, byDay: days.map((day) => figureOf(day, series) ?? 0) })),
        // One diaper can be both.
        sideBySide: names.includes('wetDiapers'),
        ...axisOf(names[0], units),
      }),
    wordsOn(date) {
      const day = days.find((one) => one.date === date);
      return logged.flatMap((name) => {
        const amount = day ? figureOf(day, name) : null;
        return amount === null ? [] : named(name, formatFigure(name, amount, units));
      });
    },
  };
}

/** `records` are those of the period, oldest first. */
export function readingsChart(
  records: RecordPayload[],
  units: Units,
  type: 'temp' | 'jaundice',
): Chart | null {
  const readings = records.filter((record): record is RecordOf<typeof type> => record.type === type);
  if (readings.length === 0) return null;
  const isDose = (record: RecordPayload): boolean => type === 'temp' && record.type === 'medicine';
  const doses = records.filter(isDose).map(({ time }) => time);
  const unit = symbolOf(type === 'temp' ? units.temperature : units.bilirubin);
  const shown: Series[] = doses.length > 0 ? [type, 'doses'] : [type];
  return {
    legend: shown.map((series) => ({ series, name: t(`trends.series.${series}`, { unit }) })),
    draw: (canvas) =>
      drawLine<Series>(canvas, {
        series: type,
        readings: readings.map((record) => ({
          time: record.time,
          value:
            record.type === 'temp'
              ? shownValue(record.celsius, units.temperature)
              : jaundiceAverage(record, units),
        })),
        marks: { series: 'doses', times: doses },
        unit: 1,
        text: String,
      }),
    wordsOn: (date) =>
      records
        .filter((record) => (record.type === type || isDose(record)) && localDateOf(record.time) === date)
        .map((record) => `${formatTime(record.time)} · ${describeRecord(record, units)}`),
  };
}
