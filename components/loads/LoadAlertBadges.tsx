import { getPodProgress } from '@dockmile/domain/document';
import { isRunningLate } from '@dockmile/domain/eta';
import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';
import { Row } from '@/components/core/Row';
import { BillingStatusBadge } from '@/components/invoices/BillingStatusBadge';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useQueueItems } from '@/hooks/useWriteQueue';

interface LoadAlertBadgesProps {
  load: Load;
  showsBillingStatus?: boolean;
}

/** What needs a dispatcher's attention. It reads the clock and the queue, so that its card need not. */
export function LoadAlertBadges({
  load,
  showsBillingStatus,
}: LoadAlertBadgesProps): ReactElement | null {
  const now = useCurrentTime();
  const unsentItems = useQueueItems().filter(
    ({ loadId, write }) => loadId === load.id && write.type !== 'record_position',
  );
  const badges = [
    isRunningLate(load, now) && (
      <Badge key="late" tone="error" icon="schedule" label="Running late" />
    ),
    load.status === 'in_transit' && load.isLocationOff && (
      <Badge key="locationOff" tone="gold" icon="location-off" label="Location off" />
    ),
    load.deliveredAt === null && getPodProgress(load.documents).uploadedCount > 0 && (
      <Badge key="pod" tone="gold" icon="assignment-late" label="POD received" />
    ),
    showsBillingStatus && load.status === 'delivered' && (
      <BillingStatusBadge key="billing" load={load} />
    ),
    unsentItems.some((item) => !item.refusalCode) && (
      <Badge key="unsent" icon="cloud-upload" label="Unsent changes" />
    ),
    unsentItems.some((item) => item.refusalCode) && (
      <Badge key="refused" tone="error" icon="error-outline" label="Document not sent" />
    ),
  ].filter(Boolean);
  return badges.length > 0 ? <Row canWrap>{badges}</Row> : null;
}
