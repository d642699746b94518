import { isPositionStale } from '@dockmile/domain/eta';
import { getLoadLabel, type Load } from '@dockmile/domain/load';
import { getProgressLabel, STOP_KIND_LABELS } from '@dockmile/domain/statusLabels';
import { getCoordinates, STOP_KINDS, type StopKind } from '@dockmile/domain/stop';
import { formatPositionAge } from '@dockmile/domain/stopTimeFormat';
import { router } from 'expo-router';

import { sizes } from '@/constants/theme';
import { getTruckName, listTrucks, type Truck } from '@/lib/map/mapLoads';
import type { MapPin } from '@/services/MapView';

import { StopPin } from './StopPin';
import { measureTruckPin, TruckPin } from './TruckPin';

export function createFleetPins(loads: readonly Load[], now: string): MapPin[] {
  return [
    ...loads.flatMap((load) =>
      STOP_KINDS.flatMap((stopKind) => createStopPin(load, stopKind) ?? []),
    ),
    ...listTrucks(loads).map((truck) => createTruckPin(truck, now)),
  ];
}

function createStopPin(load: Load, stopKind: StopKind): MapPin | null {
  const coordinates = getCoordinates(load[stopKind]);
  if (!coordinates) return null;
  return {
    id: `${stopKind}:${load.id}`,
    coordinates,
    label: `${STOP_KIND_LABELS[stopKind]} of load ${getLoadLabel(load)}`,
    content: <StopPin stopKind={stopKind} />,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    anchorY: 0.5,
    zIndex: 1,
    onPress: () => router.navigate(`/loads/${load.id}`),
  };
}

function createTruckPin({ load, position }: Truck, now: string): MapPin {
  const isStale = isPositionStale(position, now);
  const truckName = getTruckName(load);
  const status = getProgressLabel(load);
  const details = [formatPositionAge(position.recordedAt, now)];
  if (load.isLocationOff) details.push('Location off');
  return {
    id: `truck:${load.driverId}`,
    coordinates: position,
    label: [isStale ? `Last known position of ${truckName}` : truckName, status, ...details].join(
      ', ',
    ),
    content: (
      <TruckPin name={load.driver?.truckNumber ?? truckName} {...{ status, details, isStale }} />
    ),
    ...measureTruckPin(details.length),
    anchorY: 1,
    zIndex: 2,
    onPress: () => router.navigate(`/loads/${load.id}`),
  };
}
