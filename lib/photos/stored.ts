import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { PhotoSize } from '@/domain/photos';
import { currentSession, useSession } from '@/lib/core/session/state';
import type { UnsentState } from './uploads';
import { countUnsent } from './usage';
import { photosOf } from './worker';

/** Undefined until the photo is on this phone, and while there is no id. */
export function usePhotoUri(id: string | null, size: PhotoSize): string | undefined {
  const { downloads } = photosOf(useSession());
  const [shown, setShown] = useState<string>();
  useEffect(() => {
    if (!id) return undefined;
    const release = downloads.watch(id, size, setShown);
    return () => {
      release();
      setShown(undefined);
    };
  }, [downloads, id, size]);
  return shown;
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
export function photoDataUri(id: string, size: PhotoSize = 'full'): Promise<string | null> {
  const session = currentSession();
  // With the server out of reach, a book would otherwise wait out a timeout for each photo.
  return photosOf(session).downloads.dataUri(id, size, !session.sync.status.getState().failing);
}

/** How many photos signing out would lose. */
export function countUnsentPhotos(): Promise<number> {
  const session = currentSession();
  return session.store.read((db) => countUnsent(db, photosOf(session).folder));
}
