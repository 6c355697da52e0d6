import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyDate, inEveryZone, SEEDED } from '../../e2e/support/dates';
import { parseDate, parsePastDate } from './date';

it.each([
  '2024-03-06',
  '2024/3/6',
  '2024.3.6',
  '2024-3-6',
  '20240306',
  '２０２４－０３－０６',
  '２０２４０３０６',
  '2024年3月6日',
  ' \u200e2024–03–06\n',
])('reads %j as 2024-03-06', (typed) => expect(parseDate(typed)).toEqual({ value: '2024-03-06' }));

it.each([
  ['', 'required'],
  ['03/06/2024', 'dateOrder'],
  ['03062024', 'dateOrder'],
  ['24-03-06', 'dateOrder'],
  ['2024-03', 'dateOrder'],
  ['2024-13-06', 'dateMonth'],
  ['2024-04-31', 'dateDay'],
  ['2024-04-00', 'dateDay'],
])('refuses %j as %s', (typed, code) => expect(parseDate(typed).problem.code).toBe(code));

it('says how many days the month has', () => {
  expect(parseDate('2023-02-29').problem).toEqual({
    code: 'dateDay',
    values: { month: '2023-02-01', days: 28 },
  });
});

it('takes today as a past date, and not tomorrow', () => {
  expect(parsePastDate('2024-03-06', '2024-03-06').value).toBe('2024-03-06');
  expect(parsePastDate('2024-03-07', '2024-03-06').problem.code).toBe('dateFuture');
});

inEveryZone(() => {
  it('reads any date, with any separator and without its zeros', () => {
    fc.assert(
      fc.property(anyDate, fc.constantFrom('-', '/', '.', ' ', '. '), (date, separator) => {
        expect(parseDate(date.split('-').map(Number).join(separator)).value).toBe(date);
      }),
      SEEDED,
    );
  });
});
