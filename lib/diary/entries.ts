import { localDateOf } from '@/domain/calendar';
import { blankDiary, type DiaryEntry, type DiaryFields } from '@/domain/diary/form';
import type { Mood } from '@/domain/entities/diary';
import { createEntry, editEntry } from '@/lib/core/db/edits';
import type { Transaction } from '@/lib/core/db/store';
import type { Baby } from '@/lib/family/babies';
import { attachPhotos } from '@/lib/photos/entries';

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
  fields: DiaryFields & { babyId?: string },
): Promise<void> {
  await attachPhotos(tx, fields.photoIds);
  await editEntry(tx, 'diary', opened, fields);
}
