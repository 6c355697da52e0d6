import { addDays } from '@/domain/calendar';
import { OFFERED_DAYS } from '@/domain/milestones/from-photos/days';
import type { Roll } from '@/domain/milestones/from-photos/roll';
import { listEntries } from '@/lib/core/db/entries';
import type { Store } from '@/lib/core/db/store';
import type { PhotoFolder } from '@/lib/core/device/photo-files';
import { fileNameOf } from '@/lib/photos/file-names';
import type { PickedPhoto } from '@/lib/photos/picking';

/**
 * Tells whether a photo is one that the roll has already, or the story around its date.
 * A phone makes the same thumbnail of the same picture every time, whatever its file is called.
 */
export function repeatFinder(
  store: Store,
  folder: PhotoFolder,
  babyId: string,
): (photo: PickedPhoto, roll: Roll) => Promise<boolean> {
  // Thumbnails seldom agree even in length, so each is read about once.
  const lengths = new Map<string, number>();

  async function thumbnailOf(id: string): Promise<string> {
    const thumbnail = await folder.readBase64(fileNameOf(id, 'thumb')).catch(() => '');
    lengths.set(id, thumbnail.length);
    return thumbnail;
  }

  async function savedAround(date: string): Promise<string[]> {
    const range = { from: addDays(date, -OFFERED_DAYS), before: addDays(date, OFFERED_DAYS + 1) };
    const milestones = await store.read((db) => listEntries(db, 'milestone', { babyId, ...range }));
    return milestones.flatMap(({ photoIds }) => photoIds);
  }

  return async ({ id, takenOn }, roll) => {
    const thumbnail = await thumbnailOf(id);
    if (!thumbnail) return false;
    for (const other of [...roll.photoIds, ...(takenOn ? await savedAround(takenOn) : [])]) {
      const mayBeSame = (lengths.get(other) ?? thumbnail.length) === thumbnail.length;
      if (mayBeSame && (await thumbnailOf(other)) === thumbnail) return true;
    }
    return false;
  };
}
