import { startingValues, type RecordValues } from '@/domain/care/form';
import { recordDefinition, type RecordPayload, type RecordType } from '@/domain/entities/record';
import { createEntry, editEntry, type NewEntry } from '@/lib/core/db/edits';
import { findEntry } from '@/lib/core/db/entries';
import type { Transaction } from '@/lib/core/db/store';
import { newId } from '@/lib/core/device/ids';
import { deleteKeeping } from '@/lib/kit/forms/recently-deleted';
import { latestRecord, linkedDiaper, type CareRecord } from './queries';

interface NewRecord {
  id: string;
  babyId: string;
  type: RecordType;
}

async function addLinkedDiaper(
  tx: Transaction,
  { id, babyId, type }: NewRecord,
  time: string,
): Promise<string> {
  const { soils } = recordDefinition(type);
  const { kind } = startingValues('diaper', await latestRecord(tx, babyId, 'diaper'));
  const diaper = { id: newId(), babyId, type: 'diaper' } as const;
  await addRecord(tx, diaper, {
    time,
    note: '',
    kind,
    wet: soils === 'wet',
    dirty: soils === 'dirty',
    linkedRecordId: id,
  });
  return diaper.id;
}

/** Returns the ids of what it added: the record, and its diaper if one was asked for. */
export async function addRecord(
  tx: Transaction,
  record: NewRecord,
  values: RecordValues,
  withDiaper = false,
): Promise<string[]> {
  const { id, ...identity } = record;
  await createEntry(tx, 'record', id, { ...values, ...identity } as NewEntry<'record'>);
  return withDiaper ? [id, await addLinkedDiaper(tx, record, values.time)] : [id];
}

/** A linked diaper follows the record's time and baby. `withDiaper` adds or deletes it; left out, it does neither. */
export async function changeRecord(
  tx: Transaction,
  opened: CareRecord,
  values: RecordValues,
  withDiaper?: boolean,
): Promise<void> {
  const diaper = await linkedDiaper(tx, (await findEntry(tx, 'record', opened.id)) ?? opened);
  await editEntry(tx, 'record', opened, values as Partial<RecordPayload>);
  const saved = await findEntry(tx, 'record', opened.id);
  if (!saved) return;
  if (!diaper) {
    if (withDiaper) await addLinkedDiaper(tx, saved, saved.time);
  } else if (withDiaper === false) await deleteKeeping(tx, 'record', [diaper.id]);
  else {
    const time = values.time === opened.time ? diaper.time : values.time;
    const babyId = saved.babyId;
    if (time !== diaper.time || babyId !== diaper.babyId)
      await editEntry(tx, 'record', diaper, { time, babyId });
  }
}
