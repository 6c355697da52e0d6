import Sqlite from 'better-sqlite3';
import { readdirSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { change, ownerWithBaby, signedInUser } from '@/e2e/support/caller';
import { freshData } from '@/e2e/support/fresh-data';
import { startDurableServer, startServer } from '@/e2e/support/server';
import { withDatabase } from '@/e2e/support/stored-data';
import { downloadPhoto, noisyJpeg, uploadPhoto } from '@/e2e/support/uploads';
import { TABLE_NAMES } from '../db/copy';
import { readSettings } from '../settings';
import { backUp, restore } from './backup';

let server, owner;
beforeEach(async () => {
  server = await startDurableServer();
  owner = await ownerWithBaby(server.url);
});
afterEach(() => server.stop());

const memos = (count) =>
  Array.from({ length: count }, () =>
    change('memo', { familyId: owner.family.id, text: 'Wipes', done: false }),
  );

it('knows every table', async () => {
  const tables = await withDatabase(server.env, (db) => db.introspection.getTables());
  expect(tables.map(({ name }) => name).sort()).toEqual([...TABLE_NAMES].sort());
});

it('brings everything to a new machine', async () => {
  await owner.store(memos(2300));
  const jpeg = await noisyJpeg();
  const { body: photo } = await uploadPhoto(server.url, owner, jpeg);
  const machine = await freshData();
  await restore(readSettings('local', machine.env), await server.backUp(), false);

  const moved = await startServer(machine.env);
  onTestFinished(() => moved.stop().then(machine.remove));
  const again = await signedInUser(moved.url, owner.email);
  expect(await again.entries('memo')).toEqual(await owner.entries('memo'));
  expect((await downloadPhoto(moved.url, again, photo.id)).bytes).toEqual(jpeg);
});

it('holds one moment of a server that is being written to', async () => {
  let writing = true;
  const writer = (async () => {
    while (writing) await owner.store(memos(50));
  })();
  await owner.store(memos(1500));
  const backup = await server.backUp().finally(() => (writing = false));
  await writer;
  await server.restore(backup);

  const stored = await withDatabase(server.env, (db) => db.selectFrom('entries').select('id').execute());
  expect(await owner.entries('memo')).toHaveLength(stored.length - 1);
  expect((stored.length - 1) % 50).toBe(0);
});

it('ends every cursor at each restore, and takes again what phones resend', async () => {
  const backup = await server.backUp();
  const lost = memos(1);
  for (let round = 0; round < 2; round++) {
    await owner.store(lost);
    const { cursor } = (await owner.send('GET', '/sync')).body;
    await server.restore(backup);
    expect(await owner.entries('memo')).toEqual([]);
    // The counter passes its old value again, so it alone could not tell.
    await owner.store(memos(3));
    expect((await owner.send('GET', `/sync?since=${cursor}`)).status).toBe(410);
  }
});

it("keeps a restored family's newer photos, and no files of a family that the backup lacks", async () => {
  const backup = await server.backUp();
  const { body: newer } = await uploadPhoto(server.url, owner, await noisyJpeg());
  const newcomer = await ownerWithBaby(server.url);
  await uploadPhoto(server.url, newcomer, await noisyJpeg());
  await server.restore(backup);
  expect((await downloadPhoto(server.url, owner, newer.id)).status).toBe(200);
  expect(readdirSync(path.join(server.env.DATA_DIR, 'photos'))).not.toContain(newcomer.family.id);
});

it('takes a backup with an earlier schema, and refuses one with a later', async () => {
  const backup = await server.backUp();
  const alter = (statements) => new Sqlite(path.join(backup, 'backup.db')).exec(statements).close();
  alter(`DROP TABLE codes; DROP TABLE sign_ins; DROP TABLE deleted_sign_ins; DROP TABLE tallies;
    DROP TABLE departures; DROP TABLE removed_babies; ALTER TABLE entries DROP COLUMN kept_for_undo;
    DELETE FROM kysely_migration WHERE name >= '003'`);
  await server.restore(backup);
  expect(await owner.entries('baby')).toHaveLength(1);
  alter("INSERT INTO kysely_migration VALUES ('999-later', '2099')");
  await expect(server.restore(backup)).rejects.toThrow('newer release');
});

it('changes nothing when the backup is damaged or unfinished, and never writes over one', async () => {
  await owner.store(memos(1000));
  const backup = await server.backUp();
  const settings = readSettings('local', server.env);
  await expect(backUp(settings, backup)).rejects.toThrow('is not empty');

  const file = path.join(backup, 'backup.db');
  truncateSync(file, 200_000);
  await expect(restore(settings, backup, true)).rejects.toThrow('malformed');
  truncateSync(file, 0);
  await expect(restore(settings, backup, true)).rejects.toThrow('is not a backup');
  rmSync(file);
  await expect(restore(settings, backup, true)).rejects.toThrow('holds no finished backup');
  expect(await owner.entries('memo')).toHaveLength(1000);
});

it("keeps a real server's data closed to local mode wherever it is restored", async () => {
  const real = await startDurableServer({}, 'phone');
  onTestFinished(real.stop);
  await expect(server.restore(await real.backUp())).rejects.toThrow('A real server has opened');
});
