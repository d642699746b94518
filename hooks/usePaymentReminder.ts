import { getInvoiceBaseName } from '@dockmile/domain/invoice';
import type { OverdueInvoice } from '@dockmile/domain/revenue';

import { downloadDocument } from '@/apis/documents';
import { NetworkError } from '@/apis/errors';
import { buildPaymentReminder } from '@/lib/revenue/paymentReminder';

import { useMailOrShare } from './useMailOrShare';
import { useMember } from './useSession';

/** Returns a function that opens the reminder for `invoice`, with its PDF attached. */
export function usePaymentReminder(invoice: OverdueInvoice): () => Promise<void> {
  const { api, company } = useMember();
  const openDraft = useMailOrShare();

  async function downloadAttachments(): Promise<string[]> {
    if (!invoice.documentId) return [];
    const document = { id: invoice.documentId, mime: 'application/pdf' } as const;
    try {
      return [await downloadDocument(api, document, getInvoiceBaseName(invoice))];
    } catch (error) {
      // The reminder's text is complete without the PDF, and a mail app can queue it offline.
      if (error instanceof NetworkError) return [];
      throw error;
    }
  }

  return () => openDraft(buildPaymentReminder(invoice, company), downloadAttachments);
}
