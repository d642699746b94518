import { RuleViolationError } from '@dockmile/domain/errors';
import { type Entitlement, type Plan, PLAN_NAMES } from '@dockmile/domain/plan';
import { DAY_MS, shiftTimestamp } from '@dockmile/domain/time';
import { lte, ne, or } from 'drizzle-orm';

import { lockCompany } from '../companies/lockCompany';
import type { Transaction } from '../db/database';
import { upgradeRequests } from '../db/schema/accounts';
import type { Actor } from '../http/context';
import type { EmailMessage } from '../mail/mailer';
import { enqueueEmail } from '../mail/outbox';
import { assertEnoughSeats, getEntitlement } from './entitlements';

const RESEND_INTERVAL_MS = DAY_MS;

/** Records `plan` as pending, and emails the operator once per RESEND_INTERVAL_MS for it. */
export async function requestUpgrade(
  transaction: Transaction,
  actor: Actor,
  plan: Plan,
  operatorEmail: string,
): Promise<Entitlement> {
  const company = await lockCompany(transaction, actor.company.id);
  if (plan === company.plan) {
    throw new RuleViolationError('plan_already_active', `Plan is already active: plan=${plan}`);
  }
  const entitlement = await getEntitlement(transaction, company, actor.now);
  assertEnoughSeats(plan, entitlement.seats);

  const fields = { plan, requestedAt: actor.now };
  const isChangedOrStale = or(
    ne(upgradeRequests.plan, plan),
    lte(upgradeRequests.requestedAt, shiftTimestamp(actor.now, -RESEND_INTERVAL_MS)),
  );
  const upsert = await transaction
    .insert(upgradeRequests)
    .values({ companyId: company.id, ...fields })
    .onConflictDoUpdate({
      target: upgradeRequests.companyId,
      set: fields,
      setWhere: isChangedOrStale,
    });
  if (upsert.rowCount === 1) {
    const message = { to: operatorEmail, ...describeRequest(actor, entitlement, plan) };
    await enqueueEmail(transaction, message, actor.now);
  }
  return { ...entitlement, pendingPlan: plan };
}

function describeRequest(
  { user, company }: Actor,
  { plan, seats }: Entitlement,
  requestedPlan: Plan,
): Omit<EmailMessage, 'to'> {
  return {
    subject: `${company.name} requests the ${PLAN_NAMES[requestedPlan]} plan`,
    text: [
      `Requested by ${user.name} (${user.email}) for ${company.name}.`,
      `Current plan: ${PLAN_NAMES[plan]}. Seats in use: ${seats.usedCount} of ${seats.limit}.`,
      'Once payment is arranged, apply it with:',
      `npm run set-plan -- ${company.id} ${requestedPlan}`,
    ].join('\n\n'),
  };
}
