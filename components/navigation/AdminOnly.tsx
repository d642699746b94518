import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useMember } from '@/hooks/useSession';

/** Sends a driver who follows a link to an admin screen back to their own loads. */
export function AdminOnly({ children }: { children: ReactNode }): ReactNode {
  return useMember().user.role === 'admin' ? children : <Redirect href="/my-loads" />;
}
