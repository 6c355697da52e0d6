import { PREGNANCY_DAYS } from '../age';
import { addDays, addMonths, type CalendarDate } from '../calendar';
import { plainText, refuse, type Parsed } from '../input/parsed';

const AMOUNT = /(\d{1,4}(?:[.,]5)?)\s*(years?|yrs?|y|months?|mths?|mos?|m|weeks?|wks?|w|days?|d)(?![a-z])/g;
const FILLER = /\b(at|about|around|aged?|and|old)\b|[\s,~]/g;
const DAY_NUMBER = /^(?:on )?day ?([1-9]\d{0,3})$/;
const PREGNANCY_WEEK = /^pregnancy(?: week)? ?(\d|[1-3]\d|40)$/;
const HALF_MONTH_DAYS = 15;
const OLDEST_MONTHS = 100 * 12;

/** The day of an age such as "at 4 months", "1y 2m 5d", "6 weeks", "day 100" or "pregnancy week 20". */
export function parseAge(typed: string, birthDate: CalendarDate): Parsed<CalendarDate> {
  const text = plainText(typed).toLowerCase().replace(/\s+/g, ' ');
  if (text === '') return refuse('required');
  const dayNumber = DAY_NUMBER.exec(text)?.[1];
  if (dayNumber) return { value: addDays(birthDate, Number(dayNumber) - 1) };
  const week = PREGNANCY_WEEK.exec(text)?.[1];
  if (week) return { value: addDays(birthDate, Number(week) * 7 - PREGNANCY_DAYS) };

  const amounts: Record<string, number> = {};
  const rest = text.replace(AMOUNT, (whole, amount: string, unit: string) => {
    if (unit.charAt(0) in amounts) return whole;
    amounts[unit.charAt(0)] = Number(amount.replace(',', '.'));
    return ' ';
  });
  const { y = 0, m = 0, w = 0, d = 0 } = amounts;
  const months = y * 12 + m;
  const isAge = Object.keys(amounts).length > 0 && rest.replace(FILLER, '') === '';
  if (!isAge || months > OLDEST_MONTHS) return refuse('milestones.problems.age');
  const days = (Number.isInteger(months) ? 0 : HALF_MONTH_DAYS) + Math.floor(w * 7 + d);
  return { value: addDays(addMonths(birthDate, Math.floor(months)), days) };
}
