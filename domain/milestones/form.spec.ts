import { expect, it } from 'vitest';
import { isBeforePregnancy, isPlanOn, parseMilestone } from './form';
import { parseAge } from './typed-age';

const bounds = { birthDate: '2024-01-31', today: '2025-06-01' };
const parse = (typed) =>
  parseMilestone({ title: 'First smile', date: '2024-03-06', note: '', ...typed }, bounds.birthDate);

it.each([
  ['at 4 months', '2024-05-31'],
  ['1 Month old', '2024-02-29'],
  ['４ｍ', '2024-05-31'],
  ['4,5 months', '2024-06-15'],
  ['1y 2m 5d', '2025-04-05'],
  ['1y2m', '2025-03-31'],
  ['1 year and 2 weeks', '2025-02-14'],
  ['about 6 wks', '2024-03-13'],
  ['0d', '2024-01-31'],
  ['Day 100', '2024-05-09'],
  ['two months', '2024-03-31'],
  ['twenty-one days', '2024-02-21'],
  ['half a year', '2024-07-31'],
  ['a month and a half', '2024-03-15'],
  ['٤ months', '2024-05-31'],
  ['pregnancy week 20', '2023-09-13'],
])('reads the age %j as %s, in the date field too', (typed, date) => {
  expect(parseAge(typed, bounds.birthDate).value).toBe(date);
  expect(parse({ date: typed }).values.date).toBe(date);
});

it.each([
  ['Day 1,000', '2026-10-26'],
  ['1,000 days', '2026-10-27'],
  ['1 1/2 years', '2025-07-31'],
  ['1½ years', '2025-07-31'],
  ['one and a half years old', '2025-07-31'],
])('reads the age %j as %s', (typed, date) => expect(parseAge(typed, bounds.birthDate).value).toBe(date));

it.each([
  '4',
  '-4 months',
  '4.25 months',
  '4 months ago',
  '3-4 months',
  '2m 3m',
  '4 minutes',
  '6 march',
  '9999 years',
  'pregnancy week 41',
])('does not guess at the age %j', (typed) =>
  expect(parseAge(typed, bounds.birthDate).problem.code).toBe('milestones.problems.age'),
);

it('makes a plan of a later day, and leaves a saved date what it was', () => {
  const { today } = bounds;
  expect([today, '2025-06-02'].map((date) => isPlanOn(date, today))).toEqual([false, true]);
  // Saved by a relative further east, and a plan whose day has come.
  expect(isPlanOn('2025-06-02', today, { date: '2025-06-02', planned: false })).toBe(false);
  expect(isPlanOn('2025-05-30', today, { date: '2025-05-30', planned: true })).toBe(true);
  expect(isPlanOn('2025-05-31', today, { date: '2025-05-30', planned: true })).toBe(false);
});

it('trims text, counts an emoji once, and reports every problem together', () => {
  expect(parse({ title: ` ${'🎉'.repeat(50)} ` }).values.title).toBe('🎉'.repeat(50));
  expect(parse({ title: ' ', date: '', note: 'x'.repeat(2001) }).problems).toMatchObject({
    title: { code: 'required' },
    date: { code: 'required' },
    note: { code: 'tooLong' },
  });
});

it('doubts a date only when it is more than 280 days before the birth', () => {
  expect(isBeforePregnancy('2024-06-15', '2023-09-09')).toBe(false);
  expect(isBeforePregnancy('2024-06-15', '2023-09-08')).toBe(true);
});
