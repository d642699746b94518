import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SessionState } from '@/lib/session/sessionManager';

import { useAppRuntime } from './useAppRuntime';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialIcons.font };

interface AppStartup {
  /** Null until the fonts and the stored session are loaded. */
  sessionState: SessionState | null;
  hasFailed: boolean;
  restoreSession: () => Promise<unknown>;
}

/** Loads what the first screen needs from the phone, and then hides the splash screen. */
export function useAppStartup(): AppStartup {
  const { sessionManager } = useAppRuntime();
  const sessionState = useStore(sessionManager.store);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [hasFailed, setHasFailed] = useState(false);
  const isReady = sessionState.isRestored && (areFontsLoaded || fontError !== null);

  const restoreSession = useCallback(
    () => sessionManager.restoreSession().catch(() => setHasFailed(true)),
    [sessionManager],
  );
  useEffect(() => {
    // The stored user and company are enough to start with, so a failed refresh is not an error.
    restoreSession()
      .then(() => sessionManager.refreshSession())
      .catch(() => undefined);
  }, [restoreSession, sessionManager]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return { sessionState: isReady ? sessionState : null, hasFailed, restoreSession };
}
