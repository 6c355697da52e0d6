import type { Restoration } from '@/domain/protocol';
import { instantIn, type Database } from './db/tables';

const NAME = 'restoration';

/** Records, just after a backup is put in place, which families it cannot have held. */
export async function recordRestoration(trx: Database): Promise<void> {
  const { newest } = await trx
    .selectFrom('families')
    .select((row) => row.fn.max<string | null>('created_at').as('newest'))
    .executeTakeFirstOrThrow();
  const value = JSON.stringify({ newestFamilyAt: newest, restoredAt: instantIn(0) } satisfies Restoration);
  await trx
    .insertInto('facts')
    .values({ name: NAME, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

export async function lastRestoration(db: Database): Promise<Restoration | undefined> {
  const row = await db.selectFrom('facts').select('value').where('name', '=', NAME).executeTakeFirst();
  return row && JSON.parse(row.value);
}
