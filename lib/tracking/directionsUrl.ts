import { getGeofenceCenter, type Stop } from '@dockmile/domain/stop';
import { Platform } from 'react-native';

/** A URL that opens the phone's maps app. A stop without a precise location goes by its address. */
export function buildDirectionsUrl(stop: Stop): string {
  const center = getGeofenceCenter(stop);
  const destination = center ? `${center.lat},${center.lng}` : encodeURIComponent(stop.address);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
    : `geo:0,0?q=${destination}`;
}
