import type { UnpackedPhoto } from '@/domain/archive/unpacking';
import { ZipError } from '@/domain/archive/zip-reader';
import type { LeftOut } from '@/domain/imports/incoming';
import { startsLikeImage } from '@/domain/photos';
import { MOST_PHOTO_BYTES } from '@/domain/protocol';
import { findEntry } from '@/lib/core/db/entries';
import { queueWithImported } from '@/lib/core/db/outbox';
import type { PhotoFolder } from '@/lib/core/device/photo-files';
import type { Session } from '@/lib/core/session/state';
import { readAccount } from '@/lib/core/sync/account';
import { serverLacksPhoto } from '@/lib/photos/calls';
import { notePhotoState } from '@/lib/photos/entries';
import { fileNameOf } from '@/lib/photos/file-names';
import { idsHeld, idsInEntries, idsUploaded } from '@/lib/photos/usage';
import { saveWhole } from './entries';

export interface Storage extends Pick<Session, 'store' | 'api'> {
  folder: PhotoFolder;
}

const MOST_ASKED_AT_ONCE = 4;

/**
 * Of these photos, those that the family's entries show and the server lacks: their phone was lost before it sent
 * them, or the server has gone back to a backup. One that is out of reach is taken to have what it was once sent.
 */
export async function findLacking(
  { store, api, folder }: Storage,
  ids: string[],
  signal: AbortSignal,
): Promise<string[]> {
  const [shown, uploaded] = await store.read((db) => Promise.all([idsInEntries(db), idsUploaded(db)]));
  const held = new Set(await idsHeld(folder));
  const lacking = ids.filter((id) => shown.has(id) && !uploaded.has(id));
  const unconfirmed = ids.filter((id) => uploaded.has(id) && !held.has(id));
  while (unconfirmed.length > 0) {
    const asked = unconfirmed.splice(0, MOST_ASKED_AT_ONCE);
    const lacks = await Promise.all(asked.map((id) => serverLacksPhoto(api, id, signal))).catch(() => null);
    if (!lacks) break;
    lacking.push(...asked.filter((_, index) => lacks[index]));
  }
  return lacking;
}

async function readPicture({ source }: UnpackedPhoto): Promise<Uint8Array<ArrayBuffer> | null> {
  if (!source || source.size > MOST_PHOTO_BYTES) return null;
  try {
    const bytes = await source.bytes();
    return startsLikeImage(bytes) ? bytes : null;
  } catch (error) {
    if (error instanceof ZipError) return null;
    throw error;
  }
}

/** Puts the photo on the phone as one that waits to be uploaded. Lists it if the archive does not hold it whole. */
export async function takeIn(
  { store, folder }: Storage,
  familyId: string,
  photo: UnpackedPhoto,
): Promise<LeftOut[]> {
  const { id, file, fields, source } = photo;
  const key = fileNameOf(id, 'full');
  if (!(await folder.has(key))) {
    const bytes = await readPicture(photo);
    if (!bytes)
      return [{ file, problem: { code: `archive.problems.${source ? 'badPhoto' : 'lacksPhoto'}` } }];
    await folder.write(key, bytes);
  }
  const payload = { ...fields, familyId, objectKey: '', uploadState: 'pending', authorId: store.userId };
  await store.write(async (tx) => {
    if ((await readAccount(tx))?.family?.id !== familyId) throw new Error('The family has left this phone.');
    if (await findEntry(tx, 'photo', id)) await notePhotoState(tx, id, { uploadState: 'pending' });
    else await saveWhole(tx, { entity: 'photo', id, payload });
    await queueWithImported(tx, { entity: 'photo', id });
    // An entry that was pending already has not changed, but can now be uploaded.
    tx.announce('photo');
  });
  return [];
}
