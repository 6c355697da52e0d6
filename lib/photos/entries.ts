import type { PayloadOf } from '@/domain/entities';
import type { Dimensions } from '@/domain/photos';
import { createEntry, deleteEntries, editEntry } from '@/lib/core/db/edits';
import { findEntry } from '@/lib/core/db/entries';
import { readValue, writeValue } from '@/lib/core/db/key-values';
import type { Transaction } from '@/lib/core/db/store';
import { readAccount } from '@/lib/core/sync/account';

/** The size of each photo that was picked on this phone and has no entry yet. */
export const PICKED = 'family.photos.picked.';

export async function addPhotoEntry(
  tx: Transaction,
  id: string,
  { width, height }: Dimensions,
): Promise<void> {
  const family = (await readAccount(tx))?.family;
  if (!family) return;
  await createEntry(tx, 'photo', id, {
    width,
    height,
    familyId: family.id,
    objectKey: '',
    uploadState: 'pending',
  });
  await writeValue(tx, PICKED + id, undefined);
}

/** Call it in the transaction that saves an entry, with all its photos. Those that were just picked start to upload. */
export async function attachPhotos(tx: Transaction, ids: (string | null)[]): Promise<void> {
  for (const id of ids) {
    const picked = id && (await readValue<Dimensions>(tx, PICKED + id));
    if (picked) await addPhotoEntry(tx, id, picked);
  }
}

/** Takes back `attachPhotos`: the photos stop uploading, leave the family, and are this phone's picked ones again. */
export async function detachPhotos(tx: Transaction, ids: string[]): Promise<void> {
  for (const id of ids) {
    const photo = await findEntry(tx, 'photo', id);
    if (photo) await writeValue(tx, PICKED + id, { width: photo.width, height: photo.height });
  }
  await deleteEntries(
    tx,
    ids.map((id) => ({ entity: 'photo', id })),
  );
}

/** Leaves a photo that was deleted meanwhile as it is. */
export async function notePhotoState(
  tx: Transaction,
  id: string,
  changes: Partial<PayloadOf<'photo'>>,
): Promise<void> {
  const photo = await findEntry(tx, 'photo', id);
  if (photo) await editEntry(tx, 'photo', photo, changes);
}
