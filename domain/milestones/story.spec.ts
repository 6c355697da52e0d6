import { expect, it } from 'vitest';
import { FIRSTS, rankFirsts } from './firsts';
import { motorBar } from './motor';
import { storyRows } from './story';

const layOut = (dates, birth, born = true) =>
  storyRows(
    { birthDate: '2024-01-01', born },
    dates.map((date) => ({ id: date, date })),
    birth,
  ).map((row) => (row.kind === 'chapter' ? `#${row.id}` : row.id));

it('groups by age, with the birth below what happened on its day', () => {
  expect(layOut(['2024-03-06', '2024-03-01', '2024-01-01', '2023-12-31', '2020-05-05'], 'shown')).toEqual([
    '#born:0:2',
    '2024-03-06',
    '2024-03-01',
    '#born:0:0',
    '2024-01-01',
    'birth',
    '#pregnancy',
    '2023-12-31',
    '#earlier',
    '2020-05-05',
  ]);
});

it("keeps an overdue baby's story in the pregnancy, with no birth", () => {
  expect(layOut(['2024-01-06', '2023-12-31'], 'shown', false)).toEqual([
    '#pregnancy',
    '2024-01-06',
    '2023-12-31',
  ]);
});

it('holds the birth back until the pages have reached it', () => {
  expect(layOut(['2024-01-01'], 'whenReached')).not.toContain('birth');
  expect(layOut(['2024-01-01', '2023-12-31'], 'whenReached')).toContain('birth');
  expect(layOut(['2024-01-01', '2023-12-31'], 'hidden')).not.toContain('birth');
});

it.each([
  [-4, ['scan', 'kick']],
  [0, ['home', 'bath', 'outing']],
  [2, ['smile', 'coo']],
  [7, ['food', 'sitting', 'tooth']],
  [12, ['word', 'walking']],
  [26, ['sentence', 'potty']],
])('at %i months the top suggestions include %j', (months, fitting) => {
  expect(rankFirsts(FIRSTS, months).slice(0, 7)).toEqual(expect.arrayContaining(fitting));
});

it.each([
  ['sitting', 3.8, 9.2],
  ['standingHelped', 4.8, 11.4],
  ['crawling', 5.2, 13.5],
  ['walkingHelped', 5.9, 13.7],
  ['standing', 6.9, 16.9],
  ['walking', 8.2, 17.6],
] as const)("the bar for %s holds WHO's window and any age", (first, from, until) => {
  expect(motorBar(first, 1)).toEqual({ from, until, length: 20 });
  expect(motorBar(first, 30.5).length).toBeGreaterThan(30.5);
});
