import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportActions, ImportStatus } from '@/components/imports/ImportStatus';
import { PastImports } from '@/components/imports/PastImports';
import { PreviewPage } from '@/components/imports/PreviewPage';
import { Page } from '@/components/kit/Page';
import { useImportState } from '@/lib/imports/importing';
import { tellOnceAway } from '@/lib/imports/navigation';

export default function Import(): ReactElement {
  const { t } = useTranslation();
  const state = useImportState();
  useFocusEffect(tellOnceAway);
  if (state.phase === 'preview') return <PreviewPage opened={state} />;
  return (
    <Page title={t('imports.title')} backTo="/more" footer={<ImportActions />}>
      <ImportStatus />
      {state.phase !== 'reading' && state.phase !== 'writing' && <PastImports />}
    </Page>
  );
}
