import type { Entitlement, Plan } from '@dockmile/domain/plan';

import type { HttpClient } from './client';

export function getEntitlement(api: HttpClient): Promise<Entitlement> {
  return api.sendRequest((routes) => routes.billing.entitlement.$get());
}

export async function requestUpgrade(api: HttpClient, plan: Plan): Promise<void> {
  await api.sendRequest((routes) => routes.billing['upgrade-requests'].$post({ json: { plan } }));
}
