import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import type { IconName } from '@/constants/icons';
import { type ColorName, palette, radii, spacing } from '@/constants/theme';
import type { LocationSource } from '@/lib/loadForm/locationSource';

import { LocationButton, type LocationButtonProps } from './LocationButton';

const AUTOMATIC_ARRIVAL_TEXT = 'GPS marks the arrival and departure on its own.';

const SUMMARIES: Record<
  LocationSource | 'loading',
  { title: string; effect: string; icon: IconName; color: ColorName }
> = {
  facility: {
    title: 'Saved facility',
    effect: AUTOMATIC_ARRIVAL_TEXT,
    icon: 'verified',
    color: 'success',
  },
  pin: {
    title: 'Pinned location',
    effect: AUTOMATIC_ARRIVAL_TEXT,
    icon: 'place',
    color: 'success',
  },
  centroid: {
    title: 'Approximate location',
    effect: "The ETA works, but GPS can't mark the arrival. The driver confirms it.",
    icon: 'location-searching',
    color: 'goldTint',
  },
  none: {
    title: 'Unknown location',
    effect:
      'No ETA, and the driver marks the arrival by hand. End the address with a city and state, or a ZIP.',
    icon: 'not-listed-location',
    color: 'goldTint',
  },
  unchecked: {
    title: 'Not located yet',
    effect: "You can save now. It's located when the load is sent.",
    icon: 'cloud-off',
    color: 'textSecondary',
  },
  loading: {
    title: 'Finding this address',
    effect: "You don't have to wait. The load can be saved either way.",
    icon: 'search',
    color: 'textSecondary',
  },
};

export function StopLocationPanel(props: LocationButtonProps): ReactElement {
  const { isLoading, source } = props.location;
  const { title, effect, icon, color } = SUMMARIES[isLoading ? 'loading' : source];
  return (
    <View style={styles.panel}>
      <Row>
        <Icon name={icon} color={color} />
        <Text variant="smallStrong" color={color}>
          {title}
        </Text>
      </Row>
      <Text variant="small" color="textSecondary">
        {effect}
      </Text>
      <LocationButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: palette.background,
  },
});
