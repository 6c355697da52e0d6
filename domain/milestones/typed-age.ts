import { PREGNANCY_DAYS } from '../age';
import { addDays, addMonths, type CalendarDate } from '../calendar';
import { termsOf, withDigits } from '../input/number';
import { plainText, refuse, type Parsed } from '../input/parsed';

const UNIT = /^(?:years?|yrs?|y|months?|mths?|mos?|m|weeks?|wks?|w|days?|d)$/;
const FILLER = /\b(?:at|on|about|around|aged?|old)\b|~/g;
const DAY_NUMBER = /^day ?([1-9](?:\d{0,3}|[,. ']\d{3}))$/;
const PREGNANCY_WEEK = /^pregnancy(?: week)? ?(\d|[1-3]\d|40)$/;
const HALF_MONTH_DAYS = 15;
const OLDEST_MONTHS = 100 * 12;

/** The day of an age such as "at 4 months", "1y 2m 5d", "six weeks", "1½ years", "day 100" or "pregnancy week 20". */
export function parseAge(typed: string, birthDate: CalendarDate): Parsed<CalendarDate> {
  const plain = plainText(typed).toLowerCase();
  if (plain === '') return refuse('required');
  const text = withDigits(plain.replace(FILLER, ' ').replace(/\s+/g, ' ').trim());
  const dayNumber = DAY_NUMBER.exec(text)?.[1];
  if (dayNumber) return { value: addDays(birthDate, Number(dayNumber.replace(/\D/, '')) - 1) };
  const week = PREGNANCY_WEEK.exec(text)?.[1];
  if (week) return { value: addDays(birthDate, Number(week) * 7 - PREGNANCY_DAYS) };

  const terms = termsOf(text);
  const amounts = Object.fromEntries(
    terms.map(({ unit, value, count }) => [unit.charAt(0), unit.startsWith('d') ? count : value]),
  );
  const { y = 0, m = 0, w = 0, d = 0 } = amounts;
  const months = y * 12 + m;
  const isAge =
    terms.length > 0 &&
    terms.length === Object.keys(amounts).length &&
    terms.every(({ unit, count }) => UNIT.test(unit) && count >= 0 && count < 10_000) &&
    [months, w, d].every((amount) => Number.isInteger(amount * 2));
  if (!isAge || months > OLDEST_MONTHS) return refuse('milestones.problems.age');
  const days = (Number.isInteger(months) ? 0 : HALF_MONTH_DAYS) + Math.floor(w * 7 + d);
  return { value: addDays(addMonths(birthDate, Math.floor(months)), days) };
}
