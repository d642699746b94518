import type { Company, CreateCompanyInput } from '@dockmile/domain/company';
import type { RedeemInviteInput } from '@dockmile/domain/invite';
import type { Session, VerifyCodeInput } from '@dockmile/domain/session';
import type { User } from '@dockmile/domain/user';

import type { HttpClient } from './client';

export interface Membership {
  user: User;
  company: Company;
}

export async function requestSignInCode(api: HttpClient, email: string): Promise<void> {
  await api.sendRequest((routes) => routes.auth.code.$post({ json: { email } }));
}

export function verifySignInCode(
  api: HttpClient,
  json: VerifyCodeInput,
): Promise<{ token: string }> {
  return api.sendRequest((routes) => routes.auth.verify.$post({ json }));
}

export function getSession(api: HttpClient): Promise<Session> {
  return api.sendRequest((routes) => routes.auth.session.$get());
}

export async function deleteSession(api: HttpClient): Promise<void> {
  await api.sendRequest((routes) => routes.auth.session.$delete());
}

export function createCompany(api: HttpClient, json: CreateCompanyInput): Promise<Membership> {
  return api.sendRequest((routes) => routes.companies.$post({ json }));
}

export function redeemInvite(api: HttpClient, json: RedeemInviteInput): Promise<Membership> {
  return api.sendRequest((routes) => routes.invites.redeem.$post({ json }));
}
