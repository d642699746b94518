import { calculateDistanceMeters, type Coordinates } from '@dockmile/domain/geometry';

import { formatCityState, listLocalities, selectNearestLocality } from './zipTable';

/** Less than the width of a one-degree grid cell anywhere in the contiguous states. */
const MAX_DISTANCE_METERS = 70_000;
const CELL_OFFSETS = [-1, 0, 1];

const localitiesByCellKey = Map.groupBy(listLocalities(), ({ lat, lng }) => getCellKey(lat, lng));

/** Returns `Limon, CO` for the nearest ZIP centroid within MAX_DISTANCE_METERS. */
export function findNearestCity(position: Coordinates): string | null {
  const cellKeys = CELL_OFFSETS.flatMap((latOffset) =>
    CELL_OFFSETS.map((lngOffset) => getCellKey(position.lat + latOffset, position.lng + lngOffset)),
  );
  const candidates = cellKeys.flatMap((cellKey) => localitiesByCellKey.get(cellKey) ?? []);
  const locality = selectNearestLocality(candidates, position);
  if (!locality || calculateDistanceMeters(position, locality) > MAX_DISTANCE_METERS) return null;
  return formatCityState(locality);
}

function getCellKey(lat: number, lng: number): string {
  return `${Math.floor(lat)},${Math.floor(lng)}`;
}
