import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { useConnectionStore } from '@/store/connectionStore';

/** For screens whose changes do not go through the write queue. Renders only while offline. */
export function ConnectionNotice(): ReactElement | null {
  const isOffline = useConnectionStore((state) => state.isOffline);
  if (!isOffline) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-off"
      message="You're offline. Changes here need a connection."
    />
  );
}
