import type { Invite } from '@dockmile/domain/invite';
import type { Role } from '@dockmile/domain/user';

import { formatFullDate } from '../formatDates';

export const ROLE_LABELS: Record<Role, string> = { admin: 'Dispatcher', driver: 'Driver' };

export function createInviteMessage(
  { code, role, expiresAt }: Invite,
  companyName: string,
): string {
  return [
    `Join ${companyName} on Dockmile as a ${ROLE_LABELS[role].toLowerCase()}.`,
    `Install the Dockmile app, sign in with your email, choose "Join a company" and enter this code: ${code}`,
    `It works once, and expires ${formatFullDate(expiresAt)}.`,
  ].join('\n\n');
}

/** Reduces a pasted invite message to its code, because messaging apps copy a message whole. */
export function extractInviteCode(text: string): string {
  return /this code: (\w{8})/i.exec(text)?.[1] ?? text;
}
