import { useIsFocused } from 'expo-router';

const POLL_INTERVAL_MS = 15_000;

/** Query options that refetch every 15 s while the screen is focused, and when it regains focus. */
export function usePolling(): { refetchInterval: number; subscribed: boolean } {
  return { refetchInterval: POLL_INTERVAL_MS, subscribed: useIsFocused() };
}
