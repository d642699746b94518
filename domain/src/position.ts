import * as z from 'zod';

import { idSchema, timestampSchema } from './fields';
import { calculateDistanceMeters, type Coordinates, coordinatesSchema } from './geometry';
import { calculateElapsedMs, DAY_MS, MINUTE_MS, SECOND_MS } from './time';

export const MAX_POSITIONS_PER_BATCH = 500;
const MAX_ACCURACY_METERS = 200;
const MAX_FUTURE_MS = 10 * MINUTE_MS;
const MAX_AGE_MS = 14 * DAY_MS;

export interface Position extends Coordinates {
  recordedAt: string;
  speedMps?: number | null;
  heading?: number | null;
  accuracyMeters?: number | null;
}

export interface LoadPosition extends Position {
  loadId: string;
}

// iOS reports an unknown measurement as -1.
const measurementSchema = z
  .number()
  .nullish()
  .transform((value) => (value == null || value < 0 ? null : value));

export const loadPositionSchema = coordinatesSchema.extend({
  loadId: idSchema,
  recordedAt: timestampSchema,
  speedMps: measurementSchema,
  heading: measurementSchema,
  accuracyMeters: measurementSchema,
});

/** Items are validated singly, so that one invalid position does not reject its batch. */
export const positionBatchSchema = z.object({
  positions: z
    .array(z.unknown())
    .max(MAX_POSITIONS_PER_BATCH, `A batch holds at most ${MAX_POSITIONS_PER_BATCH} positions`),
});

export interface PositionBatchResult {
  /** A position that was stored by an earlier request counts as neither stored nor rejected. */
  storedCount: number;
  rejectedCount: number;
  loads: { id: string; shouldTrack: boolean }[];
}

export function isAccurate(position: Pick<Position, 'accuracyMeters'>): boolean {
  return (position.accuracyMeters ?? 0) <= MAX_ACCURACY_METERS;
}

export function hasPlausibleTime(position: Position, now: string): boolean {
  const ageMs = calculateElapsedMs(position.recordedAt, now);
  return ageMs >= -MAX_FUTURE_MS && ageMs <= MAX_AGE_MS;
}

export function isRecordedAfter(position: Position, other: Position | null): boolean {
  return other === null || position.recordedAt > other.recordedAt;
}

export function calculateSpeedMps(from: Position, to: Position): number {
  const elapsedSeconds = calculateElapsedMs(from.recordedAt, to.recordedAt) / SECOND_MS;
  return calculateDistanceMeters(from, to) / elapsedSeconds;
}

export function sortByRecordedAt<Item extends Position>(positions: readonly Item[]): Item[] {
  return [...positions].sort((left, right) =>
    calculateElapsedMs(right.recordedAt, left.recordedAt),
  );
}
