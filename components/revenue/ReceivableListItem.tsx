import type { ReactElement } from 'react';

import type { ReceivableItem } from '@/lib/revenue/receivableItems';

import { OverdueInvoiceCard } from './OverdueInvoiceCard';
import { ReceivableHeading } from './ReceivableHeading';
import { UninvoicedLoadCard } from './UninvoicedLoadCard';

export function ReceivableListItem({ item }: { item: ReceivableItem }): ReactElement {
  switch (item.kind) {
    case 'heading':
      return <ReceivableHeading section={item.section} />;
    case 'overdue':
      return <OverdueInvoiceCard invoice={item.invoice} />;
    case 'uninvoiced':
      return <UninvoicedLoadCard load={item.load} />;
  }
}
