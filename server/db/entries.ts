import type { Database, EntryRow } from './tables';
import { LostRace } from './transaction';

/** Stores new versions of one family's entries, under that family's lock. */
export async function upsertEntries(trx: Database, rows: EntryRow[]): Promise<void> {
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('entries')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['id', 'entity'])
        .doUpdateSet((row) => ({
          counter: row.ref('excluded.counter'),
          updated_at: row.ref('excluded.updated_at'),
          payload: row.ref('excluded.payload'),
          kept_for_undo: row.ref('excluded.kept_for_undo'),
        }))
        .whereRef('entries.family_id', '=', 'excluded.family_id'),
    )
    .executeTakeFirstOrThrow();
  // Another family took one of the new ids meanwhile.
  if (numInsertedOrUpdatedRows !== BigInt(rows.length)) throw new LostRace();
}
