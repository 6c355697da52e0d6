import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { METRIC } from '../units';
import { parseRecord, startingValues } from './form';
import { typedMoment, withTypedTime } from './moments';

const NOW = Date.parse('2024-11-06T10:00:30Z');
const IMPERIAL = { weight: 'lb', length: 'in', volume: 'floz', temperature: 'fahrenheit', bilirubin: 'umol' };

const at = (date, time) => ({ date, time, source: null });
const parse = (type, typed, context = {}) =>
  parseRecord(
    { start: typedMoment(NOW, false), note: '', values: {}, ...typed },
    { type, opened: {}, units: METRIC, birthDate: '2020-10-01', ...context },
    NOW,
  );
const feedAt = (start, context?) => parse('formula', { start, values: { ml: { text: '90' } } }, context);
const sleep = (date, from, to) => parse('sleep', { start: at(date, from), end: { time: to, source: null } });
const hoursOf = ({ values }) => (Date.parse(values.endTime) - Date.parse(values.time)) / 3_600_000;

beforeEach(() => void vi.stubEnv('TZ', 'UTC'));
afterEach(() => vi.unstubAllEnvs());

describe('the time', () => {
  test('may be this minute, but not the next', () => {
    expect(feedAt(at('2024-11-06', '10:00')).values.time).toBe('2024-11-06T10:00:00.000Z');
    expect(feedAt(at('2024-11-06', '10:01')).problems.time.code).toBe('care.problems.future');
    expect(feedAt(at('2024-11-07', '09:00')).problems.date.code).toBe('dateFuture');
  });

  test('goes back to the start of the day 280 days before birth', () => {
    const born = { birthDate: '2024-01-01' };
    expect(feedAt(at('2023-03-27', '0:00'), born).values.time).toBe('2023-03-27T00:00:00.000Z');
    expect(feedAt(at('2023-03-26', '23:59'), born).problems).toEqual({
      date: { code: 'care.problems.tooEarly', values: { earliest: '2023-03-27' } },
    });
  });

  test('saves in a repeated hour, and is refused in a skipped one', () => {
    vi.stubEnv('TZ', 'America/Chicago');
    expect(feedAt(at('2020-11-01', '01:06')).values.time).toBe('2020-11-01T06:06:00.000Z');
    vi.stubEnv('TZ', 'America/New_York');
    expect(feedAt(at('2023-03-12', '02:30')).problems.time.code).toBe('timeSkipped');
  });

  test.each([
    ['in the second of two repeated hours', '2020-11-01T07:06:42.123Z'],
    ['dated ahead by a wrong clock', '2024-11-07T09:00:00.000Z'],
  ])('stays exactly as stored when untouched, even %s', (_, stored) => {
    vi.stubEnv('TZ', 'America/Chicago');
    for (const twelveHour of [true, false])
      expect(feedAt(typedMoment(stored, twelveHour)).values.time).toBe(stored);
  });
});

describe('a time typed at 00:12', () => {
  const now = Date.parse('2024-03-07T00:12:00Z');
  const opened = at('2024-03-06', '23:57');

  test.each([
    ['00:05', false, '2024-03-07 00:05'],
    ['00:12', false, '2024-03-07 00:12'],
    ['00:13', false, '2024-03-06 00:13'],
    ['11:50 AM', true, '2024-03-06 11:50 PM'],
    ['12:05 PM', true, '2024-03-07 12:05 AM'],
    ['11:50 AM', false, '2024-03-06 11:50 AM'],
    ['9:7', false, '2024-03-06 9:7'],
  ])('as %s, with AM or PM unsaid: %s, is %s', (typed, halfUnsaid, expected) => {
    const { date, time } = withTypedTime(opened, typed, halfUnsaid, now);
    expect(`${date} ${time}`).toBe(expected);
  });

  test('leaves a chosen date, and a chosen AM, as they are', () => {
    expect(withTypedTime({ ...opened, settled: 'date' }, '00:05', false, now).date).toBe('2024-03-06');
    const morning = withTypedTime(opened, '11:50 AM', false, now);
    expect(withTypedTime(morning, '11:55 AM', true, now).time).toBe('11:55 AM');
  });
});

