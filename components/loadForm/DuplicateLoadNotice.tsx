import { STATUS_LABELS } from '@dockmile/domain/statusLabels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/core/Notice';
import { useLoadFormContext } from '@/hooks/useLoadForm';
import { useDuplicateLoad } from '@/hooks/useLoadLookups';
import { splitReferenceNumbers } from '@/lib/loadForm/formSchema';

export function DuplicateLoadNotice({ loadId }: { loadId: string }): ReactElement | null {
  const { control } = useLoadFormContext();
  const [loadNumber = ''] = splitReferenceNumbers(useWatch({ control, name: 'referenceNumbers' }));
  const load = useDuplicateLoad(loadId, loadNumber);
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
