import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Dimensions, PhotoSize } from '@/domain/photos';
import { currentSession, useSession } from '@/lib/core/session/state';
import type { UnsentState } from './uploads';
import { countUnsent } from './usage';
import { photosOf } from './worker';

/** In the order of `ids`. Undefined until it has been looked for, and null while the photo is not on this phone. */
export function usePhotoUris(ids: string[], size: PhotoSize): (string | null | undefined)[] {
  const { downloads } = photosOf(useSession());
  const [shown, setShown] = useState<Record<string, string | null>>();
  const listed = ids.join();
  useEffect(() => {
    if (!listed) return undefined;
    const releases = listed.split(',').map((id) => {
      const show = (uri: string | null): void => setShown((uris) => ({ ...uris, [id]: uri }));
      return downloads.watch(id, size, show, () => show(null));
    });
    return () => {
      releases.forEach((release) => release());
      setShown(undefined);
    };
  }, [downloads, listed, size]);
  return ids.map((id) => shown?.[id]);
}

export function usePhotoUri(id: string | null, size: PhotoSize): string | undefined {
  return usePhotoUris(id ? [id] : [], size)[0] ?? undefined;
}

/** In the order of `ids`. Undefined until it has been looked up, and null for a photo whose entry has not arrived. */
export function usePhotoDimensions(ids: string[]): (Dimensions | null | undefined)[] {
  const { dimensions } = photosOf(useSession());
  useEffect(() => dimensions.lookUp(ids), [dimensions, ids]);
  return useStore(
    dimensions.known,
    useShallow((known) => ids.map((id) => known[id])),
  );
}

/** Holds back a list's new items until their covers' sizes are known, so that no row changes height once drawn. */
export function useWithCoverSizes<Item extends { photoId: string | null }>(
  items: Item[] | undefined,
): Item[] | undefined {
  const isKnown = !usePhotoDimensions(items?.flatMap(({ photoId }) => photoId ?? []) ?? []).includes(
    undefined,
  );
  const [shown, setShown] = useState(isKnown ? items : undefined);
  if (isKnown && shown !== items) setShown(items);
  return isKnown ? items : shown;
}

export function useUnsentState(id: string): UnsentState | undefined {
  return useStore(photosOf(useSession()).uploads.unsent, (unsent) => unsent[id]);
}

/** How many saved photos this phone has yet to upload. */
export function useWaitingPhotoCount(): number {
  return useStore(photosOf(useSession()).uploads.unsent, (unsent) => Object.keys(unsent).length);
}

export function retryUploads(): void {
  photosOf(currentSession()).uploads.retry();
}

/** For documents. Offline it gives the size that the phone has, or null. */
export function photoDataUri(id: string, size: PhotoSize, mayFetch: boolean): Promise<string | null> {
  const session = currentSession();
  // With the server out of reach, a book would otherwise wait out a timeout for each photo.
  return photosOf(session).downloads.dataUri(id, size, mayFetch && !session.sync.status.getState().failing);
}

/** How many photos signing out would lose. */
export function countUnsentPhotos(): Promise<number> {
  const session = currentSession();
  return session.store.read((db) => countUnsent(db, photosOf(session).folder));
}
