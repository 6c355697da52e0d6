import { beforeEach, expect, test } from 'vitest';
import { isStrayTap } from './second-tap';

const [save, tab] = [{}, {}];
let start = 0;

const tap = (currentTarget, name, ms, pageX = 200, pageY = 800) =>
  isStrayTap({ currentTarget, nativeEvent: { pageX, pageY, timestamp: start + ms } }, name);

beforeEach(() => {
  start += 10_000;
  tap(save, 'Save', 0);
});

test('a second tap is stray on another control, even of the same name, and on one that has a new name', () => {
  expect([tap(tab, 'Milestones', 100, 210, 790), tap(tab, 'Save', 200), tap(save, 'Pause', 300)]).toEqual([
    true,
    true,
    true,
  ]);
});

test('stray taps do not keep a control out of reach', () => {
  expect([tap(tab, 'Milestones', 400), tap(tab, 'Milestones', 500)]).toEqual([true, false]);
});

test('quick taps count on the same control, in another place, and with no place', () => {
  expect([
    tap(save, 'Save', 50),
    tap(tab, 'More', 100, 248),
    tap(save, 'Save', 150, 0, 0),
    tap(tab, 'More', 160, 0, 0),
  ]).toEqual([false, false, false, false]);
});
