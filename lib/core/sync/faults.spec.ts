import { AxiosError } from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { change, ownerWithBaby } from '@/e2e/support/caller';
import { fillDisk } from '@/e2e/support/full-disk';
import { headlessPhone, isPush, syncedPhone } from '@/e2e/support/headless-phone';
import { startServer } from '@/e2e/support/server';
import { deleteAccount } from '@/lib/core/api/calls';
import { createOpenApi } from '@/lib/core/api/client';
import { callProblem } from '@/lib/core/api/trouble';
import { SyncEngine } from './engine';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const direct = (request, send) => send(request);
const soon = (read) => expect.poll(read, { timeout: 30_000 });

async function phoneWithUnsentEntry() {
  const owner = await ownerWithBaby(server.url);
  const phone = await syncedPhone(server.url, owner);
  const milestone = (title, note = '') => ({ babyId: owner.babyId, title, note, date: '2024-02-12' });
  await phone.create('milestone', milestone('First smile'));
  return { owner, phone, milestone };
}

/** Something on the way that gives every call the same answer. */
async function intruder(status, body) {
  const portal = createServer((_, response) => response.writeHead(status).end(body)).listen(0, '127.0.0.1');
  await once(portal, 'listening');
  onTestFinished(() => void portal.close().closeAllConnections());
  return createOpenApi(`http://127.0.0.1:${(portal.address() as { port: number }).port}`);
}

function startEngine(phone) {
  const engine = new SyncEngine(phone.store, phone.exchange);
  engine.start();
  onTestFinished(() => engine.stop());
  return engine;
}

describe.each([200, 401, 403, 404, 409, 410, 422, 502])("a hotel Wi-Fi's bare %i", (status) => {
  test.each(['<h1>Accept our terms</h1>', '', '{"error":"login"}', '{"results":[],"family":null}'])(
    'with the body %j drops and clears nothing',
    async (body) => {
      const { owner, phone } = await phoneWithUnsentEntry();
      const before = phone.connection.database.serialize();
      phone.network = await intruder(status, body);

      const { exchange, api } = phone;
      for (const step of [
        exchange.pull(),
        exchange.push(),
        exchange.refreshAccount(),
        deleteAccount(api),
      ].map((call) => call.then(() => 'went through', callProblem))) {
        expect(await step).toEqual({ code: 'server.unreachable' });
      }
      expect(phone.connection.database.serialize().equals(before)).toBe(true);
      expect(phone.refusals).toEqual([]);

      phone.network = direct;
      await phone.sync();
      expect(await owner.entries('milestone')).toHaveLength(1);
    },
  );
});

test('a proxy with a small body limit gets smaller batches', async () => {
  const { owner, phone, milestone } = await phoneWithUnsentEntry();
  for (let day = 1; day < 20; day++) await phone.create('milestone', milestone(`Day ${day}`));
  const tooLarge = await intruder(413, 'Request Entity Too Large');
  phone.network = (request, send) =>
    (isPush(request) && request.data.changes.length > 3 ? tooLarge : send)(request);
  await phone.sync();
  expect(await owner.entries('milestone')).toHaveLength(20);
});

describe('an expired token', () => {
  async function expiredPhone() {
    const owner = await ownerWithBaby(server.url);
    const phone = await headlessPhone(server.url, owner);
    phone.tokens = { ...owner.tokens, accessToken: 'expired' };
    phone.launch();
    const fiveCalls = () => Promise.allSettled([1, 2, 3, 4, 5].map(() => phone.api({ url: '/account' })));
    return { owner, phone, fiveCalls };
  }

  test('is refreshed once for five calls, also after the answer to a refresh was lost', async () => {
    const { phone, fiveCalls } = await expiredPhone();
    let refreshes = 0;
    let losing = true;
    phone.network = async (request, send) => {
      const answer = await send(request);
      if (request.url !== '/auth/refresh') return answer;
      if (losing) throw new AxiosError('lost');
      refreshes += 1;
      return answer;
    };
    expect((await fiveCalls()).map(({ status }) => status)).toEqual(Array(5).fill('rejected'));
    losing = false;
    expect((await fiveCalls()).map(({ status }) => status)).toEqual(Array(5).fill('fulfilled'));
    expect(refreshes).toBe(1);
    expect(phone.refusals).toEqual([]);
  });

  test('ends the sign-in when the server itself refuses the refresh', async () => {
    const { phone } = await expiredPhone();
    phone.tokens = { accessToken: 'expired', refreshToken: 'unknown' };
    phone.launch();
    await expect(phone.sync()).rejects.toThrow();
    expect(phone.refusals).toEqual(['refresh_refused']);
  });
});

describe('a full disk', () => {
  const longNote = '🍼'.repeat(2000);

  test('fails the save whole: no entry, nothing queued, and no word to the screens', async () => {
    const { owner, phone, milestone } = await phoneWithUnsentEntry();
    const heard = [];
    phone.store.subscribe((topics) => heard.push(topics));
    const free = fillDisk(phone.connection.database);
    await expect(phone.create('milestone', milestone('Too much', longNote))).rejects.toThrow('disk is full');
    expect(heard).toEqual([]);
    expect(await phone.list('milestone', owner.babyId)).toHaveLength(1);
    expect(await phone.waiting()).toBe(1);

    free();
    await phone.create('milestone', milestone('Fits now', longNote));
    expect(await phone.waiting()).toBe(2);
  });

  test("is named as the trouble, and skips none of the family's changes", async () => {
    const { owner, phone, milestone } = await phoneWithUnsentEntry();
    await owner.store([change('milestone', milestone('From Dad', longNote))]);
    const free = fillDisk(phone.connection.database);
    const { status } = startEngine(phone);
    await soon(() => status.getState().failing).toBe('storage');
    free();
    await soon(() => status.getState()).toMatchObject({ waiting: 0, failing: null });
    expect(await phone.list('milestone', owner.babyId)).toHaveLength(2);
  });
});

describe('a running phone', () => {
  test('retries by itself, sends each save, and hears of the family without asking', async () => {
    const { owner, phone, milestone } = await phoneWithUnsentEntry();
    phone.network = () => Promise.reject(new AxiosError('offline'));
    const { status } = startEngine(phone);
    await soon(() => status.getState()).toMatchObject({ waiting: 1, failing: 'unreachable' });
    phone.network = direct;
    await soon(() => status.getState()).toMatchObject({ waiting: 0, failing: null });

    await phone.create('milestone', milestone('Sat up'));
    await soon(() => owner.entries('milestone')).toHaveLength(2);
    await owner.store([change('milestone', milestone('From Dad'))]);
    await soon(() => phone.list('milestone', owner.babyId)).toHaveLength(3);
  });

  test('replaces a held call that died silently, without reporting trouble', async () => {
    const { phone } = await phoneWithUnsentEntry();
    const held = [];
    phone.network = (request, send) => (request.params?.wait && held.push(request.signal), send(request));
    const engine = startEngine(phone);
    const troubles = new Set();
    engine.status.subscribe(({ failing }) => troubles.add(failing));
    await soon(() => held.length).toBeGreaterThan(0);
    engine.syncNow();
    await soon(() => held.at(-1).aborted).toBe(false);
    expect(held[0].aborted).toBe(true);
    expect([...troubles]).toEqual([null]);
  });
});
