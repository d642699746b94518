import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, type Tone, tones } from '@/constants/theme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** A large circle, for empty states and dialogs. */
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'action', isLarge }: IconTileProps): ReactElement {
  const { color, fill, border } = tones[tone];
  return (
    <View
      style={[styles.tile, isLarge && styles.large, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={icon} color={color} size={isLarge ? 32 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 72, height: 72, borderRadius: radii.pill, borderWidth: 1 },
});
