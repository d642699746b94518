import type { LoadProgress } from './load';
import type { EventSource, LoadStatus, SubStatus } from './status';
import type { StopKind } from './stop';

export const STATUS_LABELS: Record<LoadStatus | SubStatus, string> = {
  new: 'New',
  dispatched: 'Dispatched',
  in_transit: 'In transit',
  delivered: 'Delivered',
  paid: 'Paid',
  cancelled: 'Cancelled',
  none: 'Not started',
  en_route: 'En route',
  at_pickup: 'At pickup',
  loaded: 'Loaded',
  at_delivery: 'At delivery',
};

export const EVENT_SOURCE_LABELS: Record<EventSource, string> = {
  gps: 'GPS',
  manual: 'Manual',
  system: 'Automatic',
};

export const STOP_KIND_LABELS: Record<StopKind, string> = {
  pickup: 'Pickup',
  delivery: 'Delivery',
};

/** The label of the sub-status while the load is in transit, and of the status otherwise. */
export function getProgressLabel({
  status,
  subStatus,
}: Pick<LoadProgress, 'status' | 'subStatus'>): string {
  return STATUS_LABELS[status === 'in_transit' ? subStatus : status];
}
