import { z } from 'zod';
import { characterCount } from '../input/text';
import { isComputedDay } from '../milestones/source-keys';
import { defineEntity } from './definition';
import { authorField, dateField, idField, optional, textField } from './fields';

export const MILESTONE_TITLE = { min: 1, max: 50 } as const;
export const MILESTONE_NOTE = { min: 0, max: 2000 } as const;

/** What one person can give a milestone. */
export const MOST_MILESTONE_PHOTOS = 20;
/** What it may come to hold when caregivers add theirs out of each other's sight. */
const MOST_POOLED_PHOTOS = 200;

interface GivenPhotos {
  photoId?: string | null;
  photoIds?: string[] | null;
  listedCoverId?: string | null;
}

/** Formats 1 and 2 edit `photoId` alone. Where it has left `listedCoverId`, they replaced or removed that photo. */
export function photosOf({ photoId, photoIds, listedCoverId }: GivenPhotos): string[] {
  const listed = [...new Set(photoIds)];
  if (photoId === undefined || (photoIds && photoId === listedCoverId)) return listed;
  if (photoId && listed.includes(photoId)) return listedCoverId ? [...new Set([photoId, ...listed])] : listed;
  const others = listed.filter((id) => id !== listedCoverId);
  return photoId ? [photoId, ...others] : others;
}

/** Both notes, neither twice. Undefined if they do not fit in one. */
export function joinedNotes(first: string, second: string): string | undefined {
  const holds = (whole: string, part: string): boolean => !part || `\n${whole}\n`.includes(`\n${part}\n`);
  if (holds(first, second)) return first;
  const both = holds(second, first) ? second : `${first}\n\n${second}`;
  return characterCount(both) <= MILESTONE_NOTE.max ? both : undefined;
}

/** Whether a saved day has the date that was computed for it, and so moves when that does. */
export function followsItsDay(saved: { date: string; computedDate: string | null }): boolean {
  return saved.date === saved.computedDate;
}

export const milestone = defineEntity({
  schema: z
    .object({
      babyId: idField,
      title: textField(MILESTONE_TITLE),
      date: dateField,
      note: optional(textField(MILESTONE_NOTE), ''),
      /** The cover, which is always the first of `photoIds`. */
      photoId: idField.nullish(),
      photoIds: z.array(idField).max(MOST_POOLED_PHOTOS).nullish(),
      /** The cover as it was last written by a release that knows `photoIds`. */
      listedCoverId: idField.nullish(),
      /** The suggestion or computed day that it came from. */
      sourceKey: optional(textField({ min: 1, max: 100 }), null),
      /** The date that its computed day last had. A `date` that differs was set by hand. */
      computedDate: optional(dateField, null),
      /** It has yet to happen, or nobody has said that it did. */
      planned: optional(z.boolean(), false),
      anniversary: optional(z.boolean(), true),
      authorId: authorField,
    })
    .refine(
      ({ photoIds, listedCoverId }) =>
        listedCoverId !== undefined || (photoIds?.length ?? 0) <= MOST_MILESTONE_PHOTOS,
      { path: ['photoIds'], error: `must have at most ${MOST_MILESTONE_PHOTOS} photos` },
    )
    .transform(({ photoId, photoIds, listedCoverId, ...fields }) => {
      const photos = photosOf({ photoId, photoIds, listedCoverId });
      const cover = photos[0] ?? null;
      return {
        ...fields,
        photoId: cover,
        photoIds: photos,
        listedCoverId: cover,
        // A saved birthday has no anniversary of its own, or the next birthday would be listed twice.
        anniversary: fields.anniversary && !isComputedDay(fields.sourceKey),
      };
    }),
  addedFields: { photoIds: 3, listedCoverId: 3, computedDate: 3, planned: 3 },
  keptForUndo: ['photoIds', 'listedCoverId', 'planned'],
  typedFields: ['title', 'note'],
  reconcile(ours, theirs, base) {
    const crossed = (field: keyof typeof ours): boolean =>
      new Set([ours[field], theirs[field], base?.[field]]).size === 3;
    // The merged list of photos names the cover.
    const cover = crossed('photoId') ? { photoId: ours.photoId, listedCoverId: null } : {};
    // Whoever said whether it has happened said so of their date. With the other's, it might have happened next week.
    const { date, planned, sourceKey, computedDate } = ours.planned === base?.planned ? theirs : ours;
    const isSplit = base && ours.planned !== theirs.planned && ours.date !== theirs.date;
    const agreed = { ...cover, ...(isSplit && { date, planned, sourceKey, computedDate }) };
    if (!isComputedDay(ours.sourceKey)) return agreed;
    const note = base ? undefined : joinedNotes(theirs.note, ours.note);
    const dated = followsItsDay(ours) ? theirs : followsItsDay(theirs) ? ours : undefined;
    return {
      ...agreed,
      ...(note !== undefined && { note }),
      ...(dated &&
        crossed('date') && { date: dated.date, computedDate: dated.computedDate, planned: dated.planned }),
      ...(crossed('planned') && !crossed('date') && { planned: false }),
      ...(!base && { authorId: theirs.authorId }),
    };
  },
  outlives(made, deleted) {
    if (!isComputedDay(made.sourceKey)) return false;
    if (!deleted || made.authorId !== deleted.authorId) return true;
    return !deleted.note.includes(made.note) || made.photoIds.some((id) => !deleted.photoIds.includes(id));
  },
  sortKey: (payload) => payload.date,
  kind: (payload) => payload.sourceKey,
  happenedAt: (payload) => (payload.planned ? undefined : payload.date),
});
