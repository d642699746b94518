import { idSchema, timestampSchema } from '@dockmile/domain/fields';
import type { LoadPage } from '@dockmile/domain/load';
import type { ListLoadsInput } from '@dockmile/domain/loadInput';
import { createZeroStatusCounts } from '@dockmile/domain/status';
import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';

import type { Database } from '../db/database';
import { loads } from '../db/schema/loads';
import type { Actor } from '../http/context';
import { createValidationError } from '../http/errors';
import { findLoads, isVisibleTo } from './readLoads';
import { buildSearchCondition, hasReferenceNumber } from './search';

const PAGE_SIZE = 25;
const cursorSchema = z.tuple([timestampSchema, idSchema]);

export async function listLoads(
  database: Database,
  actor: Actor,
  { status, searchText, referenceNumber, cursor }: ListLoadsInput,
): Promise<LoadPage> {
  const searchCondition = and(
    searchText ? await buildSearchCondition(database, actor, searchText) : undefined,
    referenceNumber === undefined ? undefined : hasReferenceNumber(referenceNumber),
  );
  const condition = and(
    searchCondition,
    status ? eq(loads.status, status) : undefined,
    cursor ? isAfterCursor(cursor) : undefined,
  );
  const [matchingLoads, countsByStatus] = await Promise.all([
    findLoads(database, actor, condition, PAGE_SIZE + 1),
    countLoadsByStatus(database, actor, searchCondition),
  ]);
  const pageLoads = matchingLoads.slice(0, PAGE_SIZE);
  const lastLoad = matchingLoads.length > PAGE_SIZE ? pageLoads.at(-1) : undefined;
  const nextCursor = lastLoad ? `${lastLoad.createdAt}_${lastLoad.id}` : null;
  return { loads: pageLoads, countsByStatus, nextCursor };
}

function isAfterCursor(cursor: string): SQL {
  const result = cursorSchema.safeParse(cursor.split('_'));
  if (!result.success) throw createValidationError({ cursor: 'Use the nextCursor of a page' });
  const [createdAt, id] = result.data;
  return sql`(${loads.createdAt}, ${loads.id}) < (${createdAt}, ${id})`;
}

async function countLoadsByStatus(
  database: Database,
  actor: Actor,
  condition: SQL | undefined,
): Promise<LoadPage['countsByStatus']> {
  const rows = await database
    .select({ status: loads.status, loadCount: count() })
    .from(loads)
    .where(and(isVisibleTo(actor), condition))
    .groupBy(loads.status);
  const counts = createZeroStatusCounts();
  for (const { status, loadCount } of rows) counts[status] = loadCount;
  return counts;
}
