import { router } from 'expo-router';
import { localDateOf } from '@/domain/calendar';
import { startingValues, type RecordValues } from '@/domain/care/form';
import { listText } from '@/domain/care/names';
import type { RecordType } from '@/domain/entities/record';
import { newId } from '@/lib/core/device/ids';
import { currentSession } from '@/lib/core/session/state';
import { ask } from '@/lib/kit/feedback/dialog';
import { offerUndo } from '@/lib/kit/feedback/snackbar';
import { deleteWithUndo } from '@/lib/kit/forms/deleting';
import type { Exit } from '@/lib/kit/forms/navigation';
import type { SideEdit } from '@/lib/kit/forms/recently-deleted';
import { formatDate, formatTime } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { unitsChoice } from '@/lib/kit/text/units';
import { describeRecord, recordName } from './describe';
import { leavingShared } from './diapers';
import { addRecord, takeBackRecord } from './edits';
import { linkedDiaper, overlappingSleep, type CareRecord } from './queries';
import { viewTimeline } from './timeline';

export function openRecordForm(type: RecordType): void {
  router.navigate(`/record/new/${type}`);
}

/** The medicine form, filled in from this dose. Nothing is logged until Save. */
export function doseAgainLink(id: string): `/record/new/medicine?${string}` {
  return `/record/new/medicine?again=${id}`;
}

export function openRecord(id: string): void {
  router.navigate(`/record/edit/${id}`);
}

export function announceAdded(type: RecordType, ids: string[], siblings: { name: string }[] = []): void {
  const words = { name: recordName(type), siblings: listText(siblings.map(({ name }) => name)) };
  offerUndo(t(siblings.length > 0 ? 'care.savedAlsoFor' : 'care.saved', words), (tx) =>
    takeBackRecord(tx, ids),
  );
}

/** Leaves a form for the top of the Timeline, with no filter that could hide the new record. */
export function showNewRecord(exit: Exit, savedId: string): void {
  viewTimeline({ savedId });
  exit.to('/timeline');
}

export async function repeatRecord(last: CareRecord): Promise<void> {
  const { babyId, type } = last;
  const ids = await currentSession().store.write((tx) => {
    const values = { ...startingValues(type, last), time: new Date(tx.now).toISOString(), note: '' };
    return addRecord(tx, { id: newId(), babyId, type }, values);
  });
  viewTimeline({});
  announceAdded(type, ids);
}

/** Whether to save. A sleep whose new times overlap another's would be counted twice, so that asks first, with a sibling's `name`. */
export async function confirmTimes(
  babyId: string,
  { time, endTime }: RecordValues,
  { opened, name }: { opened?: CareRecord; name?: string } = {},
): Promise<boolean> {
  const isUnmoved = opened?.babyId === babyId && opened.time === time && opened.endTime === endTime;
  if (typeof endTime !== 'string' || isUnmoved) return true;
  const other = await currentSession().store.read((db) =>
    overlappingSleep(db, { id: opened?.id, babyId, time, endTime }),
  );
  if (!other) return true;
  const answer = await ask({
    title: name ? t('care.overlap.titleFor', { name }) : t('care.overlap.title'),
    message: t('care.overlap.body', {
      date: formatDate(localDateOf(other.time)),
      from: formatTime(other.time),
      until: formatTime(other.endTime),
    }),
    choices: [{ label: t('care.overlap.save'), answer: true }],
  });
  return answer === true;
}

/** Asks first, and about a linked diaper too. Returns whether the record was deleted. */
export async function deleteAfterAsking(record: CareRecord): Promise<boolean> {
  const { store } = currentSession();
  const diaper = await store.read((db) => linkedDiaper(db, record));
  const name = recordName(record.type);
  const summary = `${name}, ${formatTime(record.time)}: ${describeRecord(record, unitsChoice.get())}`;
  const ids = [record.id];
  const leaving = diaper && (await store.read((db) => leavingShared(db, diaper, record)));
  const withDiaper = leaving
    ? {
        label: t(leaving.changes.dirty === false ? 'care.delete.leaveWet' : 'care.delete.leaveDirty'),
        answer: { ids, leaving },
      }
    : diaper && { label: t('care.delete.both'), answer: { ids: [...ids, diaper.id] } };
  const doomed = await ask<{ ids: string[]; leaving?: SideEdit }>({
    title: t('care.delete.title'),
    message: diaper ? t(leaving ? 'care.delete.shared' : 'care.delete.linked', { summary }) : summary,
    choices: withDiaper
      ? [
          { ...withDiaper, destructive: true },
          { label: t('care.delete.keepDiaper'), answer: { ids } },
        ]
      : [{ label: t('common.delete'), answer: { ids }, destructive: true }],
  });
  if (!doomed) return false;
  await deleteWithUndo('record', doomed.ids, t('care.delete.done', { name }), doomed.leaving);
  return true;
}
