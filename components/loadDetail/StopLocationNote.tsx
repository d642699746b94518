import type { Load } from '@dockmile/domain/load';
import { hasReachedSubStatus } from '@dockmile/domain/status';
import type { StopKind } from '@dockmile/domain/stop';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';
import { Text } from '@/components/core/Text';

const LABEL_BY_PRECISION = { approximate: 'Approximate location', unknown: 'Unknown location' };

/** Warns that GPS cannot detect the arrival at a stop that the truck has yet to reach. */
export function StopLocationNote({
  load,
  stopKind,
}: {
  load: Load;
  stopKind: StopKind;
}): ReactElement | null {
  const { locationPrecision, timeZone } = load[stopKind];
  const isAhead =
    load.status !== 'cancelled' && !hasReachedSubStatus(load.subStatus, `at_${stopKind}`);
  // A stop has no time zone until the server has tried to locate it.
  if (locationPrecision === 'precise' || timeZone === null || !isAhead) return null;
  return (
    <>
      <Badge tone="gold" icon="location-searching" label={LABEL_BY_PRECISION[locationPrecision]} />
      <Text variant="small" color="textMuted">
        The driver confirms this arrival. Edit the load to set the exact location.
      </Text>
    </>
  );
}
