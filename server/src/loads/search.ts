import type { Load } from '@dockmile/domain/load';
import type { Stop, StopKind } from '@dockmile/domain/stop';
import { and, eq, ilike, inArray, like, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { loads } from '../db/schema/loads';
import type { Actor } from '../http/context';

type SearchableLoad = Pick<Load, 'brokerName' | 'referenceNumbers'> &
  Record<StopKind, Pick<Stop, 'facilityName' | 'address' | 'cityState'>>;

export function buildSearchableText({
  brokerName,
  referenceNumbers,
  pickup,
  delivery,
}: SearchableLoad): string {
  const stopFields = [pickup, delivery].flatMap((stop) => [
    stop.facilityName,
    stop.address,
    stop.cityState,
  ]);
  return splitSearchTerms([brokerName, ...referenceNumbers, ...stopFields].join(' ')).join(' ');
}

/** Every term of `searchText` must occur in the load's searchable text or in its driver's name. */
export function matchesSearchText(
  database: Database,
  actor: Actor,
  searchText: string,
): SQL | undefined {
  const termConditions = splitSearchTerms(searchText).map((term) => {
    const pattern = createSubstringPattern(term);
    const matchingDriverIds = database
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.companyId, actor.company.id), ilike(users.name, pattern)));
    return or(like(loads.searchableText, pattern), inArray(loads.driverId, matchingDriverIds));
  });
  return and(...termConditions);
}

/** Matches a whole reference number, ignoring case. */
export function hasReferenceNumber(referenceNumber: string): SQL | undefined {
  // LIKE is redundant, but rejects most rows before the slower unnest.
  const pattern = createSubstringPattern(splitSearchTerms(referenceNumber)[0] ?? '');
  return and(
    like(loads.searchableText, pattern),
    sql`lower(${referenceNumber}) in (select lower(unnest(${loads.referenceNumbers})))`,
  );
}

/** Returns a LIKE pattern in which the wildcards of `text` are literal characters. */
export function createSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

function splitSearchTerms(text: string): string[] {
  // The iOS keyboard types a typographic apostrophe.
  const terms = text
    .toLowerCase()
    .replaceAll('’', "'")
    .match(/[^\s,#]+/g);
  return [...new Set(terms)];
}
