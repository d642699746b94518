import type { Load } from '@dockmile/domain/load';
import type { LoadStatus } from '@dockmile/domain/status';
import { getProgressLabel } from '@dockmile/domain/statusLabels';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';
import type { Tone } from '@/constants/theme';

const TONE_BY_STATUS: Record<LoadStatus, Tone> = {
  new: 'action',
  dispatched: 'gold',
  in_transit: 'success',
  delivered: 'success',
  paid: 'success',
  cancelled: 'neutral',
};

export function LoadStatusBadge({
  load,
}: {
  load: Pick<Load, 'status' | 'subStatus'>;
}): ReactElement {
  return <Badge label={getProgressLabel(load)} tone={TONE_BY_STATUS[load.status]} />;
}
