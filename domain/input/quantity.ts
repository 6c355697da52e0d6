import {
  OUNCE_NAMES,
  OUNCES_PER_POUND,
  rounded,
  SCALES,
  symbolOf,
  UNIT_CHOICES,
  type Measure,
  type Unit,
} from '../units';
import { termsOf, withDigits, type Term } from './number';
import { plainText, refuse, type Parsed } from './parsed';

interface Step {
  /** The symbol, then other spellings. */
  names: readonly string[];
  size: number;
  /** Nobody types thousandths of it, so `3,562` is thousands. */
  counted?: boolean;
  /** It may go unnamed after the step above, as in `7 lb 8`. */
  follows?: boolean;
}

/** Steps that add up, the largest first. A number alone is of the step whose size is 1. */
type Ladder = Step[];

const own = (unit: Unit): Step => ({ names: SCALES[unit].names, size: 1 });

const LADDERS: Partial<Record<Unit, Ladder>> = {
  kg: [own('kg'), { names: ['g', 'gr', 'gram', 'grams'], size: 0.001, counted: true }],
  lb: [own('lb'), { names: OUNCE_NAMES, size: 1 / OUNCES_PER_POUND, follows: true }],
  cm: [{ names: ['m'], size: 100 }, own('cm'), { names: ['mm'], size: 0.1, counted: true }],
  in: [
    { names: ['ft', 'foot', 'feet', "'", '’', '′'], size: 12 },
    { ...own('in'), follows: true },
  ],
  ml: [{ ...own('ml'), counted: true }],
};

const MINUTES: Ladder = [
  { names: ['h', 'hr', 'hrs', 'hour', 'hours'], size: 60 },
  { names: ['min', 'mins', 'minute', 'minutes', 'm'], size: 1, follows: true },
  { names: ['s', 'sec', 'secs', 'second', 'seconds'], size: 1 / 60, follows: true },
];

const STOPWATCH = /^(?:(\d+):(?=\d\d:))?(\d+):(\d\d)(?: ?min)?$/;

const spelling = (name: string): string => plainText(name).toLowerCase().replace(/ /g, '');

function stepOf({ unit }: Term, ladder: Ladder, above?: Step): Step | undefined {
  if (unit !== '') return ladder.find(({ names }) => names.some((name) => spelling(name) === spelling(unit)));
  if (!above) return ladder.find(({ size }) => size === 1);
  const next = ladder[ladder.indexOf(above) + 1];
  return next?.follows ? next : undefined;
}

/** Nothing, where the terms are not steps down this ladder. */
function sumOn(ladder: Ladder, terms: Term[]): Parsed<number> | undefined {
  let sum = 0;
  let above: Step | undefined;
  for (const [index, term] of terms.entries()) {
    const step = stepOf(term, ladder, above);
    const isUnnamedStart = term.unit === '' && index < terms.length - 1;
    // 1 h 1/2 is not an hour and half a minute.
    const isLooseFraction = term.unit === '' && sum > 0 && term.value > 0 && term.value < 1;
    if (!step || isUnnamedStart || isLooseFraction || (above && step.size >= above.size)) return undefined;
    const amount = step.counted ? term.count : term.value;
    if (above) {
      const most = Math.round(above.size / step.size);
      if (amount >= most || !Number.isInteger(terms[index - 1]!.value))
        return refuse('parts', { larger: above.names[0]!, smaller: step.names[0]!, most });
    }
    sum += amount * step.size;
    above = step;
  }
  return above && { value: rounded(sum, 6) };
}

export interface Quantity {
  value: number;
  unit: Unit;
}

/** Reads `3,45`, `3562 g`, `7 lb 8 oz` and `4½`. A number alone is in `usual`; a unit that is typed is never ignored. */
export function parseQuantity(typed: string, measure: Measure, usual: Unit): Parsed<Quantity> {
  if (plainText(typed) === '') return refuse('required');
  const terms = termsOf(typed);
  for (const unit of new Set([usual, ...UNIT_CHOICES[measure]])) {
    const sum = sumOn(LADDERS[unit] ?? [own(unit)], terms);
    if (sum) return sum.problem ? sum : { value: { value: sum.value, unit } };
  }
  return terms.length === 1 ? refuse('unit', { unit: symbolOf(usual) }) : refuse('number');
}

/** In seconds. Reads `7.5`, `7:30`, `1:05:00` and `1 h 5 min`; a number alone is minutes. */
export function parseDuration(typed: string): Parsed<number> {
  const text = withDigits(plainText(typed).toLowerCase());
  if (text === '') return refuse('required');
  const [stopwatch, hours, minutes, seconds] = STOPWATCH.exec(text) ?? [];
  const spelled = stopwatch ? `${hours ? `${hours} h ` : ''}${minutes} min ${seconds} s` : text;
  const sum = sumOn(MINUTES, termsOf(spelled)) ?? refuse('duration');
  return sum.problem ? sum : { value: Math.round(sum.value * 60) };
}
