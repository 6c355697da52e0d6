import { existsSync } from 'node:fs';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { call, change, ownerWithBaby, signedInUser } from '@/e2e/support/caller';
import { freshData } from '@/e2e/support/fresh-data';
import { startMailbox } from '@/e2e/support/mailbox';
import { runCommand, startServerProcess } from '@/e2e/support/server-process';
import { withDatabase } from '@/e2e/support/stored-data';
import { noisyJpeg, uploadPhoto } from '@/e2e/support/uploads';

let data;
beforeEach(async () => void (data = await freshData()));
afterEach(() => data.remove());

async function start(env, args = []) {
  const server = await startServerProcess(env, args);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

it('lists its commands under --help', () => {
  const { status, stdout } = runCommand(['--help']);
  expect(status).toBe(0);
  expect(stdout).toMatch(/serve[^]*phone[^]*backup[^]*restore[^]*grant[^]*SMTP_URL/);
});

it.each([
  [['sevre'], {}, 'There is no command "sevre".'],
  [['--port=1'], {}, "Unknown option '--port'"],
  [['backup'], {}, 'Usage: baby-growth-log backup <folder>'],
  [[], { PORT: 'eighty' }, 'PORT: must be a port number'],
  [[], { DATABASE_URL: 'mysql://x' }, 'DATABASE_URL: must look like postgres://'],
  [['serve'], {}, 'Set SMTP_URL'],
  [['serve'], { SMTP_URL: 'mail.example.com' }, 'SMTP_URL: must look like smtps://'],
  [['phone'], { TRUST_PROXY: 'true' }, 'TRUST_PROXY: must list addresses'],
  [['grant', 'a@example.com', 'weekly'], {}, 'The plan is monthly or yearly'],
  [['grant', 'a@example.com', 'yearly'], {}, 'There is no database in'],
])('refuses %j %j with a message and no stack', (args, env, message) => {
  const { status, stderr } = runCommand(args, env);
  expect([status, stderr]).toEqual([1, expect.stringContaining(message)]);
  expect(stderr).not.toContain('    at ');
});

it('writes nothing with DATA_DIR=:memory:, and says when its port is taken', async () => {
  const home = data.newFolder();
  const { url } = await start({ HOME: home });
  expect((await uploadPhoto(url, await ownerWithBaby(url), await noisyJpeg())).status).toBe(200);
  expect([home, ':memory:'].filter(existsSync)).toEqual([]);
  expect(runCommand([], { PORT: new URL(url).port }).stderr).toMatch(/^Port \d+ is in use/);
});

it('prints random codes for `phone`', async () => {
  const server = await start({ HOST: '127.0.0.1' }, ['phone']);
  const verify = (code) => call(server.url, 'POST', '/auth/verify', { email: 'ann@example.com', code });
  await call(server.url, 'POST', '/auth/code', { email: 'ann@example.com' });
  const printed = /Sign-in code for ann@example.com: (\d{6})/;
  await expect.poll(server.output, { timeout: 20_000 }).toMatch(printed);
  expect((await verify('000000')).status).toBe(400);
  expect((await verify(printed.exec(server.output())[1])).status).toBe(200);
});

it('grants membership while `serve` runs, whose log holds no code, token, address or text', async () => {
  const mailbox = await startMailbox();
  onTestFinished(async () => void (await mailbox.stop()));
  const server = await start({ ...data.env, SMTP_URL: mailbox.url }, ['serve']);
  const user = await mailbox.signIn(server.url);
  const { body: family } = await user.send('POST', '/family', {});

  expect(runCommand(['grant', user.email.toUpperCase(), 'monthly'], data.env).stdout).toMatch(
    /is a member until/,
  );
  expect((await user.send('GET', '/account')).body.family.premium).toBe(true);
  expect(runCommand(['grant', 'nobody@example.com', 'monthly'], data.env).stderr).toMatch(/has no account/);

  await call(server.url, 'POST', '/auth/code', { email: 'refused@example.com' });
  await withDatabase(data.env, (db) => db.schema.dropTable('entries').execute());
  const changes = [change('memo', { familyId: family.id, text: 'private words', done: false })];
  expect((await user.send('POST', '/sync?note=private', { changes })).status).toBe(500);
  await server.stop();
  expect(server.output()).toMatch(/mail_failed[^]*POST \/sync.*server_fault/);
  for (const secret of [
    '@example.com',
    'private',
    `${mailbox.codeFor(user.email)} `,
    user.tokens.accessToken.slice(0, 20),
  ]) {
    expect(server.output()).not.toContain(secret);
  }
});

it('backs up a running server, and restores over accounts only when told to', async () => {
  const first = await start(data.env);
  const owner = await ownerWithBaby(first.url);
  await uploadPhoto(first.url, owner, await noisyJpeg());
  const folder = data.newFolder();
  expect(runCommand(['backup', folder], data.env).stdout).toBe(`Backed up to ${folder}. Photos copied: 1.\n`);
  await owner.send('DELETE', '/family');
  await first.stop();

  expect(runCommand(['restore', folder], data.env).stderr).toContain('--replace');
  const { status, stdout } = runCommand(['restore', folder, '--replace'], data.env);
  expect([status, stdout.includes('Warning')]).toEqual([0, false]);
  const elsewhere = await freshData();
  onTestFinished(elsewhere.remove);
  expect(runCommand(['restore', folder], elsewhere.env).stdout).toContain('backup came from is gone');
  const again = await signedInUser((await start(data.env)).url, owner.email);
  expect(await again.entries('baby')).toMatchObject([{ name: 'Mia' }]);
});
