import type { PayloadOf } from '@/domain/entities';
import { createEntry, deleteEntry, editEntry } from '@/lib/core/db/edits';
import type { Transaction } from '@/lib/core/db/store';
import { currentSession } from '@/lib/core/session/state';
import { offerUndo } from '@/lib/kit/feedback/snackbar';
import { t } from '@/lib/kit/text/i18n';
import { attachPhotos } from '@/lib/photos/entries';
import type { Milestone } from './coming-days';
import { sourceFor } from './suggestions';

export type MilestoneFields = Pick<
  PayloadOf<'milestone'>,
  'title' | 'date' | 'note' | 'photoId' | 'sourceKey'
>;

export async function addMilestone(
  tx: Transaction,
  babyId: string,
  id: string,
  fields: MilestoneFields,
): Promise<void> {
  await attachPhotos(tx, [fields.photoId]);
  const sourceKey = sourceFor(fields.title, fields.sourceKey);
  await createEntry(tx, 'milestone', id, { ...fields, sourceKey, babyId, anniversary: true });
}

export async function changeMilestone(
  tx: Transaction,
  opened: Milestone,
  fields: MilestoneFields,
): Promise<void> {
  await attachPhotos(tx, [fields.photoId]);
  const sourceKey =
    fields.title === opened.title ? opened.sourceKey : sourceFor(fields.title, fields.sourceKey);
  await editEntry(tx, 'milestone', opened, { ...fields, sourceKey });
}

export async function deleteWithUndo(milestone: Milestone): Promise<void> {
  const { store } = currentSession();
  await store.write((tx) => deleteEntry(tx, 'milestone', milestone.id));
  offerUndo(t('milestones.deleted', { title: milestone.title }), (tx) =>
    editEntry(tx, 'milestone', milestone),
  );
}
