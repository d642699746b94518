import type { BrokerSuggestion } from '@dockmile/domain/load';
import { and, desc, eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { loads } from '../db/schema/loads';
import type { Actor } from '../http/context';
import { matchesBrokerName } from './search';

const MAX_SUGGESTION_COUNT = 8;
/** Bounds the rows read for a short `searchText`. A longer one reaches older brokers. */
const MAX_MATCHING_LOAD_COUNT = 300;

/** Returns the brokers whose name contains `searchText`, most recently used first. */
export async function listBrokers(
  database: Database,
  actor: Actor,
  searchText: string,
): Promise<BrokerSuggestion[]> {
  const rows = await database
    .select({ name: loads.brokerName, email: loads.brokerEmail })
    .from(loads)
    .where(and(eq(loads.companyId, actor.company.id), matchesBrokerName(searchText)))
    .orderBy(desc(loads.createdAt), desc(loads.id))
    .limit(MAX_MATCHING_LOAD_COUNT);

  const brokersByName = new Map<string, BrokerSuggestion>();
  for (const row of rows) {
    const lowercaseName = row.name.toLowerCase();
    const { name, email } = brokersByName.get(lowercaseName) ?? row;
    brokersByName.set(lowercaseName, { name, email: email ?? row.email });
  }
  return [...brokersByName.values()].slice(0, MAX_SUGGESTION_COUNT);
}
