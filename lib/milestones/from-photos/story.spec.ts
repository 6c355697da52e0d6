import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { addDays } from '@/domain/calendar';
import { FIRSTS, stageOf } from '@/domain/milestones/firsts';
import { fillingsOf, waitingIn } from '@/domain/milestones/from-photos/days';
import { reviseDay } from '@/domain/milestones/from-photos/revise';
import { chooseFor, EMPTY_ROLL, placePhotos } from '@/domain/milestones/from-photos/roll';
import { coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { inEveryZone, SEEDED } from '@/e2e/support/dates';
import { syncAll } from '@/e2e/support/headless-phone';
import { eventually, photoPhone } from '@/e2e/support/photo-phone';
import { servedPhoto } from '@/e2e/support/pictures';
import { startServer } from '@/e2e/support/server';
import { daysOfRoll, saveRoll, unsaveRoll } from './story';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

const TODAY = '2025-01-10';
const MIA = { name: 'Mia', birthDate: '2024-01-01', born: true, dueDate: null };

const rollOf = (dates, ids = dates.map((_, index) => `photo${index}`)) =>
  dates.reduce((roll, date, index) => placePhotos(roll, [ids[index]], date), EMPTY_ROLL);

const daysOf = (roll, { baby = {}, milestones = [] } = {}) =>
  daysOfRoll(roll, { ...MIA, ...baby } as never, milestones, TODAY, FIRSTS);

const titlesOf = (days) => days.map(({ destination, question }) => destination?.title ?? question);

describe('likely titles', () => {
  inEveryZone(() => {
    test('the nearest day within three takes an own day, which is offered within seven', () => {
      const days = daysOf(
        rollOf([
          '2025-01-04',
          '2024-01-30',
          '2024-02-03',
          '2024-04-09',
          '2024-05-05',
          '2024-06-09',
          '2024-01-01',
        ]),
      );
      expect(
        days.map(({ destination, otherDays }) => [
          destination.date,
          destination.title,
          ...otherDays.map(({ title }) => title),
        ]),
      ).toEqual([
        ['2024-01-01', 'Mia was born'],
        ['2024-01-30', 'A Tuesday in January', '1 month old'],
        ['2024-02-01', '1 month old'],
        ['2024-04-09', 'Day 100'],
        ['2024-05-05', 'A Sunday in May', '4 months old'],
        ['2024-06-09', 'A Sunday in June'],
        ['2025-01-01', '1st birthday'],
      ]);
    });
  });

  test('a photo with no date, a later one or one from before the pregnancy waits for an answer', () => {
    const roll = rollOf(['2023-12-31', null, '2025-01-11', '2020-06-06']);
    const days = daysOf(roll);
    expect(titlesOf(days)).toEqual(['undated', 'ahead', 'early', 'A Sunday in December']);
    expect(waitingIn(days)).toEqual(['photo1', 'photo2', 'photo3']);
    const confirmed = reviseDay(roll, days[2], { date: '2020-06-06', photoIds: ['photo3'] });
    expect(waitingIn(daysOf(confirmed))).toEqual(['photo1', 'photo2']);
  });

  test('an overdue baby gets no birth, and only the firsts before birth', () => {
    const days = daysOf(rollOf(['2025-01-01', '2025-01-08']), {
      baby: { born: false, birthDate: '2025-01-01', dueDate: '2025-01-01' },
    });
    expect(days.map(({ destination }) => destination.sourceKey)).toEqual([null, null]);
    expect(days.flatMap(({ firsts }) => firsts.map(stageOf))).toEqual(Array(4).fill('pregnancy'));
  });

  test("a preterm baby's firsts go by the corrected age, and its own days by the birth", () => {
    const roll = rollOf(['2024-07-01', '2024-08-12']);
    const preterm = daysOf(roll, { baby: { dueDate: '2024-03-25' } });
    expect(preterm[0].destination.title).toBe('6 months old');
    expect(preterm[1].firsts).toEqual(daysOf(roll, { baby: { birthDate: '2024-03-25' } })[1].firsts);
    expect(preterm[1].firsts).not.toEqual(daysOf(roll)[1].firsts);
  });

  test('photos join a planned birthday, but another plan is only offered', () => {
    const milestones = [
      { id: 'a', title: 'Christening', date: '2024-05-19', sourceKey: null, planned: true, photoIds: [] },
      {
        id: 'b',
        title: 'Party',
        date: '2025-01-01',
        sourceKey: 'day:birthday:1',
        planned: true,
        photoIds: [],
      },
    ];
    const days = daysOf(rollOf(['2024-05-19', '2025-01-01']), { milestones });
    expect(titlesOf(days)).toEqual(['A Sunday in May', 'Party']);
    expect(days[0].otherDays).toMatchObject([{ title: 'Christening' }]);
  });

  test.each([
    ['Birthday picnic', { title: 'Birthday picnic', date: '2025-01-01', sourceKey: 'day:birthday:1' }],
    ['At the zoo', { title: 'At the zoo', date: '2025-01-03', sourceKey: null }],
    ['', { title: 'A Friday in January', date: '2025-01-03', sourceKey: null }],
  ])('the 1st birthday, retitled "%s"', (title, destination) => {
    const roll = rollOf(['2025-01-03']);
    const revision = { date: '2025-01-03', photoIds: roll.photoIds, titled: { title, sourceKey: null } };
    expect(daysOf(reviseDay(roll, daysOf(roll)[0], revision))).toMatchObject([{ destination }]);
  });

  test.each([
    ['2024-01-03', 'Mia comes home', null],
    ['2024-04-10', 'A day at the zoo', null],
    ['2024-04-10', '100 days!', 'day:dayNumber:100'],
    ['2024-06-02', 'The old swing', null],
    ['2025-01-03', '1st haircut', null],
    ['2025-01-03', 'Happy birthday!', 'day:birthday:1'],
  ])('photos of %s, retitled "%s", have the source %s', (date, title, sourceKey) => {
    const roll = rollOf([date]);
    const revision = { date, photoIds: roll.photoIds, titled: { title, sourceKey: null } };
    expect(daysOf(reviseDay(roll, daysOf(roll)[0], revision))).toMatchObject([
      { destination: { title, sourceKey } },
    ]);
  });

  test("the birth that was picked for one twin has the other's name in the other's story", () => {
    const roll = rollOf(['2024-01-06']);
    const picked = chooseFor(roll, '2024-01-06', { titled: daysOf(roll)[0].otherDays[0] });
    expect(titlesOf(daysOf(picked, { baby: { name: 'Leo' } }))).toEqual(['Leo was born']);
  });

  test('every photo is saved once, skipped or left waiting, and no milestone gets over 20', () => {
    const date = fc.option(
      fc
        .oneof(fc.integer({ min: -300, max: 400 }), fc.integer({ min: 29, max: 33 }))
        .map((days) => addDays(MIA.birthDate, days)),
    );
    const choice = fc.constantFrom(
      {},
      { skipped: true },
      { titled: { title: '1 month old', sourceKey: null } },
    );
    const bursts = fc.array(fc.record({ date, choice, count: fc.integer({ min: 1, max: 25 }) }), {
      maxLength: 5,
    });
    fc.assert(
      fc.property(bursts, (taken) => {
        const photos = rollOf(taken.flatMap((burst) => Array(burst.count).fill(burst.date)));
        const days = daysOf(
          taken.reduce(
            (roll, burst) => (burst.date ? chooseFor(roll, burst.date, burst.choice) : roll),
            photos,
          ),
        );
        const fillings = fillingsOf(days);
        const placed = [...fillings, ...days.filter(({ skipped }) => skipped)].flatMap(
          ({ photoIds }) => photoIds,
        );
        expect([...placed, ...waitingIn(days)].sort()).toEqual([...photos.photoIds].sort());
        expect(fillings.filter((one) => one.photoIds.length > 20 || one.date > TODAY)).toEqual([]);
      }),
      SEEDED,
    );
  });
});

describe('saving', () => {
  let server;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());

  async function family() {
    const owner = await ownerWithBaby(server.url);
    const ann = await photoPhone(server.url, owner);
    const ben = await photoPhone(server.url, owner, await coCaregiver(server.url, owner.family));
    return { owner, ann, ben, mia: await ann.find('baby', owner.babyId) };
  }

  const pick = async (phone, ...dates) => rollOf(dates, await Promise.all(dates.map(() => phone.pick())));
  const save = (phone, roll, baby, ...twins) =>
    phone.store.write((tx) => saveRoll(tx, roll, [baby, ...twins], TODAY));
  const undo = (phone, saved) => phone.store.write((tx) => unsaveRoll(tx, saved));
  const story = async (phone, { id }) =>
    (await phone.list('milestone', id)).map(({ title, photoIds }) => [title, photoIds.length]);

  test('days that are in the story gain the photos, and Undo leaves them as they were', async () => {
    const { ann, mia } = await family();
    await ann.addMilestone();
    await ann.create('milestone', {
      babyId: mia.id,
      title: 'The party',
      date: '2025-01-09',
      sourceKey: 'day:birthday:1',
    });
    const before = await ann.list('milestone', mia.id);
    const saved = await save(ann, await pick(ann, '2024-02-12', '2024-06-09', '2025-01-01'), mia);
    expect(await story(ann, mia)).toEqual([
      ['The party', 1],
      ['A Sunday in June', 1],
      ['First smile', 2],
    ]);
    await undo(ann, saved);
    expect(await ann.list('milestone', mia.id)).toEqual(before);
  });

  test('Undo takes uploaded photos from the family, and saving again brings them back', async () => {
    const { owner, ann, ben, mia } = await family();
    const roll = await pick(ann, '2024-02-01');
    async function saveAndSend() {
      const saved = await save(ann, roll, mia);
      await eventually(() => ann.stateOf(roll.photoIds[0])).toBe('uploaded');
      await syncAll(ann, ben);
      return saved;
    }
    await undo(ann, await saveAndSend());
    await syncAll(ann, ben);
    expect([await story(ben, mia), await servedPhoto(server.url, owner, roll.photoIds[0])]).toEqual([
      [],
      null,
    ]);
    await saveAndSend();
    expect(await story(ben, mia)).toEqual([['1 month old', 1]]);
    expect(await servedPhoto(server.url, owner, roll.photoIds[0])).not.toBeNull();
  });

  test("Undo spares a partner's note", async () => {
    const { ann, ben, mia } = await family();
    const saved = await save(ann, await pick(ann, '2024-02-01', '2024-03-01'), mia);
    await syncAll(ann, ben);
    await ben.edit('milestone', saved.milestones[0].id, { note: 'So small' });
    await syncAll(ben, ann);
    await undo(ann, saved);
    expect(await ann.list('milestone', mia.id)).toMatchObject([{ note: 'So small', photoIds: [] }]);
  });

  test('two phones that fill in one day out of reach get one milestone with both photos', async () => {
    const { ann, ben, mia } = await family();
    await save(ann, await pick(ann, '2024-02-01'), mia);
    await save(ben, await pick(ben, '2024-02-02'), mia);
    await syncAll(ann, ben);
    expect(await story(ann, mia)).toEqual([['1 month old', 2]]);
  });

  test('an Undo out of reach spares the same day that a partner saved', async () => {
    const { ann, ben, mia } = await family();
    const bens = await pick(ben, '2024-02-01');
    await save(ben, bens, mia);
    await undo(ann, await save(ann, await pick(ann, '2024-02-01'), mia));
    await syncAll(ben, ann);
    expect(await ann.list('milestone', mia.id)).toMatchObject([{ photoIds: bens.photoIds }]);
  });

  test("a twin gets the same days and not the other's firsts, and one Undo takes both back", async () => {
    const { ann, mia } = await family();
    const leo = await ann.find('baby', await ann.create('baby', { ...mia, name: 'Leo' }));
    await ann.addMilestone();
    const saved = await save(ann, await pick(ann, '2024-01-01', '2024-02-12'), mia, leo);
    expect(await story(ann, leo)).toEqual([
      ['A Monday in February', 1],
      ['Leo was born', 1],
    ]);
    await undo(ann, saved);
    expect([await story(ann, mia), await story(ann, leo)]).toEqual([[['First smile', 1]], []]);
  });
});
