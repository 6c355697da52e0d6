import { afterAll, beforeAll, expect, test } from 'vitest';
import { change } from '@/e2e/support/caller';
import { syncAll } from '@/e2e/support/headless-phone';
import { familyWithPhoto } from '@/e2e/support/photo-phone';
import { startServer } from '@/e2e/support/server';
import { editEntry } from '@/lib/core/db/edits';
import { writeValue } from '@/lib/core/db/key-values';
import { attachPhotos } from './entries';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const family = () => familyWithPhoto(server.url);

async function sweepForAWeek(phone) {
  await phone.sweepAfter(1);
  await phone.sweepAfter(7);
  await phone.sync();
}

test("a photo that only a later release's field holds is kept", async () => {
  const { owner, ann, id, photoId, served, bytes } = await family();
  const memo = {
    familyId: owner.family.id,
    text: 'Print this',
    done: false,
    attached: [{ picture: photoId }],
  };
  await owner.store([change('memo', memo)]);
  await ann.remove('milestone', id);
  await ann.sync();
  await sweepForAWeek(ann);
  expect(await served()).toEqual(bytes);
});

test.each([
  ['its photo is removed', ({ ann, id }) => ann.edit('milestone', id, { photoId: null })],
  ['it is deleted', ({ ann, id }) => ann.remove('milestone', id)],
])("a milestone's photo leaves both phones and the server a week after %s", async (_, discard) => {
  const scene = await family();
  const { ann, ben, photoId, served, bytes } = scene;
  await ben.photos.downloads.dataUri(photoId, 'thumb', true);
  await discard(scene);
  await ann.sweepAfter(1);
  await ann.sweepAfter(6);
  await ann.sync();
  expect(await served()).toEqual(bytes);

  await ann.sweepAfter(1);
  await syncAll(ann, ben);
  await sweepForAWeek(ben);
  expect([await served(), ann.files.size, ben.files.size]).toEqual([null, 0, 0]);
});

test('a photo that was picked and abandoned goes; those of an entry and a draft stay', async () => {
  const { ann, photoId, served, bytes } = await family();
  const inDraft = await ann.pick();
  await ann.pick();
  await ann.store.write((tx) => writeValue(tx, 'family.draft.any', { pictures: [inDraft] }));
  expect(await ann.unsent()).toBe(1);

  await sweepForAWeek(ann);
  expect(new Set([...ann.files.keys()].map((key) => key.split('.')[0]))).toEqual(new Set([photoId, inDraft]));
  expect(await served()).toEqual(bytes);
});

test('Undo keeps the photo, and a later delete starts the week again', async () => {
  const { ann, id, served, bytes } = await family();
  const entry = await ann.find('milestone', id);
  await ann.remove('milestone', id);
  await ann.sweepAfter(1);
  await ann.store.write((tx) => editEntry(tx, 'milestone', entry));
  await ann.sweepAfter(7);
  await ann.remove('milestone', id);
  await ann.sweepAfter(1);
  await ann.sync();
  expect(await served()).toEqual(bytes);
});

test('nothing is deleted offline, nor after another phone has taken the photo back into use', async () => {
  const { ann, ben, id, photoId, served, bytes } = await family();
  await ann.edit('milestone', id, { photoId: null });
  await syncAll(ann, ben);
  await ann.sweepAfter(1);
  await ben.edit('milestone', id, { photoId });
  await ben.sync();

  ann.network = () => Promise.reject(new Error('offline'));
  await expect(ann.sweepAfter(7)).rejects.toThrow('offline');
  ann.network = (request, send) => send(request);
  await sweepForAWeek(ann);
  expect([await served(), ann.files.size]).toEqual([bytes, 2]);
});

test.each([
  ['the full size', 'full', { width: 32, height: 24 }],
  ['no file', undefined, {}],
])(
  'an offline edit that revives an entry revives its swept photo, on a phone with %s',
  async (_, size, shape) => {
    const { ann, ben, id, photoId, served, bytes } = await family();
    if (size) await ben.photos.downloads.dataUri(photoId, size, true);
    await ann.remove('milestone', id);
    await sweepForAWeek(ann);
    expect(await served()).toBeNull();

    await ben.sweepAfter(9);
    await ben.edit('milestone', id, { note: 'Written on the plane' });
    await ben.sync();
    await ben.sweepAfter(1);
    await syncAll(ben, ann);
    expect(await served()).toEqual(bytes);
    expect(await ann.find('photo', photoId)).toMatchObject(shape);
  },
);

test('when two phones replace one photo, the milestone keeps both', async () => {
  const { ann, ben, id } = await family();
  const photoId = await ben.pick();
  await ben.edit('milestone', id, { photoId });
  await ann.sweepAfter(1);
  const hers = await ann.pick();
  await ann.edit('milestone', id, { photoId: hers });
  await syncAll(ann, ben);
  for (const phone of [ann, ben])
    expect(new Set((await phone.find('milestone', id)).photoIds)).toEqual(new Set([photoId, hers]));

  await sweepForAWeek(ben);
  expect(ben.files.has(`${photoId}.full.jpg`)).toBe(true);
});

test.each([
  ['offline', async () => {}],
  ['with the form open', (ann, ben) => syncAll(ann, ben)],
])('a photo added to a diary entry %s joins the one that the other phone added', async (_, meanwhile) => {
  const { owner, ann, ben } = await family();
  const id = await ann.create('diary', {
    familyId: owner.family.id,
    babyId: owner.babyId,
    date: '2024-03-06T12:00:00Z',
    text: 'Out',
  });
  await syncAll(ann, ben);
  const opened = await ben.find('diary', id);
  async function addPhoto(phone) {
    const photoId = await phone.pick();
    await phone.store.write(async (tx) => {
      await attachPhotos(tx, [photoId]);
      await editEntry(tx, 'diary', opened, { photoIds: [photoId] });
    });
    return photoId;
  }

  const first = await addPhoto(ann);
  await meanwhile(ann, ben);
  const second = await addPhoto(ben);
  await syncAll(ann, ben);
  expect(await owner.entries('diary')).toMatchObject([{ photoIds: [first, second] }]);
});
