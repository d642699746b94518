import type { Load } from '@dockmile/domain/load';
import { calculateRatePerMileCents, estimateLoadMiles } from '@dockmile/domain/mileage';
import { formatCents } from '@dockmile/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadAlertBadges } from '@/components/board/LoadAlertBadges';
import { Card } from '@/components/core/Card';
import { DetailRow } from '@/components/core/DetailRow';
import { Text } from '@/components/core/Text';
import { LoadStatusBadge } from '@/components/loads/LoadStatusBadge';
import { palette, spacing } from '@/constants/theme';

export function LoadSummaryCard({ load }: { load: Load }): ReactElement {
  const { brokerName, brokerEmail, referenceNumbers } = load;
  const miles = estimateLoadMiles(load);
  const ratePerMileCents = calculateRatePerMileCents(load);
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.brokerName}>
          {brokerName}
        </Text>
        <LoadStatusBadge load={load} />
      </View>
      <View>
        <Text
          variant="title"
          color={load.status === 'cancelled' ? 'textMuted' : 'success'}
          isTabular
        >
          {formatCents(load.rateCents ?? 0)}
        </Text>
        {miles !== null && ratePerMileCents !== null && (
          <Text variant="small" color="textSecondary">
            About {miles.toLocaleString('en-US')} mi · {formatCents(ratePerMileCents)} per mile
          </Text>
        )}
      </View>
      <LoadAlertBadges load={load} />
      <View style={styles.details}>
        <DetailRow
          label={referenceNumbers.length > 1 ? 'References' : 'Reference'}
          value={referenceNumbers.join('\n') || 'None'}
        />
        {brokerEmail !== null && <DetailRow label="Email" value={brokerEmail} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  brokerName: { flex: 1 },
  details: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: palette.cardBorder,
  },
});
