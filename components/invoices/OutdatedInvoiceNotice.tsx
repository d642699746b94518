import type { Invoice } from '@dockmile/domain/invoice';
import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { useMember } from '@/hooks/useSession';
import { listInvoiceChanges } from '@/lib/invoices/invoiceChanges';

interface OutdatedInvoiceNoticeProps {
  invoice: Invoice;
  load: Load;
}

/** Warns that an unpaid invoice lacks a later correction or receipt. */
export function OutdatedInvoiceNotice({
  invoice,
  load,
}: OutdatedInvoiceNoticeProps): ReactElement | null {
  const { company } = useMember();
  const changes = listInvoiceChanges(invoice, load, company);
  if (changes.length === 0 || load.status === 'paid') return null;
  return (
    <Notice
      tone="gold"
      icon="history"
      message={`Changed since this invoice was created: ${changes.join(', ')}. Void and reissue it to bring it up to date.`}
    />
  );
}
