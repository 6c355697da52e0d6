import { expect, it, vi } from 'vitest';
import { chapterOn } from '@/domain/milestones/chapters';
import { anniversaryOf, ownDay } from '@/domain/milestones/days';
import { inEveryZone } from '@/e2e/support/dates';
import { formatAge, formatAgeToday, formatDate } from '@/lib/kit/text/format';
import { chapterHeading, dayTitle, fittedDayTitle, formatDistance, ownDayTitled } from './words';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

inEveryZone(() => {
  it.each([
    ['2024-01-01', '2024-03-06', '2m 5d · Day 66'],
    ['2024-01-01', '2024-01-01', '0d · Day 1'],
    ['2024-01-01', '2025-03-06', '1y 2m 5d · Day 431'],
    ['2024-01-01', '2025-01-06', '1y 5d · Day 372'],
    ['2024-01-31', '2024-02-28', '28d · Day 29'],
    ['2024-01-31', '2024-02-29', '1m · Day 30'],
    ['2024-01-31', '2024-03-01', '1m 1d · Day 31'],
    ['2024-01-31', '2024-03-30', '1m 30d · Day 60'],
    ['2024-01-31', '2024-03-31', '2m · Day 61'],
    ['2023-01-31', '2023-02-28', '1m · Day 29'],
    ['2024-02-29', '2025-02-27', '11m 29d · Day 365'],
    ['2024-02-29', '2025-02-28', '1y · Day 366'],
    ['2024-02-29', '2025-03-01', '1y 1d · Day 367'],
    ['2020-02-29', '2024-02-28', '3y 11m 30d · Day 1,461'],
    ['2020-02-29', '2024-02-29', '4y · Day 1,462'],
    ['2023-12-31', '2024-01-01', '1d · Day 2'],
    ['2024-06-15', '2024-06-14', '0d · Day 1'],
  ])('born %s, on %s Home reads %s', (birth, today, label) => {
    expect(formatAgeToday(birth, today)).toBe(label);
  });

  it.each([
    ['2024-06-15', '2024-06-14', 'pregnancy week 40'],
    ['2024-06-15', '2024-06-01', 'pregnancy week 38'],
    ['2024-06-15', '2023-09-09', 'pregnancy week 0'],
    ['2024-06-15', '2023-04-15', '1y 2m before birth'],
  ])('born %s, on %s the age is %s', (birth, date, label) => {
    expect(formatAge(birth, date)).toBe(label);
  });

  it('shows 6 March as 6 March', () => {
    expect(formatDate('2024-03-06', 'full')).toMatch(/^Wednesday,? 6 March 2024$/);
  });

  it.each([
    ['2025-01-31', '2025-02-24', '24 days ago'],
    ['2021-05-10', '2025-03-18', '1,408 days ago'],
    ['2025-03-17', '2025-03-18', 'yesterday'],
    ['2025-03-18', '2025-03-18', 'today'],
    ['2025-03-19', '2025-03-18', 'tomorrow'],
    ['2025-02-28', '2025-02-01', 'in 27 days'],
  ])('%s, seen from %s, is %s', (date, today, words) => {
    expect(formatDistance(date, today)).toBe(words);
  });
});

it.each([
  ['2022-06-01', 'Before the pregnancy'],
  ['2023-12-31', 'Pregnancy'],
  ['2024-01-31', 'Newborn'],
  ['2024-02-01', '1 month old'],
  ['2025-01-01', '1 year old'],
  ['2025-07-15', '18 months old'],
  ['2026-11-30', '2 years old'],
])('born 2024-01-01, %s is in the chapter "%s"', (date, heading) => {
  expect(chapterHeading(chapterOn({ birthDate: '2024-01-01', born: true }, date))).toBe(heading);
});

it('names birthdays with the right ordinal', () => {
  const titles = [1, 2, 3, 4, 11, 21].map((years) => dayTitle(ownDay('2024-01-01', 'birthday', years)));
  expect(titles).toEqual(['1st', '2nd', '3rd', '4th', '11th', '21st'].map((nth) => `${nth} birthday`));
});

it('quotes a title as it was typed, and shortens it only to fit a saved anniversary', () => {
  const of = (title) => anniversaryOf({ id: 'a', date: '2024-03-06', title }, 2);
  expect(fittedDayTitle(of('<b>Tom & "Jerry"</b>'))).toBe('<b>Tom & "Jerry"</b>, 2nd anniversary');
  expect(fittedDayTitle(of('🎉'.repeat(50)))).toBe(`${'🎉'.repeat(32)}…, 2nd anniversary`);
  for (const title of ['$t(common.save)', '{{anniversary}}', '$& $1']) {
    expect(dayTitle(of(title))).toBe(`${title}, 2nd anniversary`);
  }
});

it.each([
  ['1st birthday', '2025-01-01', 'day:birthday:1'],
  ['First Birthday! 🎂', '2025-01-01', 'day:birthday:1'],
  ['One year old', '2025-01-01', 'day:birthday:1'],
  ['1 month old', '2024-02-01', 'day:months:1'],
  ['100 days', '2024-04-09', 'day:dayNumber:100'],
  ['Day 1000', '2026-09-26', 'day:dayNumber:1000'],
  ['1st birthday', '2025-01-04', undefined],
  ['2nd birthday', '2025-01-01', undefined],
  ['First birthday cake', '2025-01-01', undefined],
  ['🎉', '2025-01-01', undefined],
])('born 2024-01-01, "%s" on %s counts as %s', (title, date, key) => {
  expect(ownDayTitled('2024-01-01', { title, date })?.key).toBe(key);
});
