import * as z from 'zod';

import { oneTimeCodeSchema } from './session';

/** What deleting the account would do, for the warning that precedes it. */
export interface AccountDeletionPreview {
  /** True for the company's last active admin. */
  willDeleteCompany: boolean;
  /** The user's dispatched and in-transit loads, which lose their driver. */
  activeLoadCount: number;
  /** The person's user in each company, deactivated ones included. */
  userIds: string[];
}

export const deleteAccountSchema = z.object({
  code: oneTimeCodeSchema,
  isCompanyDeletionConfirmed: z.boolean().default(false),
});
export type DeleteAccountInput = z.output<typeof deleteAccountSchema>;
