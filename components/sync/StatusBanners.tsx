import type { ReactElement } from 'react';

import { TrackingBanner } from '@/components/driver/TrackingBanner';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { Banner } from './Banner';
import { PodDraftBanners } from './PodDraftBanners';

/** The phone-wide states that tab screens and load screens show above their content. */
export function StatusBanners(): ReactElement {
  const { isOffline, waitingSummary, refusedSummary } = useSyncStatus();

  return (
    <>
      {refusedSummary !== '' && (
        <Banner
          tone="error"
          icon="error"
          message={`${refusedSummary} not sent. Tap to fix.`}
          href="/settings/unsent"
        />
      )}
      <PodDraftBanners />
      {waitingSummary !== '' && (
        <Banner
          tone="neutral"
          icon={isOffline ? 'cloud-off' : 'cloud-upload'}
          message={isOffline ? `Offline. ${waitingSummary} waiting` : `Sending ${waitingSummary}`}
          href="/settings/unsent"
        />
      )}
      {waitingSummary === '' && isOffline && (
        <Banner tone="neutral" icon="cloud-off" message="Offline. Load updates are sent later." />
      )}
      <TrackingBanner />
    </>
  );
}
