import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button';
import { BookSheet } from './BookSheet';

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
