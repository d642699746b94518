import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { palette, radii, spacing } from '@/constants/theme';

import { Card } from './Card';

const CARD_KEYS = ['first', 'second', 'third'];
const LINE_WIDTHS = ['55%', '85%', '70%'] as const;

export function SkeletonCards(): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { opacity }]}
    >
      {CARD_KEYS.map((key) => (
        <Card key={key}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  line: { height: 16, borderRadius: radii.pill, backgroundColor: palette.cardBorder },
});
