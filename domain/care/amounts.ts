import type { Range } from '../entities/fields';
import { parseNumber } from '../input/number';
import { plainText, refuse, type Parsed, type Problem } from '../input/parsed';
import {
  fromStored,
  measureText,
  METRIC,
  OUNCE_NAMES,
  OUNCES_PER_POUND,
  poundsAndOunces,
  rounded,
  SCALES,
  shownValue,
  symbolOf,
  toStored,
  UNIT_CHOICES,
  type Unit,
} from '../units';
import type { MeasureField, MinutesField } from './fields';

/** A number as typed. Only pounds have a second box, for the ounces. */
export interface TypedAmount {
  text: string;
  ounces?: string;
}

const POUNDS_AND_OUNCES = /^(\d+)\s*(?:lbs?|pounds?)[\s,]*(\d.*)$/i;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}(?!\d)/;

const within = (value: number, { min, max }: Range): boolean => value >= min && value <= max;

export function typedAmount(stored: number, { measure }: MeasureField, unit: Unit): TypedAmount {
  if (unit !== 'lb') return { text: String(unit === METRIC[measure] ? stored : shownValue(stored, unit)) };
  const { pounds, ounces } = poundsAndOunces(stored);
  return { text: String(pounds), ounces: String(ounces) };
}

/** The limits in `unit`, rounded inwards so that both can be typed as the message gives them. */
function rangeProblem({ min, max }: Range, unit: Unit): Problem {
  const steps = unit === 'lb' ? OUNCES_PER_POUND * 10 : 10 ** SCALES[unit].decimals;
  const limit = (stored: number, round: (value: number) => number): string =>
    measureText(toStored(round(rounded(fromStored(stored, unit) * steps, 6)) / steps, unit), unit);
  return { code: 'care.problems.range', values: { min: limit(min, Math.ceil), max: limit(max, Math.floor) } };
}

/** The stored value that an out-of-range number most likely stands for: one in grams, or in the other unit. */
function likelyMeaning(
  value: number,
  { measure, range }: MeasureField,
  unit: Unit,
): [string, number] | undefined {
  const misread = toStored(value, unit);
  // A near miss is more likely a slip of the thumb than another unit.
  if (value <= 0 || within(misread, { min: range.min * 0.8, max: range.max * 1.2 })) return undefined;
  const other = UNIT_CHOICES[measure].find((choice) => choice !== unit) ?? unit;
  const [name, stored] =
    measure === 'weight' ? ['grams', rounded(value / 1000, 3)] : [symbolOf(other), toStored(value, other)];
  return within(stored, range) ? [name, stored] : undefined;
}

function parsePounds({ text, ounces = '' }: TypedAmount): Parsed<number> {
  const inOneBox = POUNDS_AND_OUNCES.exec(plainText(text));
  const [poundsText, ouncesText] = inOneBox ? [inOneBox[1]!, inOneBox[2]!] : [text, plainText(ounces)];
  const pounds = parseNumber(poundsText, SCALES.lb.names);
  if (pounds.problem || ouncesText === '') return pounds;
  const extra = parseNumber(ouncesText, OUNCE_NAMES);
  if (extra.problem || extra.value < 0 || extra.value >= OUNCES_PER_POUND)
    return refuse('care.problems.ounces');
  if (extra.value > 0 && !Number.isInteger(pounds.value)) return refuse('care.problems.poundsTwice');
  return { value: pounds.value + extra.value / OUNCES_PER_POUND };
}

/** Gives the stored, metric value. A problem's `offered` value is the stored one that was likely meant. */
export function parseAmount(typed: TypedAmount, field: MeasureField, unit: Unit): Parsed<number> {
  const { value, problem } = unit === 'lb' ? parsePounds(typed) : parseNumber(typed.text, SCALES[unit].names);
  if (problem) return { problem };
  const wholeOnly = unit === 'ml';
  if (wholeOnly && GROUPED_THOUSANDS.test(plainText(typed.text))) return refuse('care.problems.separator');

  const stored = toStored(value, unit);
  if (value >= 0 && within(stored, field.range)) {
    return wholeOnly && !Number.isInteger(value) ? refuse('care.problems.wholeMl') : { value: stored };
  }
  const outOfRange = rangeProblem(field.range, unit);
  const meaning = likelyMeaning(value, field, unit);
  if (!meaning) return { problem: outOfRange };
  const [looksLike, offered] = meaning;
  const offer = measureText(offered, unit);
  return refuse('care.problems.otherUnit', { ...outOfRange.values, looksLike, offer, offered });
}

export function typedMinutes(seconds: number): TypedAmount {
  return { text: String(rounded(seconds / 60, 1)) };
}

export function parseMinutes({ text }: TypedAmount, { range }: MinutesField): Parsed<number> {
  const { value, problem } = parseNumber(text, ['min', 'mins', 'minute', 'minutes', 'm']);
  if (problem) return { problem };
  return within(value * 60, range)
    ? { value: Math.round(value * 60) }
    : refuse('care.problems.minutes', { min: range.min / 60, max: range.max / 60 });
}
