import type { Company } from '@dockmile/domain/company';
import { RuleViolationError } from '@dockmile/domain/errors';
import { type Entitlement, hasEnoughSeats, type Plan, type SeatUsage } from '@dockmile/domain/plan';
import { eq } from 'drizzle-orm';

import { lockCompany } from '../companies/lockCompany';
import type { QueryExecutor, Transaction } from '../db/database';
import { companies, upgradeRequests } from '../db/schema/accounts';
import { getSeatUsage } from '../team/seats';

export async function getEntitlement(
  executor: QueryExecutor,
  company: Company,
  now: string,
): Promise<Entitlement> {
  const [upgradeRequest] = await executor
    .select()
    .from(upgradeRequests)
    .where(eq(upgradeRequests.companyId, company.id));
  return {
    plan: company.plan,
    seats: await getSeatUsage(executor, company, now),
    pendingPlan: upgradeRequest?.plan ?? null,
  };
}

/** Grants `plan` and closes the company's upgrade request. The caller has verified payment. */
export async function setPlan(
  transaction: Transaction,
  companyId: string,
  plan: Plan,
  now: string,
): Promise<Entitlement> {
  const company = await lockCompany(transaction, companyId);
  const seats = await getSeatUsage(transaction, { ...company, plan }, now);
  assertEnoughSeats(plan, seats);
  await transaction.update(companies).set({ plan }).where(eq(companies.id, companyId));
  await transaction.delete(upgradeRequests).where(eq(upgradeRequests.companyId, companyId));
  return { plan, seats, pendingPlan: null };
}

export function assertEnoughSeats(plan: Plan, { usedCount }: SeatUsage): void {
  if (hasEnoughSeats(plan, usedCount)) return;
  throw new RuleViolationError(
    'plan_too_small',
    `Plan has fewer seats than are in use: plan=${plan}, usedSeatCount=${usedCount}`,
  );
}
