import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import ical, { type VEvent } from 'node-ical';
import { describe, expect, it, vi } from 'vitest';
import { addDays, localDateOf } from '@/domain/calendar';
import { anniversaryOf } from '@/domain/milestones/days';
import { excerptOf, searchIn } from '@/domain/milestones/search';
import { anyDate, inEveryZone, SEEDED } from '@/e2e/support/dates';
import { connect } from '@/e2e/support/sqlite';
import { createEntry, deleteEntry } from '@/lib/core/db/edits';
import { listEntries } from '@/lib/core/db/entries';
import { migrate } from '@/lib/core/db/migrations';
import { Store } from '@/lib/core/db/store';
import { calendarFile } from './calendar-file';
import { readAnniversaries, readComingDays } from './coming-days';
import { readCountdown, readDay, readNextDays, readPassedDays } from './countdown';
import { firstsMatching, readUnsavedFirsts, sourceFor } from './suggestions';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

const baby = { id: randomUUID(), name: 'Mia', birthDate: '2024-01-01', born: true };
const titles = (items) => items.map(({ title }) => title);

async function storeWith(milestones) {
  const connection = connect();
  await migrate(connection);
  const store = new Store(connection, randomUUID());
  await store.write(async (tx) => {
    for (const { id = randomUUID(), ...fields } of milestones) {
      await createEntry(tx, 'milestone', id, {
        babyId: baby.id,
        title: 'A day',
        date: '2024-03-06',
        ...fields,
      });
    }
  });
  return store;
}

describe('coming days', () => {
  it('finds the same anniversaries as trying every year of every milestone', async () => {
    const property = fc.asyncProperty(
      fc.array(anyDate, { maxLength: 12 }),
      anyDate,
      anyDate,
      fc.integer({ min: 1, max: 60 }),
      async (dates, one, other, limit) => {
        const [from, until] = [one, other].sort();
        const store = await storeWith(dates.map((date) => ({ date })));
        const expected = dates
          .flatMap((date) =>
            Array.from({ length: 41 }, (_, year) => anniversaryOf({ id: '', date }, year + 1).date),
          )
          .filter((date) => date >= from && date <= until);
        const found = await store.read((db) => readAnniversaries(db, baby.id, { from, until }, limit));
        expect(found.map(({ date }) => date)).toEqual(expected.sort().slice(0, limit));
      },
    );
    await fc.assert(property, SEEDED);
  });

  it("lists a leap day's anniversary on 28 February, and in a leap year only on the 29th", async () => {
    const store = await storeWith([{ date: '2024-02-29' }]);
    const on = async (date) =>
      (await store.read((db) => readAnniversaries(db, baby.id, { from: date, until: date }))).length;
    expect(await Promise.all(['2025-02-28', '2025-03-01', '2028-02-28', '2028-02-29'].map(on))).toEqual([
      1, 0, 0, 1,
    ]);
  });

  it("leaves out what is switched off, deleted, another baby's, or itself a saved day", async () => {
    const deleted = randomUUID();
    const store = await storeWith([
      { title: 'First snow', date: '2025-01-01' },
      { title: 'Off', anniversary: false },
      { title: 'Deleted', id: deleted },
      { title: "A sister's", babyId: randomUUID() },
      { title: '1st birthday', date: '2025-01-01', sourceKey: 'day:birthday:1' },
    ]);
    await store.write((tx) => deleteEntry(tx, 'milestone', deleted));
    const days = await store.read((db) =>
      readComingDays(db, baby, { from: '2025-12-01', until: '2026-06-01' }),
    );
    expect(titles(days)).toEqual(['2nd birthday', 'First snow, 1st anniversary']);
  });

  it('lists an anniversary that is today once, and that of a milestone saved today', async () => {
    const store = await storeWith([{ title: 'Old' }, { title: 'New', date: '2025-03-06' }]);
    const { all } = await store.read((db) => readCountdown(db, baby, '2025-03-06', 20));
    expect(titles(all.filter(({ kind }) => kind === 'anniversary'))).toEqual([
      'Old, 1st anniversary',
      'New, 1st anniversary',
    ]);
  });

  it("keeps the baby's next day in view behind 40 anniversaries, and pages without gaps", async () => {
    const store = await storeWith(
      Array.from({ length: 40 }, (_, day) => ({ date: addDays('2024-11-10', day) })),
    );
    const [page, whole] = await Promise.all(
      [10, 50].map((limit) => store.read((db) => readCountdown(db, baby, '2025-11-01', limit))),
    );
    expect(page).toMatchObject({
      next: { title: '2nd birthday' },
      hasMore: true,
      all: whole.all.slice(0, 10),
      own: whole.own,
    });
    expect(whole.hasMore).toBe(false);
    expect(titles(whole.all.slice(40))).toEqual(['Day 1,000', '3rd birthday', '4th birthday']);
  });

  it('offers the days that passed, and knows a saved one after the birth date is corrected', async () => {
    const id = randomUUID();
    const store = await storeWith([
      { id, date: '2024-02-01', sourceKey: 'day:months:1' },
      { title: 'Wedding', date: '2020-03-04' },
      { title: 'Moved house', date: '2020-02-01' },
    ]);
    const passed = await store.read((db) =>
      readPassedDays(db, { ...baby, birthDate: '2024-01-02' }, '2024-03-06'),
    );
    expect(passed).toMatchObject([
      { title: 'Wedding, 4th anniversary', savedId: null },
      { title: '2 months old', date: '2024-03-02', savedId: null },
      { title: '1 month old', date: '2024-02-02', savedId: id },
    ]);
  });

  it('opens each listed day by its key, for its own baby only', async () => {
    const store = await storeWith([{}]);
    const days = await store.read((db) =>
      readComingDays(db, baby, { from: '2025-01-01', until: '2025-04-01' }),
    );
    expect(await Promise.all(days.map(({ key }) => store.read((db) => readDay(db, baby, key))))).toEqual(
      days,
    );
    expect(await store.read((db) => readDay(db, { ...baby, id: randomUUID() }, days[1].key))).toBeNull();
  });
});

