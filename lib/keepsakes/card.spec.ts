import { expect, it, vi } from 'vitest';
import { cardWords } from './card';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

const cardOf = (milestone, born = true) =>
  cardWords({ name: 'Mia', birthDate: '2024-01-01', born } as never, { title: 'A', ...milestone }, '3.45 kg');
const wreathOf = ({ wreathed: { count } }) => count && Object.values(count).join(' ').trim();

it.each([
  ['2024-01-01', 'Mia · newborn', 'Day 1'],
  ['2024-01-02', 'Mia · 1 day old', 'Day 2'],
  ['2024-03-06', 'Mia · 2 months, 5 days old', 'Day 66'],
  ['2025-01-06', 'Mia · 1 year, 5 days old', 'Day 372'],
  ['2027-02-01', 'Mia · 3 years, 1 month old', 'Day 1,128'],
  ['2023-12-18', 'Mia · pregnancy week 38', 'Week 38'],
  ['2022-11-01', 'Mia · 1y 2m before birth', null],
])('a card for %s says "%s"', (date, who, count) => {
  const words = cardOf({ date });
  expect(words.who).toBe(who);
  expect(wreathOf(words)).toBe(count);
});

it.each([
  [{ title: '3 months old', date: '2024-04-01' }, '3'],
  [{ title: 'Day 100', date: '2024-04-09' }, '100'],
  [{ title: 'Day 100', date: '2024-04-06', sourceKey: 'day:dayNumber:100' }, '100'],
  [{ title: '1st birthday', date: '2025-01-01' }, '1st'],
  [{ title: '1 year 2 months', date: '2025-03-01' }, '1 year 2 months'],
])('a card for %o says the age once', (milestone, figure) => {
  const words = cardOf(milestone);
  expect(words).toMatchObject({
    title: milestone.title,
    who: 'Mia',
    wreathed: { title: 'Mia', who: '', count: { figure } },
  });
  expect(wreathOf(words)).toBe(milestone.title);
});

it('goes on counting the weeks of an overdue baby', () => {
  const words = cardOf({ date: '2024-01-05' }, false);
  expect([words.who, wreathOf(words), words.wreathed.who]).toEqual([
    'Mia · pregnancy week 41',
    'Week 41',
    'Mia',
  ]);
});

it('announces the birth with its facts', () => {
  expect(cardOf({ date: '2024-01-01', sourceKey: 'birth' })).toMatchObject({
    title: 'Mia is born',
    who: '3.45 kg',
  });
});
