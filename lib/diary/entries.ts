import { localDateOf } from '@/domain/calendar';
import { blankDiary, type DiaryEntry, type DiaryFields } from '@/domain/diary/form';
import { MOST_DIARY_PHOTOS, type Mood } from '@/domain/entities/diary';
import { mergeLists } from '@/domain/lists';
import type { Baby } from '../babies';
import { createEntry, editEntry } from '../db/edits';
import { findEntry } from '../db/entries';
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

/** Photos that another caregiver added while the form was open stay. */
export async function changeDiaryEntry(
  tx: Transaction,
  opened: DiaryEntry,
  fields: DiaryFields,
): Promise<void> {
  const newest = (await findEntry(tx, 'diary', opened.id)) ?? opened;
  const merged = mergeLists(opened.photoIds, fields.photoIds, newest.photoIds);
  const fits = merged.length > 0 && merged.length <= MOST_DIARY_PHOTOS;
  await attachPhotos(tx, fields.photoIds);
  await editEntry(tx, 'diary', opened, { ...fields, photoIds: fits ? merged : fields.photoIds });
}
