import { getInvoiceRecipient, NONPOSITIVE_TOTAL_MESSAGE } from '@dockmile/domain/invoice';
import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Notice } from '@/components/core/Notice';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { Text } from '@/components/core/Text';
import { DetentionCard } from '@/components/detention/DetentionCard';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useInvoiceDraft } from '@/hooks/useInvoiceDraft';
import {
  useHasPendingInvoiceAction,
  useInvoiceAction,
  useInvoicePreview,
  useLoadInvoices,
} from '@/hooks/useInvoices';
import { useMember } from '@/hooks/useSession';
import { getErrorMessage } from '@/lib/errorMessages';
import { issueAndSendInvoice } from '@/lib/invoices/invoiceActions';

import { BillToSection } from './BillToSection';
import { DraftChargesCard } from './DraftChargesCard';
import { DraftNotices } from './DraftNotices';
import { FactoringCard } from './FactoringCard';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';
import { SuggestedCharges } from './SuggestedCharges';
import { VoidInvoiceList } from './VoidInvoiceList';

interface InvoiceDraftScreenProps {
  load: Load;
  refetchLoad: () => Promise<unknown>;
}

export function InvoiceDraftScreen({ load, refetchLoad }: InvoiceDraftScreenProps): ReactElement {
  const { company } = useMember();
  const preview = useInvoicePreview(load.id);
  const invoices = useLoadInvoices(load);
  const draft = useInvoiceDraft(
    load,
    invoices.data?.find((invoice) => invoice.voidedAt),
  );
  const { startAction: issueInvoice } = useInvoiceAction(load.id, issueAndSendInvoice);
  const isBusy = useHasPendingInvoiceAction(load.id);
  useDiscardGuard(draft.hasEditedCharges, "The charges you changed aren't on an invoice yet.");
  const queryError = preview.error ?? invoices.error;
  const hasPositiveTotal = draft.totalCents > 0;
  // The invoice list gives a reissued invoice its charges and its factoring choice.
  const isLoaded = preview.data !== undefined && invoices.data !== undefined;
  const canIssue = isLoaded && hasPositiveTotal && draft.blockers.length === 0;
  const recipientEmail = getInvoiceRecipient(draft.factoring, load, company);

  function refetchQueries(): Promise<unknown> {
    return Promise.all([refetchLoad(), preview.refetch(), invoices.refetch()]);
  }

  return (
    <Screen
      header={<ScreenHeader title="New invoice" subtitle={load.brokerName} />}
      onRefresh={refetchQueries}
      footer={
        <>
          {!hasPositiveTotal && (
            <Notice tone="error" icon="error-outline" message={NONPOSITIVE_TOTAL_MESSAGE} />
          )}
          {canIssue && recipientEmail !== null && (
            <Text variant="small" color="textSecondary" isCentered numberOfLines={2}>
              Goes to {recipientEmail}
            </Text>
          )}
          <Button
            label="Create PDF"
            icon="picture-as-pdf"
            isBusy={isBusy}
            isDisabled={!canIssue}
            onPress={() => issueInvoice(draft.input)}
          />
        </>
      }
    >
      {queryError && (
        <Notice
          tone="neutral"
          icon="error-outline"
          message={getErrorMessage(queryError)}
          action={{ label: 'Try again', onPress: refetchQueries }}
        />
      )}
      <DraftNotices load={load} draft={draft} />
      <InvoiceSummaryCard
        details={preview.data}
        totalCents={draft.totalCents}
        paymentTermsDays={company.paymentTermsDays}
        badge={<Badge label="Draft" icon="edit" />}
      />
      <SuggestedCharges draft={draft} />
      <DraftChargesCard draft={draft} />
      <DetentionCard load={load} />
      <BillToSection load={load} factoring={draft.factoring} />
      {company.factoring && <FactoringCard draft={draft} />}
      <VoidInvoiceList invoices={invoices.data ?? []} />
    </Screen>
  );
}
