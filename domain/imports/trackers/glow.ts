import type { Measure } from '../../units';
import {
  bottle,
  breast,
  diaper,
  named,
  pump,
  reading,
  sleep,
  solids,
  type Found,
  type ReadingKind,
} from '../kinds';
import type { Row } from '../row';
import type { Tracker } from '../tracker';

const UNITS: Partial<Record<Measure, string[]>> = {
  volume: ['ml', 'oz'],
  weight: ['kg', 'lb'],
  length: ['cm', 'in'],
  temperature: ['c', 'f'],
};

/** Each quantity has two columns. The metric one counts, unless it is empty. */
function quantity(row: Row, name: string, measure: Measure = 'volume'): number {
  const units = UNITS[measure] ?? [];
  for (const unit of units) row.ignore(`${name} ${unit}`);
  const filled = units.find((unit) => row.peek(`${name} ${unit}`));
  return filled ? row.quantity(`${name} ${filled}`, measure, filled) : 0;
}

function measured(row: Row, kind: ReadingKind, name: string): Found[] {
  return reading(kind, (measure) => quantity(row, name, measure));
}

function pumping(row: Row): Found[] {
  const [left, right, total] = ['left', 'right', 'total'].map((part) => quantity(row, `${part} amount`));
  return pump({ left, right, total }, row.seconds('duration'));
}

export const glow: Tracker = {
  name: 'Glow Baby',
  layouts: [
    {
      time: 'time of feeding',
      needs: ['milk type'],
      read: (row) => bottle(quantity(row, 'amount'), row.text('milk type')),
    },
    {
      time: 'time of feeding',
      needs: ['ingredients'],
      read: (row) => solids(row.text('ingredients'), row.text('baby s reaction')),
    },
    {
      time: 'diaper time',
      needs: ['in the diaper'],
      read: (row) => diaper(row.text('in the diaper'), row.text('color')),
    },
    { time: 'begin time', needs: ['total amount'], read: pumping },
    {
      time: 'begin time',
      needs: ['left', 'right'],
      read: (row) => breast({ left: row.seconds('left'), right: row.seconds('right') }),
    },
    { time: 'begin time', end: 'end time', needs: ['end time'], read: (row) => sleep(row.untilEnd()) },
    {
      time: 'date',
      dayAlone: true,
      needs: ['weight', 'height', 'head circ'],
      read: (row) =>
        row.each(
          () => measured(row, 'weight', 'weight'),
          () => measured(row, 'height', 'height'),
          () => measured(row, 'head', 'head circ'),
        ),
    },
    {
      time: 'temperature taken on',
      needs: ['temperature'],
      read: (row) => measured(row, 'temp', 'temperature'),
    },
    {
      time: 'symptom occurred in',
      needs: ['symptom'],
      dayAlone: true,
      read: (row) => named('activity', row.text('symptom')),
    },
  ],
  noteOf: (row) => row.text('notes'),
  bookkeeping: [],
  // No file names its child, so two ZIPs may be one baby's or twins'.
  childOf: (_row, zip) => ({ key: zip ? `file:${zip}` : '', name: '', file: zip }),
  ownDates: { spelling: /^\d\d\/\d\d\/\d{4} \d\d?:\d\d:\d\d\s[AP]M$/, order: 'monthFirst' },
};
