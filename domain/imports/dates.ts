import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, type CalendarDate } from '../calendar';
import { DATE_ORDERS, dateReadings, type DateOrder, type DateReadings } from '../input/date';
import { plainText } from '../input/parsed';
import { parseTime } from '../input/time';
import { leaveOut, LONGEST_VALUE, remembering } from './values';
import type { WallTime } from './zones';

/** A spreadsheet's count of days, with the time of day as its fraction. */
const SERIAL = /^([3-6]\d{4})([.,]\d+)?$/;
const SERIAL_ZERO = '1899-12-30';
const CLOCK_START = /(?:T|,? +(?:at )?)(?=(?:[上下]午|午[前後]|오[전후])? ?\d\d?(?::\d\d|\.\d\d$))/;
/** Chinese, Japanese and Korean put the half of the day first. */
const LEADING_HALF = /^(?:(上午|午前|오전)|下午|午後|오후) ?(.*)/;
const OFFSET = / ?(?:Z|UTC|([+-])(\d\d):?(\d\d))$/;
/** No tracker is older, so 04/02/25 is not in 2004. */
const EARLIEST_LOG = '2008';

function splitCell(cell: string): [date: string, clock: string] {
  if (cell.length > LONGEST_VALUE) return ['', ''];
  const text = /[^ -~]/.test(cell) ? plainText(cell) : cell;
  const gap = CLOCK_START.exec(text);
  if (gap) return [text.slice(0, gap.index), text.slice(gap.index + gap[0].length)];
  const [, days, fraction = '.0'] = SERIAL.exec(text) ?? [];
  return days ? [addDays(SERIAL_ZERO, Number(days)), fraction.replace(',', '.')] : [text, ''];
}

export const datePartOf = (cell: string): string => splitCell(cell)[0];

interface Clock {
  sinceMidnight: number;
  /** From UTC, where the cell gives it. */
  offset?: number;
}

const clockOf = remembering((text: string): Clock | null => {
  if (text.startsWith('.')) return { sinceMidnight: Math.round((Number(text) * DAY_MS) / 1000) * 1000 };
  const [zone, sign, hours = 0, minutes = 0] = OFFSET.exec(text) ?? [];
  const bare = text
    .replace(OFFSET, '')
    .replace(/(:\d\d:\d\d)\.\d+/, '$1')
    .replace(LEADING_HALF, (_, morning, digits) => `${digits} ${morning ? 'am' : 'pm'}`);
  const { value: time } = parseTime(bare);
  if (!time) return null;
  const [, seconds = 0] = /:\d\d:(\d\d)/.exec(bare) ?? [];
  return {
    sinceMidnight: time.hour * HOUR_MS + time.minute * MINUTE_MS + Number(seconds) * 1000,
    offset: zone
      ? (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS)
      : undefined,
  };
});

/** An app's dates that are spelled alike were written by one program, and so in one order. */
const spellingOf = (app: string, date: string): string =>
  app + date.replace(/[a-z]+/gi, 'M').replace(/\d+/g, (digits) => (digits.length > 2 ? 'Y' : 'N'));

/** A date from the files that reads in several ways, none of which the other dates rule out. */
export interface OrderQuestion {
  text: string;
  readings: DateReadings;
}

const countDays = ({ readings }: OrderQuestion): number => new Set(Object.values(readings)).size;

export interface DateOrders {
  /** By spelling. */
  settled: Map<string, DateOrder>;
  question?: OrderQuestion;
}

/** Works out from all the dates of some files whether the day, the month or the year comes first. */
export function settleOrders(
  dates: Iterable<{ app: string; text: string }>,
  today: CalendarDate,
): DateOrders {
  const tomorrow = addDays(today, 1);
  const isPossible = (day = ''): boolean => day >= EARLIEST_LOG && day <= tomorrow;
  const groups = new Map<string, OrderQuestion[]>();
  for (const { app, text } of dates) {
    const [readings, spelling] = [dateReadings(text), spellingOf(app, text)];
    if (!Object.values(readings).some(isPossible)) continue;
    if (!groups.has(spelling)) groups.set(spelling, []);
    groups.get(spelling)?.push({ text, readings });
  }

  const found: DateOrders = { settled: new Map() };
  for (const [spelling, group] of groups) {
    const fitting = DATE_ORDERS.filter((order) => group.every(({ readings }) => isPossible(readings[order])));
    // Dates that contradict each other settle nothing.
    const orders = fitting.length > 0 ? fitting : DATE_ORDERS;
    // The date that tells the most orders apart.
    const [question] = group
      .map(({ text, readings }) => ({
        text,
        readings: Object.fromEntries(
          orders.flatMap((order) => (isPossible(readings[order]) ? [[order, readings[order]]] : [])),
        ),
      }))
      .sort((a, b) => countDays(b) - countDays(a));
    if (question && countDays(question) > 1) found.question ??= question;
    else if (fitting[0]) found.settled.set(spelling, fitting[0]);
  }
  return found;
}

export interface Moment {
  date: CalendarDate;
  wall: WallTime;
  offset?: number;
}

/** Reads a cell's date and time. Only with `dayAlone` may it lack the time. */
export type MomentReader = (cell: string, dayAlone?: boolean) => Moment;

export function momentReader(
  { settled }: DateOrders,
  app: string,
  answer: DateOrder | undefined,
): MomentReader {
  const dayOf = remembering((text: string) => {
    const readings = dateReadings(text);
    const order = settled.get(spellingOf(app, text)) ?? answer;
    const [only, other] = new Set(Object.values(readings));
    const date = other ? order && readings[order] : only;
    return date ? { date, midnight: Date.parse(date) } : null;
  });
  return (cell, dayAlone) => {
    if (cell === '') leaveOut('noDate');
    const [dateText, clockText] = splitCell(cell);
    const { date, midnight } = dayOf(dateText) ?? leaveOut('date', cell);
    if (clockText === '') return dayAlone ? { date, wall: midnight } : leaveOut('noTime', cell);
    const { sinceMidnight, offset } = clockOf(clockText) ?? leaveOut('date', cell);
    return { date, wall: midnight + sinceMidnight, offset };
  };
}
