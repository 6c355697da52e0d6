import { afterEach, expect, test, vi } from 'vitest';
import { instantAt, parseTime, timeText } from './time';

afterEach(() => vi.unstubAllEnvs());

test.each([
  '21:05',
  '2105',
  '21.05',
  '21h05',
  '9:05 pm',
  '9.05PM',
  '905 p.m.',
  '9:05\u202fPM',
  '２１：０５',
  '21:05 PM',
  '21:05:30',
  '9:05:30 pm',
  '۲۱:۰۵',
])('%j is five past nine at night', (typed) =>
  expect(parseTime(typed)).toEqual({ value: { hour: 21, minute: 5 } }),
);

test.each([
  ['12:00 AM', 0],
  ['12 pm', 12],
  ['9', 9],
  ['0:00', 0],
])('%j is hour %d', (typed, hour) => expect(parseTime(typed)).toEqual({ value: { hour, minute: 0 } }));

test.each(['24:00', '9:60', '9:5', 'noon', '9:05:60', '-1:00'])('%j is refused', (typed) =>
  expect(parseTime(typed).problem?.code).toBe('time'),
);

test.each([
  ['٩:٣٠', 9],
  ['0:30 pm', 12],
  ['0:30 am', 0],
])('%j is half past %d', (typed, hour) => expect(parseTime(typed)).toEqual({ value: { hour, minute: 30 } }));

test('an afternoon hour that says am is answered with both readings', () => {
  expect(parseTime('13:00 am').problem).toMatchObject({ code: 'timeHalf', offers: ['1:00 AM', '1:00 PM'] });
});

test.each([true, false])(
  'every minute of a day reads back from its text (12-hour clock: %s)',
  (twelveHour) => {
    for (let minutes = 0; minutes < 24 * 60; minutes++) {
      const clock = { hour: Math.floor(minutes / 60), minute: minutes % 60 };
      expect(parseTime(timeText(new Date(2024, 0, 10, clock.hour, clock.minute), twelveHour)).value).toEqual(
        clock,
      );
    }
  },
);

test('a repeated time takes the first, and a skipped one is refused', () => {
  vi.stubEnv('TZ', 'America/Chicago');
  expect(instantAt('2020-11-01', { hour: 1, minute: 6 }).value).toEqual(new Date('2020-11-01T06:06:00Z'));
  expect(instantAt('2023-03-12', { hour: 2, minute: 30 }).problem?.code).toBe('timeSkipped');
});
