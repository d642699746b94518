import type { Company } from '@dockmile/domain/company';
import type { User } from '@dockmile/domain/user';

/** Returns the company as `viewer` may see it: a driver gets no rate and no factoring settings. */
export function redactCompany(company: Company, viewer: User): Company {
  if (viewer.role === 'admin') return company;
  return { ...company, detentionHourlyRateCents: null, factoring: null };
}
