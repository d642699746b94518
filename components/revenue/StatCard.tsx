import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import type { IconName } from '@/constants/icons';
import { type ColorName, palette, radii, spacing, tones } from '@/constants/theme';
import { formatTotal } from '@/lib/revenue/revenueText';

interface StatCardProps {
  label: string;
  icon: IconName;
  color: ColorName;
  amountCents: number;
  caption: string;
  captionColor?: ColorName;
  /** The screen's main total, on a row of its own. */
  isLarge?: boolean;
}

const MIN_CONTENT_WIDTH = 108;
const DIGIT_WIDTH = 12;

export function StatCard({
  label,
  icon,
  color,
  amountCents,
  caption,
  captionColor = 'textSecondary',
  isLarge,
}: StatCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const amountText = formatTotal(amountCents);
  // A long amount or large system text wraps each card onto its own row.
  const contentWidth = Math.max(MIN_CONTENT_WIDTH, amountText.length * DIGIT_WIDTH) * fontScale;
  return (
    <View
      accessible
      aria-label={`${label} ${amountText}, ${caption}`}
      style={[styles.card, isLarge ? styles.large : { flexBasis: contentWidth + 2 * spacing.lg }]}
    >
      <Row>
        <Icon name={icon} color={color} size={18} />
        <Text variant="smallStrong" color="textSecondary">
          {label}
        </Text>
      </Row>
      <Text
        variant={isLarge ? 'display' : 'section'}
        color={isLarge ? color : 'textPrimary'}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amountText}
      </Text>
      <Text variant="small" color={captionColor}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  large: {
    width: '100%',
    padding: spacing.xl,
    borderColor: tones.gold.border,
    backgroundColor: tones.gold.fill,
  },
});
