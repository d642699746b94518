import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { showToast } from '@/store/toastStore';

export function DeactivatedNotice(): ReactElement {
  const { sessionManager } = useAppRuntime();

  async function checkReactivation(): Promise<void> {
    await sessionManager.refreshSession();
    if (!sessionManager.store.getState().member) showToast("You haven't been reactivated yet.");
  }

  return (
    <Notice
      tone="gold"
      icon="person-off"
      message="Your company deactivated your account. Ask your dispatcher to reactivate it, or start with another company below."
      action={{ label: 'Check again', onPress: checkReactivation }}
    />
  );
}