test('a record cannot be moved to a baby who was not yet on the way', () => {
  const [start, birthDate] = [typedMoment('2022-01-01T10:00:00Z', false), '2024-01-01'];
  expect(feedAt(start, { birthDate }).problems).toBeUndefined();
  expect(feedAt(start, { birthDate, moved: true }).problems.date.code).toBe('care.problems.tooEarly');
});

describe('a sleep', () => {
  test.each([
    ['Europe/Berlin', '2024-10-26', 9],
    ['America/New_York', '2023-03-11', 7],
    ['Asia/Tokyo', '2024-10-26', 8],
  ])('from 22:00 to 06:00 in %s on %s lasts %d hours', (zone, date, hours) => {
    vi.stubEnv('TZ', zone);
    expect(hoursOf(sleep(date, '22:00', '06:00'))).toBe(hours);
  });

  test('lasts from a minute to 20 hours, and has ended', () => {
    expect(hoursOf(sleep('2024-11-01', '10:00', '10:01'))).toBe(1 / 60);
    expect(hoursOf(sleep('2024-11-01', '10:00', '06:00'))).toBe(20);
    expect(sleep('2024-11-01', '10:00', '06:01').problems.endTime.code).toBe('care.problems.sleepLength');
    expect(sleep('2024-11-01', '10:00', '10:00').problems.endTime.code).toBe('care.problems.sleepLength');
    expect(sleep('2024-11-06', '09:00', '10:01').problems.endTime.code).toBe('care.problems.futureEnd');
  });

  test('keeps its stored end when untouched, and moves it with the date', () => {
    const start = typedMoment('2024-11-05T13:00:10.000Z', false);
    const end = typedMoment('2024-11-05T14:00:50.000Z', false);
    expect(parse('sleep', { start, end }).values.endTime).toBe(end.source);
    const moved = parse('sleep', { start: { ...start, date: '2024-11-03' }, end });
    expect(moved.values.endTime).toBe('2024-11-03T14:00:00.000Z');
  });
});

test('values that were not touched stay exactly as stored, in any unit', () => {
  const pump = parse(
    'pump',
    { values: { rightMl: { text: '2' } } },
    { opened: { leftMl: 120, rightMl: 10 }, units: IMPERIAL },
  );
  expect(pump.values).toMatchObject({ leftMl: 120, rightMl: 59 });
  expect(parse('weight', {}, { opened: { kg: 3.4567 }, units: IMPERIAL }).values.kg).toBe(3.4567);
  expect(parse('breast', {}, { opened: { leftSec: 427, rightSec: 1 } }).values).toMatchObject({
    leftSec: 427,
    rightSec: 1,
  });
});

test('one side may be left empty, but not both', () => {
  expect(parse('breast', { values: { rightSec: { text: '7,5' } } }).values).toMatchObject({
    leftSec: 0,
    rightSec: 450,
  });
  expect(parse('breast', {}).problems.leftSec.code).toBe('care.problems.noSide');
  expect(parse('pump', { values: { rightMl: { text: '0' } } }).problems.leftMl.code).toBe(
    'care.problems.noPumping',
  );
});

test('all problems are named at once', () => {
  const { problems } = parse('stool', { start: at('2024-02-30', '25:00'), note: '👶'.repeat(201) });
  expect(Object.keys(problems)).toEqual(['color', 'amount', 'form', 'date', 'time', 'note']);
});

test('only the formula amount and the diaper kind start from the last entry', () => {
  expect(startingValues('formula', { ml: 90, note: 'Sleepy' })).toEqual({ ml: 90 });
  expect(startingValues('diaper', { kind: 'cloth', wet: false, dirty: true })).toEqual({
    kind: 'cloth',
    wet: true,
  });
  expect(startingValues('weight', { kg: 4 })).toEqual({});
  expect(startingValues('stool', { color: 'green', curds: true })).toEqual({});
});
