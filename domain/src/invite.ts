import * as z from 'zod';

import { memberFieldsSchema, personNameSchema, type Role, ROLES } from './user';

export const INVITE_CODE_LENGTH = 8;

export interface Invite {
  code: string;
  companyId: string;
  role: Role;
  expiresAt: string;
  usedBy: string | null;
}

export const inviteCodeSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[A-Z0-9]{8}$/, 'Enter the 8-character code from your dispatcher'));

export const createInviteSchema = z.object({ role: z.enum(ROLES) });

export const redeemInviteSchema = z.object({
  code: inviteCodeSchema,
  name: personNameSchema,
  phone: memberFieldsSchema.shape.phone.optional(),
});
export type RedeemInviteInput = z.output<typeof redeemInviteSchema>;
