import { normalizeText, splitSearchTerms } from '@dockmile/domain/loadSearch';
import { and, eq, ilike, inArray, like, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { loads } from '../db/schema/loads';
import type { Actor } from '../http/context';

/** Every term of `searchText` must occur in the load's searchable text or in its driver's name. */
export async function buildSearchCondition(
  database: Database,
  actor: Actor,
  searchText: string,
): Promise<SQL | undefined> {
  // Literal driver ids, unlike a subquery, let the planner estimate how many loads match.
  const members = await database
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(eq(users.companyId, actor.company.id));
  const termConditions = splitSearchTerms(searchText).map((term) => {
    const driverIds = members
      .filter(({ name }) => normalizeText(name).includes(term))
      .map(({ id }) => id);
    return or(containsTerm(term), inArray(loads.driverId, driverIds));
  });
  return and(...termConditions);
}

/** Matches a whole reference number, ignoring case. */
export function hasReferenceNumber(referenceNumber: string): SQL | undefined {
  return and(
    createPrefilter(referenceNumber),
    sql`lower(${referenceNumber}) in (select lower(unnest(${loads.referenceNumbers})))`,
  );
}

export function matchesBrokerName(searchText: string): SQL | undefined {
  return and(
    createPrefilter(searchText),
    ilike(loads.brokerName, createSubstringPattern(searchText)),
  );
}

/** Rejects most rows with LIKE, ahead of a slower comparison on one column. */
function createPrefilter(text: string): SQL | undefined {
  return and(...splitSearchTerms(text).map(containsTerm));
}

function containsTerm(term: string): SQL {
  return like(loads.searchableText, createSubstringPattern(term));
}

/** Returns a LIKE pattern in which the wildcards of `text` are literal characters. */
function createSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
