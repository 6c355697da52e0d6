import { sql, type Kysely } from 'kysely';
import type { Database, Tables } from './tables';

/** Every table with its primary key, each after those that it refers to. */
const TABLE_KEYS: { [Name in keyof Tables]: (keyof Tables[Name] & string)[] } = {
  facts: ['name'],
  users: ['id'],
  families: ['id'],
  members: ['user_id'],
  entries: ['id', 'entity'],
  removed_babies: ['id'],
  photos: ['id'],
  departed_families: ['id'],
  departures: ['key_hash', 'departed_at'],
  codes: ['email_hash'],
  sign_ins: ['secret_hash'],
  deleted_sign_ins: ['secret_hash'],
  tallies: ['key'],
};

export const TABLE_NAMES = Object.keys(TABLE_KEYS) as (keyof Tables)[];

const ROWS_PER_PAGE = 1000;

type AnyDatabase = Kysely<Record<string, Record<string, unknown>>>;

/** Reads a whole table without holding it in memory. */
export async function* pagesOf<Name extends keyof Tables>(
  db: Database,
  table: Name,
): AsyncGenerator<Tables[Name][]> {
  const columns: string[] = TABLE_KEYS[table];
  const key = sql.join(columns.map(sql.ref));
  const first = (db as unknown as AnyDatabase)
    .selectFrom<string>(table)
    .selectAll()
    .orderBy(key)
    .limit(ROWS_PER_PAGE);
  let rows: Record<string, unknown>[] = await first.execute();
  while (rows.length > 0) {
    yield rows as Tables[Name][];
    const last = sql.join(columns.map((column) => rows.at(-1)?.[column]));
    rows = await first.where(sql<boolean>`(${key}) > (${last})`).execute();
  }
}

/** Adds the rows that `to` lacks. Either side may be the embedded database or PostgreSQL. */
export async function copyTables(from: Database, to: Database): Promise<void> {
  for (const table of TABLE_NAMES) {
    for await (const rows of pagesOf(from, table)) {
      await to
        .insertInto(table)
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}
