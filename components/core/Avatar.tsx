import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, tones } from '@/constants/theme';

import { Text } from './Text';

export function Avatar({
  name,
  size = sizes.touchTarget,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const initials = name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant={size > sizes.touchTarget ? 'section' : 'smallStrong'}
        color="goldTint"
        allowFontScaling={false}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: palette.goldTint,
    backgroundColor: tones.gold.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
