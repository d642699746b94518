import {
  DRIVER_LIMIT_BY_PLAN,
  type Entitlement,
  hasEnoughSeats,
  type Plan,
  PLAN_NAMES,
} from '@dockmile/domain/plan';

import type { PlanOffer } from '@/services/billing';

/**
 * Returns the offer of `chosenPlan`, or undefined when the company cannot move to it. Until the user
 * chooses, it is the next larger plan, unless a request is already pending.
 */
export function findSelectedOffer(
  offers: PlanOffer[],
  entitlement: Entitlement,
  chosenPlan: Plan | null,
): PlanOffer | undefined {
  if (chosenPlan === null) {
    if (entitlement.pendingPlan) return undefined;
    return offers.find(({ plan }) => isUpgrade(plan, entitlement));
  }
  const isAvailable =
    chosenPlan !== entitlement.plan && hasEnoughSeats(chosenPlan, entitlement.seats.usedCount);
  return isAvailable ? offers.find(({ plan }) => plan === chosenPlan) : undefined;
}

export function getPurchaseLabel(
  { plan, isRequestOnly }: PlanOffer,
  entitlement: Entitlement,
): string {
  if (isRequestOnly) return `Request ${PLAN_NAMES[plan]}`;
  return `${isUpgrade(plan, entitlement) ? 'Upgrade' : 'Switch'} to ${PLAN_NAMES[plan]}`;
}

function isUpgrade(plan: Plan, { seats }: Entitlement): boolean {
  return DRIVER_LIMIT_BY_PLAN[plan] > seats.limit;
}
