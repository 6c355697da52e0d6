import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StartFailure } from '@/lib/core/session/state';
import { useAction, useCall } from '@/lib/kit/feedback/actions';
import { fetchEverythingAgain, retryStart } from '@/lib/startup/lifecycle';
import { Button } from '../kit/Button';
import { CenteredPage } from '../kit/CenteredPage';
import { EmptyState } from '../kit/EmptyState';

/** Stands in for the app when the account's data cannot be opened. */
export function StartFailed({ failure }: { failure: StartFailure }): ReactElement {
  const { t } = useTranslation();
  const [retry, retrying] = useAction(retryStart);
  const [fetchAgain, fetching] = useCall(fetchEverythingAgain);
  return (
    <CenteredPage>
      <EmptyState icon="alert-outline" title={t('common.appName')} body={t(`common.startup.${failure}`)} />
      {failure === 'damaged' && (
        <Button label={t('common.startup.fetchAgain')} busy={fetching} onPress={fetchAgain} />
      )}
      {failure !== 'newerDatabase' && (
        <Button
          kind={failure === 'damaged' ? 'plain' : 'main'}
          label={t('common.tryAgain')}
          busy={retrying}
          onPress={retry}
        />
      )}
    </CenteredPage>
  );
}
