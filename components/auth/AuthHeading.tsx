import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/core/Text';
import { palette, radii, spacing, tones } from '@/constants/theme';

export function AuthHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <View aria-hidden style={styles.badge}>
        <Svg width={52} height={52} viewBox="0 0 100 100">
          <Path
            d="M22 22H52a28 28 0 0 1 0 56H22"
            fill="none"
            stroke={palette.onAction}
            strokeWidth={15}
            strokeLinecap="round"
          />
          <Path d="M20 50h8M43 50h8" stroke={palette.gold} strokeWidth={10} strokeLinecap="round" />
        </Svg>
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingTop: 56, paddingBottom: spacing.lg },
  badge: {
    width: 88,
    height: 88,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: tones.action.border,
    backgroundColor: palette.action,
  },
});
