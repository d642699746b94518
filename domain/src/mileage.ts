import { estimateRoadDistanceMeters } from './geometry';
import { getCoordinates, type StopInput, type StopKind } from './stop';

type Route = Record<StopKind, Pick<StopInput, 'lat' | 'lng'>>;

const METERS_PER_MILE = 1609.344;

/** Returns whole miles from pickup to delivery, or null when either has no coordinates. */
export function estimateLoadMiles({ pickup, delivery }: Route): number | null {
  const origin = getCoordinates(pickup);
  const destination = getCoordinates(delivery);
  if (!origin || !destination) return null;
  return Math.round(estimateRoadDistanceMeters(origin, destination) / METERS_PER_MILE);
}

export function calculateRatePerMileCents(
  load: Route & { rateCents: number | null },
): number | null {
  const miles = estimateLoadMiles(load);
  return miles && load.rateCents ? Math.round(load.rateCents / miles) : null;
}
