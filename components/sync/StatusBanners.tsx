import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { useConnectionStore } from '@/store/connectionStore';

/** The phone-wide states that tab screens and load screens show above their content. */
export function StatusBanners(): ReactElement | null {
  const isOffline = useConnectionStore((state) => state.isOffline);
  if (!isOffline) return null;
  return <Notice tone="neutral" icon="cloud-off" message="Offline. Changes are sent later." />;
}
