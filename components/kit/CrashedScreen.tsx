import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportCrash } from '@/lib/core/device/crash-reports';
import { goHome } from '@/lib/kit/forms/navigation';
import { Button } from './Button';
import { CenteredPage } from './CenteredPage';
import { EmptyState } from './EmptyState';
import { Providers } from './Providers';

/** Stands in for one screen, so that the tabs and the other screens keep working. */
export function CrashedScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => reportCrash(error), [error]);

  function leave(): void {
    goHome();
    void retry();
  }

  return (
    <CenteredPage>
      <EmptyState
        icon="bandage-outline"
        title={t('crash.title')}
        body={t('crash.body')}
        action={{ label: t('crash.home'), icon: 'home', onPress: leave }}
      />
      <Button kind="plain" label={t('common.tryAgain')} onPress={retry} />
    </CenteredPage>
  );
}

/** Stands in for the root layout, whose providers went down with it. */
export function CrashedApp(props: ErrorBoundaryProps): ReactElement {
  return (
    <Providers>
      <CrashedScreen {...props} />
    </Providers>
  );
}
