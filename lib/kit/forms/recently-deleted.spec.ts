import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { syncAll } from '@/e2e/support/headless-phone';
import { familyWithPhoto } from '@/e2e/support/photo-phone';
import { startServer } from '@/e2e/support/server';
import { editEntry } from '@/lib/core/db/edits';
import { readValues } from '@/lib/core/db/key-values';
import { storeDraft } from './draft-store';
import { deleteForGood, deleteKeeping, eraseExpired, listDeleted, restore } from './recently-deleted';

vi.mock('expo-crypto', () => import('node:crypto'));

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

async function family() {
  const scene = await familyWithPhoto(server.url);
  const listed = (phone, babyIds = [scene.owner.babyId]) =>
    phone.store.read((db) => listDeleted(db, babyIds, phone.now()));
  return { ...scene, listed };
}

const remove = (phone, id) => phone.store.write((tx) => deleteKeeping(tx, 'milestone', [id]));
const kept = (phone) => phone.store.read((db) => readValues(db, 'family.d'));

async function typeInto(phone, id) {
  const draft = {
    touched: { note: 'At noon' },
    content: ['note'],
    opened: await phone.find('milestone', id),
  };
  await phone.store.write((tx) => storeDraft(tx, `milestone.${id}`, draft));
}

test.each(['ann', 'ben'])(
  "what %s deleted comes back on day 29 with its photo, after the other's phone has swept that",
  async (who) => {
    const { ann, ben, id, served, listed } = await family();
    const [deleter, other] = who === 'ann' ? [ann, ben] : [ben, ann];
    const [bytes, entry, files] = [await served(), await ann.find('milestone', id), deleter.files.size];
    await remove(deleter, id);
    await syncAll(deleter, other);
    for (const days of [1, 7]) await other.sweepAfter(days);
    await syncAll(other, deleter);
    for (const days of [1, 7, 21]) await deleter.sweepAfter(days);
    expect([await served(), deleter.files.size, await listed(other)]).toEqual([null, files, []]);

    const [item] = await listed(deleter);
    // The server refuses what is dated days ahead of its own clock.
    deleter.now = other.now = Date.now;
    await deleter.store.write((tx) => restore(tx, item));
    await syncAll(deleter, other);
    expect([await other.find('milestone', id), await served()]).toEqual([entry, bytes]);
    expect(await listed(deleter)).toEqual([]);
  },
);

test.each([
  ['Delete for good', (phone, item) => phone.store.write((tx) => deleteForGood(tx, item))],
  [
    'the 30th day',
    async (phone) => {
      phone.now = () => Date.now() + 29.9 * DAY_MS;
      await eraseExpired(phone.store);
      expect(Object.keys(await kept(phone))).toHaveLength(2);
      phone.now = () => Date.now() + 30 * DAY_MS;
      await eraseExpired(phone.store);
    },
  ],
])('%s ends the copy and its draft, and lets the photo go', async (_, end) => {
  const { ann, id, listed } = await family();
  await typeInto(ann, id);
  await remove(ann, id);
  const items = await listed(ann);
  expect(items.map(({ drafts }) => Object.keys(drafts))).toEqual([[`milestone.${id}`]]);

  await end(ann, items[0]);
  for (const days of [1, 7]) await ann.sweepAfter(days);
  expect([await kept(ann), ann.files.size]).toEqual([{}, 0]);
});

test("an entry that another caregiver's edit brought back is no longer listed", async () => {
  const { ann, ben, id, listed } = await family();
  await remove(ann, id);
  ben.now = () => Date.now() + 1000;
  await ben.edit('milestone', id, { note: 'Keep it' });
  await syncAll(ann, ben);
  expect(await listed(ann)).toEqual([]);
});

test('Delete for good ends every copy of an entry that came back and was deleted again', async () => {
  const { ann, id, listed } = await family();
  const opened = await ann.find('milestone', id);
  await remove(ann, id);
  await ann.store.write((tx) => editEntry(tx, 'milestone', opened));
  await remove(ann, id);
  const [item] = await listed(ann);
  await ann.store.write((tx) => deleteForGood(tx, item));
  expect([await listed(ann), await kept(ann)]).toEqual([[], {}]);
});

test('a draft is listed once its baby or its entry is gone', async () => {
  const { ann, ben, id, listed } = await family();
  await typeInto(ann, id);
  expect(await listed(ann)).toEqual([]);
  expect(await listed(ann, [])).toHaveLength(1);

  await remove(ben, id);
  await syncAll(ben, ann);
  const [item] = await listed(ann);
  await ann.store.write((tx) => restore(tx, item));
  expect(await ann.find('milestone', id)).toMatchObject({ title: 'First smile' });
  expect(Object.values(await kept(ann))).toMatchObject([{ touched: { note: 'At noon' } }]);
});
