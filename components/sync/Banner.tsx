import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import type { IconName } from '@/constants/icons';
import { opacities, radii, sizes, spacing, type Tone, tones } from '@/constants/theme';

interface BannerProps {
  message: string;
  tone: Tone;
  icon: IconName;
  /** Makes the whole banner a button that opens this screen. */
  href?: Href;
}

/** A one-line status. Unlike Notice, it takes no second line for its action on a narrow phone. */
export function Banner({ message, tone, icon, href }: BannerProps): ReactElement {
  const { color, fill, border } = tones[tone];
  const style = [styles.banner, { backgroundColor: fill, borderColor: border }];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <Text variant="small" color={color} aria-live="polite" style={styles.message}>
        {message}
      </Text>
    </>
  );
  if (!href) return <View style={style}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={message}
      onPress={() => router.push(href)}
      style={({ pressed }) => [style, styles.button, pressed && styles.pressed]}
    >
      {content}
      <Icon name="chevron-right" color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  button: { minHeight: sizes.touchTarget, paddingRight: spacing.xs },
  message: { flex: 1 },
  pressed: { opacity: opacities.pressed },
});
