import type { LoadProgress } from './load';
import { calculateElapsedMs, HOUR_MS } from './time';

const EXPIRY_AFTER_DELIVERY_MS = 48 * HOUR_MS;

/** Whether a tracking link for this load can be created or opened at `now`. */
export function isTrackable(
  { status, deliveredAt }: Pick<LoadProgress, 'status' | 'deliveredAt'>,
  now: string,
): boolean {
  if (status === 'cancelled') return false;
  return deliveredAt === null || calculateElapsedMs(deliveredAt, now) < EXPIRY_AFTER_DELIVERY_MS;
}
