import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { usePodDrafts } from '@/hooks/usePodDrafts';
import { useQueueItems } from '@/hooks/useWriteQueue';
import { summarizeItems } from '@/lib/sync/queueLabels';

export function UnsentWorkWarning(): ReactElement | null {
  const items = useQueueItems();
  const hasPodDraft = Boolean(usePodDrafts().data?.length);
  if (items.length === 0 && !hasPodDraft) return null;
  const summaries = [summarizeItems(items), hasPodDraft && 'an unconfirmed POD'].filter(Boolean);
  const unsentWork = summaries.join(' and ') || 'truck locations';
  return (
    <Notice
      tone="error"
      icon="cloud-off"
      message={`This phone hasn't sent ${unsentWork}, which will be lost.`}
      action={{ label: 'See unsent work', onPress: () => router.push('/settings/unsent') }}
    />
  );
}
