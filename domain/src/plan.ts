export const PLANS = ['solo', 'starter', 'growth', 'professional'] as const;
export type Plan = (typeof PLANS)[number];

export const DRIVER_LIMIT_BY_PLAN: Record<Plan, number> = {
  solo: 1,
  starter: 3,
  growth: 10,
  professional: 25,
};
