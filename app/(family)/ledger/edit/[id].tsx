import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryToEdit } from '@/components/kit/EntryToEdit';
import { LedgerForm } from '@/components/ledger/LedgerForm';

export default function EditLedgerEntry(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryToEdit entity="ledger" title={t('ledger.form.editTitle')} backTo="/ledger">
      {(entry) => <LedgerForm entry={entry} />}
    </EntryToEdit>
  );
}
