import type { Load } from '@dockmile/domain/load';
import { formatCents } from '@dockmile/domain/money';
import { getAmountDueCents } from '@dockmile/domain/payment';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { DetailRow } from '@/components/core/DetailRow';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { useLoadInvoices } from '@/hooks/useInvoices';
import { formatFullDate } from '@/lib/formatDates';

import { BillingStatusBadge } from './BillingStatusBadge';
import { MarkPaidButton } from './MarkPaidButton';
import { OutdatedInvoiceNotice } from './OutdatedInvoiceNotice';
import { PaymentDetails } from './PaymentDetails';

/** The invoice and payment of a load. Null until the load is delivered. */
export function LoadBillingCard({ load }: { load: Load }): ReactElement | null {
  const isDelivered = load.status === 'delivered' || load.status === 'paid';
  return isDelivered ? <DeliveredLoadBilling load={load} /> : null;
}

function DeliveredLoadBilling({ load }: { load: Load }): ReactElement {
  const { invoice, status } = load;
  // This query also lets the invoice screen open without waiting for the network.
  const fullInvoice = useLoadInvoices(load).data?.find(({ id }) => id === load.invoiceId);

  return (
    <Card title={invoice ? `Invoice ${invoice.number}` : 'Billing'}>
      <Row isSpread canWrap>
        <Text variant="title" color="gold" isTabular>
          {formatCents(getAmountDueCents(load))}
        </Text>
        <BillingStatusBadge load={load} />
      </Row>
      {invoice && status === 'delivered' && (
        <DetailRow label="Due" value={formatFullDate(invoice.dueAt)} />
      )}
      {fullInvoice && <OutdatedInvoiceNotice invoice={fullInvoice} load={load} />}
      <PaymentDetails load={load} />
      {invoice && (
        <Button
          isCompact
          variant="secondary"
          icon="receipt-long"
          label="View invoice"
          onPress={() => router.push(`/loads/${load.id}/invoice`)}
        />
      )}
      {/* Once the invoice is sent, LoadBillingAction shows this button. */}
      {status === 'delivered' && !invoice?.sentAt && <MarkPaidButton load={load} />}
    </Card>
  );
}
