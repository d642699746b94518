import { isPositionStale } from '@dockmile/domain/eta';
import type { Load } from '@dockmile/domain/load';
import { estimateLoadMiles } from '@dockmile/domain/mileage';
import { formatPositionAge } from '@dockmile/domain/stopTimeFormat';
import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { DetailRow } from '@/components/core/DetailRow';
import { useCurrentTime } from '@/hooks/useCurrentTime';

/** What a driver is asked for at the gate, and the age of the last shared position. */
export function LoadFactsCard({ load }: { load: Load }): ReactElement {
  const now = useCurrentTime();
  const miles = estimateLoadMiles(load);
  const position = load.status === 'in_transit' ? load.lastPosition : null;
  return (
    <Card title="Details">
      <DetailRow label="Broker" value={load.brokerName} />
      <DetailRow label="References" value={load.referenceNumbers.join('\n') || 'None'} />
      {miles !== null && (
        <DetailRow label="Distance" value={`About ${miles.toLocaleString('en-US')} mi`} />
      )}
      {position && (
        <DetailRow
          label="Last position"
          value={formatPositionAge(position.recordedAt, now)}
          valueColor={isPositionStale(position, now) ? 'error' : undefined}
        />
      )}
    </Card>
  );
}
