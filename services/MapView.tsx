import type { ComponentType } from 'react';

export type MapViewProps = object;

export function createDeviceMapView(): ComponentType<MapViewProps> | null {
  return null;
}
