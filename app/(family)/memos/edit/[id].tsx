import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/EmptyState';
import { MemoForm } from '@/components/memos/MemoForm';
import { Page } from '@/components/Page';
import { useEntry } from '@/lib/queries';

export default function EditMemo(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useEntry('memo', id);
  // The form stays if another caregiver deletes the memo meanwhile; saving brings it back.
  const [memo, setMemo] = useState(stored);
  if (stored && stored !== memo) setMemo(stored);

  if (memo) return <MemoForm key={memo.id} memo={memo} />;
  return (
    <Page title={t('memos.edit')} backTo="/memos">
      {stored === null && <Missing />}
    </Page>
  );
}
