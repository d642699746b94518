import type { Coordinates } from '@dockmile/domain/geometry';

import type { MapRegion } from '@/services/MapView';

export const CONTIGUOUS_US_REGION: MapRegion = { lat: 38.5, lng: -96, latSpan: 26, lngSpan: 60 };

// Leaves room for the label of a pin that lies on the edge.
const FIT_MARGIN_FACTOR = 1.6;
const MIN_FITTED_SPAN_DEGREES = 0.2;
// About 100 miles, which separates a truck's pin from those of its neighbors.
const TRUCK_SPAN_DEGREES = 1.5;
const MAX_LAT_DEGREES = 85;
const MAX_LNG_SPAN_DEGREES = 150;

/** `points` must not be empty. */
export function fitRegion(points: readonly Coordinates[]): MapRegion {
  const [lat, latSpan] = measureRange(points.map((point) => point.lat));
  const [lng, lngSpan] = measureRange(points.map((point) => point.lng));
  return scaleRegion({ lat, lng, latSpan, lngSpan }, FIT_MARGIN_FACTOR);
}

export function createTruckRegion({ lat, lng }: Coordinates): MapRegion {
  return { lat, lng, latSpan: TRUCK_SPAN_DEGREES, lngSpan: TRUCK_SPAN_DEGREES };
}

/** The spans are capped, because MapKit throws for a region that leaves the globe. */
export function scaleRegion(region: MapRegion, factor: number): MapRegion {
  const maxLatSpan = 2 * Math.max(0, MAX_LAT_DEGREES - Math.abs(region.lat));
  return {
    ...region,
    latSpan: Math.min(region.latSpan * factor, maxLatSpan),
    lngSpan: Math.min(region.lngSpan * factor, MAX_LNG_SPAN_DEGREES),
  };
}

function measureRange(degrees: number[]): [center: number, span: number] {
  const minimum = Math.min(...degrees);
  const maximum = Math.max(...degrees);
  return [(minimum + maximum) / 2, Math.max(maximum - minimum, MIN_FITTED_SPAN_DEGREES)];
}
