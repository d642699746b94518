import type { ArrivalQuestion } from '@dockmile/domain/arrivalQuestion';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SharingState } from '@/lib/tracking/locationSharing';

import { useServices } from './useAppRuntime';
import { useMember } from './useSession';

export function useSharingState(): SharingState {
  return useStore(useMember().tracker.sharing.store);
}

export function useArrivalQuestions(loadId: string): ArrivalQuestion[] {
  const { trackedLoads } = useMember().tracker;
  return useStore(
    trackedLoads.store,
    useShallow(() => trackedLoads.findEntry(loadId)?.dwell.questions ?? []),
  );
}

/** Opens the driver's Load Detail when a notification about that load is tapped. */
export function useNotificationNavigation(): void {
  const { notifications } = useServices();
  useEffect(
    () => notifications.addTapListener((loadId) => router.navigate(`/loads/${loadId}/drive`)),
    [notifications],
  );
}
