import { randomUUID } from 'node:crypto';
import { v7 } from 'uuid';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { addDays, localDateOf } from '@/domain/calendar';
import { change, coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { isPush, syncAll, syncedPhone } from '@/e2e/support/headless-phone';
import { storeMilestones } from '@/e2e/support/milestones';
import { startServer } from '@/e2e/support/server';
import { readComingDays } from './coming-days';
import { changeMilestone, saveMilestone } from './edits';
import { settleSavedDays } from './saved-days';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));
vi.mock('expo-crypto', () => import('@/e2e/native/stand-ins/expo-crypto'));

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const DAY_100 = { title: 'Day 100', date: '2024-04-09', sourceKey: 'day:dayNumber:100' };

async function couple(baby = {}) {
  const owner = await ownerWithBaby(server.url, baby);
  const mum = await syncedPhone(server.url, owner);
  const dad = await syncedPhone(server.url, await coCaregiver(server.url, owner.family));
  let time = Date.now();
  mum.now = dad.now = () => (time += 10);
  return {
    owner,
    mum,
    dad,
    save: async (phone, fields) =>
      (await phone.store.write((tx) => saveMilestone(tx, owner.babyId, fields))).id,
    async edit(phone, id, changes) {
      const opened = await phone.find('milestone', id);
      await phone.store.write((tx) => changeMilestone(tx, opened, changes));
    },
    async correctBirth(phone, birthDate) {
      await phone.edit('baby', owner.babyId, { birthDate });
      await settleSavedDays(phone.store);
    },
    /** The milestones, oldest first, that both phones come to agree on with nothing lost or left to send. */
    async settled(...order) {
      await syncAll(...order, mum, dad);
      for (const { store } of [mum, dad]) await settleSavedDays(store);
      await syncAll(mum, dad);
      const milestones = await mum.list('milestone', owner.babyId);
      expect(await dad.list('milestone', owner.babyId)).toEqual(milestones);
      for (const phone of [mum, dad]) expect([await phone.waiting(), await phone.notices()]).toEqual([0, []]);
      return milestones.reverse();
    },
  };
}

const dated = (milestones) => milestones.map(({ title, date }) => `${date} ${title}`);

test('saved days follow a corrected birth date or milestone, unless their date was set by hand', async () => {
  const { mum, dad, save, edit, correctBirth, settled } = await couple();
  await save(mum, { title: 'Born', date: '2024-01-01', sourceKey: 'birth' });
  await save(mum, DAY_100);
  await edit(mum, await save(mum, { title: '1st birthday', date: '2025-01-01' }), { date: '2025-01-11' });
  const snow = await save(mum, { title: 'Snow', date: '2024-02-10' });
  await save(mum, { title: 'Snow again', date: '2025-02-10', sourceKey: `day:anniversary:1:${snow}` });
  await edit(mum, snow, { date: '2024-02-29' });
  // On a phone that has seen none of them.
  await correctBirth(dad, '2024-01-04');
  expect(dated(await settled())).toEqual([
    '2024-01-04 Born',
    '2024-02-29 Snow',
    '2024-04-12 Day 100',
    '2025-01-11 1st birthday',
    '2025-02-28 Snow again',
  ]);
});

test.each(['mum', 'dad'])(
  'a date set by hand stands against a later correction, when %s syncs first',
  async (first) => {
    const family = await couple();
    const id = await family.save(family.mum, DAY_100);
    await family.settled();
    await family.edit(family.mum, id, { date: '2024-04-20' });
    await family.correctBirth(family.dad, '2024-01-04');
    expect(dated(await family.settled(family[first]))).toEqual(['2024-04-20 Day 100']);
  },
);

test('a day that a correction moves past today is a plan, until one moves it back', async () => {
  const today = localDateOf(Date.now());
  const { mum, save, correctBirth, settled } = await couple({ birthDate: addDays(today, -99) });
  await save(mum, { ...DAY_100, date: today, note: 'Cake' });
  await correctBirth(mum, addDays(today, -94));
  expect(await settled()).toMatchObject([{ date: addDays(today, 5), planned: true, note: 'Cake' }]);
  await correctBirth(mum, addDays(today, -99));
  expect(await settled()).toMatchObject([{ date: today, planned: false }]);
});

test('the days that release 0.1.1 saved or typed follow too, also one that it had left behind', async () => {
  const { owner, mum, correctBirth, settled } = await couple();
  await storeMilestones(
    owner,
    DAY_100,
    { title: 'First birthday', date: '2025-01-01' },
    { title: 'By hand', date: '2024-07-06', sourceKey: 'day:months:6' },
  );
  const updatedAt = '2024-02-05T10:00:00.000Z';
  const behind = {
    babyId: owner.babyId,
    title: '1 month old',
    date: '2024-02-02',
    sourceKey: 'day:months:1',
  };
  await owner.store([
    change('milestone', behind, { id: v7({ msecs: Date.parse(updatedAt) + 4 }), updatedAt }),
  ]);
  expect((await settled()).at(-1)).toMatchObject({ sourceKey: 'day:birthday:1', anniversary: false });
  await correctBirth(mum, '2024-01-04');
  expect(dated(await settled())).toEqual([
    '2024-02-04 1 month old',
    '2024-04-12 Day 100',
    '2024-07-06 By hand',
    '2025-01-04 First birthday',
  ]);
});

