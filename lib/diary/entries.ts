import { localDateOf } from '@/domain/calendar';
import { blankDiary, type DiaryEntry, type DiaryFields } from '@/domain/diary/form';
import type { Mood } from '@/domain/entities/diary';
import type { Baby } from '../babies';
import { createEntry, editEntry } from '../db/edits';
import type { Transaction } from '../db/store';
import { attachPhotos } from '../photos/entries';

export async function addDiaryEntry(
  tx: Transaction,
  id: string,
  baby: Baby,
  fields: DiaryFields,
): Promise<void> {
  await attachPhotos(tx, fields.photoIds);
  await createEntry(tx, 'diary', id, { ...fields, familyId: baby.familyId, babyId: baby.id });
}

export function addQuickMood(tx: Transaction, id: string, baby: Baby, mood: Mood): Promise<void> {
  const date = new Date(tx.now).toISOString();
  return addDiaryEntry(tx, id, baby, { ...blankDiary(localDateOf(date)), date, mood });
}

export async function changeDiaryEntry(
  tx: Transaction,
  opened: DiaryEntry,
  fields: DiaryFields,
): Promise<void> {
  await attachPhotos(tx, fields.photoIds);
  await editEntry(tx, 'diary', opened, fields);
}
