import { scryptSync } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { call, newEmail } from '@/e2e/support/caller';
import { startMailbox } from '@/e2e/support/mailbox';
import { startDurableServer } from '@/e2e/support/server';
import { everythingStored, withDatabase } from '@/e2e/support/stored-data';

let mailbox, server, url, email;
beforeAll(async () => void (mailbox = await startMailbox()));
afterAll(() => mailbox.stop());
beforeEach(async () => {
  server = await startDurableServer({ SMTP_URL: mailbox.url, MAIL_FROM: 'codes@example.com' }, 'serve');
  url = server.url;
  email = newEmail();
});
afterEach(() => {
  vi.useRealTimers();
  return server.stop();
});

const pass = (ms) => vi.setSystemTime(Date.now() + ms);
const ask = (to = email) => call(url, 'POST', '/auth/code', { email: to });
const verify = (code, of = email) => call(url, 'POST', '/auth/verify', { email: of, code });
const refresh = ({ refreshToken }) => call(url, 'POST', '/auth/refresh', { refreshToken });
const statusWith = async ({ accessToken }) =>
  (await call(url, 'GET', '/account', undefined, accessToken)).status;
const together = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, () => send()))).map(({ status }) => status).sort();

describe('a code', () => {
  it('is mailed, and signs in once however the address and code are typed', async () => {
    expect((await ask(` ${email.toUpperCase()} `)).status).toBe(204);
    expect(mailbox.messages.at(-1)).toMatchObject({ from: 'codes@example.com', to: [email] });
    const code = mailbox.codeFor(email);
    expect((await verify(code, newEmail())).status).toBe(400);
    expect((await verify('000000')).body.error.code).toBe('wrong_code');
    expect(await together(3, () => verify(`${code.slice(0, 3)} ${code.slice(3)}`))).toEqual([200, 400, 400]);
  });

  it('lasts ten minutes', async () => {
    await ask();
    pass(9 * MINUTE_MS);
    expect((await verify(mailbox.codeFor(email))).body.isNewUser).toBe(true);
    await ask();
    pass(10 * MINUTE_MS);
    expect((await verify(mailbox.codeFor(email))).status).toBe(400);
  });

  it('allows five wrong tries, which neither a resend nor a restart gives back', async () => {
    await ask();
    expect(await together(8, () => verify('000000'))).toEqual([400, 400, 400, 400, 400, 429, 429, 429]);
    await ask();
    await server.restart();
    const refused = await verify(mailbox.codeFor(email));
    expect([refused.status, refused.body.error.code]).toEqual([429, 'too_many_requests']);

    pass(Number(refused.headers.get('retry-after')) * 1000);
    await ask();
    expect((await verify(mailbox.codeFor(email))).body.isNewUser).toBe(true);
  });

  it("is spent after five tries, even when the address's count has run out meanwhile", async () => {
    await verify('000000');
    pass(14 * MINUTE_MS);
    await ask();
    await together(4, () => verify('000000'));
    pass(2 * MINUTE_MS);
    await verify('000000');
    expect((await verify(mailbox.codeFor(email))).status).toBe(400);
  });

  it('can be guessed at twenty times a day', async () => {
    for (let round = 0; round < 4; round++) {
      expect(await together(5, () => verify('000000'))).toEqual(Array(5).fill(400));
      pass(HOUR_MS);
    }
    expect((await verify('000000')).body.error.message).toMatch(/wrong codes for this address today/);
  });

  it('is mailed five times in a quarter of an hour', async () => {
    expect(await together(7, ask)).toEqual([204, 204, 204, 204, 204, 429, 429]);
    expect(mailbox.messages.filter(({ to }) => to.includes(email))).toHaveLength(5);
    expect((await ask(newEmail())).status).toBe(204);
  });

  it('that cannot be mailed gives an error, and uses up no try', async () => {
    for (let round = 0; round < 6; round++) {
      expect((await ask('refused@example.com')).body.error.code).toBe('mail_failed');
    }
  });

  it.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 'A <a@example.com>'])(
    'is not mailed to %j',
    async (to) => expect((await ask(to)).body.error.message).toBe('email: must be an e-mail address'),
  );
});

