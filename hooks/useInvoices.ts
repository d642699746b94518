import type { Invoice, InvoicePreview } from '@dockmile/domain/invoice';
import type { Load } from '@dockmile/domain/load';
import { SECOND_MS } from '@dockmile/domain/time';
import { type MutationKey, useIsMutating, useMutation, useQuery } from '@tanstack/react-query';

import { getInvoicePreview, listLoadInvoices } from '@/apis/invoices';
import { LOAD_DATA_KEY } from '@/lib/cache/queryKeys';
import { showErrorToast } from '@/lib/errorMessages';
import type { InvoiceDependencies } from '@/lib/invoices/invoiceActions';
import { getInvoiceListKey } from '@/lib/invoices/invoiceCache';

import type { QueryView } from './queryView';
import { useAppRuntime, useServices } from './useAppRuntime';
import { usePolling } from './usePolling';
import { useMember } from './useSession';

export function useLoadInvoices(load: Load): QueryView<Invoice[]> {
  const { api } = useMember();
  const { sessionManager } = useAppRuntime();
  return useQuery({
    queryKey: getInvoiceListKey(load),
    async queryFn() {
      // A draft and an issued invoice are both shown with company settings that any admin can change.
      const [invoices] = await Promise.all([
        listLoadInvoices(api, load.id),
        sessionManager.refreshSession(),
      ]);
      return invoices;
    },
    ...usePolling(),
  });
}

export function useInvoicePreview(loadId: string): QueryView<InvoicePreview> {
  const { api } = useMember();
  return useQuery({
    queryKey: [LOAD_DATA_KEY, 'invoicePreview', loadId],
    queryFn: () => getInvoicePreview(api, loadId),
    ...usePolling(),
  });
}

/** Stays true while the preview that started an action gives way to the issued invoice. */
export function useHasPendingInvoiceAction(loadId: string): boolean {
  return useIsMutating({ mutationKey: getActionKey(loadId) }) > 0;
}

/** Runs one invoice action per load at a time, shows a failure as a toast, and then refetches. */
export function useInvoiceAction<Input>(
  loadId: string,
  performAction: (dependencies: InvoiceDependencies, input: Input) => Promise<void>,
): { startAction: (input: Input) => void; isPending: boolean } {
  const member = useMember();
  const services = useServices();
  const mutationKey = getActionKey(loadId);
  const { mutate, isPending } = useMutation({
    mutationKey,
    // A pending mutation whose screen has unmounted is checked for removal at this interval.
    gcTime: SECOND_MS,
    mutationFn: (input: Input) => performAction({ ...member, services }, input),
    onError: showErrorToast,
    onSettled: () => member.loadCache.refetchLoads(),
  });

  function startAction(input: Input): void {
    if (member.queryClient.isMutating({ mutationKey }) === 0) mutate(input);
  }

  return { startAction, isPending };
}

function getActionKey(loadId: string): MutationKey {
  return ['invoiceAction', loadId];
}
