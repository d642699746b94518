import type { AccountDeletionPreview, DeleteAccountInput } from '@dockmile/domain/accountDeletion';
import { useQuery } from '@tanstack/react-query';

import { getDeletionPreview, requestDeletionCode } from '@/apis/account';
import { deleteAccountAndLocalData } from '@/lib/settings/accountDeletion';
import { showToast } from '@/store/toastStore';

import type { QueryView } from './queryView';
import { useAppRuntime } from './useAppRuntime';
import { useSessionState } from './useSession';

export function useDeletionPreview(): QueryView<AccountDeletionPreview> {
  const { api } = useSessionState();
  // gcTime is 0 so that the warning never shows the answer from an earlier visit.
  return useQuery({
    queryKey: ['deletionPreview'],
    queryFn: () => getDeletionPreview(api),
    gcTime: 0,
  });
}

export function useRequestDeletionCode(): () => Promise<void> {
  const { api } = useSessionState();
  return () => requestDeletionCode(api);
}

export function useDeleteAccount(userIds: string[]): (input: DeleteAccountInput) => Promise<void> {
  const runtime = useAppRuntime();
  return async (input) => {
    await deleteAccountAndLocalData(runtime, input, userIds);
    showToast('Your account was deleted.', 'success');
  };
}
