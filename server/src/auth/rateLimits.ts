import { hash } from 'node:crypto';

import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { rateLimits } from '../db/schema/auth';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';

const WINDOW_SECONDS = 15 * 60;

/** Counts one request against `key`, and throws 429 once the window holds more than `limit`. */
export async function enforceRateLimit(
  { database }: Dependencies,
  key: string,
  limit: number,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: limit,
    duration: WINDOW_SECONDS,
  });
  try {
    await limiter.consume(hash('sha256', key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new HttpError(
      429,
      'rate_limited',
      `Rate limit exceeded: limit=${limit}, retryAfterMs=${error.msBeforeNext}`,
    );
  }
}
