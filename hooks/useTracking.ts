import type { ArrivalQuestion } from '@dockmile/domain/arrivalQuestion';
import { useStore } from 'zustand';

import type { SharingState } from '@/lib/tracking/locationSharing';

import { useMember } from './useSession';

export function useSharingState(): SharingState {
  return useStore(useMember().tracker.sharing.store);
}

export function useArrivalQuestion(loadId: string): ArrivalQuestion | null {
  const { trackedLoads } = useMember().tracker;
  return useStore(trackedLoads.store, () => trackedLoads.findEntry(loadId)?.dwell.question ?? null);
}
