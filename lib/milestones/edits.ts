import type { PayloadOf } from '@/domain/entities';
import { createEntry, editEntry } from '@/lib/core/db/edits';
import type { Transaction } from '@/lib/core/db/store';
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
  fields: MilestoneFields & { babyId?: string },
): Promise<void> {
  await attachPhotos(tx, [fields.photoId]);
  const sourceKey =
    fields.title === opened.title ? opened.sourceKey : sourceFor(fields.title, fields.sourceKey);
  await editEntry(tx, 'milestone', opened, { ...fields, sourceKey });
}
