import * as z from 'zod';

export const PLANS = ['solo', 'starter', 'growth', 'professional'] as const;
export type Plan = (typeof PLANS)[number];

export const PLAN_NAMES: Record<Plan, string> = {
  solo: 'Solo',
  starter: 'Starter',
  growth: 'Growth',
  professional: 'Professional',
};

export const DRIVER_LIMIT_BY_PLAN: Record<Plan, number> = {
  solo: 1,
  starter: 3,
  growth: 10,
  professional: 25,
};

export interface SeatUsage {
  usedCount: number;
  limit: number;
}

export interface Entitlement {
  plan: Plan;
  seats: SeatUsage;
  /** The plan of an upgrade request that the operator has not applied yet. */
  pendingPlan: Plan | null;
}

export const upgradeRequestSchema = z.object({ plan: z.enum(PLANS) });

export const purchaseSchema = z.object({ receipt: z.string().min(1) });

export function hasEnoughSeats(plan: Plan, usedSeatCount: number): boolean {
  return usedSeatCount <= DRIVER_LIMIT_BY_PLAN[plan];
}
