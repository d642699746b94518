import type { ReactElement } from 'react';

import { Banner } from '@/components/sync/Banner';
import { useSharingState } from '@/hooks/useTracking';

export function TrackingBanner(): ReactElement | null {
  const { noticeTitle } = useSharingState();
  if (!noticeTitle) return null;
  return <Banner tone="success" icon="my-location" message={noticeTitle} />;
}
