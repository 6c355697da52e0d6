import { addDays, localInstantOf } from '@/domain/calendar';
import type { Entry } from '@/domain/entities';
import {
  BIRTH_MEASURES,
  BIRTH_RECORD_TYPES,
  birthRecordIdOf,
  birthRecordTime,
  stampOf,
  type BirthMeasure,
} from '@/domain/family/birth';
import { correctEntry, createEntry, editEntry, type NewEntry } from '@/lib/core/db/edits';
import { findEntry, listEntries } from '@/lib/core/db/entries';
import { readLocal, readRefusals } from '@/lib/core/db/outbox';
import type { Reader, Store, Transaction } from '@/lib/core/db/store';
import { deleteKeeping } from '@/lib/kit/forms/recently-deleted';
import type { Baby } from './babies';
import { listBabies } from './removal';

type BirthRecord = Extract<Entry<'record'>, { type: 'weight' | 'height' }> &
  Partial<Record<BirthMeasure, number>>;

/** The record that the birth's form made, or else the first of its type on the day of birth. */
export async function findBirthRecord(
  db: Reader,
  baby: Baby,
  name: BirthMeasure,
): Promise<BirthRecord | undefined> {
  const first = { babyId: baby.id, kind: BIRTH_RECORD_TYPES[name], oldestFirst: true, limit: 1 };
  const [from, before] = [0, 1].map((days) => localInstantOf(addDays(baby.birthDate, days)).toISOString());
  const [marked] = await listEntries(db, 'record', { ...first, where: ["payload ->> 'bornAt' IS NOT NULL"] });
  return (marked ?? (await listEntries(db, 'record', { ...first, from, before }))[0]) as
    BirthRecord | undefined;
}

/** The same on every phone, so that two who type the birth weight make one record. A used id is passed over. */
async function freeRecordId(db: Reader, babyId: string, name: BirthMeasure): Promise<string> {
  let id = babyId;
  do id = birthRecordIdOf(id, name);
  while ((await readLocal(db, [{ entity: 'record', id }])).length > 0);
  return id;
}

/** Null deletes the record. Undefined keeps its value, and only ties it to the birth. */
export async function setBirthMeasure(
  tx: Transaction,
  baby: Baby,
  name: BirthMeasure,
  value?: number | null,
): Promise<void> {
  const record = await findBirthRecord(tx, baby, name);
  const bornAt = record?.bornAt ?? stampOf(baby);
  if (record && value === null) await deleteKeeping(tx, 'record', [record.id]);
  else if (record) await editEntry(tx, 'record', record, { [name]: value ?? record[name], bornAt });
  else if (value) {
    const common = { babyId: baby.id, time: birthRecordTime(baby, tx.now), endTime: null, note: '' };
    const fields = { ...common, type: BIRTH_RECORD_TYPES[name], [name]: value, bornAt } as NewEntry<'record'>;
    await createEntry(tx, 'record', await freeRecordId(tx, baby.id, name), fields);
  }
}

/** The records that were timed by a moment of birth which has since been corrected. */
async function readLeftBehind(db: Reader, baby: Baby): Promise<(BirthRecord & { bornAt: string })[]> {
  if (!baby.born) return [];
  const records = await Promise.all(BIRTH_MEASURES.map((name) => findBirthRecord(db, baby, name)));
  return records.flatMap((record) =>
    record?.bornAt && record.bornAt !== stampOf(baby) ? { ...record, bornAt: record.bornAt } : [],
  );
}

async function moveBirthRecords(tx: Transaction, babyId: string): Promise<void> {
  const baby = await findEntry(tx, 'baby', babyId);
  if (!baby) return;
  for (const record of await readLeftBehind(tx, baby))
    await correctEntry(tx, 'record', record, {
      time: birthRecordTime(baby, tx.now, record),
      bornAt: stampOf(baby),
    });
}

/** Edits a baby, and takes the records of its birth along to a corrected date or time. */
export async function changeBaby(
  tx: Transaction,
  opened: Baby,
  changes: Partial<NewEntry<'baby'>>,
): Promise<void> {
  await editEntry(tx, 'baby', opened, changes);
  await moveBirthRecords(tx, opened.id);
}

/** For a correction by an earlier release, or by a phone that had yet to receive the records. */
export async function settleBirthRecords(store: Store): Promise<void> {
  for (const baby of await store.read(listBabies)) {
    if ((await store.read((db) => readLeftBehind(db, baby))).length === 0) continue;
    // Phones that cannot agree on the baby would move its records to and fro for ever.
    if (!(baby.id in (await store.read(readRefusals))))
      await store.write((tx) => moveBirthRecords(tx, baby.id));
  }
}

export function keepSettlingBirthRecords({ store }: { store: Store }): () => void {
  return store.subscribe((topics) => {
    if (topics.has('cursor') && (topics.has('baby') || topics.has('record')))
      settleBirthRecords(store).catch(console.error);
  });
}
