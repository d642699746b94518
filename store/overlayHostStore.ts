import { create } from 'zustand';

/** The mounted overlay hosts, in mounting order. */
export const useOverlayHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/** Returns the function that unregisters the host. */
export function registerOverlayHost(hostId: string): () => void {
  useOverlayHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useOverlayHostStore.setState(({ hostIds }) => ({
      hostIds: hostIds.filter((id) => id !== hostId),
    }));
}