describe('tokens', () => {
  it('open calls for an hour, then need a refresh', async () => {
    const { tokens } = await mailbox.signIn(url);
    pass(HOUR_MS);
    expect(await statusWith(tokens)).toBe(401);
    expect(await statusWith((await refresh(tokens)).body)).toBe(200);
  });

  it("rotate; the live token's parent still works, and an older one ends that sign-in only", async () => {
    const { tokens: first } = await mailbox.signIn(url, email);
    const { tokens: otherPhone } = await mailbox.signIn(url, email);
    const [second, ...repeats] = (await Promise.all([1, 2, 3].map(() => refresh(first)))).map(
      ({ body }) => body,
    );
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(repeats.map(({ refreshToken }) => refreshToken)).toEqual(Array(2).fill(second.refreshToken));
    const { body: third } = await refresh(second);
    expect(await statusWith(third)).toBe(200);

    expect((await refresh(first)).body.error.code).toBe('refresh_refused');
    expect([(await refresh(third)).status, await statusWith(third)]).toEqual([401, 401]);
    expect(await statusWith(otherPhone)).toBe(200);
  });

  it('open nothing when swapped, altered or made for local mode', async () => {
    const { tokens, userId } = await mailbox.signIn(url);
    const renumber = (token, to) => token.replace(/\.(\d+)\./, (_all, number) => `.${to(number)}.`);
    for (const altered of [
      { accessToken: tokens.refreshToken, refreshToken: tokens.accessToken },
      { accessToken: `local-access.${userId}`, refreshToken: `local-refresh.${userId}` },
      ...[(number) => Number(number) + 1, (number) => `0${number}`].map((to) => ({
        accessToken: renumber(tokens.accessToken, to),
        refreshToken: renumber(tokens.refreshToken, to),
      })),
    ]) {
      expect([await statusWith(altered), (await refresh(altered)).status]).toEqual([401, 401]);
    }
    expect((await refresh(tokens)).status).toBe(200);
  });

  it('end at sign-out, after an idle year, and on every phone when the account is deleted', async () => {
    const [signedOut, idle] = [await mailbox.signIn(url, email), await mailbox.signIn(url, email)];
    expect((await call(url, 'POST', '/auth/sign-out', signedOut.tokens)).status).toBe(204);
    expect([await statusWith(signedOut.tokens), await statusWith(idle.tokens)]).toEqual([401, 200]);
    pass(365 * DAY_MS);
    expect((await refresh(idle.tokens)).body.error.code).toBe('refresh_refused');

    const [one, other] = [await mailbox.signIn(url, email), await mailbox.signIn(url, email)];
    await one.send('DELETE', '/account');
    expect(await statusWith(other.tokens)).toBe(401);
    expect((await refresh(other.tokens)).body.error.code).toBe('account_deleted');
    expect((await refresh(signedOut.tokens)).body.error.code).toBe('refresh_refused');
  });

  it('outlive the restore of a backup that is older than they are', async () => {
    let { tokens } = await mailbox.signIn(url);
    const backup = await server.backUp();
    for (let round = 0; round < 3; round++) tokens = (await refresh(tokens)).body;
    const { tokens: newcomer } = await mailbox.signIn(url);
    await server.restore(backup);
    expect(await statusWith((await refresh(tokens)).body)).toBe(200);
    expect((await refresh(newcomer)).body.error.code).toBe('refresh_refused');
  });
});

it('stores no code, token or caller address in the clear', async () => {
  const user = await mailbox.signIn(url);
  await ask();
  const stored = await everythingStored(server.env);
  expect(stored).toContain(user.email);
  const [secret, , signature] = user.tokens.refreshToken.split('.');
  for (const kept of [secret, signature, email, '127.0.0.1']) expect(stored).not.toContain(kept);
  const [row] = await withDatabase(server.env, (db) => db.selectFrom('codes').selectAll().execute());
  expect(row.code_hash).toBe(scryptSync(mailbox.codeFor(email), email, 32).toString('hex'));
});

it('sells no membership', async () => {
  const user = await mailbox.signIn(url);
  expect((await user.send('POST', '/membership', { plan: 'yearly' })).status).toBe(402);
  expect((await user.send('GET', '/account')).body.user.isMember).toBe(false);
});
