import { SIDES } from '../../entities/record';
import type { Measure } from '../../units';
import {
  bottle,
  breast,
  diaper,
  diary,
  medicine,
  milestone,
  named,
  pump,
  reading,
  sleep,
  solids,
  type Found,
  type ReadingKind,
} from '../kinds';
import type { Row } from '../row';
import { childNamed, type Tracker } from '../tracker';
import { quantityOf, secondsOf } from '../values';

const EXTRA = 'extra data';
/** The app's own sentences are short. */
const LONGEST_SENTENCE = 300;

const sentence = (row: Row): string => row.text('text').slice(0, LONGEST_SENTENCE);
const length = (row: Row): number => row.seconds('duration') || row.untilEnd();

/** What stands before `left` and `right` in `Mia nursed (9m right, 4m left)`. */
function sides(row: Row, read: (amount: string) => number): { left: number; right: number } {
  const found = { left: 0, right: 0 };
  for (const [, amount = '', word = ''] of sentence(row).matchAll(
    /(\.?\d(?:[^,()]|,\d)*?)\s(left|right)\b/gi,
  )) {
    const side = SIDES.find((name) => name === word.toLowerCase());
    if (side) found[side] += read(amount);
  }
  return found;
}

const volumeUnit = (row: Row): string => /\d\s?(ml|oz)\b/i.exec(sentence(row))?.[1] ?? '';

/** `Extra data` holds the unit, or the number with its unit. */
function quantity(row: Row, measure: Measure, unit = ''): number {
  const [extra, number] = [row.text(EXTRA), row.text('quantity')];
  return /^\d/.test(extra) ? quantityOf(extra, measure) : quantityOf(number, measure, extra || unit);
}

function measured(row: Row, kind: ReadingKind): Found[] {
  row.ignore('text');
  return reading(kind, (measure) => quantity(row, measure));
}

/** A sentence may give each side's minutes, or only name a side. Then it is the note, beside the total. */
function pumping(row: Row): Found[] {
  const unit = volumeUnit(row);
  const total = quantity(row, 'volume', unit);
  const amounts = sides(row, (amount) => {
    if (/^[\d.,/\s]+(ml|oz)?$/i.test(amount)) return quantityOf(amount, 'volume', unit);
    row.remark(row.text('text'));
    return 0;
  });
  return pump({ ...amounts, total }, length(row));
}

/** The name in `Extra data`, with the sentence as the note. */
function subject(row: Row): string {
  row.remark(row.text('text'));
  return row.text(EXTRA) || row.text('activity');
}

function read(row: Row): Found[] {
  switch (row.keyword('activity')) {
    case 'sleep':
      row.ignore('text');
      return sleep(length(row));
    case 'bottle': {
      const milk = row.keyword(EXTRA) === 'milk' ? 'breast milk' : row.text(EXTRA);
      return bottle(row.quantity('quantity', 'volume', volumeUnit(row)), milk, length(row));
    }
    case 'nursing': {
      const { left, right } = sides(row, secondsOf);
      if (left + right === 0 && /left|right/i.test(sentence(row))) row.remark(row.text('text'));
      return breast({ left, right, total: length(row) });
    }
    case 'expressed':
    case 'pumping':
      return pumping(row);
    case 'diaper':
      if (!/had a (wet|dry|bm|poopy|and|\s)+diaper$/i.test(sentence(row))) row.remark(row.text('text'));
      return diaper(row.text(EXTRA) || row.text('text'));
    case 'weight':
      return measured(row, 'weight');
    case 'height':
      return measured(row, 'height');
    case 'head size':
      return measured(row, 'head');
    case 'temperature':
      return measured(row, 'temp');
    case 'milestone':
      return milestone(row.text('text') || row.text(EXTRA));
    case 'diary':
    case 'message':
    case 'photo':
      return diary(row.text('text'));
    case 'solid food':
      row.remark(row.text('text'));
      return solids(row.text(EXTRA));
    case 'medicine':
      return medicine(subject(row));
    case 'vaccine':
      return named('vaccine', subject(row));
    case 'activity':
      return named('activity', subject(row), length(row));
    default:
      row.remark(row.text('text'), row.text(EXTRA));
      return named('activity', row.text('activity'), length(row));
  }
}

export const babyConnect: Tracker = {
  name: 'Baby Connect',
  layouts: [{ time: 'start time', end: 'end time', needs: ['activity', EXTRA, 'text'], read }],
  noteOf: (row) => row.text('notes'),
  bookkeeping: ['caregiver', 'child name'],
  childOf: (row) => childNamed(row.peek('child name')),
};
