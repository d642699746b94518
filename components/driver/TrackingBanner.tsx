import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { useSharingState } from '@/hooks/useTracking';

export function TrackingBanner(): ReactElement | null {
  const { noticeTitle } = useSharingState();
  if (!noticeTitle) return null;
  return <Notice tone="success" icon="my-location" message={noticeTitle} />;
}
