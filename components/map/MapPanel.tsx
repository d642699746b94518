import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useAppRuntime';
import type { MapViewProps } from '@/services/MapView';

import { MapAttribution } from './MapAttribution';

interface MapPanelProps extends MapViewProps {
  /** Plain icon buttons, shown in the top corner. */
  controls: ReactNode;
  /** Drawn over the center of the map, and transparent to touches. */
  centerOverlay?: ReactNode;
}

/** The device's map with its attribution. Requires `services.MapView`. */
export function MapPanel({ controls, centerOverlay, ...mapProps }: MapPanelProps): ReactElement {
  const { MapView } = useServices();
  if (!MapView) throw new Error('MapPanel requires services.MapView');
  return (
    <View style={styles.panel}>
      <MapView {...mapProps} />
      <View style={[StyleSheet.absoluteFill, styles.centerOverlay]}>{centerOverlay}</View>
      <MapAttribution imagery={mapProps.imagery} />
      {controls ? <View style={styles.controls}>{controls}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.cardBorder,
  },
  centerOverlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.xl,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.background,
  },
});
