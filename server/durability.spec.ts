import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { change, ownerWithBaby, signedInUser } from '@/e2e/support/caller';
import { freshData, ON_POSTGRES } from '@/e2e/support/fresh-data';
import { holdSync } from '@/e2e/support/held-call';
import { startServer } from '@/e2e/support/server';
import { startServerProcess } from '@/e2e/support/server-process';
import { filesUnder } from '@/e2e/support/stored-data';
import { downloadPhoto, noisyJpeg, uploadPhoto } from '@/e2e/support/uploads';

let data;
beforeEach(async () => void (data = await freshData()));
afterEach(() => data.remove());

async function start(launcher?) {
  const server = await startServerProcess(data.env, [], launcher);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

const milestones = ({ babyId }, count, note = '') =>
  Array.from({ length: count }, () =>
    change('milestone', { babyId, title: 'First', date: '2024-02-12', note }),
  );
const idsOf = (entries) => entries.map(({ id }) => id);

it('keeps every acknowledged change and photo through SIGKILL during writes', async () => {
  let server = await start();
  let owner = await ownerWithBaby(server.url);
  const acknowledged = [];
  const photos = new Map<string, { bytes: Buffer; acknowledged: boolean }>();

  for (const writesBeforeKill of [3, 11, 29]) {
    let writes = 0;
    const keepWriting = async (write) => {
      for (;;) {
        await write();
        if (++writes === writesBeforeKill) void server.stop('SIGKILL');
      }
    };
    async function pushBatch() {
      const batch = milestones(owner, 20);
      await owner.store(batch);
      acknowledged.push(...idsOf(batch));
    }
    async function upload() {
      const [id, photo] = [randomUUID(), { bytes: await noisyJpeg(300, 200), acknowledged: false }];
      photos.set(id, photo);
      photo.acknowledged = (await uploadPhoto(server.url, owner, photo.bytes, id)).status === 200;
    }
    await Promise.allSettled([pushBatch, pushBatch, upload, upload].map(keepWriting));
    expect(writes).toBeGreaterThanOrEqual(writesBeforeKill);
    expect(await server.stop('SIGKILL')).toEqual([null, 'SIGKILL']);
    server = await start();
    owner = { ...owner, ...(await signedInUser(server.url, owner.email)) };
  }

  const stored = new Set(idsOf(await owner.entries('milestone')));
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  expect(stored.size % 20, 'a batch is stored whole or not at all').toBe(0);
  for (const [id, photo] of photos) {
    const { status, bytes } = await downloadPhoto(server.url, owner, id);
    if (photo.acknowledged || status !== 404) expect(bytes.equals(photo.bytes)).toBe(true);
  }
});

describe.skipIf(process.platform === 'win32')('with no room to write', () => {
  // A cap on the size of files fails writes halfway, as a full disk does, and needs no privileges.
  const CAPPED = ['bash', '-c', 'ulimit -f 1000 && exec "$@"', 'bash'];

  it('refuses a photo, keeps no part of it, and takes the next that fits', async () => {
    const { url } = await start(CAPPED);
    const owner = await ownerWithBaby(url);
    const [id, jpeg] = [randomUUID(), await noisyJpeg()];
    const { status, body } = await uploadPhoto(url, owner, Buffer.concat([jpeg], 2 ** 21), id);
    expect([status, body.error.code]).toEqual([507, 'storage_full']);
    expect((await downloadPhoto(url, owner, id)).status).toBe(404);
    expect(filesUnder(`${data.env.DATA_DIR}/photos`)).toEqual([]);
    expect((await uploadPhoto(url, owner, jpeg, id)).status).toBe(200);
  });

  it.skipIf(ON_POSTGRES)('refuses a push, still answers pulls, and logs none of its text', async () => {
    const full = await start(CAPPED);
    const owner = await ownerWithBaby(full.url);
    const [fitting, tooMany] = [milestones(owner, 2), milestones(owner, 500, 'private words '.repeat(140))];
    await owner.store(fitting);
    const { status, body } = await owner.send('POST', '/sync', { changes: tooMany });
    expect([status, body.error.code]).toEqual([507, 'storage_full']);
    expect(idsOf(await owner.entries('milestone'))).toEqual(idsOf(fitting));
    await full.stop();
    expect(full.output()).toContain('storage_full');
    expect(full.output()).not.toContain('private words');

    const again = await signedInUser((await start()).url, owner.email);
    await again.store(tooMany);
    expect(await again.entries('milestone')).toHaveLength(502);
  });
});

describe('stopping', () => {
  it('on SIGTERM finishes a push that is on its way, then ends with success', async () => {
    const server = await start();
    const owner = await ownerWithBaby(server.url);
    const push = request(`${server.url}/sync`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${owner.tokens.accessToken}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(push, 'continue');

    const exit = server.stop('SIGTERM');
    await expect
      .poll(async () => (await fetch(`${server.url}/health`)).status, { timeout: 20_000 })
      .toBe(503);
    const [response] = await once(push.end(JSON.stringify({ changes: milestones(owner, 1) })), 'response');

    expect(await json(response)).toMatchObject({ results: [{ status: 200 }] });
    expect(await exit).toEqual([0, null]);
  });

  it('answers held calls at once', async () => {
    const server = await startServer();
    const held = await holdSync(await ownerWithBaby(server.url));
    await server.stop();
    expect((await held.answer()).body.changes).toEqual([]);
  });
});
