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
import { childNamed, type Layout, type Tracker } from '../tracker';
import { leaveOut } from '../values';

/** Matches `Mia_sleep.csv`, and a copy's `Mia_sleep (1).csv`. */
const fileOf = (kind: string): RegExp => new RegExp(`(^|[^a-z])(${kind})([^a-z/][^_/]*)?$`, 'i');

/** A file that its header tells. Where that is translated its name does, which stays English. */
function byHeader(kind: string, needs: string[], read: Layout['read']): Layout {
  const first = kind === 'pump' ? ['time'] : ['baby', 'time'];
  const untranslated = { fileName: fileOf(kind), columns: [...first, ...needs, 'note'] };
  return {
    time: 'time',
    needs: [...first, ...needs.filter((name) => name !== 'start side')],
    untranslated,
    read,
  };
}

function byName(kind: string, own: string[], read: Layout['read']): Layout {
  return { ...byHeader(kind, own, read), needs: ['baby'], fileName: fileOf(kind) };
}

const measured = (row: Row, kind: ReadingKind, column: string): Found[] =>
  reading(kind, (measure) => row.quantity(column, measure));

const PARTS = ['left', 'right', 'total'];
const LENGTHS = PARTS.map((part) => `${part} duration`);
const AMOUNTS = PARTS.map((part) => `${part} amount`);

function nursing(row: Row): Found[] {
  const [left, right, total] = LENGTHS.map((column) => row.seconds(column));
  return breast({ left, right, total });
}

function pumping(row: Row): Found[] {
  const [left, right, total] = AMOUNTS.map((column) => row.quantity(column, 'volume'));
  const seconds =
    row.seconds('total duration') || row.seconds('left duration') + row.seconds('right duration');
  return pump({ left, right, total }, seconds);
}

const GROWTH = ['length', 'weight', 'head size'];

function growth(row: Row): Found[] {
  return row.each(
    () => measured(row, 'height', 'length'),
    () => measured(row, 'weight', 'weight'),
    () => measured(row, 'head', 'head size'),
  );
}

function other(row: Row): Found[] {
  const seconds = row.seconds('duration');
  return named('activity', row.nextText() || row.file.replace(/^.*[_/]|\.\w+$/g, ''), seconds);
}

export const babyTracker: Tracker = {
  name: 'Baby Tracker',
  layouts: [
    byHeader('pump', ['start side', ...LENGTHS, ...AMOUNTS], pumping),
    byHeader('nursing', ['start side', ...LENGTHS], nursing),
    byHeader('diaper', ['status'], (row) => diaper(row.text('status'))),
    byHeader('growth', GROWTH, growth),
    byName('growth', GROWTH, growth),
    byHeader('medication', ['medication', 'description', 'amount'], (row) =>
      medicine(row.text('medication'), row.text('amount')),
    ),
    byHeader('temperature', ['temperature'], (row) => measured(row, 'temp', 'temperature')),
    byHeader('milestone', ['milestone'], (row) => milestone(row.text('milestone'))),
    byHeader('vaccine', ['vaccine'], (row) => named('vaccine', row.text('vaccine'))),
    byName('formula', ['amount'], (row) => bottle(row.quantity('amount', 'volume'), 'formula')),
    byName('pumped|expressed', ['amount'], (row) => bottle(row.quantity('amount', 'volume'), 'breast milk')),
    byName('supplement', ['supplement', 'amount'], (row) => solids(row.text('supplement') || row.nextText())),
    byName('milestone', [], (row) => milestone(row.nextText())),
    byName('vaccine', [], (row) => named('vaccine', row.nextText())),
    byName('other_activity', ['activity', 'duration'], other),
    byHeader('sleep', ['duration'], (row) => {
      const [seconds, activity] = [
        row.seconds('duration'),
        row.text('other activity') || row.text('activity'),
      ];
      return activity ? named('activity', activity, seconds) : sleep(seconds);
    }),
    {
      time: 'time',
      needs: ['baby'],
      fileName: fileOf('sleep|nursing|diaper|temperature'),
      read: () => leaveOut('noColumn'),
    },
    { time: 'time', needs: ['baby', 'amount'], read: () => leaveOut('whichMilk') },
    { time: 'time', needs: ['baby', 'note'], read: other },
  ],
  noteOf: (row) => row.text('note'),
  bookkeeping: ['baby'],
  childOf: (row) => (row.has('baby') ? childNamed(row.peek('baby')) : null),
};
