import {
  bottle,
  breast,
  diaper,
  diary,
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
import type { Layout, Tracker } from '../tracker';
import { leaveOut, numberIn } from '../values';

const CHILD = 'child id';

const lasting = (needs: string[], read: Layout['read']): Layout => ({
  time: 'start',
  end: 'end',
  needs: [CHILD, 'end', ...needs],
  read,
});
const timed = (needs: string[], read: Layout['read']): Layout => ({
  time: 'time',
  needs: [CHILD, ...needs],
  read,
});
const daily = (needs: string[], read: Layout['read']): Layout => ({
  time: 'date',
  dayAlone: true,
  needs: [CHILD, ...needs],
  read,
});

function measuring(kind: ReadingKind, column: string, layout = daily): Layout {
  const read = (row: Row): Found[] => reading(kind, (measure) => row.quantity(column, measure));
  return { ...layout([column], read), unstated: [kind, column] };
}

/** Undefined where the cell says neither yes nor no. */
function flag(row: Row, column: string): boolean | undefined {
  const [word, number] = [row.keyword(column), numberIn(row.text(column))];
  if (word === 'true' || number === 1) return true;
  return word === 'false' || number === 0 ? false : undefined;
}

function change(row: Row): Found[] {
  const [wet, solid] = ['wet', 'solid'].map((column) => flag(row, column) ?? leaveOut('diaper'));
  return diaper(wet ? (solid ? 'both' : 'wet') : solid ? 'dirty' : 'dry', row.text('color'));
}

function feeding(row: Row): Found[] {
  const [type, method, seconds] = [row.keyword('type'), row.keyword('method'), row.untilEnd()];
  if (type !== 'solid food' && method.includes('breast')) {
    if (type !== 'breast milk') row.remark(row.text('type'));
    return breast({ [/^(left|right)/.exec(method)?.[0] ?? 'total']: seconds });
  }
  if (method !== 'bottle') row.remark(row.text('method'));
  return type === 'solid food'
    ? solids('', '', seconds)
    : bottle(row.quantity('amount', 'volume'), row.text('type'), seconds);
}

const pumping = (row: Row): Found[] => pump({ total: row.quantity('amount', 'volume') }, row.untilEnd());

function sleeping(row: Row): Found[] {
  if (flag(row, 'nap')) row.remark('nap');
  // Older files lack the column, and their rows are the same rows.
  row.ignore('nap');
  return sleep(row.untilEnd());
}

export const babyBuddy: Tracker = {
  name: 'Baby Buddy',
  layouts: [
    { ...lasting(['type', 'method'], feeding), unstated: ['milk', 'amount'] },
    ...['type', 'method'].map((column) => lasting([column], () => leaveOut('feed'))),
    { ...lasting(['amount'], pumping), unstated: ['milk', 'amount'] },
    lasting(['milestone'], (row) => named('activity', 'Tummy time', row.untilEnd())),
    lasting([], sleeping),
    ...['wet', 'solid'].map((column) => timed([column], change)),
    { ...timed(['amount'], pumping), unstated: ['milk', 'amount'] },
    timed(['name', 'dosage'], (row) =>
      medicine(row.text('name'), `${row.text('dosage')} ${row.text('dosage unit')}`),
    ),
    timed(['note'], (row) => diary(row.text('note'))),
    measuring('temp', 'temperature', timed),
    measuring('weight', 'weight'),
    measuring('height', 'height'),
    measuring('head', 'head circumference'),
    daily(['bmi'], (row) => named('activity', `BMI ${row.text('bmi')}`)),
    { time: 'birth date', needs: ['first name', 'last name'], read: () => [] },
  ],
  noteOf: (row) => row.text('notes'),
  bookkeeping: ['id', CHILD, 'child first name', 'child last name'],
  childOf(row) {
    const key = `#${numberIn(row.peek(CHILD)) || row.peek(CHILD)}`;
    return { key, name: row.peek('child first name') || key };
  },
  isProfile: (row) => !row.has(CHILD),
};
