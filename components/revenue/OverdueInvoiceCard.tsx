import type { OverdueInvoice } from '@dockmile/domain/revenue';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Row } from '@/components/core/Row';
import { usePaymentReminder } from '@/hooks/usePaymentReminder';
import { useQueueItems } from '@/hooks/useWriteQueue';
import { formatCount } from '@/lib/formatCount';
import { formatFullDate } from '@/lib/formatDates';
import { hasQueuedPayment } from '@/lib/revenue/queuedPayment';

import { ReceivableSummary } from './ReceivableSummary';

export function OverdueInvoiceCard({ invoice }: { invoice: OverdueInvoice }): ReactElement {
  const openReminder = usePaymentReminder(invoice);
  const isPaymentQueued = hasQueuedPayment(useQueueItems(), invoice.loadId);
  const descriptionLines = [
    `Invoice ${invoice.number} · Due ${formatFullDate(invoice.dueAt)}`,
    invoice.factorName && `Factored by ${invoice.factorName}`,
    invoice.sentAt === null && 'Not marked as sent',
  ];

  return (
    <Card
      onPress={() => router.push(`/loads/${invoice.loadId}`)}
      footer={
        isPaymentQueued ? (
          <Badge tone="success" icon="cloud-upload" label="Marked paid on this phone" />
        ) : (
          <Row isSpread canWrap>
            <Row>
              <Badge tone="error" label={`${formatCount(invoice.daysOverdue, 'day')} overdue`} />
            </Row>
            <Button
              isCompact
              icon="mail-outline"
              label="Remind"
              accessibilityLabel={`Remind about invoice ${invoice.number}`}
              onPress={openReminder}
            />
          </Row>
        )
      }
    >
      <ReceivableSummary
        brokerName={invoice.brokerName}
        amountCents={invoice.totalCents}
        description={descriptionLines.filter(Boolean).join('\n')}
      />
    </Card>
  );
}
