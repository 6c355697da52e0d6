import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { pagesOf, TABLE_NAMES } from '@/server/db/copy';
import { openDatabase } from '@/server/db/open';
import type { Database } from '@/server/db/tables';
import { readSettings } from '@/server/settings';

/** Opens a second connection to a server's database. */
export async function withDatabase<Result>(env, work: (db: Database) => Promise<Result>) {
  const db = await openDatabase(readSettings('serve', env));
  return work(db).finally(() => db.destroy());
}

export function filesUnder(folder) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
    statSync(path.join(folder, name)).isFile(),
  );
}

/** Every name and byte in the data folder, and on PostgreSQL every row, as one text to search. */
export async function everythingStored(env) {
  const parts = readdirSync(env.DATA_DIR, { recursive: true, encoding: 'utf8' });
  for (const name of filesUnder(env.DATA_DIR))
    parts.push(readFileSync(path.join(env.DATA_DIR, name), 'latin1'));
  if (env.DATABASE_URL) {
    await withDatabase(env, async (db) => {
      for (const table of TABLE_NAMES)
        for await (const rows of pagesOf(db, table)) parts.push(JSON.stringify(rows));
    });
  }
  return parts.join('\n');
}

/** As when the database that a restore replaces is gone. */
export const forgetDepartures = (env) => withDatabase(env, (db) => db.deleteFrom('departures').execute());
