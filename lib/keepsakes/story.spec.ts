import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { change, ownerWithBaby } from '@/e2e/support/caller';
import { syncedPhone } from '@/e2e/support/headless-phone';
import { storeMilestones } from '@/e2e/support/milestones';
import { startServer } from '@/e2e/support/server';
import { makeBook } from './book';
import { readMonthGrid } from './months';
import { parsePeriod, readPeriods } from './periods';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

/** A phone with Mia, born on 1 January 2024, and these milestones. `photos` is how many upright ones each has. */
async function phoneWith(...milestones) {
  const owner = await ownerWithBaby(server.url);
  const upright = { familyId: owner.family.id, width: 1536, height: 2048, uploadState: 'uploaded' };
  const photos = milestones.map(({ photos: count = 0 }) =>
    Array.from({ length: count }, () => change('photo', upright)),
  );
  if (photos.flat().length > 0) await owner.store(photos.flat());
  await storeMilestones(
    owner,
    ...milestones.map(({ photos: _, ...fields }, index) => ({
      ...fields,
      photoIds: photos[index].map(({ id }) => id),
    })),
  );
  const { store, find } = await syncedPhone(server.url, owner);
  const baby = await find('baby', owner.babyId);
  const source = { read: async (id) => `photo:${id}`, shrink: async (uri) => uri };
  return {
    photoIds: photos.map((some) => some.map(({ id }) => id)),
    periods: () => store.read((db) => readPeriods(db, baby as never)),
    grid: () => store.read((db) => readMonthGrid(db, baby as never)),
    async book(choices = {}, ofBaby = {}) {
      const all = { period: {}, birthFacts: '3.45 kg', ...choices };
      const { source: html } = (await makeBook(store, { ...baby, ...ofBaby } as never, all, source, () => {}))
        .body;
      const [cover, pages] = html
        .split('<main>')
        .map((part) => part.split(/<[^>]*>/).flatMap((words) => words.trim() || []));
      return { cover, pages, photos: [...html.matchAll(/src="photo:(.*?)"/g)].map(([, id]) => id) };
    },
  };
}

const YEAR = [
  { title: 'Heartbeat', date: '2023-06-20' },
  { title: 'First cuddle', date: '2024-01-01' },
  { title: 'Mia was born', date: '2024-01-01', sourceKey: 'birth', note: 'At dawn', photos: 2 },
  { title: 'First laugh', date: '2024-04-01', photos: 1 },
  { title: '3 months old', date: '2024-04-01', sourceKey: 'day:months:3', photos: 1 },
  { title: '1st birthday', date: '2025-01-01', sourceKey: 'day:birthday:1', photos: 20 },
  { title: 'Nursery', date: '2025-03-01', planned: true, photos: 1 },
  { title: 'First bike', date: '2026-05-01' },
];

it('the book has the birth and each age once, every photo, and no plan', async () => {
  const { book, photoIds } = await phoneWith(...YEAR);
  const { pages, photos } = await book();
  expect(pages).toEqual(
    [
      ['Pregnancy', '20 June 2023', 'Heartbeat', 'pregnancy week 13'],
      ['Newborn', expect.stringMatching(/^Monday,? 1 January 2024$/), 'Mia is born', '3.45 kg', 'At dawn'],
      ['1 January 2024', 'First cuddle'],
      ['3 months old', '1 April 2024', '1 April 2024', 'First laugh'],
      ['1 year old', '1 January 2025', '1st birthday'],
      ['2 years old', '1 May 2026', 'First bike', '2 years, 4 months old'],
    ].flat(),
  );
  expect(photos).toEqual([photoIds[5][0], ...[2, 4, 3, 5].flatMap((index) => photoIds[index])]);
});

it('a book of the first year ends with the birthday, and has the chosen cover', async () => {
  const { book, periods, photoIds } = await phoneWith(...YEAR);
  const offered = await periods();
  expect(offered.map(({ name }) => name)).toEqual(['Before birth', '1st year', '3rd year']);
  const { cover, pages, photos } = await book({ period: offered[1], coverId: photoIds[2][1] });
  expect(cover.at(-1)).toBe('January 2024 – January 2025');
  expect([pages[0], pages.at(-1), photos[0]]).toEqual(['Newborn', '1st birthday', photoIds[2][1]]);

  const april = await book({ ...parsePeriod({ from: '2024-01-02', until: '2024-04-01' }), coverId: null });
  expect([april.pages[0], april.photos]).toEqual(['3 months old', [...photoIds[4], ...photoIds[3]]]);
});

it('a typed period may be open at an end, but not backwards', () => {
  expect(parsePeriod({ from: ' ', until: '2024-02-29' })).toEqual({ period: { before: '2024-03-01' } });
  expect(parsePeriod({ from: '2024-02-30', until: '' }).problems.from.code).toBe('dateDay');
  expect(parsePeriod({ from: '2024-03-02', until: '2024-03-01' }).problems.until.code).toMatch(/backwards/);
});

it('the book of an overdue baby knows no birth', async () => {
  const { book } = await phoneWith(YEAR[0], { title: 'Still waiting', date: '2024-01-05' });
  const { cover, pages } = await book({}, { born: false, dueDate: '2024-01-01' });
  expect(cover).toContain('Due 1 January 2024');
  expect(pages.slice(4)).toEqual(['5 January 2024', 'Still waiting', 'pregnancy week 41']);
});

it("a month shows its own photo, or else the first at that age, and never a plan's or another month's", async () => {
  const { grid } = await phoneWith(
    ...YEAR,
    { title: '1st birthday', date: '2025-01-04', sourceKey: 'day:birthday:1' },
    { title: 'Sat up', date: '2024-07-31', photos: 1 },
    { title: '7 months old', date: '2024-09-02', sourceKey: 'day:months:7', photos: 1 },
    { title: 'Check-up', date: '2024-10-05', planned: true, photos: 1 },
  );
  const { squares, shape } = await grid();
  expect(
    squares.flatMap(({ month, milestone }) => (milestone ? `${month}: ${milestone.title}` : [])),
  ).toEqual(['3: 3 months old', '6: Sat up', '7: 7 months old', '12: 1st birthday']);
  expect(shape).toBe(3 / 4);
});
