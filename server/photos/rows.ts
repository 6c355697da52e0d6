import { DAY_MS } from '@/domain/calendar';
import { instantIn, type Database, type EntryRow, type PhotoRow } from '../db/tables';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../errors';
import { lockFamily } from '../family/queries';
import { objectKeyOf, thumbnailKeyOf, type PhotoStore } from './store';

// Time for Undo, or for an offline phone's later edit, to bring a deleted photo back.
const DELETED_PHOTO_LIFE_MS = 30 * DAY_MS;

export interface Upload {
  id: string;
  contentType: string;
  bytes: Buffer;
}

/** Returns the object key. The first upload of an id stands, unless its file has gone missing. */
export async function savePhoto(
  db: Database,
  photos: PhotoStore,
  userId: string,
  { id, contentType, bytes }: Upload,
  meantFor?: string,
): Promise<string> {
  const staged = await photos.stage(bytes);
  return inTransaction(db, async (trx) => {
    const family = await lockFamily(trx, userId);
    const stored = await trx.selectFrom('photos').select('family_id').where('id', '=', id).executeTakeFirst();
    const entry = await trx
      .selectFrom('entries')
      .select(['family_id', 'payload'])
      .where('id', '=', id)
      .where('entity', '=', 'photo')
      .executeTakeFirst();
    if ([stored?.family_id, entry?.family_id, meantFor].some((other) => other && other !== family.id)) {
      throw new Refusal('not_your_family', "This photo is not your family's.");
    }

    const deleted_at = entry?.payload === null ? instantIn(0) : null;
    const photo: PhotoRow = { id, family_id: family.id, content_type: contentType, deleted_at };
    const key = objectKeyOf(photo);
    if (stored && (await photos.find(key))) return key;
    if (stored) await trx.deleteFrom('photos').where('id', '=', id).execute();
    await trx.insertInto('photos').values(photo).execute();
    await staged.keepAs(key);
    return key;
  }).finally(staged.discard);
}

export function findVisiblePhoto(db: Database, userId: string, id: string): Promise<PhotoRow | undefined> {
  return db
    .selectFrom('photos')
    .innerJoin('members', 'members.family_id', 'photos.family_id')
    .selectAll('photos')
    .where('photos.id', '=', id)
    .where('photos.deleted_at', 'is', null)
    .where('members.user_id', '=', userId)
    .executeTakeFirst();
}

/** Hides the photos whose entries were just deleted, and shows again those that were brought back. */
export async function followPhotoEntries(trx: Database, written: EntryRow[]): Promise<void> {
  for (const { id, family_id, payload } of written.filter(({ entity }) => entity === 'photo')) {
    await trx
      .updateTable('photos')
      .set({ deleted_at: payload === null ? instantIn(0) : null })
      .where('id', '=', id)
      .where('family_id', '=', family_id)
      .execute();
  }
}

/** For photos that have had their time already: `removeLongDeletedPhotos` takes them when it next runs. */
export async function expirePhotos(trx: Database, ids: string[]): Promise<void> {
  const deleted_at = new Date(0).toISOString();
  for (const id of ids) await trx.updateTable('photos').set({ deleted_at }).where('id', '=', id).execute();
}

export async function removeLongDeletedPhotos(db: Database, photos: PhotoStore): Promise<void> {
  const before = instantIn(-DELETED_PHOTO_LIFE_MS);
  const expired = await db.selectFrom('photos').select('id').where('deleted_at', '<', before).execute();
  for (const { id } of expired) {
    await inTransaction(db, async (trx) => {
      const photo = await trx
        .deleteFrom('photos')
        .where('id', '=', id)
        .where('deleted_at', '<', before)
        .returningAll()
        .executeTakeFirst();
      if (photo) await Promise.all([objectKeyOf(photo), thumbnailKeyOf(photo)].map(photos.remove));
    });
  }
}
