import type { DiaryEntry } from '@/domain/diary/form';
import { findEntry, listEntries } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';

export interface AlbumPhoto {
  id: string;
  entry: DiaryEntry;
}

export interface AlbumPlace extends AlbumPhoto {
  previous?: AlbumPhoto;
  next?: AlbumPhoto;
}

async function neighbour(
  db: Reader,
  { id, entry }: AlbumPhoto,
  step: 1 | -1,
): Promise<AlbumPhoto | undefined> {
  const beside = entry.photoIds[entry.photoIds.indexOf(id) + step];
  if (beside) return { id: beside, entry };
  const [other] = await listEntries(db, 'diary', {
    babyId: entry.babyId,
    kind: 'withPhotos',
    after: { sortKey: entry.date, id: entry.id },
    oldestFirst: step < 0,
    limit: 1,
  });
  return other && { id: other.photoIds.at(step < 0 ? -1 : 0)!, entry: other };
}

/** A photo with those before and after it in the album, which runs on from one entry to the next older. */
export async function placeInAlbum(db: Reader, entryId: string, id: string): Promise<AlbumPlace | null> {
  const entry = await findEntry(db, 'diary', entryId);
  if (!entry?.photoIds.includes(id)) return null;
  const photo = { id, entry };
  return { ...photo, previous: await neighbour(db, photo, -1), next: await neighbour(db, photo, 1) };
}
