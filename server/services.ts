import { randomCodes } from './auth/codes';
import { codeMailer, printCode } from './auth/delivery';
import { localSignIn } from './auth/local';
import type { SignIn } from './auth/sign-in';
import { rotatingTokens } from './auth/tokens';
import { markAsReal, openDatabase } from './db/open';
import type { Database } from './db/tables';
import { folderStore } from './photos/folder';
import { memoryStore, type PhotoStore } from './photos/store';
import { IN_MEMORY, type Settings } from './settings';
import { SharedWakeups } from './sync/shared-wakeups';
import { Wakeups } from './sync/wakeups';

/** The stored data, as both the server and the operator's commands reach it. */
export interface Storage {
  settings: Settings;
  db: Database;
  photos: PhotoStore;
  wakeups: Wakeups;
  close(): Promise<void>;
}

/** What the routes share. */
export interface Services extends Storage {
  signIn: SignIn;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    userId: string;
  }
}

export async function openStorage(settings: Settings): Promise<Storage> {
  const { dataDir, databaseUrl } = settings;
  const db = await openDatabase(settings);
  const wakeups = databaseUrl ? new SharedWakeups(db, databaseUrl) : new Wakeups();
  if (wakeups instanceof SharedWakeups) await wakeups.listen();
  return {
    settings,
    db,
    photos: dataDir === IN_MEMORY ? memoryStore() : folderStore(dataDir),
    wakeups,
    close: () => wakeups.close().finally(() => db.destroy()),
  };
}

export async function openServices(settings: Settings): Promise<Services> {
  const deliver = settings.mode === 'serve' ? await codeMailer(settings) : printCode;
  const storage = await openStorage(settings);
  const { db } = storage;
  if (settings.mode === 'local') return { ...storage, signIn: localSignIn(db) };
  await markAsReal(db);
  return { ...storage, signIn: { ...randomCodes(db, deliver), ...rotatingTokens(db) } };
}
