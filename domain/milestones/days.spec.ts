import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyDate, inEveryZone, SEEDED } from '../../e2e/support/dates';
import { addDays, addMonths, daysBetween } from '../calendar';
import { anniversaryOf, nextAnniversary, ownDay, ownDaysIn, parseDayKey } from './days';

inEveryZone(() => {
  it.each([
    ['2024-01-01', 100, '2024-04-09'],
    ['2023-01-01', 100, '2023-04-10'],
    ['2023-11-22', 100, '2024-02-29'],
    ['2024-02-29', 200, '2024-09-15'],
    ['2024-01-01', 500, '2025-05-14'],
    ['2024-01-01', 1000, '2026-09-26'],
  ])('born %s, Day %i is %s', (birth, day, date) => {
    expect(ownDay(birth, 'dayNumber', day).date).toBe(date);
  });

  it.each([
    ['2024-03-06', '2024-03-06', '2025-03-06', 1, 365],
    ['2024-03-06', '2025-03-06', '2025-03-06', 1, 0],
    ['2024-03-06', '2025-03-07', '2026-03-06', 2, 364],
    ['2024-02-29', '2025-01-01', '2025-02-28', 1, 58],
    ['2024-02-29', '2027-03-01', '2028-02-29', 4, 365],
    ['2023-01-02', '2024-12-31', '2025-01-02', 2, 2],
    ['2021-05-10', '2025-03-18', '2025-05-10', 4, 53],
    ['2024-02-29', '2025-02-01', '2025-02-28', 1, 27],
  ])('the anniversary of %s, seen from %s, is %s', (date, today, next, years, inDays) => {
    const anniversary = nextAnniversary({ id: 'a', date }, today);
    expect(anniversary).toMatchObject({ date: next, count: years });
    expect(daysBetween(today, anniversary.date)).toBe(inDays);
  });

  it('never skips an anniversary, nor offers one that has passed', () => {
    fc.assert(
      fc.property(anyDate, anyDate, (date, today) => {
        const { count, date: next } = nextAnniversary({ id: 'a', date }, today);
        expect(next >= today && next > date).toBe(true);
        expect(count === 1 || addMonths(date, (count - 1) * 12) < today).toBe(true);
      }),
      SEEDED,
    );
  });

  it('lists each own day once, wherever the years are cut in two', () => {
    fc.assert(
      fc.property(anyDate, fc.nat(1400), (birth, daysOld) => {
        const [cut, until] = [addDays(birth, daysOld), addMonths(birth, 48)];
        const days = [
          ...ownDaysIn(birth, { from: birth, until: cut }),
          ...ownDaysIn(birth, { from: addDays(cut, 1), until }),
        ];
        expect(days.map(({ kind, count }) => `${kind[0]}${count}`).join(' ')).toBe(
          'm1 m2 m3 d100 m4 m5 m6 d200 m7 m8 m9 m10 m11 b1 d500 m18 b2 d1000 b3 b4',
        );
      }),
      SEEDED,
    );
  });
});

it('reads back the key of each kind of day', () => {
  for (const { key, kind, count } of ownDaysIn('2024-01-01', { from: '2024-01-01', until: '2030-01-01' })) {
    expect(parseDayKey(key)).toEqual({ kind, count });
  }
  const { key } = anniversaryOf({ id: 'a-1', date: '2024-03-06' }, 3);
  expect(parseDayKey(key)).toEqual({ kind: 'anniversary', count: 3, milestoneId: 'a-1' });
});

it.each([
  '',
  'first:smile',
  'day:months:12',
  'day:dayNumber:7',
  'day:birthday:0',
  'day:birthday:9999',
  'day:anniversary:1',
])('finds no day for the key "%s"', (key) => expect(parseDayKey(key)).toBeNull());
