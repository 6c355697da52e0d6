import { useEffect, useRef, useState } from 'react';
import { shrinkPicture } from '@/lib/core/device/shrink';
import { useSession } from '@/lib/core/session/state';
import type { Baby } from '@/lib/family/babies';
import { shareDocument, useExport } from '@/lib/kit/documents/exporting';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { t } from '@/lib/kit/text/i18n';
import { useUnits } from '@/lib/kit/text/units';
import { readBirthFacts } from '@/lib/milestones/birth';
import { photoDataUri } from '@/lib/photos/stored';
import { makeBook, type Book, type BookChoices, type BookProgress } from './book';
import { PhotoFetching } from './fetching';

function shortfallOf({ missing, crowdedOut }: Book, gaveUp: boolean): string {
  return [
    missing > 0
      ? t('keepsakes.book.photosMissing', { count: missing })
      : gaveUp && t('keepsakes.book.photosSoft'),
    crowdedOut > 0 && t('keepsakes.book.photosCrowded', { count: crowdedOut }),
  ]
    .filter(Boolean)
    .join(' ');
}

export interface BookMaking {
  make(choices: BookChoices): void;
  busy: boolean;
  progress?: BookProgress;
  /** There while photos are slow to arrive. */
  stopWaiting?(): void;
}

/** Makes a book and shares it. Nothing is shared once the calling component has gone. */
export function useBookMaking(baby: Baby, onDone: () => void): BookMaking {
  const { store } = useSession();
  const units = useUnits();
  const [progress, setProgress] = useState<BookProgress>();
  const [isSlow, setSlow] = useState(false);
  const [fetching] = useState(() => new PhotoFetching(photoDataUri, () => setSlow(true)));
  const making = useRef<AbortController>(null);
  useEffect(() => () => making.current?.abort(), []);

  async function share(choices: BookChoices, signal: AbortSignal): Promise<void> {
    signal.addEventListener('abort', () => fetching.giveUp());
    const book = await makeBook(
      store,
      baby,
      { ...choices, birthFacts: await store.read((db) => readBirthFacts(db, baby, units)) },
      { read: async (id, size) => (signal.aborted ? null : fetching.read(id, size)), shrink: shrinkPicture },
      setProgress,
    );
    if (signal.aborted) return;
    const message = shortfallOf(book, fetching.gaveUp);
    setSlow(false);
    await shareDocument(book);
    if (message) showSnackbar({ message, failed: true });
  }

  const [make, busy] = useExport((choices: BookChoices) => {
    making.current = new AbortController();
    const { signal } = making.current;
    return share(choices, signal).finally(() => signal.aborted || onDone());
  });

  function stopWaiting(): void {
    fetching.giveUp();
    setSlow(false);
  }
  return { make, busy, progress, stopWaiting: isSlow ? stopWaiting : undefined };
}
