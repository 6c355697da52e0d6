import { afterAll, beforeAll, expect, test } from 'vitest';
import { syncAll } from '@/e2e/support/headless-phone';
import { eventually, familyWithPhoto } from '@/e2e/support/photo-phone';
import { startServer } from '@/e2e/support/server';
import { writeValue } from '@/lib/core/db/key-values';
import { readDimensions } from './dimensions';
import { attachPhotos } from './entries';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

/** Two phones with a milestone of `count` uploaded photos. */
async function family(count) {
  const scene = await familyWithPhoto(server.url);
  const { ann, ben, id, photoId } = scene;
  async function setPhotos(phone, photoIds) {
    await phone.store.write((tx) => attachPhotos(tx, photoIds));
    await phone.edit('milestone', id, { photoIds });
  }
  const ids = [photoId, ...(await Promise.all(Array.from({ length: count - 1 }, ann.pick)))];
  await setPhotos(ann, ids);
  await eventually(ann.unsent).toBe(0);
  await syncAll(ann, ben);
  return { ...scene, ids, setPhotos };
}

test("all 20 photos of a milestone are uploaded, and the sweep keeps them and a draft's", async () => {
  const { ann, ben, ids, served } = await family(20);
  const drafted = [await ann.pick(), await ann.pick()];
  await ann.store.write((tx) =>
    writeValue(tx, 'family.draft.milestone.new', { touched: { photoIds: drafted } }),
  );
  for (const phone of [ann, ben, ann, ben]) await phone.sweepAfter(7);
  await syncAll(ann, ben);

  expect(await Promise.all(ids.map(served))).toEqual(ids.map((id) => ann.files.get(`${id}.full.jpg`)));
  expect([ann.files.size, await ann.unsent()]).toEqual([44, 2]);
  const size = { width: 32, height: 24 };
  const sizesOn = async ({ store }) =>
    Object.values(await store.read((db) => readDimensions(db, [ids[19], drafted[0]])));
  expect([await sizesOn(ann), await sizesOn(ben)]).toEqual([
    [size, size],
    [size, null],
  ]);
});

test.each([
  ['before', 'before'],
  ['before', 'after'],
  ['after', 'before'],
  ['after', 'after'],
])("a cover that is chosen %s a partner's offline edit, and syncs %s it, stays", async (chosen, synced) => {
  const { ann, ben, id, ids, setPhotos } = await family(3);
  const [first, removed, cover] = ids;
  const added = await ben.pick();
  const edits = [() => setPhotos(ann, [cover, first, removed]), () => setPhotos(ben, [first, cover, added])];
  for (const edit of chosen === 'before' ? edits : edits.reverse()) await edit();
  await (synced === 'before' ? syncAll(ann, ben) : syncAll(ben, ann));

  for (const phone of [ann, ben])
    expect(await phone.find('milestone', id)).toMatchObject({
      photoId: cover,
      photoIds: [cover, first, added],
    });
});
