import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { fontFamilies, palette, radii, spacing, textStyles } from '@/constants/theme';

interface TruckPinProps {
  name: string;
  status: string;
  /** One line each. */
  details: string[];
  isStale: boolean;
}

const WIDTH = 160;
const BORDER_WIDTH = 1;
const STEM_HEIGHT = 10;
const DOT_SIZE = 8;

/** A native marker needs a fixed size, so the pin's text does not scale. TruckCard's text does. */
export function measureTruckPin(detailCount: number): { width: number; height: number } {
  const labelHeight =
    (1 + detailCount) * textStyles.caption.lineHeight + 2 * (spacing.xs + BORDER_WIDTH);
  return { width: WIDTH, height: labelHeight + STEM_HEIGHT + DOT_SIZE };
}

export function TruckPin({ name, status, details, isStale }: TruckPinProps): ReactElement {
  const fill = isStale ? styles.stale : styles.live;
  const color = isStale ? 'background' : 'onAction';
  const textProps = {
    variant: 'caption',
    color,
    numberOfLines: 1,
    allowFontScaling: false,
  } as const;
  return (
    <View style={styles.pin}>
      <View testID="truck-pin" style={[styles.label, fill]}>
        <View style={styles.title}>
          <Icon name={isStale ? 'history' : 'local-shipping'} size={14} color={color} />
          <Text {...textProps}>{name}</Text>
          <Text {...textProps} style={styles.status}>
            · {status}
          </Text>
        </View>
        {details.map((detail, index) => (
          <Text key={index} {...textProps} style={styles.detail}>
            {detail}
          </Text>
        ))}
      </View>
      <View style={[styles.stem, fill]} />
      <View style={[styles.dot, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
  label: {
    maxWidth: WIDTH,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.background,
  },
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  status: { flexShrink: 0 },
  detail: { fontFamily: fontFamilies.regular },
  stem: { width: 2, height: STEM_HEIGHT },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  live: { backgroundColor: palette.action },
  stale: { backgroundColor: palette.textMuted },
});
