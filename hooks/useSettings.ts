import type { UpdateCompanyInput } from '@dockmile/domain/company';
import type { UpdateProfileInput } from '@dockmile/domain/user';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { updateProfile } from '@/apis/account';
import { updateCompany } from '@/apis/company';
import { pickChangedFields } from '@/lib/settings/changedFields';

import { useAppRuntime } from './useAppRuntime';
import { useMember } from './useSession';

/**
 * Rereads the user and the company when the screen gains focus, and returns the same refresh for a
 * pull. The stored values stay on screen when it fails.
 */
export function useSessionRefresh(): () => Promise<void> {
  const { sessionManager } = useAppRuntime();
  const refreshSession = useCallback(
    () => sessionManager.refreshSession().catch(() => undefined),
    [sessionManager],
  );
  useFocusEffect(useCallback(() => void refreshSession(), [refreshSession]));
  return refreshSession;
}

/** Sends only the changed fields, so that it cannot undo a dispatcher's newer edit of another. */
export function useUpdateProfile(): UseMutationResult<void, Error, UpdateProfileInput> {
  const { sessionManager } = useAppRuntime();
  const { api, user } = useMember();
  return useMutation({
    mutationFn: async (fields) => {
      const updatedUser = await updateProfile(api, pickChangedFields(user, fields));
      await sessionManager.updateSession(api, { user: updatedUser });
    },
  });
}

/** Sends only the changed fields, because the stored `nextInvoiceNo` is stale after an invoice. */
export function useUpdateCompany(): UseMutationResult<void, Error, UpdateCompanyInput> {
  const { sessionManager } = useAppRuntime();
  const { api, company } = useMember();
  return useMutation({
    mutationFn: async (fields) => {
      const updatedCompany = await updateCompany(api, pickChangedFields(company, fields));
      await sessionManager.updateSession(api, { company: updatedCompany });
    },
  });
}
