import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/**
 * Each proxy appends its peer's address to X-Forwarded-For. Only the last `trustedProxyCount`
 * entries are reliable, because the client chooses any entries before them.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string | undefined {
  const peerAddress = getConnInfo(context).remote.address;
  if (trustedProxyCount === 0) return peerAddress;
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',');
  return forwardedAddresses?.at(-trustedProxyCount)?.trim() ?? peerAddress;
}