describe('plans', () => {
  const today = '2024-12-10';
  const planned = (title, date, more = {}) => ({ title, date, planned: true, ...more });

  it('count down among the days, wait once they have come, and have no anniversary', async () => {
    const store = await storeWith([
      planned('Forgotten', '2024-01-05'),
      planned('Nursery', '2025-02-03'),
      planned('First birthday', '2025-01-01', { sourceKey: 'day:birthday:1' }),
    ]);
    const { due, next, all } = await store.read((db) => readCountdown(db, baby, today, 20));
    expect(titles([...due, next, ...all.slice(0, 3)])).toEqual([
      'Forgotten',
      'First birthday',
      'Nursery',
      'Day 500',
      '18 months old',
    ]);
    expect(all.filter(({ kind }) => kind === 'anniversary')).toEqual([]);
  });

  it('show on Home beside an earlier day, and for a week after their own', async () => {
    const store = await storeWith([planned('Nursery', '2025-02-03')]);
    const onHome = async (date) => titles(await store.read((db) => readNextDays(db, baby, date)));
    expect(await Promise.all([today, '2025-02-03', '2025-02-10', '2025-02-11'].map(onHome))).toEqual([
      ['1st birthday', 'Nursery'],
      ['Nursery'],
      ['Nursery', 'Day 500'],
      ['Day 500'],
    ]);
  });

  it('are all that an expected baby has, also past the due date', async () => {
    const store = await storeWith([planned('Scan', '2024-02-20')]);
    const expected = { ...baby, born: false };
    const range = { from: '2024-01-10', until: '2025-01-10' };
    expect(titles(await store.read((db) => readComingDays(db, expected, range)))).toEqual(['Scan']);
    expect(await store.read((db) => readPassedDays(db, expected, '2024-02-05'))).toEqual([]);
  });
});

describe('the calendar file', () => {
  async function eventsOf(store, whose = baby) {
    const days = await store.read((db) =>
      readComingDays(db, whose, { from: '2024-12-20', until: '2025-03-01' }),
    );
    const parts = Object.values(ical.sync.parseICS(calendarFile(whose, days, Date.now())));
    return parts.filter(({ type }) => type === 'VEVENT') as VEvent[];
  }
  const title = `Tom, "Jerry"; ${'🎉'.repeat(30)}`;
  const note = 'Bring a hat\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Not an event';
  const milestones = [
    { title, note, date: '2024-12-31', planned: true },
    { title: 'First snow', date: '2024-02-29' },
  ];

  inEveryZone(() => {
    it('is read back by another library as all-day events, with the words as typed', async () => {
      const events = await eventsOf(await storeWith(milestones));
      expect(
        events.map(({ summary, datetype, start, end }) => [
          summary,
          datetype,
          ...[start, end].map(localDateOf),
        ]),
      ).toEqual([
        [`Mia: ${title}`, 'date', '2024-12-31', '2025-01-01'],
        ['Mia: 1st birthday', 'date', '2025-01-01', '2025-01-02'],
        ['Mia: First snow, 1st anniversary', 'date', '2025-02-28', '2025-03-01'],
      ]);
      expect(events[0].description).toBe(note);
    });
  });

  it("keeps its ids through a correction, and shares none with a twin's", async () => {
    const store = await storeWith(milestones);
    const ids = async (changes) => (await eventsOf(store, { ...baby, ...changes })).map(({ uid }) => uid);
    expect(await ids({ name: 'Maya', birthDate: '2024-01-04' })).toEqual(await ids({}));
    expect(new Set([...(await ids({})), ...(await ids({ id: randomUUID() }))]).size).toBe(4);
  });
});

