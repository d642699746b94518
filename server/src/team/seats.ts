import type { Company } from '@dockmile/domain/company';
import { RuleViolationError } from '@dockmile/domain/errors';
import { DRIVER_LIMIT_BY_PLAN, type SeatUsage } from '@dockmile/domain/plan';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../db/database';
import { invites, users } from '../db/schema/accounts';

export function isOpenInvite(now: string): SQL | undefined {
  return and(isNull(invites.usedBy), gt(invites.expiresAt, now));
}

/** A seat is used by an active user who drives, or by an open driver invite. */
export async function getSeatUsage(
  executor: QueryExecutor,
  company: Company,
  now: string,
): Promise<SeatUsage> {
  const driverCount = await executor.$count(
    users,
    and(eq(users.companyId, company.id), users.active, users.hasDriverRole),
  );
  const inviteCount = await executor.$count(
    invites,
    and(eq(invites.companyId, company.id), eq(invites.role, 'driver'), isOpenInvite(now)),
  );
  return { usedCount: driverCount + inviteCount, limit: DRIVER_LIMIT_BY_PLAN[company.plan] };
}

/** Call after a write that takes a seat, with the company locked. Throwing rolls the write back. */
export async function assertWithinPlanLimit(
  transaction: Transaction,
  lockedCompany: Company,
  now: string,
): Promise<void> {
  const { usedCount, limit } = await getSeatUsage(transaction, lockedCompany, now);
  if (usedCount > limit) {
    throw new RuleViolationError(
      'plan_limit_reached',
      `Plan limit reached: plan=${lockedCompany.plan}, driverLimit=${limit}`,
    );
  }
}
