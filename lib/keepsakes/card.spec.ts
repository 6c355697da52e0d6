import { expect, it, vi } from 'vitest';
import { cardWords } from './card';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

it.each([
  ['2024-01-01', 'Mia · newborn', 'Day 1'],
  ['2024-01-02', 'Mia · 1 day old', 'Day 2'],
  ['2024-03-06', 'Mia · 2 months, 5 days old', 'Day 66'],
  ['2025-01-06', 'Mia · 1 year, 5 days old', 'Day 372'],
  ['2027-02-01', 'Mia · 3 years, 1 month old', 'Day 1,128'],
  ['2023-12-18', 'Mia · pregnancy week 38', 'Week 38'],
  ['2022-11-01', 'Mia · 1y 2m before birth', null],
])('a card for %s says "%s"', (date, who, count) => {
  const words = cardWords({ name: 'Mia', birthDate: '2024-01-01' } as never, { title: 'A', date } as never);
  expect(words.who).toBe(who);
  expect(words.count && `${words.count.label} ${words.count.figure}`).toBe(count);
});
