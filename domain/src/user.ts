import { createTextSchema } from './fields';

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
