import type { BrokerSuggestion } from '@dockmile/domain/load';

import type { HttpClient } from './client';

export function listBrokers(
  api: HttpClient,
  searchText: string,
): Promise<{ brokers: BrokerSuggestion[] }> {
  return api.sendRequest((routes) => routes.brokers.$get({ query: { searchText } }));
}
