import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_SETUP } from '@/lib/core/device/database';
import { readSecret, writeSecret } from '@/lib/core/device/secrets';
import { migrate } from './migrations';
import { reusingStatements } from './statements';
import { Store } from './store';

/** Whose data it is, and the name that it is kept under: the id that the user had when they first signed in here. */
export interface StorageOwner {
  userId: string;
  storageId: string;
}

// A browser cannot rename a database, so an account has two names for it and a damaged file keeps its own.
const usesSecondName = (storageId: string): string => `secondDatabase.${storageId}`;

async function filesOf(storageId: string): Promise<{ inUse: string; aside: string; second: boolean }> {
  const [first, other] = [`${storageId}.db`, `${storageId}.2.db`];
  const second = Boolean(await readSecret(usesSecondName(storageId)));
  return second ? { inUse: other, aside: first, second } : { inUse: first, aside: other, second };
}

async function openFile(file: string, userId: string): Promise<Store> {
  const connection = reusingStatements(await openDatabaseAsync(file));
  try {
    await connection.execAsync(DATABASE_SETUP);
    await migrate(connection);
    await connection.execAsync('PRAGMA journal_mode = WAL');
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return new Store(connection, userId);
}

/** A file that was not closed cleanly leaves its log beside it. The library rejects for one that is not there. */
async function deleteFile(file: string): Promise<void> {
  await Promise.allSettled(['', '-wal', '-shm'].map((ending) => deleteDatabaseAsync(file + ending)));
}

export async function openStore({ userId, storageId }: StorageOwner): Promise<Store> {
  return openFile((await filesOf(storageId)).inUse, userId);
}

/** Sets the database aside for a new one, once `fill` has finished. `damaged` is null if it does not open at all. */
export async function replaceStore(
  { userId, storageId }: StorageOwner,
  fill: (fresh: Store, damaged: Store | null) => Promise<void>,
): Promise<void> {
  const { inUse, aside, second } = await filesOf(storageId);
  await deleteFile(aside);
  const fresh = await openFile(aside, userId);
  const damaged = await openFile(inUse, userId).catch(() => null);
  await fill(fresh, damaged).finally(() => Promise.allSettled([fresh.close(), damaged?.close()]));
  await writeSecret(usesSecondName(storageId), second ? null : true);
}

export async function deleteSetAsideStore({ storageId }: StorageOwner): Promise<void> {
  await deleteFile((await filesOf(storageId)).aside);
}

export async function deleteStore({ storageId }: StorageOwner): Promise<void> {
  const { inUse, aside } = await filesOf(storageId);
  await deleteDatabaseAsync(inUse);
  await Promise.all([inUse, aside].map(deleteFile));
  await writeSecret(usesSecondName(storageId), null);
}
