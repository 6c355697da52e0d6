import { readingOf } from '@/domain/care/comparison';
import type { RecordValues } from '@/domain/care/form';
import { nextInMinute, restOfMinute } from '@/domain/care/neighbours';
import type { RecordPayload, RecordType } from '@/domain/entities/record';
import { createEntry, editEntry, type NewEntry } from '@/lib/core/db/edits';
import { findEntry } from '@/lib/core/db/entries';
import type { Transaction } from '@/lib/core/db/store';
import { deleteKeeping } from '@/lib/kit/forms/recently-deleted';
import { dropDiaper, leavingShared, logDiaper, moveDiaper } from './diapers';
import { latestRecord, linkedDiaper, type CareRecord } from './queries';

interface NewRecord {
  id: string;
  babyId: string;
  type: RecordType;
}

/** A reading goes after those already in its minute, so that every list and comparison has them in the order of saving. */
async function timeInOrder(tx: Transaction, record: NewRecord & RecordValues): Promise<string> {
  const { id, babyId, type, time } = record;
  if (!readingOf(record as CareRecord)) return time;
  const last = await latestRecord(tx, babyId, type, { ...restOfMinute(time), where: ['id <> ?', id] });
  return last ? nextInMinute(last.time) : time;
}

/** Returns the ids of the record, and of its diaper if one was asked for. */
export async function addRecord(
  tx: Transaction,
  record: NewRecord,
  values: RecordValues,
  withDiaper = false,
): Promise<string[]> {
  const { id, ...identity } = record;
  const time = await timeInOrder(tx, { ...values, ...record });
  await createEntry(tx, 'record', id, { ...values, ...identity, time } as NewEntry<'record'>);
  return withDiaper ? [id, await logDiaper(tx, { ...record, time })] : [id];
}

/** Undoes `addRecord`, given the ids that it returned. A shared diaper stays for its other source. */
export async function takeBackRecord(tx: Transaction, ids: string[]): Promise<void> {
  const record = await findEntry(tx, 'record', ids[0]!);
  const diaper = record && (await linkedDiaper(tx, record));
  const leaving = diaper ? await leavingShared(tx, diaper, record) : undefined;
  await deleteKeeping(tx, 'record', leaving ? ids.slice(0, 1) : ids, leaving);
}

/** A linked diaper follows the record's time and baby. `withDiaper` adds or deletes it; left out, it does neither. */
export async function changeRecord(
  tx: Transaction,
  opened: CareRecord,
  values: RecordValues,
  withDiaper?: boolean,
): Promise<void> {
  const diaper = await linkedDiaper(tx, (await findEntry(tx, 'record', opened.id)) ?? opened);
  const isRetimed = values.time !== opened.time;
  const time = isRetimed ? await timeInOrder(tx, { ...opened, ...values }) : values.time;
  await editEntry(tx, 'record', opened, { ...values, time } as Partial<RecordPayload>);
  const saved = await findEntry(tx, 'record', opened.id);
  if (!saved) return;
  if (!diaper) {
    if (withDiaper) await logDiaper(tx, saved);
  } else if (withDiaper === false) await dropDiaper(tx, diaper, saved);
  else if (isRetimed || saved.babyId !== diaper.babyId)
    await moveDiaper(tx, diaper, saved, isRetimed ? time : diaper.time);
}
