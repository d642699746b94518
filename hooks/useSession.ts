import { createContext, use } from 'react';

import type { Membership } from '@/apis/auth';
import type { MemberRuntime } from '@/lib/session/memberRuntime';
import type { SessionState } from '@/lib/session/sessionManager';

export const SessionContext = createContext<SessionState | null>(null);

export function useSessionState(): SessionState {
  const state = use(SessionContext);
  if (!state) throw new Error('useSessionState requires a SessionContext provider');
  return state;
}

/** For screens behind sign-in and company set-up. */
export function useMember(): MemberRuntime & Membership {
  const { member, session } = useSessionState();
  if (!member || !session?.user || !session.company) {
    throw new Error('useMember requires a session with a user and a company');
  }
  return { ...member, user: session.user, company: session.company };
}
