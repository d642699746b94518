import type { UninvoicedLoad } from '@dockmile/domain/revenue';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { formatFullDate } from '@/lib/formatDates';

import { ReceivableSummary } from './ReceivableSummary';

export function UninvoicedLoadCard({ load }: { load: UninvoicedLoad }): ReactElement {
  const details = [load.referenceNumbers[0], `Delivered ${formatFullDate(load.deliveredDate)}`];
  return (
    <Card onPress={() => router.push(`/loads/${load.id}/invoice`)}>
      <ReceivableSummary
        brokerName={load.brokerName}
        amountCents={load.rateCents}
        description={details.filter(Boolean).join(' · ')}
      />
      <Row isSpread>
        <Text variant="smallStrong" color="actionTint">
          Create invoice
        </Text>
        <Icon name="chevron-right" color="actionTint" />
      </Row>
    </Card>
  );
}
