import { randomBytes } from 'node:crypto';

import { RuleViolationError } from '@dockmile/domain/errors';
import { isTrackable } from '@dockmile/domain/trackingLink';

import type { Transaction } from '../db/database';
import type { Actor } from '../http/context';
import { lockLoad, saveLoadChange, type StoredLoad } from '../loads/loadStore';

// Hexadecimal, because messaging apps drop a trailing `-` or `_` from a base64url link.
export const TRACKING_TOKEN_PATTERN = /^[\da-f]{32}$/;
const TOKEN_BYTE_COUNT = 16;

/** Returns the URL of the load's active link, and creates the link when there is none. */
export async function getOrCreateTrackingUrl(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
  publicUrl: string,
): Promise<string> {
  const load = await lockLoad(transaction, actor, loadId);
  if (!isTrackable(load, actor.now)) {
    throw new RuleViolationError(
      'tracking_expired',
      `Tracking has ended: loadId=${loadId}, status=${load.status}, deliveredAt=${load.deliveredAt}`,
    );
  }
  const trackingToken = load.trackingToken ?? randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  await saveTrackingToken(transaction, actor, load, trackingToken);
  return `${publicUrl}/t/${trackingToken}`;
}

export async function revokeTrackingLink(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
): Promise<void> {
  await saveTrackingToken(transaction, actor, await lockLoad(transaction, actor, loadId), null);
}

async function saveTrackingToken(
  transaction: Transaction,
  actor: Actor,
  load: StoredLoad,
  trackingToken: string | null,
): Promise<void> {
  if (trackingToken === load.trackingToken) return;
  const change = { load: { ...load, trackingToken }, statusEvents: [] };
  await saveLoadChange(transaction, load, change, actor.now);
}
