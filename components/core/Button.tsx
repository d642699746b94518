import { type ReactElement, useRef, useState } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import type { IconName } from '@/constants/icons';
import {
  type ColorName,
  opacities,
  palette,
  radii,
  sizes,
  spacing,
  tones,
} from '@/constants/theme';
import { useServices } from '@/hooks/useAppRuntime';
import { showErrorToast } from '@/lib/errorMessages';

import { Icon } from './Icon';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is busy. A rejection shows an error toast. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAction',
  secondary: 'textPrimary',
  destructive: 'error',
  text: 'actionTint',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { haptics } = useServices();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isHandlingPress = useRef(false);
  const showsSpinner = isBusy || isPending;
  const color = LABEL_COLORS[variant];

  async function handlePress(): Promise<void> {
    if (isHandlingPress.current) return;
    isHandlingPress.current = true;
    if (variant === 'primary') haptics.playImpact();
    try {
      const result = onPress();
      setIsPending(result instanceof Promise);
      await result;
    } catch (error) {
      showErrorToast(error);
    }
    isHandlingPress.current = false;
    setIsPending(false);
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={showsSpinner}
      disabled={isDisabled || showsSpinner}
      onPress={() => void handlePress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {showsSpinner && <ActivityIndicator color={palette[color]} />}
      {icon && !showsSpinner && <Icon name={icon} color={color} />}
      <Text variant={isCompact ? 'smallStrong' : 'bodyStrong'} color={color} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: palette.action },
  secondary: {
    backgroundColor: palette.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
  },
  destructive: {
    backgroundColor: tones.error.fill,
    borderWidth: 1,
    borderColor: tones.error.border,
  },
  text: { minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
