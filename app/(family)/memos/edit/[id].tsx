import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryToEdit } from '@/components/kit/EntryToEdit';
import { MemoForm } from '@/components/memos/MemoForm';

export default function EditMemo(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryToEdit entity="memo" title={t('memos.edit')} backTo="/memos">
      {(entry) => <MemoForm memo={entry} />}
    </EntryToEdit>
  );
}
