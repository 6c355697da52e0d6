import { TamaguiProvider } from '@tamagui/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from '@/lib/queries';
import '@/lib/text/i18n';
import { LookContext, useChosenLook } from '@/lib/theme/look';
import { tamaguiConfig } from '@/lib/theme/tokens';
import { Dialog } from './Dialog';
import { Snackbar } from './Snackbar';

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const look = useChosenLook();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: look.colors.ground }}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={look.theme}>
        <LookContext value={look}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style={look.dark ? 'light' : 'dark'} />
            {children}
            <Snackbar />
            <Dialog />
          </QueryClientProvider>
        </LookContext>
      </TamaguiProvider>
    </GestureHandlerRootView>
  );
}