const inDays = (days) => addDays(localDateOf(Date.now()), days);

test.each(['mum', 'dad'])(
  'a plan that one confirms and the other puts off has happened on its day, when %s syncs first',
  async (first) => {
    const family = await couple();
    const id = await family.save(family.mum, { title: 'Check-up', date: inDays(0), planned: true });
    await family.settled();
    await family.edit(family.mum, id, { planned: false });
    await family.edit(family.dad, id, { date: inDays(7), note: 'Red book' });
    expect(await family.settled(family[first])).toMatchObject([
      { date: inDays(0), planned: false, note: 'Red book' },
    ]);
  },
);

test('a coming day is counted down to once, wherever its party is moved', async () => {
  const { owner, mum, save, edit } = await couple({ birthDate: inDays(-94) });
  const baby = await mum.find('baby', owner.babyId);
  const coming = () =>
    mum.store.read((db) => readComingDays(db, baby, { from: inDays(5), until: inDays(5) }));
  const id = await save(mum, { title: 'Party', date: inDays(5), planned: true });
  for (const [changes, kind] of [
    [{ title: 'Day 100' }, 'plan'],
    [{ date: inDays(8) }, 'dayNumber'],
    [{ date: inDays(5) }, 'plan'],
    [{ date: inDays(0), planned: false }, 'dayNumber'],
  ]) {
    await edit(mum, id, changes);
    expect.soft(await coming()).toMatchObject([{ kind, savedId: null }]);
  }
});

test('a correction does not bring back a day that was deleted before it', async () => {
  const { mum, dad, save, correctBirth, settled } = await couple();
  const id = await save(mum, DAY_100);
  await settled();
  await mum.remove('milestone', id);
  await correctBirth(dad, '2024-01-04');
  expect(await settled(dad)).toEqual([]);
});

test.each([
  ['mum', 'Cake', 'Balloons', 'Cake\n\nBalloons'],
  ['dad', 'Cake', 'Balloons', 'Balloons\n\nCake'],
  ['mum', 'Cake', '', 'Cake'],
  ['dad', 'Cake', '', 'Cake'],
])(
  'two offline phones that save one day make one entry (%s first, %j and %j)',
  async (first, hers, his, note) => {
    const family = await couple();
    const { mum, dad, save, edit } = family;
    const photos = [randomUUID(), randomUUID()];
    await edit(mum, await save(mum, DAY_100), { note: hers, photoIds: [photos[0]] });
    await save(dad, { title: 'Day 100', date: DAY_100.date, note: his, photoIds: [photos[1]] });
    const photoIds = first === 'mum' ? photos : [...photos].reverse();
    expect(await family.settled(family[first])).toMatchObject([
      { ...DAY_100, note, photoIds, photoId: photoIds[0] },
    ]);
  },
);

test.each(['mum', 'dad'])(
  "a day that is saved and deleted spares the other phone's, when %s syncs first",
  async (first) => {
    const family = await couple();
    const his = { ...DAY_100, note: 'Cake', photoIds: [randomUUID()] };
    await family.save(family.dad, his);
    await family.mum.remove('milestone', await family.save(family.mum, DAY_100));
    expect(await family.settled(family[first])).toMatchObject([his]);
  },
);

test("a note that is mended after its push lost the answer is not taken for another phone's", async () => {
  const { mum, save, edit, settled } = await couple();
  const id = await save(mum, { ...DAY_100, note: 'Caek' });
  const { network } = mum;
  mum.network = (request, send) =>
    send(request).then((answer) => (isPush(request) ? Promise.reject(new Error('Lost')) : answer));
  await expect(mum.sync()).rejects.toThrow('Lost');
  mum.network = network;
  await edit(mum, id, { note: 'Cake' });
  expect(await settled()).toMatchObject([{ note: 'Cake' }]);
});

test('a phone of release 0.1.1 undoes a deletion or changes the cover, and the other photos stay', async () => {
  const { owner, mum, edit, settled } = await couple();
  const [a, b, c, d] = [1, 2, 3, 4].map(() => randomUUID());
  const snow = { babyId: owner.babyId, title: 'Snow', date: '2024-02-10' };
  const [id] = await storeMilestones(owner, { ...snow, photoId: a });
  expect(await settled()).toMatchObject([{ photoIds: [a] }]);
  await edit(mum, id, { photoIds: [b, a, c] });
  await settled();
  await owner.store([
    change('milestone', snow, { id, deleted: true, updatedAt: new Date(mum.now()).toISOString() }),
  ]);
  for (const [photoId, photoIds] of [
    [b, [b, a, c]],
    [d, [d, a, c]],
    [null, [a, c]],
  ]) {
    const updatedAt = new Date(mum.now()).toISOString();
    await owner.store([change('milestone', { ...snow, note: 'Cold', photoId }, { id, updatedAt })]);
    expect(await settled()).toMatchObject([{ note: 'Cold', photoIds }]);
  }
});