describe('search', () => {
  const search = async (store, query) =>
    titles(searchIn(await store.read((db) => listEntries(db, 'milestone', { babyId: baby.id })))(query));

  it.each([
    ['SMILE', 'First smile'],
    ['ｓmíle', 'First smile'],
    ['  lamp   first ', 'First smile'],
    ['<b>Tom & "Jerry"</b>', '<b>Tom & "Jerry"</b>'],
    ['%', '100% 会走路了'],
    ['走路', '100% 会走路了'],
    ['１００', '100% 会走路了'],
    ['🎉', '🎉'.repeat(50)],
    ["emilie's", 'Émilie’s visit'],
    ['E\u0301MILIE', 'Émilie’s visit'],
    ['шаг', 'Первый ШАГ'],
    ['[a-z]*?^', 'Odd [a-z]*?^ signs'],
    ['_', undefined],
    ['smile visit', undefined],
  ])('finds by %j', async (query, title) => {
    const store = await storeWith([
      { title: 'First smile', note: 'At the lamp' },
      ...[
        '<b>Tom & "Jerry"</b>',
        '100% 会走路了',
        '🎉'.repeat(50),
        'Émilie’s visit',
        'Первый ШАГ',
        'Odd [a-z]*?^ signs',
      ].map((text) => ({ title: text })),
    ]);
    expect(await search(store, query)).toEqual(title ? [title] : []);
  });

  it.each([
    [`${'Sun and wind. '.repeat(30)}Then a Zébra came by`, 'zebra', '…a Zébra came by'],
    ['One\nTwo\nThree', 'three', 'One Two Three'],
    [`Zoo! ${'ﬁne '.repeat(40)}and a zebra`, 'zoo zebra', '…a zebra'],
    [`${'好'.repeat(48)}会走路了`, '走路', `…${'好'.repeat(12)}会走路了`],
    ['One\nTwo', 'zoo', 'One\nTwo'],
  ])('shows a note from near its match (%#)', (note, query, excerpt) => {
    expect(excerptOf({ title: 'At the zoo', note }, query)).toBe(excerpt);
  });

  it('takes a pasted page as a query', async () => {
    const note = 'é e '.repeat(400).trim();
    expect(await search(await storeWith([{ note }]), `${note} `.repeat(20))).toEqual(['A day']);
  });

  it('finds any title by itself', async () => {
    const anyTitle = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string()).map((text) => `a${text}z`);
    await fc.assert(
      fc.asyncProperty(anyTitle, async (title) => {
        expect(await search(await storeWith([{ title }]), title)).toEqual([title]);
      }),
      SEEDED,
    );
  });
});

describe('suggestions', () => {
  it('leaves out a first that was picked, or that has its title', async () => {
    const store = await storeWith([
      { title: 'Bath at Nan’s', sourceKey: 'first:bath' },
      { title: 'First SMILE' },
      { title: 'First tooth', babyId: randomUUID() },
    ]);
    const unsaved = await store.read((db) => readUnsavedFirsts(db, baby.id));
    expect(unsaved.filter((first) => ['bath', 'smile', 'tooth'].includes(first))).toEqual(['tooth']);
  });

  it('completes what is being typed', () => {
    expect(firstsMatching(['smile', 'tooth', 'trip'], 'first T')).toEqual(['tooth', 'trip']);
  });

  it.each([
    ['first  STEPS', null, 'first:walking'],
    ['First steps at Grandma’s', 'first:walking', 'first:walking'],
    ['First snow', 'first:walking', null],
    ['Helped bake bread', 'first:standingHelped', null],
    ['Sat on Santa’s lap', 'first:sitting', null],
    ['First tooth', 'first:walking', 'first:tooth'],
    ['Cake everywhere', 'day:birthday:1', 'day:birthday:1'],
  ])('"%s", begun from %s, has the source %s', (title, begun, source) => {
    expect(sourceFor(title, begun)).toBe(source);
  });
});
