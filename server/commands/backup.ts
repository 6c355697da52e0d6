import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { copyTables, pagesOf, TABLE_NAMES } from '../db/copy';
import { requestErasure } from '../db/erasure';
import { appliedMigrations, connectToFile, migrate } from '../db/open';
import type { Database, Tables } from '../db/tables';
import { inTransaction } from '../db/transaction';
import { SetupProblem } from '../errors';
import { folderStore } from '../photos/folder';
import { objectKeyOf, type PhotoStore } from '../photos/store';
import { restartWaits } from '../removed-babies';
import { recordRestoration } from '../restoration';
import { openStorage, type Storage } from '../services';
import { IN_MEMORY, type Settings } from '../settings';
import { eraseDeleted } from '../upkeep';
import { withExistingData } from './existing-data';
import { applyRevocations, findRevocations, type Revocations } from './revocations';

// Not the live database's name, so that a backup cannot be run as a data folder with its old cursors.
const BACKUP_FILE = 'backup.db';

export interface PhotoCount {
  copied: number;
  /** Listed in the database, but with no file. */
  missing: number;
}

async function copyPhotos(listedIn: Database, from: PhotoStore, to: PhotoStore): Promise<PhotoCount> {
  const count = { copied: 0, missing: 0 };
  for await (const rows of pagesOf(listedIn, 'photos')) {
    for (const key of rows.map(objectKeyOf)) {
      const file = await from.find(key);
      if (file) await (await to.stage(await buffer(file.read()))).keepAs(key);
      count[file ? 'copied' : 'missing']++;
    }
  }
  return count;
}

/** Copies one moment of the database, and its photos, into a new folder. The server may keep running. */
export function backUp(settings: Settings, folder: string): Promise<PhotoCount> {
  return withExistingData(settings, async ({ db, photos }) => {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    if ((await readdir(folder)).length > 0) {
      throw new SetupProblem(`${folder} is not empty. Name a new folder for each backup.`);
    }
    const unfinished = path.join(folder, `${BACKUP_FILE}.unfinished`);
    const copy = connectToFile(unfinished);
    let count: PhotoCount;
    try {
      await migrate(copy);
      const snapshot = db.transaction().setIsolationLevel('repeatable read');
      await inTransaction(copy, (to) => snapshot.execute((from) => copyTables(from, to)));
      count = await copyPhotos(copy, photos, folderStore(folder));
    } finally {
      await copy.destroy();
    }
    await rename(unfinished, path.join(folder, BACKUP_FILE));
    return count;
  });
}

export interface Restored {
  photos: PhotoCount;
  revocations: Revocations;
}

// The facts stay, so that a real server's database never opens to local mode again.
// So does the record of who went, which some phones have yet to hear of.
const KEPT_TABLES: (keyof Tables)[] = ['facts', 'departures', 'deleted_sign_ins'];

async function replaceRows(trx: Database, backup: Database): Promise<Revocations> {
  const revocations = await findRevocations(backup, trx);
  const familiesBefore = await trx.selectFrom('families').select('id').execute();
  const photosBefore = await trx.selectFrom('photos').selectAll().execute();
  for (const table of TABLE_NAMES.filter((name) => !KEPT_TABLES.includes(name)).reverse()) {
    await trx.deleteFrom(table).execute();
  }
  await copyTables(backup, trx);
  await trx.updateTable('families').set({ epoch: randomUUID() }).execute();
  await recordRestoration(trx);
  await restartWaits(trx);

  await requestErasure(trx);

  const restored = new Set((await trx.selectFrom('families').select('id').execute()).map(({ id }) => id));
  for (const family of familiesBefore.filter(({ id }) => !restored.has(id))) {
    await trx.insertInto('departed_families').values(family).execute();
  }
  // Photos newer than the backup stay, ready for the entries that phones will send again.
  for (const photo of photosBefore.filter(({ family_id }) => restored.has(family_id))) {
    await trx
      .insertInto('photos')
      .values({ ...photo, deleted_at: null })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await applyRevocations(trx, revocations);
  return revocations;
}

/** A backup by an earlier release is brought up to date, and the backup itself is never written to. */
async function withMigratedCopy<Result>(
  file: string,
  dataDir: string,
  work: (backup: Database) => Promise<Result>,
): Promise<Result> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const copy = path.join(dataDir, 'restoring.db');
  const backup = connectToFile(copy);
  try {
    await pipeline(createReadStream(file), createWriteStream(copy));
    if ((await appliedMigrations(backup)).length === 0) throw new SetupProblem(`${file} is not a backup.`);
    await migrate(backup);
    return await work(backup);
  } finally {
    await backup.destroy();
    await rm(copy, { force: true });
  }
}

async function restoreInto(
  storage: Storage,
  backup: Database,
  folder: string,
  replace: boolean,
): Promise<Restored> {
  if (!replace && (await storage.db.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
    throw new SetupProblem(
      'The server already has accounts, which the backup would replace. To go ahead: npm run restore -- <folder> --replace',
    );
  }
  // Files of a family whose deletion was cut short must go before the backup brings them again.
  await eraseDeleted(storage);
  const photos = await copyPhotos(backup, folderStore(folder), storage.photos);
  const revocations = await inTransaction(storage.db, (trx) => replaceRows(trx, backup));
  await eraseDeleted(storage);
  return { photos, revocations };
}

/** Puts a backup in place of the server's data, all or nothing, and makes every phone's cursor invalid. */
export async function restore(settings: Settings, folder: string, replace: boolean): Promise<Restored> {
  const file = path.join(folder, BACKUP_FILE);
  if (!existsSync(file))
    throw new SetupProblem(`${folder} holds no finished backup: it has no ${BACKUP_FILE}.`);
  if (settings.dataDir === IN_MEMORY) throw new SetupProblem('Set DATA_DIR to a folder to restore into.');

  return withMigratedCopy(file, settings.dataDir, async (backup) => {
    const storage = await openStorage(settings);
    return restoreInto(storage, backup, folder, replace).finally(storage.close);
  });
}
