import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/EmptyState';
import { LedgerForm } from '@/components/ledger/LedgerForm';
import { Page } from '@/components/Page';
import { typedLedger } from '@/domain/ledger/form';
import { useEntry } from '@/lib/queries';

export default function EditLedgerEntry(): ReactElement {
  const { t } = useTranslation();
  const stored = useEntry('ledger', String(useLocalSearchParams().id));
  // The form edits the entry as it was opened, whatever syncs meanwhile.
  const [opened, setOpened] = useState(stored);
  if (stored && stored.id !== opened?.id) setOpened(stored);

  if (opened) return <LedgerForm key={opened.id} entry={opened} initial={typedLedger(opened)} />;
  return (
    <Page title={t('ledger.form.editTitle')} backTo="/ledger">
      {stored === null && <Missing />}
    </Page>
  );
}
