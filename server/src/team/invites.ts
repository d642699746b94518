import { randomInt } from 'node:crypto';

import type { Company } from '@dockmile/domain/company';
import { type Invite, INVITE_CODE_LENGTH, type RedeemInviteInput } from '@dockmile/domain/invite';
import { DAY_MS, shiftTimestamp } from '@dockmile/domain/time';
import type { Role, User } from '@dockmile/domain/user';
import { and, eq } from 'drizzle-orm';

import { lockCompany } from '../companies/lockCompany';
import { getSingleRow, type Transaction } from '../db/database';
import { invites, users } from '../db/schema/accounts';
import type { Dependencies } from '../dependencies';
import type { Actor } from '../http/context';
import { HttpError } from '../http/errors';
import { insertMember, saveMemberChanges } from './memberStore';
import { assertWithinPlanLimit, isOpenInvite } from './seats';

// Omits the look-alike characters 0, O, 1, I and L.
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_LIFETIME_MS = 7 * DAY_MS;

type NewMember = Pick<User, 'companyId' | 'email' | 'role' | 'name' | 'phone'>;

export async function createInvite(
  transaction: Transaction,
  actor: Actor,
  role: Role,
): Promise<Invite> {
  const company = await lockCompany(transaction, actor.company.id);
  const rows = await transaction
    .insert(invites)
    .values({
      code: generateInviteCode(),
      companyId: company.id,
      role,
      expiresAt: shiftTimestamp(actor.now, INVITE_LIFETIME_MS),
    })
    .returning();
  await assertWithinPlanLimit(transaction, company, actor.now);
  return getSingleRow(rows);
}

export function redeemInvite(
  { database, getCurrentTime }: Dependencies,
  email: string,
  { code, name, phone = null }: RedeemInviteInput,
): Promise<{ user: User; company: Company }> {
  const now = getCurrentTime();
  return database.transaction(async (transaction) => {
    const { companyId } = await getOpenInvite(transaction, code, now);
    const company = await lockCompany(transaction, companyId);
    // A concurrent redemption may have used the invite before the lock was granted.
    const { role } = await getOpenInvite(transaction, code, now);
    const user = await admitMember(transaction, { companyId, role, name, email, phone });
    await transaction.update(invites).set({ usedBy: user.id }).where(eq(invites.code, code));
    await assertWithinPlanLimit(transaction, company, now);
    return { user, company };
  });
}

export async function revokeInvite(
  transaction: Transaction,
  actor: Actor,
  code: string,
): Promise<void> {
  // The lock orders this against a redemption that has already read the invite.
  const company = await lockCompany(transaction, actor.company.id);
  const deletion = await transaction
    .delete(invites)
    .where(and(eq(invites.companyId, company.id), eq(invites.code, code), isOpenInvite(actor.now)));
  if (deletion.rowCount === 0) throw createInvalidInviteError();
}

/** A departing admin has seen the open invite codes, and could regain the role with one. */
export async function revokeAdminInvites(
  transaction: Transaction,
  { company, now }: Actor,
): Promise<void> {
  await transaction
    .delete(invites)
    .where(and(eq(invites.companyId, company.id), eq(invites.role, 'admin'), isOpenInvite(now)));
}

/** A returning member keeps their id, and with it their past loads and their unsent photos. */
async function admitMember(
  transaction: Transaction,
  { companyId, email, role, name, phone }: NewMember,
): Promise<User> {
  const fields = { role, name, hasDriverRole: role === 'driver', active: true };
  const [formerMember] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.companyId, companyId), eq(users.email, email), eq(users.active, false)));
  if (!formerMember) return insertMember(transaction, { ...fields, companyId, email, phone });
  return saveMemberChanges(transaction, formerMember.id, {
    ...fields,
    phone: phone ?? formerMember.phone,
  });
}

async function getOpenInvite(transaction: Transaction, code: string, now: string): Promise<Invite> {
  const [invite] = await transaction
    .select()
    .from(invites)
    .where(and(eq(invites.code, code), isOpenInvite(now)));
  if (!invite) throw createInvalidInviteError();
  return invite;
}

function createInvalidInviteError(): HttpError {
  return new HttpError(404, 'invalid_invite', 'The invite is unknown, used or expired');
}

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}
