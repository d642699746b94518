import type { StopLocationPreview } from '@dockmile/domain/stop';

import type { HttpClient } from './client';

export function previewStopLocation(
  api: HttpClient,
  address: string,
): Promise<StopLocationPreview> {
  return api.sendRequest((routes) => routes['stop-locations'].$get({ query: { address } }));
}

export async function deleteFacility(api: HttpClient, address: string): Promise<void> {
  await api.sendRequest((routes) => routes.facilities.$delete({ query: { address } }));
}
