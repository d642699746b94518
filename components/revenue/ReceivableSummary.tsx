import { AccessoryRow } from '@/components/core/AccessoryRow';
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
      <AccessoryRow
        accessory={
          <Text variant="bodyStrong" color="gold" isTabular>
            {formatTotal(amountCents)}
          </Text>
        }
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {brokerName}
        </Text>
      </AccessoryRow>
      <Text variant="small" color="textMuted">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs } });
