import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiaryForm } from '@/components/diary/DiaryForm';
import { Missing } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { useEntry } from '@/lib/queries';

export default function EditDiaryEntry(): ReactElement {
  const { t } = useTranslation();
  const stored = useEntry('diary', useLocalSearchParams<{ id: string }>().id);
  // The form stays if another phone deletes the entry meanwhile; saving then brings it back.
  const [entry, setEntry] = useState(stored);
  if (stored && stored !== entry) setEntry(stored);

  if (entry) return <DiaryForm key={entry.id} entry={entry} />;
  return (
    <Page title={t('diary.editEntry')} backTo="/diary">
      {stored === null && <Missing />}
    </Page>
  );
}
