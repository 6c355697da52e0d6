import { TamaguiProvider } from '@tamagui/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from '@/lib/kit/live/queries';
import '@/lib/kit/text/i18n';
import { LookContext, useChosenLook, type Look } from '@/lib/kit/theme/look';
import { tamaguiConfig } from '@/lib/kit/theme/tokens';
import { Dialog } from './Dialog';
import { Snackbar } from './Snackbar';

/** The navigator paints behind each screen, and would flash light grey in dark mode while one loads. */
function navigatorTheme({ dark, colors }: Look): Theme {
  const base = dark ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.ground } };
}

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const look = useChosenLook();
  const theme = useMemo(() => navigatorTheme(look), [look]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: look.colors.ground }}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={look.theme}>
        <LookContext value={look}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style={look.dark ? 'light' : 'dark'} />
            <ThemeProvider value={theme}>{children}</ThemeProvider>
            <Snackbar />
            <Dialog />
          </QueryClientProvider>
        </LookContext>
      </TamaguiProvider>
    </GestureHandlerRootView>
  );
}
