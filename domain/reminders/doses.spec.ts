import { afterEach, expect, test, vi } from 'vitest';
import { doseReminderTimes } from './doses';

afterEach(() => vi.unstubAllEnvs());

const times = (remind, from, until) =>
  doseReminderTimes({ time: '2024-03-29T08:00:00.000Z', remind }, Date.parse(from), Date.parse(until)).map(
    (at) => new Date(at).toISOString().slice(5, 16),
  );

test('a reminder after some hours comes once', () => {
  expect(times('12h', '2024-03-29', '2024-04-05')).toEqual(['03-29T20:00']);
  expect(times('12h', '2024-03-30', '2024-04-05')).toEqual([]);
});

test('a daily one starts the next day, keeps its time when the clocks change, and outlasts missed days', () => {
  vi.stubEnv('TZ', 'Europe/London');
  expect(times('daily', '2024-03-29', '2024-04-01')).toEqual(['03-30T08:00', '03-31T07:00']);
  expect(times('daily', '2024-06-01', '2024-06-02')).toEqual(['06-01T07:00']);
});

test("a later release's choice is never read as hours", () => {
  expect(times('2d', '2024-03-29', '2024-04-05')).toEqual([]);
});
