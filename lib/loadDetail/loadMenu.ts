import type { Load } from '@dockmile/domain/load';
import { findDeletionBlocker } from '@dockmile/domain/loadDeletion';
import {
  hasReachedSubStatus,
  STOP_SUB_STATUSES,
  type StopSubStatus,
} from '@dockmile/domain/status';
import { STATUS_LABELS } from '@dockmile/domain/statusLabels';
import { isTrackable } from '@dockmile/domain/trackingLink';
import { canTransition } from '@dockmile/domain/transitions';

import type { IconName } from '@/constants/icons';
import type { OptionRequest } from '@/store/dialogStore';

export type LoadMenuAction =
  | 'edit'
  | 'update_status'
  | 'reassign'
  | 'unassign'
  | 'share_link'
  | 'revoke_link'
  | 'cancel'
  | 'delete';

type Options<Value> = OptionRequest<Value>['options'];

const MENU_OPTIONS: Options<LoadMenuAction> = [
  { value: 'edit', icon: 'edit', label: 'Edit load' },
  { value: 'update_status', icon: 'update', label: 'Update status' },
  { value: 'reassign', icon: 'swap-horiz', label: 'Reassign driver' },
  { value: 'unassign', icon: 'person-remove', label: 'Unassign driver' },
  { value: 'share_link', icon: 'share', label: 'Share tracking link' },
  { value: 'revoke_link', icon: 'link-off', label: 'Revoke tracking link' },
  { value: 'cancel', icon: 'block', label: 'Cancel load', isDestructive: true },
  { value: 'delete', icon: 'delete', label: 'Delete load', isDestructive: true },
];

const ICON_BY_SUB_STATUS: Record<StopSubStatus, IconName> = {
  at_pickup: 'warehouse',
  loaded: 'local-shipping',
  at_delivery: 'place',
};

export function listMenuOptions(load: Load, now: string): Options<LoadMenuAction> {
  const isAllowedByAction: Record<LoadMenuAction, boolean> = {
    edit: true,
    update_status: load.status === 'in_transit',
    reassign: load.driverId !== null && canTransition(load.status, 'assign'),
    unassign: canTransition(load.status, 'unassign'),
    share_link: isTrackable(load, now),
    revoke_link: load.trackingActive && isTrackable(load, now),
    cancel: canTransition(load.status, 'cancel'),
    delete: findDeletionBlocker(load) === null,
  };
  return MENU_OPTIONS.filter(({ value }) => isAllowedByAction[value]);
}

/** The sub-statuses that an in-transit load has yet to reach. */
export function listStatusOptions({
  subStatus,
}: Pick<Load, 'subStatus'>): Options<StopSubStatus | 'delivered'> {
  return [
    ...STOP_SUB_STATUSES.filter((value) => !hasReachedSubStatus(subStatus, value)).map((value) => ({
      value,
      icon: ICON_BY_SUB_STATUS[value],
      label: STATUS_LABELS[value],
    })),
    {
      value: 'delivered',
      icon: 'flag',
      label: STATUS_LABELS.delivered,
      description: 'Attach the signed POD',
    },
  ];
}
