import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportActions } from '@/components/archive/ExportActions';
import { ExportContents } from '@/components/archive/ExportContents';
import { ExportStatus } from '@/components/archive/ExportStatus';
import { Page } from '@/components/kit/Page';

export default function Export(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('archive.title')} backTo="/more" footer={<ExportActions />}>
      <ExportStatus />
      <ExportContents />
    </Page>
  );
}
