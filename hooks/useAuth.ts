import type { CreateCompanyInput } from '@dockmile/domain/company';
import type { RedeemInviteInput } from '@dockmile/domain/invite';
import type { VerifyCodeInput } from '@dockmile/domain/session';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import {
  createCompany,
  type Membership,
  redeemInvite,
  requestSignInCode,
  verifySignInCode,
} from '@/apis/auth';
import type { HttpClient } from '@/apis/client';
import { ApiError } from '@/apis/errors';

import { useAppRuntime } from './useAppRuntime';
import { useSessionState } from './useSession';

export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  const { api } = useSessionState();
  return useMutation({ mutationFn: (email) => requestSignInCode(api, email) });
}

export function useVerifySignInCode(): UseMutationResult<void, Error, VerifyCodeInput> {
  const { sessionManager } = useAppRuntime();
  const { api } = useSessionState();
  // A code works once, so a retry after a dropped connection reuses the token that it gave.
  const verifiedToken = useRef<string>(null);
  return useMutation({
    mutationFn: async (input) => {
      verifiedToken.current ??= (await verifySignInCode(api, input)).token;
      await sessionManager.signIn(verifiedToken.current);
    },
  });
}

export function useCreateCompany(): UseMutationResult<Membership, Error, CreateCompanyInput> {
  return useMembershipMutation(createCompany);
}

export function useRedeemInvite(): UseMutationResult<Membership, Error, RedeemInviteInput> {
  return useMembershipMutation(redeemInvite);
}

function useMembershipMutation<Input>(
  requestMembership: (api: HttpClient, input: Input) => Promise<Membership>,
): UseMutationResult<Membership, Error, Input> {
  const { sessionManager } = useAppRuntime();
  const { api } = useSessionState();
  return useMutation({
    mutationFn: async (input) => {
      const membership = await requestMembership(api, input);
      await sessionManager.updateSession(api, membership);
      return membership;
    },
    onError: async (error) => {
      // A refusal can mean that an earlier attempt succeeded and its response was lost.
      if (error instanceof ApiError) await sessionManager.refreshSession().catch(() => undefined);
    },
  });
}
