import * as z from 'zod';

import type { Company } from './company';
import { emailSchema } from './fields';
import type { User } from './user';

/** `user` and `company` are null until the person creates or joins a company. */
export interface Session {
  email: string;
  user: User | null;
  company: Company | null;
  /** True when `user` is null because a company deactivated this person. */
  isDeactivated?: boolean;
}

export const CODE_LIFETIME_MINUTES = 10;
export const RATE_LIMIT_WINDOW_MINUTES = 15;

export const oneTimeCodeSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Enter the 6-digit code'));

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({ email: emailSchema, code: oneTimeCodeSchema });
export type VerifyCodeInput = z.output<typeof verifyCodeSchema>;
