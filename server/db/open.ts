import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, sql, SqliteDialect } from 'kysely';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Pool, type ClientConfig } from 'pg';
import { SetupProblem, systemCodeOf } from '../errors';
import { IN_MEMORY, type Settings } from '../settings';
import { migrations } from './migrations';
import type { Database, Tables } from './tables';

export const DATABASE_FILE = 'server.db';
const OPENED_BY_REAL_SERVER = { name: 'opened by a real server', value: 'yes' };

export function postgresConnection(connectionString: string): ClientConfig {
  return { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
}

function connectToPostgres(databaseUrl: string): Database {
  const pool = new Pool(postgresConnection(databaseUrl));
  // A lost connection fails its query and leaves the pool. Its event would end the process if nobody listened.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function connectToFile(file: string): Database {
  const database = async (): Promise<Sqlite.Database> => {
    const opened = new Sqlite(file);
    // An answered push must survive a power cut.
    opened.pragma('synchronous = FULL');
    opened.pragma('secure_delete = ON');
    return opened;
  };
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
}

function connect({ databaseUrl, dataDir }: Settings): Database {
  if (databaseUrl) return connectToPostgres(databaseUrl);
  if (dataDir === IN_MEMORY) return connectToFile(IN_MEMORY);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return connectToFile(path.join(dataDir, DATABASE_FILE));
}

/** The names of the migrations that have been applied. Refuses a database that this release does not know. */
export async function appliedMigrations(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  if (rows.some(({ name }) => !(name in migrations))) {
    throw new SetupProblem(
      'This database was written by a newer release of Baby Growth Log, and has been left untouched. Run that release or a later one.',
    );
  }
  return rows.map(({ name }) => name);
}

export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

async function refuseIfReal(db: Database): Promise<void> {
  if (
    await db.selectFrom('facts').selectAll().where('name', '=', OPENED_BY_REAL_SERVER.name).executeTakeFirst()
  ) {
    throw new SetupProblem(
      'A real server has opened this database, and local mode would let anyone sign in to its accounts. Use `npm run serve`, or another DATA_DIR or DATABASE_URL.',
    );
  }
}

export async function openDatabase(settings: Settings): Promise<Database> {
  const db = connect(settings);
  try {
    const applied = await appliedMigrations(db);
    if (settings.mode === 'local' && applied.length > 0) await refuseIfReal(db);
    if (!settings.databaseUrl) await sql`pragma journal_mode = WAL`.execute(db);
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    if (settings.databaseUrl && !(error instanceof SetupProblem)) {
      const cause = (error as Error).message || systemCodeOf(error);
      throw new SetupProblem(`The database at DATABASE_URL cannot be opened: ${cause}`);
    }
    if (!/^SQLITE_(NOTADB|CORRUPT)/.test(systemCodeOf(error))) throw error;
    const file = path.join(settings.dataDir, DATABASE_FILE);
    throw new SetupProblem(`${file} is damaged. Move its folder aside, then restore a backup.`);
  }
}

/** Closes the database to local mode for good. */
export async function markAsReal(db: Database): Promise<void> {
  await db
    .insertInto('facts')
    .values(OPENED_BY_REAL_SERVER)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
