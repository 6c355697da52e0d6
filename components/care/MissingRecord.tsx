import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Missing } from '../kit/EmptyState';
import { Page } from '../kit/Page';

export function MissingRecord(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('common.tabs.timeline')} backTo="/timeline">
      <Missing />
    </Page>
  );
}

/** For a record of a type that only a later release knows. */
export function LaterRecord(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('care.later.name')} backTo="/timeline">
      <EmptyState icon="help-outline" title={t('care.later.update')} />
    </Page>
  );
}
