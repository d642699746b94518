import type { Invite } from './invite';
import type { Load } from './load';
import type { Plan, SeatUsage } from './plan';
import type { User } from './user';

/** A dispatched or in-transit load. */
export type ActiveLoadSummary = Pick<
  Load,
  'id' | 'driverId' | 'status' | 'subStatus' | 'brokerName' | 'referenceNumbers'
>;

export interface TeamMember extends User {
  /** The member's oldest in-transit load, or else their oldest dispatched load. */
  currentLoad: ActiveLoadSummary | null;
}

export interface Team {
  users: TeamMember[];
  openInvites: Invite[];
  plan: Plan;
  seats: SeatUsage;
}
