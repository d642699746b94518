import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayHost } from '@/components/core/OverlayHost';
import { palette } from '@/constants/theme';
import { useAppStartup } from '@/hooks/useAppStartup';
import { SessionContext } from '@/hooks/useSession';
import { createQueryClient } from '@/lib/session/memberRuntime';

import { CrashScreen } from './CrashScreen';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.background,
    card: palette.background,
    border: palette.cardBorder,
  },
};

const signedOutQueryClient = createQueryClient();

export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const { sessionState, hasFailed, restoreSession } = useAppStartup();
  if (!sessionState) return hasFailed ? <CrashScreen retry={restoreSession} /> : null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <SessionContext value={sessionState}>
            <QueryClientProvider client={sessionState.member?.queryClient ?? signedOutQueryClient}>
              <StatusBar style="light" />
              <OverlayHost>{children}</OverlayHost>
            </QueryClientProvider>
          </SessionContext>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
