const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export const PICKUP_COORDINATES = { lat: 39.7842, lng: -104.9317 };
export const DELIVERY_COORDINATES = { lat: 39.0881, lng: -94.6889 };
export const PICKUP_ADDRESS = '4800 Dahlia St, Denver, CO 80216';
export const DELIVERY_ADDRESS = '5000 Kansas Ave, Kansas City, KS 66106';

export function offsetNorth({ lat, lng }, distanceMeters: number) {
  return { lat: lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE, lng };
}

export const ADDRESS_ONLY_STOPS = {
  pickup: { address: PICKUP_ADDRESS },
  delivery: { address: DELIVERY_ADDRESS },
};
