import { getCurrentStopKind, type Load } from '@dockmile/domain/load';
import { hasReachedSubStatus, type StopSubStatus } from '@dockmile/domain/status';

import type { IconName } from '@/constants/icons';

export interface ManualStep {
  value: StopSubStatus | 'delivered';
  label: string;
  description: string;
  icon: IconName;
}

const MANUAL_STEPS: ManualStep[] = [
  { value: 'at_pickup', label: 'Mark arrived', description: 'At the pickup', icon: 'warehouse' },
  {
    value: 'loaded',
    label: 'Mark loaded',
    description: 'Leaving the pickup',
    icon: 'local-shipping',
  },
  { value: 'at_delivery', label: 'Mark arrived', description: 'At the delivery', icon: 'place' },
  {
    value: 'delivered',
    label: 'Mark delivered',
    description: 'Photograph the signed POD',
    icon: 'photo-camera',
  },
];

/** The steps that `load` has not reached, in order. */
export function listManualSteps(load: Load): ManualStep[] {
  return MANUAL_STEPS.filter(({ value }) => !hasReachedSubStatus(load.subStatus, value));
}

/** Whether a geofence or an arrival question leads to the load's next sub-status. */
export function canDetectNextStep(load: Load): boolean {
  const { locationPrecision } = load[getCurrentStopKind(load)];
  // An arrival that was logged without a position leaves no geofence for the departure.
  if (load.subStatus === 'at_pickup') return locationPrecision === 'precise';
  return locationPrecision !== 'unknown';
}
