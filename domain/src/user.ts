import * as z from 'zod';

import { allowBlank, createTextSchema } from './fields';
import { phoneNumberSchema } from './phoneNumber';

export const ROLES = ['admin', 'driver'] as const;
export type Role = (typeof ROLES)[number];

export interface User {
  id: string;
  companyId: string;
  role: Role;
  /** True for every driver, and for an admin who also drives. */
  hasDriverRole: boolean;
  name: string;
  email: string;
  phone: string | null;
  truckNumber: string | null;
  active: boolean;
}

export const personNameSchema = createTextSchema(80).min(1, 'Enter your name');

/** The fields that an admin sets on any member. */
export const memberFieldsSchema = z.object({
  phone: allowBlank(phoneNumberSchema),
  truckNumber: allowBlank(createTextSchema(20)),
});

export const updateMemberSchema = memberFieldsSchema.partial();
export type UpdateMemberInput = z.output<typeof updateMemberSchema>;

/** The fields that members set on themselves. */
export const profileFieldsSchema = memberFieldsSchema.extend({
  name: personNameSchema,
  hasDriverRole: z.boolean(),
});

export const updateProfileSchema = profileFieldsSchema.partial();
export type UpdateProfileInput = z.output<typeof updateProfileSchema>;
