import type { Invoice } from '@dockmile/domain/invoice';
import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { palette } from '@/constants/theme';
import { useInvoiceAction } from '@/hooks/useInvoices';
import {
  confirmAndVoidInvoice,
  type InvoiceDependencies,
  recordInvoiceSent,
  sendInvoice,
  shareMergedPdf,
  viewInvoicePdf,
} from '@/lib/invoices/invoiceActions';

interface InvoiceActionListProps {
  invoice: Invoice;
  /** Includes a queued payment, which `invoice.paidAt` does not. */
  isPaid: boolean;
}

interface ActionRowProps extends ComponentProps<typeof ListRow> {
  invoice: Invoice;
  performAction: (dependencies: InvoiceDependencies, invoice: Invoice) => Promise<void>;
}

export function InvoiceActionList({ invoice, isPaid }: InvoiceActionListProps): ReactElement {
  const needsSending = !invoice.sentAt && !isPaid;
  return (
    <ListSection>
      <ActionRow
        icon="picture-as-pdf"
        label="View PDF"
        invoice={invoice}
        performAction={viewInvoicePdf}
      />
      <ActionRow
        icon="share"
        label="Share as one PDF"
        description="With the rate con, POD and receipts"
        invoice={invoice}
        performAction={shareMergedPdf}
      />
      {needsSending ? (
        <ActionRow
          icon="mark-email-read"
          label="Mark as sent"
          description="If you sent it another way"
          invoice={invoice}
          performAction={recordInvoiceSent}
        />
      ) : (
        <ActionRow icon="send" label="Email a copy" invoice={invoice} performAction={sendInvoice} />
      )}
      {!isPaid && (
        <ActionRow
          tone="error"
          icon="block"
          label="Void and reissue"
          invoice={invoice}
          performAction={confirmAndVoidInvoice}
        />
      )}
    </ListSection>
  );
}

function ActionRow({ invoice, performAction, ...rowProps }: ActionRowProps): ReactElement {
  const { startAction, isPending } = useInvoiceAction(invoice.loadId, performAction);
  return (
    <ListRow
      {...rowProps}
      accessory={isPending && <ActivityIndicator color={palette.actionTint} />}
      onPress={() => startAction(invoice)}
    />
  );
}
