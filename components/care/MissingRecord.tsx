import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '../kit/EmptyState';
import { Page } from '../kit/Page';

export function MissingRecord(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('common.tabs.timeline')} backTo="/timeline">
      <Missing />
    </Page>
  );
}
