import type { OverdueInvoice, Receivables, UninvoicedLoad } from '@dockmile/domain/revenue';

export interface ReceivableSection {
  title: string;
  totalCents: number;
  totalCount: number;
  /** Below `totalCount` when the server capped the list. */
  listedCount: number;
}

export type ReceivableItem =
  | { id: string; kind: 'heading'; section: ReceivableSection }
  | { id: string; kind: 'overdue'; invoice: OverdueInvoice }
  | { id: string; kind: 'uninvoiced'; load: UninvoicedLoad };

/** Flattens the two lists and their headings for one virtualized list. */
export function listReceivableItems(receivables: Receivables): ReceivableItem[] {
  const { overdueCents, overdueCount, uninvoicedCents, uninvoicedCount } = receivables;
  return [
    ...prependHeading(
      { title: 'Overdue', totalCents: overdueCents, totalCount: overdueCount },
      receivables.overdueInvoices.map((invoice) => ({ id: invoice.id, kind: 'overdue', invoice })),
    ),
    ...prependHeading(
      { title: 'Not invoiced yet', totalCents: uninvoicedCents, totalCount: uninvoicedCount },
      receivables.uninvoicedLoads.map((load) => ({ id: load.id, kind: 'uninvoiced', load })),
    ),
  ];
}

function prependHeading(
  totals: Omit<ReceivableSection, 'listedCount'>,
  items: ReceivableItem[],
): ReceivableItem[] {
  if (items.length === 0) return [];
  const section = { ...totals, listedCount: items.length };
  return [{ id: section.title, kind: 'heading', section }, ...items];
}
