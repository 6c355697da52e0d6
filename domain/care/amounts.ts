import type { Range } from '../entities/fields';
import { termsOf } from '../input/number';
import { offer, plainText, refuse, type Parsed, type Problem } from '../input/parsed';
import { parseDuration, parseQuantity, type Quantity } from '../input/quantity';
import {
  fromStored,
  measureText,
  OUNCE_NAMES,
  OUNCES_PER_POUND,
  poundsAndOunces,
  rounded,
  SCALES,
  symbolOf,
  toStored,
  typedValueIn,
  UNIT_CHOICES,
  type Unit,
} from '../units';
import type { MeasureField } from './fields';

/** A number as typed. Only pounds have a second box, for the ounces. */
export interface TypedAmount {
  text: string;
  ounces?: string;
}

const within = (value: number, { min, max }: Range): boolean => value >= min && value <= max;

export function typedAmount(stored: number, unit: Unit): TypedAmount {
  const value = typedValueIn(stored, unit);
  if (unit !== 'lb') return { text: String(value) };
  const { pounds, ounces } = poundsAndOunces(value);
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

/** Whether text in the box for pounds is a whole weight, such as `7 lb 8 oz` or `3562 g`, which leaves nothing for the ounces. */
export function isWholeWeight(text: string): boolean {
  const [first, second] = termsOf(text);
  const isOtherUnit = parseQuantity(text, 'weight', 'lb').value?.unit === 'kg';
  return isOtherUnit || second !== undefined || OUNCE_NAMES.some((name) => name === first?.unit);
}

function parseBoxes(
  { text, ounces = '' }: TypedAmount,
  { measure }: MeasureField,
  unit: Unit,
): Parsed<Quantity> {
  const first = parseQuantity(text, measure, unit);
  if (first.problem || unit !== 'lb' || plainText(ounces) === '') return first;
  const extra = parseQuantity(`0 lb ${ounces}`, measure, unit);
  if (extra.problem) return refuse('care.problems.ounces');
  if (extra.value.value === 0) return first;
  if (isWholeWeight(text) || !Number.isInteger(first.value.value)) return refuse('care.problems.poundsTwice');
  return { value: { value: first.value.value + extra.value.value, unit } };
}

/** Gives the stored, metric value. `unit` is the field's own, which the text may overrule. */
export function parseAmount(typed: TypedAmount, field: MeasureField, unit: Unit): Parsed<number> {
  const { value: quantity, problem } = parseBoxes(typed, field, unit);
  if (problem) return { problem };
  const { value } = quantity;
  if (quantity.unit === 'ml' && !Number.isInteger(field.tenths ? rounded(value * 10, 6) : value))
    return refuse(field.tenths ? 'care.problems.tenthsOfMl' : 'care.problems.wholeMl');

  const stored = toStored(value, quantity.unit);
  if (value >= 0 && within(stored, field.range)) return { value: stored };
  const outOfRange = rangeProblem(field.range, unit);
  const meaning = quantity.unit === unit && likelyMeaning(value, field, unit);
  if (!meaning) return { problem: outOfRange };
  const [looksLike, meant] = [meaning[0], measureText(meaning[1], unit)];
  return offer([meant], 'care.problems.otherUnit', { ...outOfRange.values, looksLike, offer: meant });
}

export function typedMinutes(seconds: number): TypedAmount {
  return { text: String(rounded(seconds / 60, 1)) };
}

export function parseMinutes({ text }: TypedAmount, { range }: { range: Range }): Parsed<number> {
  const seconds = parseDuration(text);
  return seconds.problem || within(seconds.value, range)
    ? seconds
    : refuse('care.problems.minutes', { min: range.min / 60, max: range.max / 60 });
}
