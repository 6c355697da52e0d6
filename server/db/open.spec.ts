import { sql } from 'kysely';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { signedInUser } from '@/e2e/support/caller';
import { freshData } from '@/e2e/support/fresh-data';
import { startServer } from '@/e2e/support/server';
import { everythingStored, withDatabase } from '@/e2e/support/stored-data';
import { downloadPhoto } from '@/e2e/support/uploads';

// Each folder is a data folder as that release wrote it, with what the release then answered.
const FIXTURES = path.join(import.meta.dirname, 'fixtures');

let data;
beforeEach(async () => void (data = await freshData()));
afterEach(() => data.remove());

it.each(readdirSync(FIXTURES))('opens the data of release %s whole', async (release) => {
  const { DATA_DIR } = data.env;
  cpSync(path.join(FIXTURES, release), DATA_DIR, { recursive: true });
  const { account, cursor, photo, changes } = JSON.parse(readFileSync(`${DATA_DIR}/expected.json`, 'utf8'));
  const server = await startServer({ DATA_DIR, DATABASE_URL: '' });
  onTestFinished(server.stop);
  const owner = await signedInUser(server.url, account.user.email);

  expect((await owner.send('GET', '/account')).body).toMatchObject(account);
  expect((await owner.send('GET', '/sync')).body.changes).toMatchObject(changes);
  expect((await owner.send('GET', `/sync?since=${cursor}`)).status).toBe(200);
  const { bytes } = await downloadPhoto(server.url, owner, photo.id);
  expect(bytes).toEqual(readFileSync(path.join(FIXTURES, release, 'photos', photo.objectKey)));
  await owner.store(changes.map((stored) => ({ ...stored, updatedAt: '2025-01-01T00:00:00.000Z' })));
});

it('refuses the database of a newer release, and leaves it untouched', async () => {
  await withDatabase(data.env, (db) =>
    sql`insert into kysely_migration values ('999-later', '2099')`.execute(db),
  );
  const filesOnly = { ...data.env, DATABASE_URL: '' };
  const before = await everythingStored(filesOnly);
  for (const mode of ['local', 'phone'] as const) {
    await expect(startServer(data.env, mode)).rejects.toThrow('written by a newer release');
  }
  expect((await everythingStored(filesOnly)) === before).toBe(true);
});

it('refuses a file that is no database, and leaves it untouched', async () => {
  const file = path.join(data.env.DATA_DIR, 'server.db');
  writeFileSync(file, 'Shopping list. '.repeat(100));
  await expect(startServer({ ...data.env, DATABASE_URL: '' })).rejects.toThrow(`${file} is damaged`);
  expect(readFileSync(file, 'utf8')).toBe('Shopping list. '.repeat(100));
});
