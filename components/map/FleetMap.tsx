import type { MapLoad } from '@dockmile/domain/load';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '@/components/core/IconButton';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { listRemainingPoints } from '@/lib/map/mapLoads';
import { CONTIGUOUS_US_REGION, fitRegion } from '@/lib/map/regions';
import type { MapRegion } from '@/services/MapView';

import { createFleetPins } from './fleetPins';
import { MapPanel } from './MapPanel';
import { NoTrucksState } from './NoTrucksState';
import { TruckCard } from './TruckCard';

const CARD_WIDTH = 300;

/** Every truck and active load on one map, above a row of cards. */
export function FleetMap({ loads }: { loads: MapLoad[] }): ReactElement {
  const pins = createFleetPins(loads, useCurrentTime());
  const lines = loads
    .map((load) => ({ id: `line:${load.id}`, points: listRemainingPoints(load) }))
    .filter(({ points }) => points.length > 1);

  const [fittedRegion, setFittedRegion] = useState<MapRegion | null>(null);
  function showAllPins(): void {
    setFittedRegion(fitRegion(pins.map((pin) => pin.coordinates)));
  }
  // Only the first pins move the camera, so that a poll never takes the user's view away.
  if (!fittedRegion && pins.length > 0) showAllPins();

  return (
    <>
      <MapPanel
        imagery="streets"
        region={fittedRegion ?? CONTIGUOUS_US_REGION}
        pins={pins}
        lines={lines}
        controls={
          pins.length > 0 && (
            <IconButton isPlain icon="zoom-out-map" label="Show all trucks" onPress={showAllPins} />
          )
        }
      />
      {loads.length === 0 ? (
        <NoTrucksState />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={CARD_WIDTH + spacing.md}
          decelerationRate="fast"
          style={styles.scrollView}
          contentContainerStyle={styles.cards}
        >
          {loads.map((load) => (
            <TruckCard key={load.id} load={load} style={styles.card} />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  cards: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  card: { width: CARD_WIDTH },
});
