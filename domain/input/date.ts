import { dateOf, daysInMonth, type CalendarDate } from '../calendar';
import { plainText, refuse, type Parsed } from './parsed';

export const EARLIEST_YEAR = 1900;

const SEPARATED = /^(\d{4})\s*[-/.年\s]\s*(\d{1,2})\s*[-/.月\s]\s*(\d{1,2})\s*[.日]?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;

/** Only year-first dates are read, because 03/06/2024 is March to some parents and June to others. */
export function parseDate(typed: string): Parsed<CalendarDate> {
  const text = plainText(typed);
  if (text === '') return refuse('required');
  const match = SEPARATED.exec(text) ?? COMPACT.exec(text);
  if (!match) return refuse('dateOrder');
  const [year, month, day] = [Number(match[1]), Number(match[2]), Number(match[3])];
  if (year < EARLIEST_YEAR) return refuse('dateOrder');
  if (month < 1 || month > 12) return refuse('dateMonth');
  const days = daysInMonth(year, month);
  if (day < 1 || day > days) return refuse('dateDay', { month: dateOf({ year, month, day: 1 }), days });
  return { value: dateOf({ year, month, day }) };
}

export function parsePastDate(
  typed: string,
  today: CalendarDate,
  futureCode = 'dateFuture',
): Parsed<CalendarDate> {
  const date = parseDate(typed);
  return date.value && date.value > today ? refuse(futureCode) : date;
}
