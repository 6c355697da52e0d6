import { termsOf } from '../input/number';
import { plainText, type Problem } from '../input/parsed';
import { parseDuration, parseQuantity } from '../input/quantity';
import { METRIC, toStored, type Measure } from '../units';

export function problemOf(reason: string, values?: Problem['values']): Problem {
  return { code: `imports.problems.${reason}`, values };
}

/** Ends the reading of one row. It is no `Error`, whose stack would cost more than the row. */
export class Unreadable {
  constructor(readonly problem: Problem) {}
}

/** No number, length or date is longer, so nothing longer is searched for one. */
export const LONGEST_VALUE = 60;

export function leaveOut(reason: string, text = ''): never {
  throw new Unreadable(problemOf(reason, { text: text.slice(0, LONGEST_VALUE) }));
}

const MOST_REMEMBERED = 20_000;

/** A log repeats a few thousand values all through, so each is worked out once. */
export function remembering<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value !== undefined) return value;
    if (known.size >= MOST_REMEMBERED) known.clear();
    known.set(key, (value = work(key)));
    return value;
  };
}

/** A header or a fixed word, whatever its case and signs: `[Bottle Feed] Type` is `bottle feed type`. */
export const keywordOf = remembering((text: string) =>
  plainText(text)
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~°\ufffd]+/g, ' ')
    .trim(),
);

const BARE_NUMBER = /^-?[\d.,][\d.,' ]*$/;
const EXPONENT = /^\d(?:[.,]\d+)?e[+-]?\d+$/i;

const plainNumber = (text: string): string =>
  EXPONENT.test(text) ? String(Number(text.replace(',', '.'))) : plainText(text);

/** A cell's first number, whatever follows it. */
export const numberIn = remembering((text: string) =>
  text.length > LONGEST_VALUE ? NaN : (termsOf(plainNumber(text))[0]?.value ?? NaN),
);

/** A unit in the cell outranks the one that its column gives. */
function withUnit(text: string, unit: string): string {
  const plain = plainNumber(text);
  return BARE_NUMBER.test(plain) ? `${plain} ${unit}`.trim() : plain;
}

function readQuantity(measure: Measure, unit: string, text: string): number {
  if (text.length > LONGEST_VALUE) leaveOut('amount', text);
  const spelled = withUnit(text, unit);
  const terms = termsOf(spelled);
  if (terms.length > 0 && terms.every(({ value }) => value === 0)) return 0;
  if (BARE_NUMBER.test(spelled)) leaveOut('noUnit', text);
  const quantity = parseQuantity(spelled, measure, METRIC[measure]).value ?? leaveOut('amount', text);
  if (quantity.value < 0) leaveOut('amount', text);
  // A person who types 118.294 ml means thousands, but an app means 4 oz.
  return quantity.unit === 'ml' ? terms[0]!.value : toStored(quantity.value, quantity.unit);
}

const quantities = remembering((measure: Measure) =>
  remembering((unit: string) => remembering((text: string) => readQuantity(measure, unit, text))),
);

/** In the stored unit, and 0 for an empty cell. */
export function quantityOf(text: string, measure: Measure, unit = ''): number {
  return text === '' ? 0 : quantities(measure)(unit)(text);
}

/** The apps count minutes and seconds whole, so `5,400` is a spreadsheet's thousands. */
function counted(text: string): string {
  const [only, next] = termsOf(text);
  return only && !next ? `${only.count} ${only.unit}` : text;
}

const lengths = remembering((unit: string) =>
  remembering((text: string) => {
    const seconds =
      text.length > LONGEST_VALUE ? undefined : parseDuration(withUnit(counted(text), unit)).value;
    return seconds !== undefined && seconds >= 0 ? seconds : leaveOut('length', text);
  }),
);

/** 0 for an empty cell. A number without any unit is minutes. */
export function secondsOf(text: string, unit = ''): number {
  return text === '' ? 0 : lengths(unit)(text);
}

/**
 * A cell without what a spreadsheet changes in it: `115.0` and `115`, `7,030` and `7030`, or `00:07` and `0:07:00`.
 * A mark may stand for decimals or thousands, so of a number only the significant digits count.
 */
export const essenceOf = remembering((text: string) =>
  plainNumber(text)
    .toLowerCase()
    .replace(/^(\d+:\d\d):00$/, '$1')
    .replace(/[\s.,']+/g, '')
    .replace(/\d+/g, (digits) => /[1-9](\d*[1-9])?/.exec(digits)?.[0] ?? '0'),
);
