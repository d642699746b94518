import type { Load } from '@dockmile/domain/load';
import { calculateRatePerMileCents, estimateLoadMiles } from '@dockmile/domain/mileage';
import { formatCents } from '@dockmile/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccessoryRow } from '@/components/core/AccessoryRow';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { LoadAlertBadges } from '@/components/loads/LoadAlertBadges';
import { LoadStatusBadge } from '@/components/loads/LoadStatusBadge';

export function LoadSummaryCard({ load }: { load: Load }): ReactElement {
  const { pickup, delivery } = load;
  const miles = estimateLoadMiles(load);
  const ratePerMileCents = calculateRatePerMileCents(load);
  return (
    <Card>
      <AccessoryRow accessory={<LoadStatusBadge load={load} />}>
        <Text variant="bodyStrong">{load.brokerName}</Text>
      </AccessoryRow>
      <View>
        <Text
          variant="title"
          color={load.status === 'cancelled' ? 'textMuted' : 'success'}
          isTabular
        >
          {formatCents(load.rateCents ?? 0)}
        </Text>
        {pickup.cityState !== null && delivery.cityState !== null && (
          <Text variant="smallStrong">
            {pickup.cityState} to {delivery.cityState}
          </Text>
        )}
        {miles !== null && ratePerMileCents !== null && (
          <Text variant="small" color="textSecondary">
            About {miles.toLocaleString('en-US')} mi · {formatCents(ratePerMileCents)} per mile
          </Text>
        )}
      </View>
      <LoadAlertBadges load={load} />
    </Card>
  );
}
