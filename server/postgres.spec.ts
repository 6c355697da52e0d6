import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { call, change, newEmail } from '@/e2e/support/caller';
import { freshData, ON_POSTGRES, queryPostgres } from '@/e2e/support/fresh-data';
import { holdSync } from '@/e2e/support/held-call';
import { startMailbox } from '@/e2e/support/mailbox';
import { startServer } from '@/e2e/support/server';
import { runCommand, startServerProcess } from '@/e2e/support/server-process';
import { downloadPhoto, noisyJpeg, uploadPhoto } from '@/e2e/support/uploads';

const PATIENT = { timeout: 20_000 };

describe.runIf(ON_POSTGRES)('two processes on one PostgreSQL and one photo folder', () => {
  let data, mailbox, here, there;
  beforeAll(async () => {
    [data, mailbox] = await Promise.all([freshData(), startMailbox()]);
    const env = { ...data.env, SMTP_URL: mailbox.url };
    [here, there] = await Promise.all([startServer(env, 'serve'), startServerProcess(env, ['serve'])]);
  });
  afterAll(() => Promise.all([here.stop(), there.stop(), mailbox.stop()]).then(data.remove));

  /** Signed in to this process; `sendThere` takes the same token to the other. */
  async function newOwner() {
    const user = await mailbox.signIn(here.url);
    const sendThere = (method, path, body?) => call(there.url, method, path, body, user.tokens.accessToken);
    const { body: family } = await sendThere('POST', '/family', {});
    const push = () => ({ changes: [change('memo', { familyId: family.id, text: 'Wipes', done: false })] });
    return { ...user, sendThere, family, push };
  }

  const connections = async (where) =>
    (
      await queryPostgres(
        data.env.DATABASE_URL,
        `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid() AND ${where}`,
      )
    ).rows.map(({ pid }) => pid);
  const cut = (pids) =>
    queryPostgres(
      data.env.DATABASE_URL,
      'SELECT pg_terminate_backend(pid, 10000) FROM unnest($1::int[]) AS pid',
      [pids],
    );

  it("wake each other's waiting phones", async () => {
    const owner = await newOwner();
    const held = await holdSync(owner);
    await owner.sendThere('POST', '/sync', owner.push());
    expect((await held.answer()).body.changes).toHaveLength(1);
  });

  it('hear of a membership that the operator grants', async () => {
    const owner = await newOwner();
    const held = await holdSync(owner);
    expect(runCommand(['grant', owner.email, 'yearly'], data.env).status).toBe(0);
    expect((await held.answer()).body.familyChanged).toBe(true);
  });

  it('share photos, and the end of an account', async () => {
    const [owner, jpeg] = [await newOwner(), await noisyJpeg()];
    const { body } = await uploadPhoto(there.url, owner, jpeg);
    expect((await downloadPhoto(here.url, owner, body.id)).bytes).toEqual(jpeg);
    await owner.sendThere('DELETE', '/account');
    expect((await owner.send('GET', '/account')).status).toBe(401);
  });

  it('count wrong codes together', async () => {
    const guess = { email: newEmail(), code: '000000' };
    const answers = await Promise.all(
      [here, there, here, there, here, there, here].map(({ url }) =>
        call(url, 'POST', '/auth/verify', guess),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([400, 400, 400, 400, 400, 429, 429]);
  });

  it('answer 503 to a push whose connection is cut, and carry on once every connection has been', async () => {
    const owner = await newOwner();
    const blocker = new Client(data.env.DATABASE_URL).on('error', () => {});
    await blocker.connect();
    await blocker.query('BEGIN; SELECT * FROM families FOR UPDATE');
    const blocked = owner.sendThere('POST', '/sync', owner.push());
    await expect.poll(() => connections("wait_event_type = 'Lock'"), PATIENT).toHaveLength(1);
    await cut(await connections("wait_event_type = 'Lock'"));
    const { status, body, headers } = await blocked;
    expect([status, body.error.code, headers.get('retry-after')]).toEqual([503, 'unavailable', '5']);

    await cut(await connections('true'));
    await expect.poll(() => connections("query LIKE 'LISTEN%' AND state = 'idle'"), PATIENT).toHaveLength(2);
    const held = await holdSync(owner);
    await owner.sendThere('POST', '/sync', owner.push());
    expect((await held.answer()).body.changes).toHaveLength(1);
  });
});
