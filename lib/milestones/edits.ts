import { localDateOf } from '@/domain/calendar';
import type { PayloadOf } from '@/domain/entities';
import { joinedNotes } from '@/domain/entities/milestone';
import { BIRTH_KEY, dayIdOf, isComputedDay } from '@/domain/milestones/source-keys';
import { createEntry, deleteEntry, editEntry } from '@/lib/core/db/edits';
import { findEntry } from '@/lib/core/db/entries';
import { readLocal } from '@/lib/core/db/outbox';
import type { Reader, Transaction } from '@/lib/core/db/store';
import { newOrderedId } from '@/lib/core/device/ids';
import { attachPhotos } from '@/lib/photos/entries';
import type { Milestone } from './coming-days';
import { computeDate, findSavedDay } from './queries';
import { sourceFor } from './suggestions';
import { ownDayTitled } from './words';

type Fields = PayloadOf<'milestone'>;

export type MilestoneFields = Pick<Fields, 'title' | 'date'> &
  Partial<Pick<Fields, 'note' | 'photoIds' | 'sourceKey' | 'planned' | 'anniversary'>>;

export interface SavedMilestone {
  id: string;
  /** The day as it was, if it had been saved already and was added to. */
  before: Milestone | null;
  after: Milestone;
}

/**
 * The same on every phone, so that two who save one day make one entry. An id that has been used is passed over:
 * its entry may have gone to another baby, or wait in Recently deleted.
 */
async function freeDayId(db: Reader, babyId: string, sourceKey: string): Promise<string> {
  let id = dayIdOf(babyId, sourceKey);
  while ((await readLocal(db, [{ entity: 'milestone', id }])).length > 0) id = dayIdOf(id, sourceKey);
  return id;
}

/** Adds a milestone. A computed day that is saved already gains the note and the photos instead. */
export async function saveMilestone(
  tx: Transaction,
  babyId: string,
  {
    title,
    date,
    note = '',
    photoIds = [],
    planned = false,
    anniversary = true,
    sourceKey: begunFrom = null,
  }: MilestoneFields,
  ordinaryId = newOrderedId(),
): Promise<SavedMilestone> {
  await attachPhotos(tx, photoIds);
  const baby = await findEntry(tx, 'baby', babyId);
  const typedDay = baby?.born ? ownDayTitled(baby.birthDate, { title, date }) : undefined;
  const sourceKey = sourceFor(title, begunFrom) ?? typedDay?.key ?? null;
  const dayKey = isComputedDay(sourceKey) ? sourceKey : null;
  const saved = async (id: string, before: Milestone | null): Promise<SavedMilestone> => ({
    id,
    before,
    after: (await findEntry(tx, 'milestone', id))!,
  });

  const before = dayKey ? await findSavedDay(tx, babyId, dayKey) : null;
  const notes = before ? joinedNotes(before.note, note.trim()) : undefined;
  if (before && notes !== undefined) {
    const both = [...new Set([...before.photoIds, ...photoIds])];
    await editEntry(tx, 'milestone', before, {
      note: notes,
      photoIds: both,
      ...(before.planned && { planned, date }),
    });
    return saved(before.id, before);
  }

  const id = dayKey ? await freeDayId(tx, babyId, dayKey) : ordinaryId;
  const computedDate = dayKey && baby && (await computeDate(tx, baby, dayKey));
  await createEntry(tx, 'milestone', id, {
    babyId,
    title,
    date: (dayKey === BIRTH_KEY && computedDate) || date,
    note,
    photoIds,
    photoId: null,
    listedCoverId: null,
    sourceKey,
    computedDate,
    planned,
    anniversary,
  });
  return saved(id, null);
}

/** Takes back what `saveMilestone` did. A day that was there before keeps what others have added since. */
export async function unsaveMilestone(tx: Transaction, { id, before, after }: SavedMilestone): Promise<void> {
  if (!before) return deleteEntry(tx, 'milestone', id);
  const { note, photoIds, planned, date } = before;
  if (await findEntry(tx, 'milestone', id))
    await editEntry(tx, 'milestone', after, { note, photoIds, planned, date });
}

/** Which computed day a milestone is, once someone has given it another title or date, or to another baby. */
async function dayAfterEdit(tx: Transaction, edited: Fields, isMoved: boolean): Promise<Partial<Fields>> {
  const { babyId, sourceKey, date, planned } = edited;
  const baby = await findEntry(tx, 'baby', babyId);
  if (!baby) return {};
  if (!sourceKey) {
    const typedDay = baby.born && ownDayTitled(baby.birthDate, edited);
    return typedDay ? { sourceKey: typedDay.key, computedDate: date } : {};
  }
  if (!isMoved || !isComputedDay(sourceKey)) return {};
  const computedDate = await computeDate(tx, baby, sourceKey);
  const isAhead = planned || (computedDate !== null && computedDate > localDateOf(tx.now));
  // A party that is put off or held early stands by itself, and the birthday keeps its countdown.
  return isAhead && date !== computedDate ? { sourceKey: null, computedDate: null } : { computedDate };
}

export async function changeMilestone(
  tx: Transaction,
  opened: Milestone,
  changes: Partial<Fields>,
): Promise<void> {
  const changed = { ...opened, ...changes };
  await attachPhotos(tx, changed.photoIds);
  const sourceKey =
    changed.title === opened.title ? opened.sourceKey : sourceFor(changed.title, changed.sourceKey);
  const isMoved = changed.date !== opened.date || changed.babyId !== opened.babyId;
  await editEntry(tx, 'milestone', opened, {
    ...changes,
    sourceKey,
    ...(await dayAfterEdit(tx, { ...changed, sourceKey }, isMoved)),
  });
}
