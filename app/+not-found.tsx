import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/kit/EmptyState';
import { Page } from '@/components/kit/Page';

export default function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('common.appName')}>
      <Missing />
    </Page>
  );
}
