import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { newEmail, ownerWithBaby, signedInUser } from '@/e2e/support/caller';
import { startMailbox } from '@/e2e/support/mailbox';
import { startServer } from '@/e2e/support/server';
import { LIMITS } from './limits';

let mailbox;
beforeAll(async () => void (mailbox = await startMailbox()));
afterAll(() => mailbox.stop());

async function start(env, mode?) {
  const server = await startServer({ SMTP_URL: mailbox.url, ...env }, mode);
  onTestFinished(server.stop);
  return server.url;
}

async function post(url, path, body, forwardedFor, headers = {}) {
  const response = await fetch(url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor, ...headers },
    body: JSON.stringify(body),
  });
  await response.arrayBuffer();
  return response.status;
}

describe('limits for a network', () => {
  const tries = {
    codesPerNetwork: [204, (url, from) => post(url, '/auth/code', { email: newEmail() }, from)],
    wrongCodesPerNetwork: [
      400,
      (url, from) => post(url, '/auth/verify', { email: newEmail(), code: '1' }, from),
    ],
    wrongInvitesPerNetwork: [
      404,
      async (url, from) => {
        const authorization = `Bearer ${(await mailbox.signIn(url)).tokens.accessToken}`;
        return post(url, '/family/join', { inviteCode: '000000' }, from, { authorization });
      },
    ],
  } as const;

  function lower(name, most) {
    const usual = LIMITS[name].most;
    LIMITS[name].most = most;
    onTestFinished(() => void (LIMITS[name].most = usual));
  }

  it.each(Object.entries(tries))(
    '%s follows the address that a trusted proxy adds',
    async (name, [allowed, send]) => {
      lower(name, 2);
      const url = await start({ TRUST_PROXY: '127.0.0.1' }, 'serve');
      const statuses = [];
      for (const from of ['192.0.2.1', '192.0.2.1', '192.0.2.99, 192.0.2.1', '192.0.2.2']) {
        statuses.push(await send(url, from));
      }
      expect(statuses).toEqual([allowed, allowed, 429, allowed]);
    },
  );

  it.each([
    ['ignore a forwarding header when no proxy is set', '', ['192.0.2.1', '192.0.2.2']],
    ['count an IPv6 /64 as one', '127.0.0.0/8', ['2001:db8::1', '2001:db8::2']],
  ])('%s', async (_name, TRUST_PROXY, [first, second]) => {
    lower('codesPerNetwork', 1);
    const url = await start({ TRUST_PROXY }, 'serve');
    const [, send] = tries.codesPerNetwork;
    expect([await send(url, first), await send(url, second)]).toEqual([204, 429]);
  });
});

it("caps each user's calls a minute, and says how long to wait", async () => {
  vi.setSystemTime(Date.now());
  onTestFinished(() => void vi.useRealTimers());
  const url = await start({ CALLS_PER_MINUTE: '5' });
  const [busy, other] = [await signedInUser(url), await signedInUser(url)];
  for (let count = 2; count <= 5; count++) expect((await busy.send('GET', '/account')).status).toBe(200);

  const refused = await busy.send('POST', '/family', {});
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '60']);
  expect(refused.body.error.message).toBe('Too many calls, over 5 a minute. Try again in 1 min.');
  expect((await other.send('GET', '/account')).status).toBe(200);
  vi.setSystemTime(Date.now() + 60_001);
  expect((await busy.send('GET', '/account')).status).toBe(200);
});

it('names the limit that a body or a batch is over', async () => {
  const owner = await ownerWithBaby(await start({}));
  const refusalOf = async (path, body) => {
    const { status, body: answer } = await owner.send('POST', path, body);
    return `${status} ${answer.error.message}`;
  };
  expect(await refusalOf('/family/join', { inviteCode: 'A'.repeat(20_000) })).toMatch(/^413 .* 16384 bytes/);
  expect(await refusalOf('/sync', { changes: ['A'.repeat(8 * 2 ** 20)] })).toMatch(/^413 .* 8388608 bytes/);
  expect(await refusalOf('/sync', { changes: Array(501).fill({}) })).toMatch(/^400 .* at most 500/);
});
