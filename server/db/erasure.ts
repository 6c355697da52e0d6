import { sql } from 'kysely';
import { DAY_MS } from '@/domain/calendar';
import type { Settings } from '../settings';
import { instantIn, type Database } from './tables';

const REWRITE_DUE = 'rewrite due';
// A rewrite holds up every call, so a larger file waits and gets one for all of a day's deletions.
const MOST_BYTES_REWRITTEN_AT_ONCE = 32 * 1024 * 1024;

/** Notes, in a deletion's own transaction, that scraps of its rows may remain in the file. */
export async function requestErasure(trx: Database): Promise<void> {
  await trx
    .insertInto('facts')
    .values({ name: REWRITE_DUE, value: instantIn(DAY_MS) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * SQLite overwrites deleted rows, but not the copies that it left when it moved them between pages,
 * nor those in its log. PostgreSQL's own vacuum sees to its files.
 */
export async function vacuumIfDue(db: Database, { databaseUrl }: Settings): Promise<void> {
  if (databaseUrl) return;
  await db.connection().execute(async (alone) => {
    const due = await alone
      .selectFrom('facts')
      .select('value')
      .where('name', '=', REWRITE_DUE)
      .executeTakeFirst();
    if (!due) return;
    const { rows } = await sql<{ bytes: number }>`
      select page_count * page_size as bytes from pragma_page_count(), pragma_page_size()`.execute(alone);
    if (due.value <= instantIn(0) || Number(rows[0]?.bytes) <= MOST_BYTES_REWRITTEN_AT_ONCE) {
      await sql`vacuum`.execute(alone);
      await alone.deleteFrom('facts').where('name', '=', REWRITE_DUE).execute();
    }
    await sql`pragma wal_checkpoint(TRUNCATE)`.execute(alone);
  });
}
