import { RATE_LIMIT_WINDOW_MINUTES } from '@dockmile/domain/session';
import { hash } from 'node:crypto';

import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { rateLimits } from '../db/schema/auth';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';

interface RateLimit {
  key: string;
  limit: number;
  windowSeconds: number;
  errorCode: string;
}

/** Counts one request against `key`, and throws 429 after `limit` requests in one window. */
export function enforceRateLimit(
  dependencies: Dependencies,
  key: string,
  limit: number,
): Promise<void> {
  return countRequest(dependencies, {
    key,
    limit,
    windowSeconds: RATE_LIMIT_WINDOW_MINUTES * 60,
    errorCode: 'rate_limited',
  });
}

/** Counts one request against `key`, and throws 429 after `limit` requests in 24 hours. */
export function enforceDailyRateLimit(
  dependencies: Dependencies,
  key: string,
  limit: number,
): Promise<void> {
  return countRequest(dependencies, {
    key: `daily-${key}`,
    limit,
    windowSeconds: 24 * 60 * 60,
    errorCode: 'daily_limit_reached',
  });
}

async function countRequest(
  { database }: Dependencies,
  { key, limit, windowSeconds, errorCode }: RateLimit,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: limit,
    duration: windowSeconds,
  });
  try {
    await limiter.consume(hash('sha256', key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new HttpError(
      429,
      errorCode,
      `Rate limit exceeded: limit=${limit}, retryAfterMs=${error.msBeforeNext}`,
    );
  }
}
