import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/core/Text';
import { spacing } from '@/constants/theme';
import { formatTotal } from '@/lib/revenue/revenueText';

interface ReceivableSummaryProps {
  brokerName: string;
  amountCents: number;
  description: string;
}

export function ReceivableSummary({
  brokerName,
  amountCents,
  description,
}: ReceivableSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.brokerName}>
          {brokerName}
        </Text>
        <Text variant="bodyStrong" color="gold" isTabular>
          {formatTotal(amountCents)}
        </Text>
      </View>
      <Text variant="small" color="textMuted">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  brokerName: { flex: 1 },
});
