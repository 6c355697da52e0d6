import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import { Pool } from 'pg';
import { IN_MEMORY, type Settings } from '../settings';
import { migrations } from './migrations';
import type { Database, Tables } from './tables';

function sqliteDialect(dataDir: string): Dialect {
  if (dataDir !== IN_MEMORY) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(dataDir === IN_MEMORY ? IN_MEMORY : path.join(dataDir, 'server.db'));
  database.pragma('journal_mode = WAL');
  // An answered push must survive a power cut.
  database.pragma('synchronous = FULL');
  return new SqliteDialect({ database });
}

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  const dialect = databaseUrl
    ? new PostgresDialect({ pool: new Pool({ connectionString: databaseUrl }) })
    : sqliteDialect(dataDir);
  const db = new Kysely<Tables>({ dialect });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
