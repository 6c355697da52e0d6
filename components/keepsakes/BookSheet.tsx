import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countEntries } from '@/lib/core/db/entries';
import { useSession } from '@/lib/core/session/state';
import { useBaby } from '@/lib/family/babies';
import { shareBook, type BookProgress } from '@/lib/keepsakes/book';
import { FLOURISH } from '@/lib/keepsakes/ornaments';
import { useExport } from '@/lib/kit/documents/exporting';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useStored } from '@/lib/kit/live/queries';
import { Button, IconButton } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Column } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { Ornament } from './Ornament';

export function BookButton(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="book-outline" label={t('keepsakes.book.open')} onPress={() => setOpen(true)} />
      {open && <BookSheet onClose={() => setOpen(false)} />}
    </>
  );
}

/** Closing it stops a book that is being made. */
function BookSheet({ onClose }: { onClose(): void }): ReactElement {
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
        showSnackbar({ message: t('keepsakes.book.photosMissing', { count: missing }), failed: true });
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
