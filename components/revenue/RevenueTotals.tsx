import type { Revenue } from '@dockmile/domain/revenue';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { formatDateRange, formatTotal } from '@/lib/revenue/revenueText';

import { StatCard } from './StatCard';

export function RevenueTotals({ revenue }: { revenue: Revenue }): ReactElement {
  const { earnedCents, outstandingCents, overdueCents, paidCents } = revenue;
  const hasOverdue = overdueCents > 0;
  return (
    <View style={styles.grid}>
      <StatCard
        isLarge
        label="Earned"
        icon="local-shipping"
        color="gold"
        amountCents={earnedCents}
        caption={formatDateRange(revenue)}
      />
      <StatCard
        label="Outstanding"
        icon="schedule"
        color="actionTint"
        amountCents={outstandingCents}
        caption={hasOverdue ? `${formatTotal(overdueCents)} overdue` : 'As of today'}
        captionColor={hasOverdue ? 'error' : undefined}
      />
      <StatCard
        label="Paid"
        icon="check-circle-outline"
        color="success"
        amountCents={paidCents}
        caption="In these dates"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
});
