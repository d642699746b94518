import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/constants/icons';
import { palette, radii, sizes, spacing, type Tone, tones } from '@/constants/theme';
import { dismissToast, type Toast, useToastStore } from '@/store/toastStore';

import { Icon } from './Icon';
import { Text } from './Text';

const APPEARANCE_BY_KIND: Record<
  Toast['kind'],
  { icon: IconName; tone: Tone; durationMs: number }
> = {
  success: { icon: 'check-circle', tone: 'success', durationMs: 2500 },
  info: { icon: 'info', tone: 'action', durationMs: 4000 },
  error: { icon: 'error', tone: 'error', durationMs: 6000 },
};

// Leaves the header's buttons uncovered.
const TOP_OFFSET = sizes.touchTarget + 2 * spacing.md;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, APPEARANCE_BY_KIND[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, tone } = APPEARANCE_BY_KIND[toast.kind];
  return (
    <Animated.View entering={FadeInUp} style={[styles.container, { top: insets.top + TOP_OFFSET }]}>
      <Pressable
        role="alert"
        onPress={dismissToast}
        style={[styles.toast, { borderColor: tones[tone].border }]}
      >
        <Icon name={icon} color={tones[tone].color} />
        <Text variant="smallStrong">{toast.message}</Text>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: palette.floating,
    boxShadow: `0 8px 24px ${palette.scrim}`,
  },
});
