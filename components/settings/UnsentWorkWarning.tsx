import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { useQueueItems } from '@/hooks/useWriteQueue';
import { summarizeItems } from '@/lib/sync/queueLabels';

export function UnsentWorkWarning(): ReactElement | null {
  const items = useQueueItems();
  if (items.length === 0) return null;
  const unsentWork = summarizeItems(items) || 'truck locations';
  return (
    <Notice
      tone="error"
      icon="cloud-off"
      message={`This phone hasn't sent ${unsentWork}, which will be lost.`}
      action={{ label: 'See unsent work', onPress: () => router.push('/settings/unsent') }}
    />
  );
}
