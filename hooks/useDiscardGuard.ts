import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { confirmDiscard } from '@/lib/confirmDiscard';

/**
 * Asks before the user leaves a screen with unsaved changes. After a save, call the returned
 * function before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, message?: string): () => void {
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isLeaving,
    async ({ repeat }) => {
      if (!(await confirmDiscard(message))) return;
      setIsLeaving(true);
      repeat();
    },
  );

  return () => {
    setIsLeaving(true);
    disablePrevention();
  };
}
