import { type Plan, PLAN_NAMES, type SeatUsage } from '@dockmile/domain/plan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/core/Text';
import { palette, radii, spacing } from '@/constants/theme';
import { formatCount } from '@/lib/formatCount';

export function SeatMeter({ plan, seats }: { plan: Plan; seats: SeatUsage }): ReactElement {
  return (
    <View accessible style={styles.meter}>
      <Text variant="section">{PLAN_NAMES[plan]} plan</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * seats.usedCount) / seats.limit}%` }]} />
      </View>
      <Text variant="small" color="textSecondary">
        {seats.usedCount} of {formatCount(seats.limit, 'driver seat')} used
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: palette.pressed,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: palette.gold },
});
