import { expect, test } from 'vitest';
import { typedMoment } from './moments';
import { parseTimerStart, withSides, withStart } from './timer-corrections';
import { countedUntil, elapsedSeconds, isRunning, latestSide, startOf } from './timers';

const ms = (minutes) => Date.parse('2024-03-06T10:00:00Z') + minutes * 60_000;
const iso = (minutes) => new Date(ms(minutes)).toISOString();
const feed = (...stretches) => ({
  type: 'breast' as const,
  stretches: stretches.map(([side, from, to]) => ({
    side,
    from: iso(from),
    to: to === undefined ? null : iso(to),
  })),
});

/** The start, each side's minutes, and the side that runs. */
function read(stretches, minute) {
  const timer = { type: 'breast' as const, stretches };
  const on = (side) => elapsedSeconds(timer, ms(minute), side) / 60;
  return [startOf(timer), on('left'), on('right'), isRunning(timer) && latestSide(timer)];
}

test.each([
  ['the running side shrinks and runs on', feed(['left', 0]), { left: 240 }, [iso(0), 6, 0, 'left']],
  ['the other side is added before it', feed(['left', 0]), { right: 180 }, [iso(-3), 12, 3, 'left']],
  ['a pause gives room', feed(['left', 0, 2], ['right', 8]), { left: 300 }, [iso(0), 5, 4, 'right']],
  ['the first side is emptied', feed(['left', 0, 2], ['right', 2]), { left: 0 }, [iso(0), 0, 10, 'right']],
  ['the only side is emptied', feed(['left', 0]), { left: 0 }, [iso(0), 2, 0, 'left']],
  ['a paused feed grows backwards', feed(['left', 0, 5]), { left: 480 }, [iso(-3), 8, 0, false]],
])('sides corrected at 10 min, read at 12: %s', (_, timer, seconds, expected) => {
  const { value: stretches } = withSides(timer, seconds, ms(10));
  expect(read(stretches, 12)).toEqual(expected);
  expect(countedUntil({ ...timer, stretches }, ms(12))).toBe(countedUntil(timer, ms(12)));
});

test('a correction that cannot have happened names its cause', () => {
  const timer = feed(['left', 0, 4], ['right', 4]);
  const refusals = [
    withStart(timer, iso(11), ms(10)),
    withStart(timer, iso(-111), ms(10)),
    withStart(timer, iso(5), ms(10)),
    withSides(timer, { left: 115 * 60 }, ms(10)),
  ];
  expect(refusals.map(({ problem }) => problem.code.replace('care.problems.', ''))).toEqual([
    'timerStart',
    'timerStart',
    'startAfterPause',
    'timerLength',
  ]);
  expect(read(withStart(timer, iso(3), ms(10)).value, 10)).toEqual([iso(3), 1, 6, 'right']);
});

test('a timer starts from what was typed before it', () => {
  const start = (typed) =>
    parseTimerStart(typed, { type: 'breast', side: 'right', birthDate: '2024-01-01' }, ms(0));
  const ago = (minutes) => typedMoment(ms(-minutes), false);
  expect(read(start({}).stretches, 1)).toEqual([iso(0), 0, 1, 'right']);
  expect(read(start({ start: ago(15) }).stretches, 1)).toEqual([iso(-15), 0, 16, 'right']);
  expect(read(start({ leftSec: { text: '10' } }).stretches, 1)).toEqual([iso(-10), 10, 1, 'right']);
  expect(read(start({ start: ago(15), leftSec: { text: '10' } }).stretches, 1)).toEqual([
    iso(-15),
    10,
    1,
    'right',
  ]);
  expect(start({ start: ago(24 * 60) }).problems).toMatchObject({
    time: { code: 'care.problems.timerStart' },
  });
  expect(Object.keys(start({ rightSec: { text: 'long' } }).problems)).toEqual(['rightSec']);
});
