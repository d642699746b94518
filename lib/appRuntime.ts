import type { Position } from '@dockmile/domain/position';
import { focusManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

import type { Services } from '@/services/services';
import { setOffline, useConnectionStore } from '@/store/connectionStore';

import { SessionManager } from './session/sessionManager';
import { stopLocationUpdates } from './tracking/locationSharing';

/** The part of the app that runs without a screen, as in a launch for a background task. */
export interface AppRuntime {
  services: Services;
  sessionManager: SessionManager;
  /** Removes the listeners and timers, as the end of the process does. Stored data stays. */
  stopRuntime(): void;
}

/** Call synchronously from the entry file, so that the background tasks are defined in time. */
export function startAppRuntime(services: Services): AppRuntime {
  const sessionManager = new SessionManager(services);

  async function flushWriteQueue(): Promise<void> {
    const { member } = await sessionManager.restoreSession();
    await member?.writeQueue.sender.flushAll();
  }

  async function runPeriodicTask(): Promise<void> {
    const { member } = await sessionManager.restoreSession();
    // Android does not run the location task when location is turned off, so this reports it.
    await member?.tracker.sharing.refreshIfAccessChanged();
    await flushWriteQueue();
  }

  async function handleReadings(readings: Position[]): Promise<void> {
    // A failed keychain read rejects here, which leaves the updates running for the next reading.
    const { member } = await sessionManager.restoreSession();
    if (member) await member.tracker.handleReadings(readings);
    else await stopLocationUpdates(services);
  }

  function synchronizeWithServer(): void {
    const { member } = sessionManager.store.getState();
    // Each step that fails is repeated at the next trigger.
    void Promise.allSettled([
      flushWriteQueue(),
      sessionManager.refreshSession(),
      member?.queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
    ]);
  }

  services.location.defineTask(handleReadings);
  services.backgroundSync.defineTask(runPeriodicTask);
  services.backgroundSync.scheduleTask().catch(console.warn);

  // iOS can render the screens in a background launch too, and they must not poll.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState !== 'active') return;
    synchronizeWithServer();
    void sessionManager.store.getState().member?.tracker.sharing.refreshUpdates();
  });
  // Android's quick settings switch location on and off while the app stays active.
  const focusSubscription =
    Platform.OS === 'android'
      ? AppState.addEventListener('focus', () => {
          void sessionManager.store.getState().member?.tracker.sharing.refreshIfAccessChanged();
        })
      : null;
  const removeConnectivityListener = services.connectivity.addListener((isConnected) => {
    if (isConnected) synchronizeWithServer();
    else setOffline(true);
  });
  // In a dead zone the system can report a connection throughout, so a response is a trigger too.
  const removeConnectionListener = useConnectionStore.subscribe((state, previousState) => {
    if (previousState.isOffline && !state.isOffline) flushWriteQueue().catch(console.warn);
  });

  return {
    services,
    sessionManager,
    stopRuntime() {
      appStateSubscription.remove();
      focusSubscription?.remove();
      removeConnectivityListener();
      removeConnectionListener();
      const { member } = sessionManager.store.getState();
      member?.tracker.removeListeners();
      member?.writeQueue.sender.stopSending();
      member?.queryClient.clear();
    },
  };
}
