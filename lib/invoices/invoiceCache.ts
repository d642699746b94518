import type { Invoice } from '@dockmile/domain/invoice';
import type { Load } from '@dockmile/domain/load';
import type { QueryKey } from '@tanstack/react-query';

import { LOAD_DATA_KEY } from '../cache/queryKeys';
import type { MemberRuntime } from '../session/memberRuntime';

/** Includes `invoiceId`, so that the list is fetched as soon as another admin issues or voids. */
export function getInvoiceListKey(load: Pick<Load, 'id' | 'invoiceId'>): QueryKey {
  return [LOAD_DATA_KEY, 'invoices', load.id, load.invoiceId];
}

/** Stores the result of an invoice write in its load's invoice list and in the load itself. */
export async function cacheInvoice(
  { queryClient, loadCache }: Pick<MemberRuntime, 'queryClient' | 'loadCache'>,
  invoice: Invoice,
): Promise<void> {
  const load = loadCache.findLoad(invoice.loadId);
  if (!load) return loadCache.refetchLoads();

  const { id, number, totalCents, dueAt, sentAt, daysOverdue } = invoice;
  const updatedLoad = invoice.voidedAt
    ? { ...load, invoiceId: null, invoice: null }
    : { ...load, invoiceId: id, invoice: { id, number, totalCents, dueAt, sentAt, daysOverdue } };
  const cachedInvoices = queryClient.getQueryData<Invoice[]>(getInvoiceListKey(load)) ?? [];
  const otherInvoices = cachedInvoices.filter((cachedInvoice) => cachedInvoice.id !== id);
  queryClient.setQueryData(getInvoiceListKey(updatedLoad), [invoice, ...otherInvoices]);
  await loadCache.replaceLoad(load.id, updatedLoad);
}
