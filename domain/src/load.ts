import type { LoadDocument } from './document';
import type { Position } from './position';
import { hasReachedSubStatus, type LoadStatus, type StatusEvent, type SubStatus } from './status';
import type { Stop, StopKind } from './stop';
import type { User } from './user';

/** The state that geofence evaluation carries from one position to the next. */
export interface GeofenceState {
  previousPosition: Position | null;
  dwellStartedAt: string | null;
  unconfirmedExitAt: string | null;
}

export const INITIAL_GEOFENCE_STATE: GeofenceState = {
  previousPosition: null,
  dwellStartedAt: null,
  unconfirmedExitAt: null,
};

/** The fields of a load that status transitions and positions read and change. */
export interface LoadProgress {
  id: string;
  status: LoadStatus;
  subStatus: SubStatus;
  driverId: string | null;
  acceptedAt: string | null;
  deliveredAt: string | null;
  paidAt: string | null;
  pickup: Stop;
  delivery: Stop;
  lastPosition: Position | null;
  geofenceState: GeofenceState;
  /** The driver's phone reported that it cannot read its location. */
  isLocationOff: boolean;
}

/** A load after a change, with the status events that the change produced. */
export interface LoadChange<Subject extends LoadProgress> {
  load: Subject;
  statusEvents: StatusEvent[];
}

export const SHORT_PAY_REASONS = ['factoring_fee', 'quick_pay_fee', 'deduction'] as const;
export type ShortPayReason = (typeof SHORT_PAY_REASONS)[number];

export type LoadDriver = Pick<User, 'id' | 'name' | 'phone' | 'truckNumber'>;

interface InvoiceSummary {
  id: string;
  number: string;
  totalCents: number;
  dueAt: string;
  sentAt: string | null;
  daysOverdue: number;
}

/** Every field is null in a driver's view of the load. */
export interface AdminOnlyLoadFields {
  rateCents: number | null;
  brokerEmail: string | null;
  trackingToken: string | null;
  invoiceId: string | null;
  invoice: InvoiceSummary | null;
  paidAmountCents: number | null;
  shortPayReason: ShortPayReason | null;
  /** Overrides the company default. */
  detentionHourlyRateCents: number | null;
}

interface LastPosition extends Position {
  /** `Limon, CO`. The server adds it while the load is in transit. */
  nearestCity?: string | null;
}

export interface Load extends LoadProgress, AdminOnlyLoadFields {
  companyId: string;
  brokerName: string;
  referenceNumbers: string[];
  currency: 'USD';
  driver: LoadDriver | null;
  lastPosition: LastPosition | null;
  trackingActive: boolean;
  /** Overrides the company default. */
  detentionFreeMinutes: number | null;
  /** Estimated arrival at the stop that `getEtaStopKind` names. */
  eta: string | null;
  documents: LoadDocument[];
  statusEvents: StatusEvent[];
  /** Increases with every change to the load, its stops or its documents. */
  version: number;
  createdAt: string;
  updatedAt: string;
}

export interface LoadPage {
  loads: Load[];
  countsByStatus: Record<LoadStatus, number>;
  nextCursor: string | null;
}

export interface BrokerSuggestion {
  name: string;
  email: string | null;
}

/** The stop that the truck is at, or is driving to. */
export function getCurrentStopKind(load: Pick<LoadProgress, 'subStatus'>): StopKind {
  return hasReachedSubStatus(load.subStatus, 'loaded') ? 'delivery' : 'pickup';
}

/** The text that identifies a load to people: its load number, or else its broker. */
export function getLoadLabel(load: Pick<Load, 'referenceNumbers' | 'brokerName'>): string {
  return load.referenceNumbers[0] ?? load.brokerName;
}
