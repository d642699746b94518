import { calculateDistanceMeters, type Coordinates } from '@dockmile/domain/geometry';
import { getCoordinates, type StopLocationPreview } from '@dockmile/domain/stop';

/** `unchecked` is an address that the server has not been able to preview. */
export type LocationSource = StopLocationPreview['source'] | 'pin' | 'unchecked';

// The distance from a ZIP code or city beyond which the server discards a pin after an edit.
const MAX_PIN_DISTANCE_METERS = 60_000;

export function getLocationSource(
  pin: Coordinates | null,
  preview: StopLocationPreview | undefined,
): LocationSource {
  if (!pin) return preview?.source ?? 'unchecked';
  const isFacilityCopy =
    preview?.source === 'facility' && preview.lat === pin.lat && preview.lng === pin.lng;
  return isFacilityCopy ? 'facility' : 'pin';
}

export function isPinFarFromAddress(
  pin: Coordinates,
  preview: StopLocationPreview | undefined,
): boolean {
  const addressCoordinates = preview && getCoordinates(preview);
  if (!addressCoordinates) return false;
  return calculateDistanceMeters(pin, addressCoordinates) > MAX_PIN_DISTANCE_METERS;
}

/** The server takes a stop's time zone from its coordinates, and from the company without any. */
export function describeTimeZone(
  pin: Coordinates | null,
  preview: StopLocationPreview | undefined,
): string {
  if (!pin && preview?.source === 'none') return "Times are in your company's time zone.";
  if (pin && isPinFarFromAddress(pin, preview)) return "Times are in the pin's time zone.";
  if (preview?.cityState) return `Times are local time in ${preview.cityState}.`;
  return 'Times are local time at this stop.';
}
