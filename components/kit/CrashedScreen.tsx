import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { reportCrash } from '@/lib/core/device/crash-reports';
import { goHome } from '@/lib/kit/forms/navigation';
import { SPACE } from '@/lib/kit/theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Providers } from './Providers';
import { Column } from './Stacks';

/** Stands in for one screen, so that the tabs and the other screens keep working. */
export function CrashedScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useEffect(() => reportCrash(error), [error]);

  function leave(): void {
    goHome();
    void retry();
  }

  return (
    <Column
      role="main"
      flex={1}
      backgroundColor="ground"
      paddingTop={insets.top}
      paddingBottom={insets.bottom}
    >
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: SPACE.cozy }}>
        <Column width="100%" maxWidth="column" alignSelf="center" gap="snug">
          <EmptyState
            icon="bandage-outline"
            title={t('crash.title')}
            body={t('crash.body')}
            action={{ label: t('crash.home'), icon: 'home', onPress: leave }}
          />
          <Button kind="plain" label={t('common.tryAgain')} onPress={retry} />
        </Column>
      </ScrollView>
    </Column>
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
