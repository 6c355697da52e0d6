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
  ['25 Dec', 'dateOrder'],
  ['25 Ju 2025', 'dateOrder'],
  ['2025-12-25 or so', 'dateOrder'],
  ['13/13/2025', 'dateMonth'],
  ['31/04/2025', 'dateDay'],
  ['31/04/25', 'dateDay'],
  ['23-02-29', 'dateDay'],
  ['Feb 30, 2025', 'dateDay'],
  ['2024-03', 'dateOrder'],
  ['2024-13-06', 'dateMonth'],
  ['2024-04-31', 'dateDay'],
  ['2024-04-00', 'dateDay'],
])('refuses %j as %s', (typed, code) => expect(parseDate(typed).problem.code).toBe(code));

it.each([
  '25/12/2025',
  '12/25/2025',
  'December 25, 2025',
  '25 Dec 2025',
  '2025-12-25T10:00',
  '2025-12-25T23:30:00.000-08:00',
  '12/25/25 9:05 PM',
  'Thursday, 25th of December 2025',
  'Thu, Dec. 25, 2025 at 10:00',
  '25-DEC-25',
  '25Dec2025',
  '25.12.2025',
  '25122025',
  '12252025',
  '٢٥/١٢/٢٠٢٥',
  '२०२५-१२-२५',
  '2025년 12월 25일',
])('reads %j, which can be only one day', (typed) =>
  expect(parseDate(typed)).toEqual({ value: '2025-12-25' }),
);

it.each([
  ['03/06/2024', ['2024-03-06', '2024-06-03']],
  ['03062024', ['2024-03-06', '2024-06-03']],
  ['24-03-06', ['2006-03-24', '2024-03-06']],
])('offers each reading of %j', (typed, offers) => {
  expect(parseDate(typed).problem).toEqual({ code: 'dateAmbiguous', offers });
});

it('never reads a date as another, however a region writes it', () => {
  const formats = ['en-US', 'en-GB', 'de-DE', 'ja-JP', 'ar-EG', 'mr-IN'].map(
    (locale) => new Intl.DateTimeFormat(locale, { timeZone: 'UTC' }),
  );
  fc.assert(
    fc.property(anyDate, fc.constantFrom(...formats), (date, format) => {
      const { value, problem } = parseDate(format.format(Date.parse(date)));
      expect(problem?.offers ?? [value]).toContain(date);
    }),
    SEEDED,
  );
});

it('takes a number that no day can be as the year', () => {
  expect(parseDate('25/12/99')).toEqual({ value: '1999-12-25' });
});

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
