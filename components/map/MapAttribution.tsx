import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { opacities, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useAppRuntime';
import { showErrorToast } from '@/lib/errorMessages';
import type { MapViewProps } from '@/services/MapView';
import { chooseOption } from '@/store/dialogStore';

// Mapbox's unaltered logo, from Mapbox GL JS 1.13 (BSD 3-Clause, © 2020 Mapbox).
import mapboxLogo from './mapboxLogo.png';

const STREETS_LINKS = [
  { label: '© Mapbox', value: 'https://www.mapbox.com/about/maps/' },
  { label: '© OpenStreetMap', value: 'https://www.openstreetmap.org/copyright' },
  { label: 'Improve this map', value: 'https://www.mapbox.com/map-feedback/' },
];
const LINKS_BY_IMAGERY = {
  streets: STREETS_LINKS,
  satellite: [{ label: '© Maxar', value: 'https://www.maxar.com/' }, ...STREETS_LINKS],
};

/** The logo and the links that Mapbox requires on every map. */
export function MapAttribution({ imagery }: Pick<MapViewProps, 'imagery'>): ReactElement {
  const { system } = useServices();

  async function showLinks(): Promise<void> {
    const url = await chooseOption({
      title: 'Map credits',
      options: LINKS_BY_IMAGERY[imagery].map((link) => ({ ...link, icon: 'open-in-new' })),
    });
    if (url) await system.openUrl(url);
  }

  return (
    <Pressable
      role="button"
      aria-label="Map credits"
      onPress={() => void showLinks().catch(showErrorToast)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Image source={mapboxLogo} style={styles.logo} />
      <Icon name="info" color="onAction" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The system's own map notices occupy the bottom corners.
  button: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  logo: { width: 88, height: 23 },
  pressed: { opacity: opacities.pressed },
});
