import { listEntries } from '@/lib/core/db/entries';
import type { Store } from '@/lib/core/db/store';
import { shrinkPicture } from '@/lib/core/device/shrink';
import type { Baby } from '@/lib/family/babies';
import { shareDocument } from '@/lib/kit/documents/exporting';
import { photoDataUri } from '@/lib/photos/stored';
import { bookOf } from './book-pages';
import {
  BOOK_ALLOWANCE,
  PHOTO_ALLOWANCE,
  photosWithin,
  photoWithin,
  pictureOf,
  type PictureSource,
} from './pictures';

export interface BookProgress {
  done: number;
  total: number;
}

/** Returns how many photos had to be left out. Once `signal` is aborted, nothing is shared. */
export async function shareBook(
  store: Store,
  baby: Baby,
  signal: AbortSignal,
  onProgress: (progress: BookProgress) => void,
): Promise<number> {
  const milestones = await store.read((db) =>
    listEntries(db, 'milestone', { babyId: baby.id, oldestFirst: true }),
  );
  const ids = milestones.flatMap(({ photoId }) => photoId ?? []);
  const photos = await store.read(async (db) => {
    const found = await listEntries(db, 'photo', {
      where: ['id IN (SELECT value FROM json_each(?))', JSON.stringify(ids)],
    });
    return new Map(found.map((photo) => [photo.id, photo]));
  });

  const source: PictureSource = {
    read: async (id, size) => (signal.aborted ? null : photoDataUri(id, size)),
    shrink: shrinkPicture,
  };
  const uris = await photosWithin(source, ids, BOOK_ALLOWANCE, (done) =>
    onProgress({ done, total: ids.length }),
  );
  const moments = milestones.map(({ photoId, ...words }) => ({
    ...words,
    picture: photoId ? pictureOf(photos.get(photoId), uris.get(photoId)) : null,
  }));
  const newest = ids.filter((id) => photos.has(id) && uris.has(id)).pop();
  const cover = newest
    ? pictureOf(photos.get(newest), await photoWithin(source, newest, PHOTO_ALLOWANCE))
    : null;
  if (signal.aborted) return 0;
  await shareDocument(bookOf(baby, moments, cover));
  return ids.length - moments.filter(({ picture }) => picture).length;
}
