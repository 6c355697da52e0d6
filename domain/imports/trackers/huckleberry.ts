import {
  bottle,
  breast,
  diaper,
  medicine,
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
import { leaveOut, quantityOf, secondsOf } from '../values';

// What these hold depends on the row's type.
const [FIRST, PLACE, LAST] = ['start condition', 'start location', 'end condition'];

/** Hours and minutes, with the letter of the side after those at the breast. */
function lengthIn(row: Row, column: string): number {
  const text = row.text(column);
  if (/^(null\b.*)?$/i.test(text)) return 0;
  const [, clock, seconds = ':00'] = /^(\d+:\d\d)(:\d\d)? ?[lr]?$/i.exec(text) ?? leaveOut('length', text);
  return secondsOf(clock + seconds);
}

/** `End` ignores a clock change, so it serves only where there is no length. */
const length = (row: Row): number => lengthIn(row, 'duration') || row.untilEnd();

/** `18.3lbs.oz` is decimal pounds, and `2.67ft.in` decimal feet. */
function measured(row: Row, kind: ReadingKind, column: string): Found[] {
  return reading(kind, (measure) => quantityOf(row.text(column).replace(/\.(oz|in)$/i, ''), measure));
}

function feed(row: Row): Found[] {
  const place = row.keyword(PLACE);
  if (place === 'bottle') return bottle(row.quantity(LAST, 'volume'), row.text(FIRST), length(row));
  if (place !== 'breast') leaveOut('feed');
  return breast({ right: lengthIn(row, FIRST), left: lengthIn(row, LAST), total: length(row) });
}

function read(row: Row): Found[] {
  switch (row.keyword('type')) {
    case 'sleep':
      return sleep(length(row));
    case 'feed':
      return feed(row);
    case 'diaper':
      row.remark(row.text(FIRST), row.text(PLACE));
      return diaper(row.text(LAST), row.text('duration'));
    case 'potty':
      row.remark(...[LAST, 'duration', FIRST, PLACE].map((column) => row.text(column)));
      return named('activity', row.text('type'));
    case 'pump': {
      const first = row.quantity(FIRST, 'volume');
      return pump(
        row.text(LAST) ? { left: first, right: row.quantity(LAST, 'volume') } : { total: first },
        length(row),
      );
    }
    case 'growth':
      return row.each(
        () => measured(row, 'weight', FIRST),
        () => measured(row, 'height', PLACE),
        () => measured(row, 'head', LAST),
      );
    case 'temp':
      return measured(row, 'temp', FIRST);
    case 'meds':
      return medicine(row.text(PLACE) || row.text('type'), row.text(FIRST));
    case 'solids':
      return solids(row.text(FIRST), row.text(LAST));
    default:
      return named('activity', row.text('type'), length(row));
  }
}

export const huckleberry: Tracker = {
  name: 'Huckleberry',
  layouts: [{ time: 'start', end: 'end', needs: ['type', 'duration', FIRST, PLACE, LAST], read }],
  noteOf: (row) => row.text('notes').replaceAll('\\n', '\n'),
  bookkeeping: ['logged by'],
  childOf: ({ file }) => ({ key: `file:${file}`, name: '', file }),
};
