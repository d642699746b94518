import { calculateDistanceMeters, type Coordinates } from '@dockmile/domain/geometry';
import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { IconButton } from '@/components/core/IconButton';
import { OverlayHost } from '@/components/core/OverlayHost';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { Text } from '@/components/core/Text';
import { palette, spacing } from '@/constants/theme';
import { CONTIGUOUS_US_REGION, scaleRegion } from '@/lib/map/regions';
import type { MapRegion } from '@/services/MapView';

import { MapPanel } from './MapPanel';

interface PinPickerProps {
  /** Null starts from a view of the whole country. */
  initialCoordinates: Coordinates | null;
  onConfirm: (coordinates: Coordinates) => void;
  onClose: () => void;
}

const INITIAL_SPANS = { latSpan: 0.02, lngSpan: 0.02 };
// In a wider view, a fingertip covers more than the 300 m arrival radius.
const MAX_PRECISE_LNG_SPAN_DEGREES = 0.05;
// A native map reports a center a few meters from the one that it was given.
const MIN_MOVE_METERS = 20;
const ZOOM_FACTOR = 3;
const PIN_SIZE = 48;

/** A full-screen map that moves under a fixed pin, open for as long as it is mounted. */
export function PinPicker({
  initialCoordinates,
  onConfirm,
  onClose,
}: PinPickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [requestedRegion, setRequestedRegion] = useState<MapRegion>(
    initialCoordinates ? { ...initialCoordinates, ...INITIAL_SPANS } : CONTIGUOUS_US_REGION,
  );
  const [visibleRegion, setVisibleRegion] = useState(requestedRegion);
  const isPrecise = visibleRegion.lngSpan <= MAX_PRECISE_LNG_SPAN_DEGREES;
  // An unmoved pin would turn a ZIP centroid into a geofence that the truck never enters.
  const hasMoved =
    !initialCoordinates ||
    calculateDistanceMeters(initialCoordinates, visibleRegion) >= MIN_MOVE_METERS;

  function zoomMap(spanFactor: number): void {
    const region = scaleRegion(visibleRegion, spanFactor);
    setRequestedRegion(region);
    setVisibleRegion(region);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <OverlayHost>
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <ScreenHeader title="Place the pin" onBack={onClose} />
          <MapPanel
            imagery="satellite"
            region={requestedRegion}
            onRegionChange={setVisibleRegion}
            centerOverlay={
              <View style={styles.pin}>
                <Icon name="place" size={PIN_SIZE} color="gold" />
              </View>
            }
            controls={
              <>
                <IconButton
                  isPlain
                  icon="add"
                  label="Zoom in"
                  onPress={() => zoomMap(1 / ZOOM_FACTOR)}
                />
                <IconButton
                  isPlain
                  icon="remove"
                  label="Zoom out"
                  onPress={() => zoomMap(ZOOM_FACTOR)}
                />
              </>
            }
          />
          <View style={styles.footer}>
            <Text variant="small" color="textSecondary" isCentered>
              {isPrecise
                ? 'Move the map until the pin is on the dock.'
                : 'Zoom in until you can see the building.'}
            </Text>
            <Button
              label="Use this location"
              isDisabled={!isPrecise || !hasMoved}
              onPress={() => onConfirm({ lat: visibleRegion.lat, lng: visibleRegion.lng })}
            />
          </View>
        </View>
      </OverlayHost>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  // Raises the icon so that its tip marks the center.
  pin: { marginBottom: PIN_SIZE - spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
