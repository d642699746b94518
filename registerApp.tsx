import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppRuntimeContext } from '@/hooks/useAppRuntime';
import { startAppRuntime } from '@/lib/appRuntime';
import type { Services } from '@/services/services';

/** Defines the background tasks and registers the root component. Each entry point calls it once. */
export function registerApp(services: Services): void {
  const runtime = startAppRuntime(services);
  const routes = require.context('./app');
  void SplashScreen.preventAutoHideAsync();

  registerRootComponent(function App(): ReactElement {
    return (
      <AppRuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </AppRuntimeContext>
    );
  });
}
