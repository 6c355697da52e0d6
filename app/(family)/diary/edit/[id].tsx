import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiaryForm } from '@/components/diary/DiaryForm';
import { EntryToEdit } from '@/components/kit/EntryToEdit';

export default function EditDiaryEntry(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryToEdit entity="diary" title={t('diary.editEntry')} backTo="/diary">
      {(entry) => <DiaryForm babyId={entry.babyId} entry={entry} />}
    </EntryToEdit>
  );
}
