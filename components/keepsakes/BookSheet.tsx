import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBaby } from '@/lib/babies';
import { countEntries } from '@/lib/db/entries';
import { useExport } from '@/lib/documents/exporting';
import { shareBook, type BookProgress } from '@/lib/keepsakes/book';
import { FLOURISH } from '@/lib/keepsakes/ornaments';
import { useStored } from '@/lib/queries';
import { useSession } from '@/lib/session/state';
import { showToast } from '@/lib/toasts';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Column } from '../Stacks';
import { Text } from '../Text';
import { Ornament } from './Ornament';

/** Closing it stops a book that is being made. */
export function BookSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const baby = useBaby();
  const count = useStored(['milestone'], ['bookLength', baby.id], (db) =>
    countEntries(db, 'milestone', { babyId: baby.id }),
  );
  const [progress, setProgress] = useState<BookProgress>();
  const making = useRef<AbortController>(null);
  useEffect(() => () => making.current?.abort(), []);

  const [make, busy] = useExport(async () => {
    making.current = new AbortController();
    const { signal } = making.current;
    try {
      const missing = await shareBook(store, baby, signal, setProgress);
      if (missing > 0)
        showToast({ message: t('keepsakes.book.photosMissing', { count: missing }), failed: true });
    } finally {
      if (!signal.aborted) onClose();
    }
  });
  const step =
    progress && progress.done < progress.total
      ? t('keepsakes.book.progress', { done: progress.done + 1, total: progress.total })
      : t('keepsakes.book.binding');

  return (
    <Sheet title={t('keepsakes.book.title', { name: baby.name })} onClose={onClose}>
      {count !== undefined && <Text color="quiet">{t('keepsakes.book.about', { count })}</Text>}
      <Column alignItems="center">
        <Ornament drawing={FLOURISH} scale={0.2} />
      </Column>
      <Button icon="book-outline" label={busy ? step : t('keepsakes.book.make')} busy={busy} onPress={make} />
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
