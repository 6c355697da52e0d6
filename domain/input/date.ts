import { dateOf, daysInMonth, type CalendarDate } from '../calendar';
import { offer, plainText, refuse, type Parsed } from './parsed';

export const EARLIEST_YEAR = 1900;
/** A year of two digits falls in the century that ends here. */
const LATEST_SHORT_YEAR = 2068;

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const TIME_OF_DAY = /(?:t|,?\s+(?:at\s+)?)\d{1,2}:\d\d[\d:.\s]*(?:[ap]\.?m\.?|z|[+-][\d:]+)?$/;
const ORDINAL = /(\d)(?:st|nd|rd|th)\b(?: of\b)?/;
const SEPARATORS = /[-/.,\s年月日년월일]+/;

type Spelled = [year: string, month: string, day: string];

/** The parts in each order that people write: year first, day first and month first. */
function ordersOf(text: string): Spelled[] {
  if (/^\d{8}$/.test(text)) {
    const [a, b, c, d] = text.match(/../g) as [string, string, string, string];
    return [
      [a + b, c, d],
      [c + d, b, a],
      [c + d, a, b],
    ];
  }
  const [a, b, c, ...more] = text
    .replace(/[a-z]+/, ' $& ')
    .split(SEPARATORS)
    .filter(Boolean);
  if (!a || !b || !c || more.length > 0) return [];
  return [
    [a, b, c],
    [c, b, a],
    [c, a, b],
  ];
}

function yearOf(text: string): number {
  if (/^\d\d$/.test(text)) return LATEST_SHORT_YEAR - ((LATEST_SHORT_YEAR - Number(text)) % 100);
  return /^\d{4}$/.test(text) ? Number(text) : NaN;
}

function monthOf(text: string): number {
  if (/^\d\d?$/.test(text)) return Number(text);
  return (text.length >= 3 && MONTHS.findIndex((name) => name.startsWith(text)) + 1) || NaN;
}

const isDayOfSomeMonth = ([, , day]: Spelled): boolean => Number(day) >= 1 && Number(day) <= 31;

function readInOrder([yearText, monthText, dayText]: Spelled): Parsed<CalendarDate> {
  const [year, month, day] = [yearOf(yearText), monthOf(monthText), Number(dayText)];
  if (!(year >= EARLIEST_YEAR) || Number.isNaN(month) || !/^\d\d?$/.test(dayText)) return refuse('dateOrder');
  if (month < 1 || month > 12) return refuse('dateMonth');
  const days = daysInMonth(year, month);
  if (day < 1 || day > days) return refuse('dateDay', { month: dateOf({ year, month, day: 1 }), days });
  return { value: dateOf({ year, month, day }) };
}

const withoutExtras = (text: string): string =>
  text.replace(WEEKDAY, '').replace(TIME_OF_DAY, '').replace(ORDINAL, '$1');

export const DATE_ORDERS = ['yearFirst', 'dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
export type DateReadings = Partial<Record<DateOrder, CalendarDate>>;

/** The day that a text names in each order in which it names one. */
export function dateReadings(typed: string): DateReadings {
  const readings = ordersOf(withoutExtras(plainText(typed).toLowerCase())).map(readInOrder);
  return Object.fromEntries(readings.flatMap(({ value }, at) => (value ? [[DATE_ORDERS[at], value]] : [])));
}

/** Reads any spelling that can be only one day. 03/06/2024 is March to some and June to others, so both are offered. */
export function parseDate(typed: string): Parsed<CalendarDate> {
  const text = plainText(typed).toLowerCase();
  if (text === '') return refuse('required');
  const orders = ordersOf(withoutExtras(text));
  const readings = orders.map(readInOrder);
  // 31/04/25 is a slip in the day, and not 25 April 2031.
  const slip = readings.find(
    ({ problem }, at) => problem?.code === 'dateDay' && isDayOfSomeMonth(orders[at]!),
  );
  if (slip) return slip;
  const days = [...new Set(readings.flatMap(({ value }) => value ?? []))].sort();
  if (days.length > 1) return offer(days, 'dateAmbiguous');
  if (days[0]) return { value: days[0] };
  // The order that came closest names the cause best.
  const refusedAs = (code: string) => readings.find(({ problem }) => problem?.code === code);
  return refusedAs('dateDay') ?? refusedAs('dateMonth') ?? refuse('dateOrder');
}

export function parsePastDate(
  typed: string,
  today: CalendarDate,
  futureCode = 'dateFuture',
): Parsed<CalendarDate> {
  const date = parseDate(typed);
  return date.value && date.value > today ? refuse(futureCode) : date;
}
