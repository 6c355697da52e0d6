import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/kit/EmptyState';
import { Providers } from '@/components/kit/Providers';
import { Column } from '@/components/kit/Stacks';
import { useSessionState } from '@/lib/core/session/state';
import { resumeSession } from '@/lib/startup/lifecycle';

export { CrashedApp as ErrorBoundary } from '@/components/kit/CrashedScreen';

void SplashScreen.preventAutoHideAsync();

function Screens(): ReactElement {
  const { t } = useTranslation();
  const phase = useSessionState((state) => state.phase);
  const hasFamily = useSessionState((state) => Boolean(state.account?.family));

  if (phase === 'newerDatabase' || phase === 'storageFailed') {
    return (
      <Column role="main" flex={1} justifyContent="center" padding="cozy">
        <EmptyState icon="alert-outline" title={t('common.appName')} body={t(`common.startup.${phase}`)} />
      </Column>
    );
  }

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Protected guard={phase === 'signedIn' && hasFamily}>
        <Stack.Screen name="(family)" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'signedIn' && !hasFamily}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_700Bold, ...Ionicons.font });
  const starting = useSessionState((state) => state.phase === 'starting');
  const ready = !starting && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (useSessionState.getState().phase === 'starting') void resumeSession();
  }, []);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  return <Providers>{ready && <Screens />}</Providers>;
}
