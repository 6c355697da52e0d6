import { inTransaction, type Connection } from './store';

/** Migration N is at index N − 1. A released one is never edited. */
const MIGRATIONS = [
  `CREATE TABLE entries (
     entity TEXT NOT NULL,
     id TEXT NOT NULL,
     updated_at TEXT NOT NULL,
     deleted INTEGER NOT NULL,
     baby_id TEXT,
     kind TEXT,
     sort_key TEXT,
     payload TEXT,
     PRIMARY KEY (entity, id)
   );
   CREATE INDEX entries_in_order ON entries (entity, baby_id, sort_key, id) WHERE deleted = 0;
   CREATE INDEX entries_by_kind ON entries (entity, baby_id, kind, sort_key, id) WHERE deleted = 0;
   CREATE INDEX milestones_by_day_of_year ON entries (baby_id, substr(sort_key, 6), sort_key, id)
     WHERE entity = 'milestone' AND deleted = 0;

   CREATE TABLE outbox (
     position INTEGER PRIMARY KEY,
     entity TEXT NOT NULL,
     id TEXT NOT NULL,
     base TEXT,
     touched TEXT NOT NULL,
     UNIQUE (entity, id)
   );
   CREATE INDEX outbox_babies_first ON outbox (entity <> 'baby', position);

   CREATE TABLE notices (
     position INTEGER PRIMARY KEY,
     reason TEXT NOT NULL,
     message TEXT,
     change TEXT NOT NULL
   );

   CREATE TABLE facts (name TEXT PRIMARY KEY, value TEXT NOT NULL);`,

  `ALTER TABLE outbox ADD COLUMN resent TEXT;
   ALTER TABLE outbox ADD COLUMN refusal TEXT;
   UPDATE outbox SET resent = '{"over":null}' WHERE touched = '{}';
   DROP INDEX outbox_babies_first;
   CREATE INDEX outbox_in_order ON outbox (refusal IS NULL, entity <> 'baby', position);

   ALTER TABLE notices ADD COLUMN fields TEXT NOT NULL DEFAULT '[]';

   CREATE TABLE words (fingerprint TEXT PRIMARY KEY, typed_here INTEGER NOT NULL) WITHOUT ROWID;

   UPDATE facts SET value = json_set(
       json_remove(value, '$.waitingFor'),
       '$.family', value -> '$.waitingFor.family',
       '$.joinedAt', value ->> '$.waitingFor.since',
       '$.detached', json_object('serverFamily', value -> '$.waitingFor.otherFamily'))
     WHERE name = 'account' AND value ->> 'waitingFor' IS NOT NULL`,

  `CREATE INDEX plans_in_order ON entries (baby_id, sort_key, id)
     WHERE entity = 'milestone' AND deleted = 0 AND payload ->> 'planned'`,
];

// Ids are random, so a batch touches pages all over the index. Larger pages and a cache that holds them
// mean far fewer reads and writes. None of this writes to a database that exists.
export const TUNING = 'PRAGMA page_size = 16384; PRAGMA cache_size = -16384; PRAGMA temp_store = MEMORY';

export class NewerDatabaseError extends Error {}

export async function migrate(connection: Connection): Promise<void> {
  await connection.execAsync(TUNING);
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const applied = row?.user_version ?? 0;
  if (applied > MIGRATIONS.length) throw new NewerDatabaseError(`The database is at format ${applied}.`);
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    await inTransaction(connection, () =>
      connection.execAsync(`${statements}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
