import type { ReactElement } from 'react';

import { EmptyState } from '@/components/core/EmptyState';

export function NoTrucksState(): ReactElement {
  return (
    <EmptyState
      icon="local-shipping"
      title="No trucks moving"
      message="Assign a load, and its truck shows here."
    />
  );
}
