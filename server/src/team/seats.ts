import type { Company } from '@dockmile/domain/company';
import { RuleViolationError } from '@dockmile/domain/errors';
import { DRIVER_LIMIT_BY_PLAN } from '@dockmile/domain/plan';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../db/database';
import { invites, users } from '../db/schema/accounts';

export function isOpenInvite(now: string): SQL | undefined {
  return and(isNull(invites.usedBy), gt(invites.expiresAt, now));
}

/** A seat is used by an active user who drives, or by an open driver invite. */
async function countUsedSeats(
  executor: QueryExecutor,
  companyId: string,
  now: string,
): Promise<number> {
  const driverCount = await executor.$count(
    users,
    and(eq(users.companyId, companyId), users.active, users.hasDriverRole),
  );
  const inviteCount = await executor.$count(
    invites,
    and(eq(invites.companyId, companyId), eq(invites.role, 'driver'), isOpenInvite(now)),
  );
  return driverCount + inviteCount;
}

/** Call after a write that takes a seat, with the company locked. Throwing rolls the write back. */
export async function assertWithinPlanLimit(
  transaction: Transaction,
  lockedCompany: Company,
  now: string,
): Promise<void> {
  const driverLimit = DRIVER_LIMIT_BY_PLAN[lockedCompany.plan];
  if ((await countUsedSeats(transaction, lockedCompany.id, now)) > driverLimit) {
    throw new RuleViolationError(
      'plan_limit_reached',
      `Plan limit reached: plan=${lockedCompany.plan}, driverLimit=${driverLimit}`,
    );
  }
}
