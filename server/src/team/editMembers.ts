import { RuleViolationError } from '@dockmile/domain/errors';
import type { UpdateProfileInput, User } from '@dockmile/domain/user';

import { deleteSessionsByEmail } from '../auth/sessions';
import { lockCompany } from '../companies/lockCompany';
import type { Transaction } from '../db/database';
import type { Actor } from '../http/context';
import { createValidationError } from '../http/errors';
import { findDriverActiveLoads } from './activeLoads';
import { revokeAdminInvites } from './invites';
import { isLastAdmin, lockMember, saveMemberChanges } from './memberStore';
import { assertWithinPlanLimit } from './seats';

export async function updateMember(
  transaction: Transaction,
  actor: Actor,
  userId: string,
  changes: UpdateProfileInput,
): Promise<User> {
  const company = await lockCompany(transaction, actor.company.id);
  const member = await lockMember(transaction, company.id, userId);
  if (Object.keys(changes).length === 0) return member;

  if (changes.hasDriverRole === false) {
    if (member.role === 'driver') {
      throw createValidationError({ hasDriverRole: 'Only a dispatcher can turn this off' });
    }
    await assertNoActiveLoad(transaction, userId);
  }
  const updatedMember = await saveMemberChanges(transaction, userId, changes);
  if (changes.hasDriverRole) await assertWithinPlanLimit(transaction, company, actor.now);
  return updatedMember;
}

export async function deactivateMember(
  transaction: Transaction,
  actor: Actor,
  userId: string,
): Promise<User> {
  const company = await lockCompany(transaction, actor.company.id);
  const member = await lockMember(transaction, company.id, userId);
  // The sessions of an inactive member's email may belong to another company by now.
  if (!member.active) return member;

  if (await isLastAdmin(transaction, member)) {
    throw new RuleViolationError('last_admin', `User is the last active admin: userId=${userId}`);
  }
  await assertNoActiveLoad(transaction, userId);
  if (member.role === 'admin') await revokeAdminInvites(transaction, actor);
  await deleteSessionsByEmail(transaction, member.email);
  return saveMemberChanges(transaction, userId, { active: false });
}

export async function reactivateMember(
  transaction: Transaction,
  actor: Actor,
  userId: string,
): Promise<User> {
  const company = await lockCompany(transaction, actor.company.id);
  await lockMember(transaction, company.id, userId);
  const member = await saveMemberChanges(transaction, userId, { active: true });
  await assertWithinPlanLimit(transaction, company, actor.now);
  return member;
}

async function assertNoActiveLoad(transaction: Transaction, userId: string): Promise<void> {
  const [load] = await findDriverActiveLoads(transaction, userId);
  if (!load) return;
  throw new RuleViolationError(
    'driver_has_active_load',
    `User has an active load: userId=${userId}, loadId=${load.id}, status=${load.status}`,
  );
}
