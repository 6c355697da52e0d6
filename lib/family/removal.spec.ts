import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '@/domain/calendar';
import { change, coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { dropConnections, isPush, syncAll, syncedPhone } from '@/e2e/support/headless-phone';
import { eventually, photoPhone } from '@/e2e/support/photo-phone';
import { servedPhoto, storePhoto } from '@/e2e/support/pictures';
import { startDurableServer } from '@/e2e/support/server';
import { everythingStored, withDatabase } from '@/e2e/support/stored-data';
import { bringBackBaby, listBabies, removeBaby } from './removal';

let server, owner, partner, babyId, twinId, mum, dad;
beforeEach(async () => {
  server = await startDurableServer();
  owner = await ownerWithBaby(server.url, { name: 'Wilhelmina' });
  partner = await coCaregiver(server.url, owner.family);
  const twin = change('baby', {
    familyId: owner.family.id,
    name: 'Leo',
    sex: 'boy',
    birthDate: '2024-01-02',
  });
  [babyId, twinId] = [owner.babyId, twin.id];
  await owner.store([twin, change('milestone', milestone('Rolled over'))]);
  [mum, dad] = [await syncedPhone(server.url, owner), await syncedPhone(server.url, partner)];
});
afterEach(() => {
  vi.useRealTimers();
  return server.stop();
});

const milestone = (title, more = {}) => ({ babyId, title, date: '2024-02-12', ...more });
const remove = (phone) => phone.store.write((tx) => removeBaby(tx, babyId));
const bringBack = (phone) => phone.store.write((tx) => bringBackBaby(tx, babyId));
const namesOn = async (phone) => (await phone.store.read(listBabies)).map(({ name }) => name);
const titlesOnServer = async () => (await owner.entries('milestone')).map(({ title }) => title).sort();

/** Moves every clock on, and lets the server's upkeep run. */
async function pass(days) {
  vi.setSystemTime(Date.now() + days * DAY_MS);
  await server.restart().then(dropConnections);
}

test('deleting queues one change, survives a rename, and anyone can bring the baby back whole', async () => {
  await remove(mum);
  expect(await mum.waiting()).toBe(1);
  await dad.edit('baby', babyId, { name: 'Mina' });
  await dad.create('milestone', milestone('Unsent'));
  await syncAll(mum, dad);
  for (const phone of [mum, dad]) expect(await namesOn(phone)).toEqual(['Leo']);
  expect(await dad.find('baby', babyId)).toMatchObject({ name: 'Mina', removedBy: owner.userId });

  await pass(29);
  await bringBack(dad);
  await syncAll(dad, mum);
  await pass(40);
  await syncAll(dad, mum);
  for (const phone of [mum, dad]) {
    expect(await namesOn(phone)).toEqual(['Mina', 'Leo']);
    expect(await phone.list('milestone', babyId)).toHaveLength(2);
    expect(await phone.notices()).toEqual([]);
  }
});

test('an edit from release 0.1.1 does not bring the baby back', async () => {
  await remove(mum);
  await mum.sync();
  const renamed = { familyId: owner.family.id, name: 'Mina', sex: 'girl', birthDate: '2024-01-01' };
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  await partner.store([change('baby', renamed, { id: babyId, updatedAt })]);
  await mum.sync();
  expect(await mum.find('baby', babyId)).toMatchObject({ name: 'Mina', removedBy: owner.userId });
  expect(await namesOn(mum)).toEqual(['Leo']);
});

test.each([-400, 400])('the 30 days go by the server, with the phone %i days off', async (days) => {
  mum.now = () => Date.now() + days * DAY_MS;
  await remove(mum);
  await mum.sync();
  await pass(20);
  await mum.edit('baby', babyId, { name: 'Mina' });
  await mum.sync();
  await pass(10 - HOUR_MS / DAY_MS);
  expect(await titlesOnServer()).toEqual(['Rolled over']);
  await pass(HOUR_MS / DAY_MS);
  expect(await titlesOnServer()).toEqual([]);
  await mum.sync();
  expect(await mum.list('baby')).toMatchObject([{ name: 'Leo' }]);
});

test('a second deletion has its own 30 days, though the server never saw the baby back', async () => {
  await remove(mum);
  await mum.sync();
  await pass(29);
  await bringBack(mum);
  await remove(mum);
  await mum.sync();
  await pass(29);
  expect(await titlesOnServer()).toEqual(['Rolled over']);
});

test("the server then erases the baby's entries and photos, and phones drop them without sending any", async () => {
  const photo = () => storePhoto(server.url, owner);
  const [own, inLaterField, shared, twins] = await Promise.all([1, 2, 3, 4].map(photo));
  const feed = { babyId, type: 'formula', time: '2024-03-06T09:00:00.000Z', ml: 90, note: 'Hiccups' };
  const diary = { familyId: owner.family.id, date: '2024-03-06T09:00:00.000Z' };
  await owner.store([
    ...Array.from({ length: 2100 }, () => change('record', feed)),
    change('milestone', milestone('First tooth', { photoId: own })),
    change('diary', { ...diary, babyId, photoIds: [shared], collage: { cover: inLaterField } }),
    change('diary', { ...diary, babyId: twinId, photoIds: [shared, twins] }),
  ]);
  await dad.create('reminder', { babyId, userId: partner.userId, intervalMin: 120, enabled: true });
  await remove(mum);
  await syncAll(mum, dad);
  await pass(30);

  for (const phone of [mum, dad]) {
    phone.network = (request, send) => (isPush(request) ? expect.unreachable('a push') : send(request));
    await phone.sync();
    const left = await phone.store.read((db) => db.all('SELECT entity FROM entries WHERE deleted = 0'));
    expect(left.map(({ entity }) => entity).sort()).toEqual(['baby', 'diary', 'photo', 'photo']);
    expect(await phone.notices()).toEqual([]);
  }
  const served = await Promise.all(
    [own, inLaterField, shared, twins].map((id) => servedPhoto(server.url, owner, id)),
  );
  expect(served.map(Boolean)).toEqual([false, false, true, true]);
  const stored = await everythingStored(server.env);
  for (const trace of ['Wilhelmina', 'Hiccups', 'First tooth', `${owner.family.id}/${own}`]) {
    expect(stored.includes(trace), trace).toBe(false);
  }
});

test("a phone's sweep spares a hidden baby's photo, and takes its file once the baby is erased", async () => {
  const phone = await photoPhone(server.url, owner);
  const { photoId } = await phone.addMilestone();
  await eventually(() => phone.stateOf(photoId)).toBe('uploaded');
  async function sweepForAWeek() {
    await phone.sync();
    for (const days of [1, 7]) await phone.sweepAfter(days);
    await phone.sync();
  }
  await remove(phone);
  await sweepForAWeek();
  expect([await phone.stateOf(photoId), phone.files.size]).toEqual(['uploaded', 2]);
  await pass(30);
  await sweepForAWeek();
  expect([await phone.stateOf(photoId), phone.files.size]).toEqual([undefined, 0]);
});

test('what a phone has yet to send when the baby is gone stays readable, and what it sent late is erased too', async () => {
  await remove(mum);
  await mum.sync();
  await dad.create('milestone', milestone('Unsent'));
  await pass(30);
  await dad.sync();
  expect(await dad.notices()).toMatchObject([{ change: { payload: { title: 'Unsent' } } }]);

  await partner.store([change('milestone', milestone('Late'))]);
  await pass(30);
  expect(await titlesOnServer()).toEqual([]);
});

test("a tombstone from release 0.1.1 makes no phone queue the baby's entries, and the server erases those it missed", async () => {
  await owner.store([change('baby', null, { id: babyId, deleted: true })]);
  await dad.exchange.catchUp();
  expect([await namesOn(dad), await dad.waiting()]).toEqual([['Leo'], 0]);
  await pass(30);
  await dad.sync();
  expect(await dad.list('milestone', babyId)).toEqual([]);
});

test('so it does for a baby that was tombstoned before the server was updated', async () => {
  await owner.store([change('baby', null, { id: babyId, deleted: true })]);
  await withDatabase(server.env, async (db) => {
    await db.schema.dropTable('removed_babies').execute();
    await db.schema.alterTable('entries').dropColumn('kept_for_undo').execute();
    await sql`delete from kysely_migration where name >= '005'`.execute(db);
  });
  await pass(0);
  expect(await titlesOnServer()).toEqual(['Rolled over']);
  await pass(30);
  expect(await titlesOnServer()).toEqual([]);
});

test('an old backup does not erase a baby that was brought back since', async () => {
  await remove(mum);
  await mum.sync();
  const backup = await server.backUp();
  await bringBack(mum);
  await mum.sync();
  await pass(60);
  await server.restore(backup).then(dropConnections);
  await syncAll(mum, dad);
  await pass(60);
  expect(await namesOn(dad)).toEqual(['Wilhelmina', 'Leo']);
  expect(await titlesOnServer()).toEqual(['Rolled over']);
});
