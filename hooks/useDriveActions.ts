import { getEtaStopKind } from '@dockmile/domain/eta';
import type { Load } from '@dockmile/domain/load';
import { router } from 'expo-router';

import { buildDirectionsUrl } from '@/lib/tracking/directionsUrl';
import { hasPreciseLocation } from '@/lib/tracking/locationAccess';
import { canDetectNextStep, listManualSteps, type ManualStep } from '@/lib/tracking/manualSteps';
import { chooseOption, confirmAction } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { useServices } from './useAppRuntime';
import { useMember } from './useSession';
import { useSharingState } from './useTracking';
import { useSaveChanges } from './useWriteQueue';

const IRREVERSIBLE_MESSAGE = "A status can't be moved back.";

interface DriveActions {
  /** True when GPS cannot advance this load. */
  needsManualStatus: boolean;
  navigateToNextStop: () => Promise<void>;
  /** `delivered` opens POD Capture, because only a POD delivers a load. */
  markSubStatus: (subStatus: ManualStep['value']) => Promise<void>;
  confirmStep: (step: ManualStep) => Promise<void>;
  chooseSubStatus: () => Promise<void>;
}

/** The driver's actions on an in-transit load. */
export function useDriveActions(load: Load): DriveActions {
  const { system, haptics } = useServices();
  const { tracker } = useMember();
  const { access, hasFailed } = useSharingState();
  const saveChanges = useSaveChanges();

  async function navigateToNextStop(): Promise<void> {
    // Android refuses to start location updates once the maps app is in front.
    await tracker.sharing.waitUntilIdle();
    await system
      .openUrl(buildDirectionsUrl(load[getEtaStopKind(load) ?? 'delivery']))
      .catch(() => showToast("Couldn't open a maps app. Use Copy address instead.", 'error'));
  }

  async function markSubStatus(subStatus: ManualStep['value']): Promise<void> {
    if (subStatus === 'delivered') return router.navigate(`/loads/${load.id}/pod`);
    const input = { subStatus, position: tracker.findArrivalPosition(load.id) };
    if (await saveChanges(load, { type: 'set_sub_status', input })) haptics.playSuccess();
  }

  // The next step's button takes the place of this one, so a double tap would otherwise mark both.
  async function confirmStep({ value, label, description }: ManualStep): Promise<void> {
    const request = {
      title: `${description}?`,
      message: IRREVERSIBLE_MESSAGE,
      confirmLabel: label,
    };
    if (await confirmAction(request)) await markSubStatus(value);
  }

  async function chooseSubStatus(): Promise<void> {
    const subStatus = await chooseOption({
      title: 'Update status',
      message: IRREVERSIBLE_MESSAGE,
      options: listManualSteps(load),
    });
    if (subStatus) await markSubStatus(subStatus);
  }

  const needsManualStatus =
    hasFailed || (access !== null && !hasPreciseLocation(access)) || !canDetectNextStep(load);
  return { needsManualStatus, navigateToNextStop, markSubStatus, confirmStep, chooseSubStatus };
}
