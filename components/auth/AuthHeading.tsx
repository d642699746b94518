import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/core/Text';
import { LOGO_STROKES } from '@/constants/logo';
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
          {LOGO_STROKES.map(({ path, width, color }) => (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={color}
              strokeWidth={width}
              strokeLinecap="round"
            />
          ))}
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
  heading: { gap: spacing.sm, paddingTop: 56, paddingBottom: spacing.lg },
  badge: {
    alignSelf: 'center',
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
