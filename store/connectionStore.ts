import { create } from 'zustand';

/** `isOffline` follows the outcome of the latest request and the system's connectivity events. */
export const useConnectionStore = create(() => ({ isOffline: false }));

export function setOffline(isOffline: boolean): void {
  useConnectionStore.setState({ isOffline });
}
