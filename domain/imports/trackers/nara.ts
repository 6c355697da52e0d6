import { SIDES } from '../../entities/record';
import type { Measure } from '../../units';
import {
  bottle,
  breast,
  diaper,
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
import { keywordOf } from '../values';

function quantity(row: Row, column: string, measure: Measure = 'volume'): number {
  return row.quantity(column, measure, row.text(`${column} unit`));
}

function measured(row: Row, kind: ReadingKind, column: string): () => Found[] {
  return () => reading(kind, (measure) => quantity(row, column, measure));
}

function atBreast(row: Row, type: string): Found[] {
  const [left = 0, right = 0] = SIDES.map((side) => row.seconds(`${type} ${side} duration`));
  if (type === 'combo feed' && left + right === 0) return [];
  const endedOn = row.keyword(`${type} end side`);
  return breast(
    { left, right },
    SIDES.find((side) => endedOn.startsWith(side)),
  );
}

function byBottle(row: Row, type: string): Found[] {
  const milk = row.text(`${type} type`);
  const total = quantity(row, `${type} volume`);
  const milks = ['breast milk', 'formula'].flatMap((name) =>
    bottle(quantity(row, `${type} ${name} volume`), name),
  );
  return milks.length > 0 ? milks : bottle(total, milk);
}

/** One a line, as `Vitamin D, 1 (ML)`. */
function medicines(row: Row): Found[] {
  const lines = row
    .text('medical medication')
    .split('\n')
    .map((line) => line.trim());
  return lines.filter(Boolean).flatMap((line) => {
    const comma = line.search(/, (?=[\d.])/);
    return comma > 0 ? medicine(line.slice(0, comma), line.slice(comma + 2)) : medicine(line);
  });
}

function read(row: Row): Found[] {
  const type = row.keyword('type');
  const ownText = (): string => row.text(`${type} ${type}`) || row.text('type');
  switch (type) {
    case 'sleep':
      return sleep(row.seconds('sleep duration'));
    case 'breastfeed':
      return atBreast(row, type);
    case 'bottle feed':
      return byBottle(row, type);
    case 'combo feed':
      return row.each(
        () => atBreast(row, type),
        () => byBottle(row, type),
      );
    case 'pump': {
      const [left, right, total] = [...SIDES, 'total'].map((part) => quantity(row, `pump ${part} volume`));
      return pump({ left, right, total }, row.seconds('pump duration'));
    }
    case 'diaper':
      return diaper(row.text('diaper type'), row.text('diaper dirty color'));
    case 'growth':
      return row.each(
        measured(row, 'weight', 'growth weight'),
        measured(row, 'height', 'growth height'),
        measured(row, 'head', 'growth head size'),
      );
    case 'medical':
      if (!row.peek('medical medication') && !row.peek('medical temperature'))
        return named('activity', ownText());
      return row.each(() => medicines(row), measured(row, 'temp', 'medical temperature'));
    case 'solid feed':
      return solids(row.text('solid feed food'));
    case 'vaccine':
      return named('vaccine', ownText());
    case 'baby first':
    case 'milestone':
      return milestone(ownText());
    default:
      return named('activity', ownText(), row.seconds(`${type} duration`));
  }
}

export const nara: Tracker = {
  name: 'Nara',
  layouts: [{ time: 'start date time', needs: ['type'], read }],
  noteOf: (row) => row.text('note'),
  bookkeeping: [
    'profile name',
    'start date time epoch',
    'time zone',
    'created by caregiver',
    'last updated by caregiver',
    'familykey',
    'profilekey',
    'activitykey',
    ...['sleep', 'pump'].flatMap((type) => [`${type} end date time`, `${type} end date time epoch`]),
  ],
  childOf: (row) => (row.peek('profile name') ? childNamed(row.peek('profile name')) : null),
  isProfile: (row) => keywordOf(row.peek('type')) === 'profile',
  keyOf: (row) => row.peek('activitykey'),
  zoneColumn: 'time zone',
  instantOf(row) {
    // A spreadsheet rounds it to 1.6383E+12, and a second one writes that out with zeros.
    const epoch = row.peek('start date time epoch');
    return /^\d{13}$/.test(epoch) && !epoch.endsWith('0000000') ? Number(epoch) : undefined;
  },
};
