import { hash } from 'node:crypto';

import { and, eq } from 'drizzle-orm';
import type { HonoRequest } from 'hono';

import { getSingleRow, type Transaction } from '../db/database';
import { idempotencyKeys } from '../db/schema/idempotency';
import type { Dependencies } from '../dependencies';
import type { Actor } from './context';

interface WriteContext {
  req: Pick<HonoRequest, 'header' | 'method' | 'path'>;
  var: { dependencies: Dependencies; actor: Actor };
}

/**
 * Runs `write` in a transaction that also records the request's Idempotency-Key, if it has one.
 * A repeated request returns the first result without running `write`.
 */
export function runIdempotentWrite<Result>(
  context: WriteContext,
  write: (transaction: Transaction, actor: Actor) => Promise<Result>,
): Promise<Result> {
  const { dependencies, actor } = context.var;
  const idempotencyKey = context.req.header('Idempotency-Key');

  return dependencies.database.transaction(async (transaction) => {
    if (!idempotencyKey) return write(transaction, actor);

    const requestHash = hash(
      'sha256',
      `${context.req.method} ${context.req.path} ${idempotencyKey}`,
    );
    const isThisRequest = and(
      eq(idempotencyKeys.userId, actor.user.id),
      eq(idempotencyKeys.requestHash, requestHash),
    );
    // A concurrent duplicate blocks on this insert until the first transaction ends.
    const insertion = await transaction
      .insert(idempotencyKeys)
      .values({ userId: actor.user.id, requestHash, createdAt: actor.now })
      .onConflictDoNothing();
    if (insertion.rowCount === 0) {
      const rows = await transaction.select().from(idempotencyKeys).where(isThisRequest);
      return getSingleRow(rows).responseBody as Result;
    }

    const result = await write(transaction, actor);
    await transaction
      .update(idempotencyKeys)
      .set({ responseBody: result ?? null })
      .where(isThisRequest);
    return result;
  });
}
