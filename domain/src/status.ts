export const LOAD_STATUSES = [
  'new',
  'dispatched',
  'in_transit',
  'delivered',
  'paid',
  'cancelled',
] as const;
export type LoadStatus = (typeof LOAD_STATUSES)[number];

/** The statuses in which a load occupies its driver. */
export const ACTIVE_LOAD_STATUSES: LoadStatus[] = ['dispatched', 'in_transit'];

/** In the order that a load passes through them. */
export const SUB_STATUSES = [
  'none',
  'en_route',
  'at_pickup',
  'loaded',
  'at_delivery',
  'delivered',
] as const;
export type SubStatus = (typeof SUB_STATUSES)[number];

/** The sub-statuses that GPS or a manual button can set. */
export const STOP_SUB_STATUSES = ['at_pickup', 'loaded', 'at_delivery'] as const;
export type StopSubStatus = (typeof STOP_SUB_STATUSES)[number];

export const EVENT_SOURCES = ['gps', 'manual', 'system'] as const;
export type EventSource = (typeof EVENT_SOURCES)[number];

export interface StatusEvent {
  loadId: string;
  from: LoadStatus | SubStatus;
  to: LoadStatus | SubStatus;
  source: EventSource;
  at: string;
}

export function createZeroStatusCounts(): Record<LoadStatus, number> {
  return { new: 0, dispatched: 0, in_transit: 0, delivered: 0, paid: 0, cancelled: 0 };
}

export function hasReachedSubStatus(current: SubStatus, target: SubStatus): boolean {
  return SUB_STATUSES.indexOf(current) >= SUB_STATUSES.indexOf(target);
}
