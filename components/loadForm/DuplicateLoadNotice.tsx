import { STATUS_LABELS } from '@dockmile/domain/statusLabels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { useDuplicateLoad } from '@/hooks/useLoadLookups';

export function DuplicateLoadNotice({ loadId }: { loadId: string }): ReactElement | null {
  const load = useDuplicateLoad(loadId);
  if (!load) return null;
  return (
    <Notice
      tone="gold"
      icon="content-copy"
      message={`You already have a load with this number: ${load.brokerName} (${STATUS_LABELS[load.status]}).`}
      action={{ label: 'Open that load', onPress: () => router.push(`/loads/${load.id}`) }}
    />
  );
}
