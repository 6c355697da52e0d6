import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StartFailed } from '@/components/family/StartFailed';
import { Providers } from '@/components/kit/Providers';
import { useSessionState } from '@/lib/core/session/state';
import { resumeSession } from '@/lib/startup/lifecycle';

export { CrashedApp as ErrorBoundary } from '@/components/kit/CrashedScreen';

void SplashScreen.preventAutoHideAsync();

function Screens(): ReactElement {
  const phase = useSessionState((state) => state.phase);
  const hasFamily = useSessionState((state) => Boolean(state.account?.family));

  if (phase !== 'starting' && phase !== 'signedIn' && phase !== 'signedOut')
    return <StartFailed failure={phase} />;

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
