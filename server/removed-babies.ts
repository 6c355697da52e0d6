import { DAY_MS } from '@/domain/calendar';
import type { Payload } from '@/domain/entities';
import { REMOVED_BABY_DAYS } from '@/domain/entities/baby';
import { upsertEntries } from './db/entries';
import { requestErasure } from './db/erasure';
import { instantIn, type Database, type EntryRow } from './db/tables';
import { inTransaction } from './db/transaction';
import { raiseCounter } from './family/queries';
import { expirePhotos } from './photos/rows';
import type { Storage } from './services';

const TOMBSTONE = 'tombstone';
const BATCH_SIZE = 1000;
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Starts the wait of the babies that were just hidden or tombstoned, and ends that of those brought back. */
export async function followBabyEntries(trx: Database, written: EntryRow[]): Promise<void> {
  for (const { id, family_id, payload } of written.filter(({ entity }) => entity === 'baby')) {
    const removal: string = payload === null ? TOMBSTONE : (JSON.parse(payload).removedAt ?? '');
    await trx.deleteFrom('removed_babies').where('id', '=', id).where('removal', '<>', removal).execute();
    if (!removal) continue;
    await trx
      .insertInto('removed_babies')
      .values({ id, family_id, removal, waiting_since: instantIn(0) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** After a restore. A baby may have been brought back since the backup, which only the phones know. */
export async function restartWaits(trx: Database): Promise<void> {
  await trx
    .updateTable('removed_babies')
    .set({ waiting_since: instantIn(0) })
    .execute();
}

async function* liveEntriesOf(trx: Database, familyId: string): AsyncGenerator<EntryRow> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: EntryRow[] = await trx
      .selectFrom('entries')
      .selectAll()
      .where('family_id', '=', familyId)
      .where('counter', '>', after)
      .where('payload', 'is not', null)
      .orderBy('counter')
      .limit(BATCH_SIZE)
      .execute();
    yield* rows;
    after = rows.at(-1)?.counter;
  }
}

/** Any id in a payload may be a photo's, since a later release may hold photos in any field. */
async function findBelongings(
  trx: Database,
  familyId: string,
  babyId: string,
): Promise<{ rows: EntryRow[]; photoIds: string[] }> {
  const rows: EntryRow[] = [];
  const photoRows: EntryRow[] = [];
  const babyRows: EntryRow[] = [];
  const named = new Set<string>();
  const namedByOthers = new Set<string>();
  for await (const row of liveEntriesOf(trx, familyId)) {
    const isBaby = row.entity === 'baby' && row.id === babyId;
    const belongs = isBaby || (JSON.parse(row.payload ?? '{}') as Payload).babyId === babyId;
    if (belongs) (isBaby ? babyRows : rows).push({ ...row, payload: null });
    else if (row.entity === 'photo') photoRows.push(row);
    if (row.entity === 'photo') continue;
    for (const id of row.payload?.match(UUID) ?? []) (belongs ? named : namedByOthers).add(id);
  }
  const isOnlyItsOwn = ({ id }: { id: string }): boolean => named.has(id) && !namedByOthers.has(id);
  const files = await trx.selectFrom('photos').select('id').where('family_id', '=', familyId).execute();
  return {
    // The baby goes last, or a phone of release 0.1.1 might send a tombstone of its own for each entry.
    rows: [...rows, ...photoRows.filter(isOnlyItsOwn), ...babyRows],
    photoIds: files.filter(isOnlyItsOwn).map(({ id }) => id),
  };
}

/** Phones pull these like any other deletion, and have nothing to send. */
async function writeTombstones(trx: Database, familyId: string, rows: EntryRow[]): Promise<void> {
  const family = await raiseCounter(trx, familyId, rows.length);
  const tombstones = rows.map((row, index) => ({
    ...row,
    counter: (family?.counter ?? 0) - rows.length + index + 1,
    updated_at: new Date(Math.max(Date.now(), Date.parse(row.updated_at) + 1)).toISOString(),
    payload: null,
  }));
  for (let start = 0; start < tombstones.length; start += BATCH_SIZE) {
    await upsertEntries(trx, tombstones.slice(start, start + BATCH_SIZE));
  }
}

/** Erases the babies whose 30 days are over, with their entries and the photos that nothing else shows. */
export async function eraseRemovedBabies({ db, wakeups }: Storage): Promise<void> {
  const before = instantIn(-REMOVED_BABY_DAYS * DAY_MS);
  const due = await db
    .selectFrom('removed_babies')
    .selectAll()
    .where('waiting_since', '<=', before)
    .execute();
  for (const { id, family_id } of due) {
    await inTransaction(db, async (trx) => {
      // Takes the family's lock, under which the baby may turn out to have been brought back.
      await raiseCounter(trx, family_id, 0);
      // The wait starts again, for entries that a phone sends before it has heard.
      const { numUpdatedRows } = await trx
        .updateTable('removed_babies')
        .set({ removal: TOMBSTONE, waiting_since: instantIn(0) })
        .where('id', '=', id)
        .where('waiting_since', '<=', before)
        .executeTakeFirstOrThrow();
      if (!numUpdatedRows) return;
      const { rows, photoIds } = await findBelongings(trx, family_id, id);
      if (rows.length === 0) return;
      await writeTombstones(trx, family_id, rows);
      await expirePhotos(trx, photoIds);
      await requestErasure(trx);
    });
    wakeups.wake(family_id);
  }
}
