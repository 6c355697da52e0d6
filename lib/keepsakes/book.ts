import type { Dimensions } from '@/domain/photos';
import { listEntries } from '@/lib/core/db/entries';
import type { Store } from '@/lib/core/db/store';
import type { Baby } from '@/lib/family/babies';
import type { Printable } from '@/lib/kit/documents/page';
import { storyFilter } from '@/lib/milestones/queries';
import { readDimensions } from '@/lib/photos/dimensions';
import { bookOf, collagesOf } from './book-pages';
import { LONE_PHOTO_AREA } from './book-style';
import { isInPeriod, type Period } from './periods';
import {
  BOOK_ALLOWANCE,
  PHOTO_ALLOWANCE,
  photosEach,
  photosWithin,
  photoWithin,
  pictureOf,
  type PictureSource,
} from './pictures';

export interface BookChoices {
  period: Period;
  /** Null for the wreath. Left out, it is the period's newest photo. */
  coverId?: string | null;
}

export interface BookProgress {
  done: number;
  total: number;
}

export interface Book extends Printable {
  /** How many photos were left out because they are not on this phone. */
  missing: number;
  /** How many were left out because the book is too long for them. */
  crowdedOut: number;
}

export async function makeBook(
  store: Store,
  baby: Baby,
  { period, coverId: chosenId, birthFacts }: BookChoices & { birthFacts: string },
  source: PictureSource,
  onProgress: (progress: BookProgress) => void,
): Promise<Book> {
  const { from, before } = period;
  const milestones = await store.read((db) =>
    listEntries(db, 'milestone', { ...storyFilter(baby.id), from, before, oldestFirst: true }),
  );
  const coverId =
    chosenId === undefined ? milestones.flatMap(({ photoId }) => photoId ?? []).pop() : chosenId;
  const most = photosEach(milestones.map(({ photoIds }) => photoIds.length));
  const shown = milestones.map((milestone) => ({
    ...milestone,
    photoIds: milestone.photoIds.slice(0, most),
  }));
  const ids = shown.flatMap(({ photoIds }) => photoIds);
  const sizes = await store.read((db) => readDimensions(db, coverId ? [coverId, ...ids] : ids));
  const sized = (id: string): (Dimensions & { id: string })[] => (sizes[id] ? [{ ...sizes[id], id }] : []);

  const wanted = shown
    .flatMap(({ photoIds }) => collagesOf(photoIds.flatMap(sized)))
    .flatMap(({ tiles }) => tiles)
    .map(({ photo, frame }) => ({
      id: photo.id,
      share: Math.min(1, (frame.width * frame.height) / LONE_PHOTO_AREA),
    }));
  onProgress({ done: 0, total: wanted.length });
  const cover = coverId
    ? pictureOf(sizes[coverId], await photoWithin(source, coverId, PHOTO_ALLOWANCE))
    : null;
  const uris = await photosWithin(source, wanted, BOOK_ALLOWANCE, (done) =>
    onProgress({ done, total: wanted.length }),
  );

  const moments = shown.map((milestone) => ({
    ...milestone,
    pictures: milestone.photoIds.flatMap((id) => pictureOf(sizes[id], uris.get(id)) ?? []),
  }));
  const hasBirth = baby.born && isInPeriod(period, baby.birthDate);
  return {
    ...bookOf(baby, moments, cover, hasBirth ? birthFacts : null),
    missing: ids.length - moments.flatMap(({ pictures }) => pictures).length,
    crowdedOut: milestones.flatMap(({ photoIds }) => photoIds).length - ids.length,
  };
}
