import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { MOST_PHOTO_BYTES } from '@/domain/protocol';
import { change, coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { startDurableServer, startServer } from '@/e2e/support/server';
import { downloadPhoto, noisyJpeg, uploadPhoto } from '@/e2e/support/uploads';

const photoEntry = (owner, id, day, deleted = false) =>
  change(
    'photo',
    { familyId: owner.family.id, width: 32, height: 24, uploadState: 'uploaded' },
    { id, updatedAt: `2024-03-0${day}T00:00:00.000Z`, deleted },
  );

describe.each([
  ['in memory', startServer],
  ['in a folder', startDurableServer],
])('photos %s', (_where, start) => {
  let server, url, owner;
  beforeAll(async () => {
    server = await start();
    url = server.url;
    owner = await ownerWithBaby(url);
  });
  afterAll(() => server.stop());

  it('serves the very bytes to the family, and keeps the first upload of an id', async () => {
    const bytes = await noisyJpeg();
    const first = await uploadPhoto(url, owner, bytes);
    const { id } = first.body;
    expect(first).toEqual({ status: 200, body: { id, objectKey: `${owner.family.id}/${id}` } });
    expect(await uploadPhoto(url, owner, await noisyJpeg(), id.toUpperCase())).toEqual(first);

    const got = await downloadPhoto(url, await coCaregiver(url, owner.family), id);
    expect(got.bytes).toEqual(bytes);
    expect(got.headers.get('content-type')).toBe('image/jpeg');
    const head = await downloadPhoto(url, owner, id, 'HEAD');
    expect([head.status, head.headers.get('content-length')]).toEqual([200, String(bytes.length)]);
    expect((await downloadPhoto(url, owner, randomUUID(), 'HEAD')).status).toBe(404);
  });

  it.each([
    [1600, 1200, 640, 480],
    [120, 90, 120, 90],
  ])('makes a %i×%i photo into a %i×%i thumbnail', async (width, height, ...wanted) => {
    const { body } = await uploadPhoto(url, owner, await noisyJpeg(width, height));
    const both = await Promise.all([1, 2].map(() => downloadPhoto(url, owner, `${body.id}?size=thumb`)));
    for (const { bytes } of both) {
      const thumbnail = await sharp(bytes).metadata();
      expect([thumbnail.width, thumbnail.height]).toEqual(wanted);
    }
  });

  it('names the type from the bytes, and refuses what is no picture', async () => {
    for (const format of ['png', 'webp'] as const) {
      const bytes = await sharp(await noisyJpeg())
        .toFormat(format)
        .toBuffer();
      const { body } = await uploadPhoto(url, owner, bytes);
      expect((await downloadPhoto(url, owner, body.id)).headers.get('content-type')).toBe(`image/${format}`);
    }
    for (const text of ['', '<svg xmlns="http://www.w3.org/2000/svg"/>']) {
      expect((await uploadPhoto(url, owner, Buffer.from(text))).status).toBe(415);
    }
    const { body } = await uploadPhoto(url, owner, (await noisyJpeg()).subarray(0, 20));
    expect((await downloadPhoto(url, owner, `${body.id}?size=thumb`)).status).toBe(415);
  });

  it('takes a photo at the size limit, and refuses one byte more', async () => {
    const jpeg = await noisyJpeg();
    expect((await uploadPhoto(url, owner, Buffer.concat([jpeg], MOST_PHOTO_BYTES))).status).toBe(200);
    for (const size of [MOST_PHOTO_BYTES + 1, 2 * MOST_PHOTO_BYTES]) {
      const { status, body } = await uploadPhoto(url, owner, Buffer.concat([jpeg], size));
      expect([status, body.error.message]).toEqual([413, 'A photo holds at most 15728640 bytes.']);
    }
  });

  it("refuses an id that is no uuid, or that another family's entry has", async () => {
    const jpeg = await noisyJpeg();
    expect((await uploadPhoto(url, owner, jpeg, '../server.db')).body.error.message).toBe(
      'id: must be a uuid',
    );
    const id = randomUUID();
    await owner.store([photoEntry(owner, id, 1)]);
    expect((await uploadPhoto(url, await ownerWithBaby(url), jpeg, id)).status).toBe(403);
    expect((await uploadPhoto(url, owner, jpeg, id)).status).toBe(200);
  });

  it('stops serving a deleted photo, whichever arrives first, and serves it again after Undo', async () => {
    const [early, late] = [randomUUID(), randomUUID()];
    await uploadPhoto(url, owner, await noisyJpeg(), early);
    await owner.store([photoEntry(owner, early, 1, true), photoEntry(owner, late, 1, true)]);
    await uploadPhoto(url, owner, await noisyJpeg(), late);
    for (const id of [early, late]) {
      expect((await downloadPhoto(url, owner, id)).status).toBe(404);
      expect((await downloadPhoto(url, owner, `${id}?size=thumb`)).status).toBe(404);
      await owner.store([photoEntry(owner, id, 2)]);
      expect((await downloadPhoto(url, owner, id)).status).toBe(200);
    }
  });

  it("keeps serving a photo that another family's tombstone names", async () => {
    const { body } = await uploadPhoto(url, owner, await noisyJpeg());
    const other = await ownerWithBaby(url);
    const pushed = await other.send('POST', '/sync', { changes: [photoEntry(other, body.id, 1, true)] });
    expect(pushed.status).toBe(200);
    expect((await downloadPhoto(url, owner, body.id)).status).toBe(200);
  });
});

describe('the photo folder', () => {
  let server, owner;
  const inFolder = (...names) => path.join(server.env.DATA_DIR, 'photos', ...names);
  beforeAll(async () => void (server = await startDurableServer()));
  beforeEach(async () => void (owner = await ownerWithBaby(server.url)));
  afterEach(() => vi.useRealTimers());
  afterAll(() => server.stop());

  it('takes a photo again when its file has gone missing', async () => {
    const bytes = await noisyJpeg();
    const { body } = await uploadPhoto(server.url, owner, bytes);
    rmSync(inFolder(body.objectKey));
    expect((await downloadPhoto(server.url, owner, body.id, 'HEAD')).status).toBe(404);
    await uploadPhoto(server.url, owner, bytes, body.id);
    expect((await downloadPhoto(server.url, owner, body.id)).bytes).toEqual(bytes);
  });

  it('loses a deleted photo and its thumbnail after 30 days, and nothing else', async () => {
    const [kept, deleted] = [randomUUID(), randomUUID()];
    for (const id of [kept, deleted]) await uploadPhoto(server.url, owner, await noisyJpeg(), id);
    await downloadPhoto(server.url, owner, `${deleted}?size=thumb`);
    await owner.store([photoEntry(owner, deleted, 1, true)]);

    vi.setSystemTime(Date.now() + 29 * DAY_MS);
    await server.restart();
    expect(readdirSync(inFolder(owner.family.id))).toHaveLength(3);
    vi.setSystemTime(Date.now() + 2 * DAY_MS);
    await server.restart();
    expect(readdirSync(inFolder(owner.family.id))).toEqual([kept]);
  });

  it('serves a thumbnail that it cannot keep', async () => {
    const { body } = await uploadPhoto(server.url, owner, await noisyJpeg());
    rmSync(inFolder('incoming'), { recursive: true });
    writeFileSync(inFolder('incoming'), 'in the way');
    onTestFinished(() => rmSync(inFolder('incoming')));
    expect((await downloadPhoto(server.url, owner, `${body.id}?size=thumb`)).status).toBe(200);
  });

  it('loses what a killed process had half written, but not an upload in progress', async () => {
    mkdirSync(inFolder('incoming'), { recursive: true });
    for (const name of ['old', 'new']) writeFileSync(inFolder('incoming', name), 'half');
    utimesSync(inFolder('incoming', 'old'), 0, 0);
    await server.restart();
    expect(readdirSync(inFolder('incoming'))).toEqual(['new']);
  });
});
