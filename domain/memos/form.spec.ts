import { afterEach, expect, test, vi } from 'vitest';
import { parseMemo, typedMemo } from './form';

afterEach(() => vi.unstubAllEnvs());

const timed = (date, time) => ({ text: ' Wipes ', timed: true, date, time });

test('a memo without a due time is offered the next whole hour, over midnight too', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  const typed = typedMemo({ text: '', dueAt: null }, Date.parse('2024-03-06T23:10:00+05:30'), true);
  expect(typed).toEqual({ text: '', timed: false, date: '2024-03-07', time: '12:00 AM' });
});

test('with the due time switched off, its fields do not count', () => {
  expect(parseMemo({ ...timed('soon', 'noon'), timed: false }, '2024-03-06T10:00:00.000Z')).toEqual({
    memo: { text: 'Wipes', dueAt: null },
  });
});

test('each bad field gets its own problem', () => {
  expect(parseMemo({ ...timed('03/06/2024', '25:00'), text: ' ' }, null).problems).toMatchObject({
    text: { code: 'required' },
    date: { code: 'dateAmbiguous' },
    time: { code: 'time' },
  });
});

test('a skipped clock time is refused, and a repeated one keeps the instant that was stored', () => {
  vi.stubEnv('TZ', 'America/Chicago');
  expect(parseMemo(timed('2023-03-12', '02:30'), null).problems?.time?.code).toBe('timeSkipped');
  const second = '2020-11-01T07:06:00.000Z';
  expect(parseMemo(timed('2020-11-01', '1:06 AM'), null).memo?.dueAt).toBe('2020-11-01T06:06:00.000Z');
  expect(parseMemo(timed('2020-11-01', '1:06 AM'), second).memo?.dueAt).toBe(second);
  expect(parseMemo(timed('2020-11-02', '1:06 AM'), second).memo?.dueAt).toBe('2020-11-02T07:06:00.000Z');
});
