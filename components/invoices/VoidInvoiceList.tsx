import type { Invoice } from '@dockmile/domain/invoice';
import { formatCents } from '@dockmile/domain/money';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { formatFullDate } from '@/lib/formatDates';

/** Lists the void ones among `invoices`. */
export function VoidInvoiceList({ invoices }: { invoices: Invoice[] }): ReactElement | null {
  if (!invoices.some((invoice) => invoice.voidedAt)) return null;
  return (
    <ListSection title="Voided invoices">
      {invoices.map(
        ({ id, number, totalCents, voidedAt }) =>
          voidedAt && (
            <ListRow
              key={id}
              tone="neutral"
              icon="block"
              label={`Invoice ${number}`}
              description={`${formatCents(totalCents)} · voided ${formatFullDate(voidedAt)}`}
            />
          ),
      )}
    </ListSection>
  );
}
