import { rmSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { syncAll } from '@/e2e/support/headless-phone';
import { eventually, photoPhone } from '@/e2e/support/photo-phone';
import { servedPhoto, storePhoto } from '@/e2e/support/pictures';
import { startDurableServer } from '@/e2e/support/server';

let server;
beforeAll(async () => {
  server = await startDurableServer();
});
afterAll(() => server.stop());

const isUpload = ({ url }) => url === '/photos';
const isDownload = ({ url }) => url.startsWith('/photos/');
const offline = () => Promise.reject(new Error('offline'));

async function newPhone() {
  const owner = await ownerWithBaby(server.url);
  return [await photoPhone(server.url, owner), owner] as const;
}

test('a photo stays on the phone until its entry is saved, and then arrives byte for byte', async () => {
  const [phone, owner] = await newPhone();
  const unsaved = await phone.pick();
  const { photoId } = await phone.addMilestone();
  await eventually(() => phone.stateOf(photoId)).toBe('uploaded');

  expect(await servedPhoto(server.url, owner, photoId)).toEqual(phone.files.get(`${photoId}.full.jpg`));
  expect(await servedPhoto(server.url, owner, unsaved)).toBeNull();
  expect(await phone.unsent()).toBe(0);
});

test.each([
  ['the network is down', offline],
  ["a hotel's Wi-Fi answers", async () => '<html>Welcome</html>'],
  ['the answer is lost', (request, send) => send(request).then(offline)],
])('when %s the upload shows as failed, and is tried again by itself', async (_, fault) => {
  const [phone, owner] = await newPhone();
  phone.network = fault;
  const { photoId } = await phone.addMilestone();
  await eventually(() => phone.photos.uploads.unsent.getState()).toEqual({ [photoId]: 'failed' });
  expect(await phone.unsent()).toBe(1);

  phone.network = (request, send) => send(request);
  await eventually(() => phone.photos.uploads.unsent.getState()).toEqual({});
  await phone.sync();
  expect(await owner.entries('photo')).toMatchObject([
    {
      id: photoId,
      uploadState: 'uploaded',
      objectKey: expect.stringContaining(photoId),
      width: 32,
      height: 24,
    },
  ]);
});

test('a photo that keeps failing holds up no other, and waits longer each time', async () => {
  const [phone] = await newPhone();
  const tries = [];
  let stuck;
  phone.network = (request, send) => {
    if (!isUpload(request) || request.data.get('id') !== (stuck ??= request.data.get('id')))
      return send(request);
    tries.push(request);
    return offline();
  };
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  try {
    await phone.addMilestone();
    await vi.advanceTimersByTimeAsync(60_000);
  } finally {
    vi.useRealTimers();
  }
  expect(tries.length).toBeGreaterThan(4);
  expect(tries.length).toBeLessThan(10);

  const { photoId } = await phone.addMilestone();
  await eventually(() => phone.stateOf(photoId)).toBe('uploaded');
  expect(await phone.stateOf(stuck)).toBe('failed');
});

test("a hotel's page is never kept as a photo", async () => {
  const [phone, owner] = await newPhone();
  const id = await storePhoto(server.url, owner);
  phone.network = async () => Buffer.from('<html>Welcome</html>');
  expect(await phone.photos.downloads.dataUri(id, 'full', true)).toBeNull();
  expect(phone.files.size).toBe(0);
});

test('a document gets the full size when it can be fetched, and otherwise the thumbnail', async () => {
  const [phone, owner] = await newPhone();
  const { downloads } = phone.photos;
  const id = await storePhoto(server.url, owner);
  const thumb = await downloads.dataUri(id, 'thumb', true);
  phone.network = offline;
  expect(await downloads.dataUri(id, 'full', true)).toBe(thumb);

  phone.network = (request, send) => send(request);
  const bytes = await servedPhoto(server.url, owner, id);
  expect(await downloads.dataUri(id, 'full', true)).toBe(
    `data:image/jpeg;base64,${bytes.toString('base64')}`,
  );
});

test('three photos are fetched at a time, each once, and none that has scrolled away', async () => {
  const [phone, owner] = await newPhone();
  const ids = await Promise.all(Array.from({ length: 6 }, () => storePhoto(server.url, owner)));
  const fetched = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.network = async (request, send) => {
    if (isDownload(request)) fetched.push(request.url);
    return released.then(() => send(request));
  };
  const shown = [];
  const stops = [ids[0], ...ids].map((id) =>
    phone.photos.downloads.watch(id, 'thumb', (uri) => shown.push(uri)),
  );
  await eventually(() => fetched).toHaveLength(3);
  stops[4]();
  release();

  await eventually(() => shown).toHaveLength(6);
  expect(fetched.sort()).toEqual(ids.flatMap((id, index) => (index === 3 ? [] : `/photos/${id}`)).sort());
});

test('a server that lost its disk and went back to a backup gets what it lacks, from whichever phone holds it', async () => {
  const [author, owner] = await newPhone();
  const other = await photoPhone(server.url, owner, await coCaregiver(server.url, owner.family));
  async function share() {
    const { photoId } = await author.addMilestone();
    await eventually(() => author.stateOf(photoId)).toBe('uploaded');
    await syncAll(author, other);
    await other.photos.downloads.dataUri(photoId, 'full', true);
    return photoId;
  }
  await share();
  const backup = await server.backUp();
  const lost = await share();
  author.photos.stop();
  rmSync(path.join(server.env.DATA_DIR, 'photos'), { recursive: true });
  await server.restore(backup);
  expect(await servedPhoto(server.url, owner, lost)).toBeNull();

  const uploads = [];
  other.network = (request, send) => {
    if (isUpload(request)) uploads.push(request.data.get('id'));
    return send(request);
  };
  await other.sync();
  await eventually(() => servedPhoto(server.url, owner, lost)).toEqual(author.files.get(`${lost}.full.jpg`));
  expect(new Set(uploads)).toEqual(new Set([lost]));
});
