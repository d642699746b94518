import type { Load } from '@dockmile/domain/load';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/core/IconButton';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { listRemainingPoints } from '@/lib/map/mapLoads';
import { CONTIGUOUS_US_REGION, createTruckRegion, fitRegion } from '@/lib/map/regions';
import type { MapRegion } from '@/services/MapView';

import { createFleetPins } from './fleetPins';
import { MapPanel } from './MapPanel';
import { NoTrucksState } from './NoTrucksState';
import { TruckCarousel } from './TruckCarousel';

/** Every truck and active load on one map, above a row of cards. */
export function FleetMap({ loads }: { loads: Load[] }): ReactElement {
  const pins = createFleetPins(loads, useCurrentTime());
  const lines = loads
    .map((load) => ({ id: `line:${load.id}`, points: listRemainingPoints(load) }))
    .filter(({ points }) => points.length > 1);

  const [region, setRegion] = useState<MapRegion | null>(null);
  function showAllPins(): void {
    setRegion(fitRegion(pins.map((pin) => pin.coordinates)));
  }
  function showLoad(load: Load): void {
    const [truckOrNextStop] = listRemainingPoints(load);
    if (truckOrNextStop) setRegion(createTruckRegion(truckOrNextStop));
  }
  // Only the first pins move the camera, so that a poll never takes the user's view away.
  if (!region && pins.length > 0) showAllPins();

  return (
    <>
      <MapPanel
        imagery="streets"
        region={region ?? CONTIGUOUS_US_REGION}
        pins={pins}
        lines={lines}
        controls={
          pins.length > 0 && (
            <IconButton isPlain icon="zoom-out-map" label="Show all trucks" onPress={showAllPins} />
          )
        }
      />
      {loads.length === 0 ? <NoTrucksState /> : <TruckCarousel loads={loads} onSelect={showLoad} />}
    </>
  );
}
