import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { call, newEmail } from '@/e2e/support/caller';
import { startMailbox } from '@/e2e/support/mailbox';
import { startServer } from '@/e2e/support/server';
import { createOpenApi } from './client';
import { SignInAttempt } from './sign-in';

let mailbox, server;
beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startServer({ SMTP_URL: mailbox.url, MAIL_FROM: 'codes@example.com' }, 'serve');
});
afterAll(() => server.stop().then(mailbox.stop));

test.each([
  ['/auth/verify', 'a server of this release', (data) => data],
  ['/account', 'a server of this release', (data) => data],
  ['/account', 'a server that knows no retry key', (data) => data && { ...data, retryKey: undefined }],
])('a lost answer to %s from %s leaves the code to this phone alone', async (cutAt, _, asRead) => {
  const email = newEmail();
  await call(server.url, 'POST', '/auth/code', { email });
  const claim = { email, code: mailbox.codeFor(email) };
  const send = createOpenApi(server.url);
  let cuts = 2;
  const attempt = new SignInAttempt(async (request) => {
    const answer = await send({ ...request, data: asRead(request.data) });
    if (request.url === cutAt && cuts-- > 0) throw new Error('cut');
    return answer;
  }, randomUUID());
  const run = () => attempt.run(claim, async () => {});

  await expect(run()).rejects.toThrow('cut');
  for (const retryKey of [undefined, randomUUID()]) {
    const { body } = await call(server.url, 'POST', '/auth/verify', { ...claim, retryKey });
    expect(body.error.code).toBe('wrong_code');
  }
  await expect(run()).rejects.toThrow('cut');
  expect((await run()).account.user.email).toBe(email);
});
