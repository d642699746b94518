export type LocationService = object;

export const deviceLocation: LocationService = {};
