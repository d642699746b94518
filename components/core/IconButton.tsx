import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, palette, radii, sizes } from '@/constants/theme';

import { Icon } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isPlain?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  isPlain,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      style={({ pressed }) => [styles.button, !isPlain && styles.filled, pressed && styles.pressed]}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: palette.control, borderWidth: 1, borderColor: palette.cardBorder },
  pressed: { backgroundColor: palette.pressed },
});
