import { getInvoiceRecipient } from '@dockmile/domain/invoice';
import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { DetailRow } from '@/components/core/DetailRow';
import { QueryPlaceholder } from '@/components/core/QueryPlaceholder';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { useHasPendingInvoiceAction, useInvoiceAction, useLoadInvoices } from '@/hooks/useInvoices';
import { useMember } from '@/hooks/useSession';
import { formatFullDate } from '@/lib/formatDates';
import { sendInvoice } from '@/lib/invoices/invoiceActions';

import { BillingStatusBadge } from './BillingStatusBadge';
import { BillToSection } from './BillToSection';
import { ChargesCard } from './ChargesCard';
import { InvoiceActionList } from './InvoiceActionList';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';
import { MarkPaidButton } from './MarkPaidButton';
import { MissingEmailNotice } from './MissingEmailNotice';
import { OutdatedInvoiceNotice } from './OutdatedInvoiceNotice';
import { PaymentDetails } from './PaymentDetails';
import { VoidInvoiceList } from './VoidInvoiceList';

interface IssuedInvoiceScreenProps {
  load: Load;
  number: string;
  refetchLoad: () => Promise<unknown>;
}

export function IssuedInvoiceScreen({
  load,
  number,
  refetchLoad,
}: IssuedInvoiceScreenProps): ReactElement {
  const { company } = useMember();
  const invoices = useLoadInvoices(load);
  const { startAction: startSending } = useInvoiceAction(load.id, sendInvoice);
  const isBusy = useHasPendingInvoiceAction(load.id);
  const invoice = invoices.data?.find(({ id }) => id === load.invoiceId);
  const header = <ScreenHeader title={`Invoice ${number}`} subtitle={load.brokerName} />;
  if (!invoice) {
    return (
      <Screen header={header}>
        <QueryPlaceholder query={invoices} />
      </Screen>
    );
  }

  const { snapshot, sentAt } = invoice;
  const hasRecipient = getInvoiceRecipient(snapshot.factoring, load, company) !== null;
  const isPaid = load.status === 'paid';
  const mainAction = sentAt ? (
    <MarkPaidButton isMainAction load={load} isDisabled={isBusy} />
  ) : (
    <Button
      label="Email invoice"
      icon="send"
      isBusy={isBusy}
      isDisabled={!hasRecipient}
      onPress={() => startSending(invoice)}
    />
  );

  return (
    <Screen
      header={header}
      footer={!isPaid && mainAction}
      onRefresh={() => Promise.all([refetchLoad(), invoices.refetch()])}
    >
      {!hasRecipient && <MissingEmailNotice load={load} />}
      <OutdatedInvoiceNotice invoice={invoice} load={load} />
      <InvoiceSummaryCard
        details={invoice}
        totalCents={invoice.totalCents}
        paymentTermsDays={snapshot.paymentTermsDays}
        badge={<BillingStatusBadge load={load} />}
      >
        {sentAt && <DetailRow label="Sent on" value={formatFullDate(sentAt)} />}
        <PaymentDetails load={load} />
      </InvoiceSummaryCard>
      <InvoiceActionList invoice={invoice} isPaid={isPaid} />
      <ChargesCard lineItems={invoice.lineItems} />
      <BillToSection load={load} factoring={snapshot.factoring} snapshot={snapshot} />
      <VoidInvoiceList invoices={invoices.data ?? []} />
    </Screen>
  );
}
