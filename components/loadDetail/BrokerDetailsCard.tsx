import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { DetailRow } from '@/components/core/DetailRow';

export function BrokerDetailsCard({ load }: { load: Load }): ReactElement {
  return (
    <Card title="Broker">
      <DetailRow label="References" value={load.referenceNumbers.join('\n') || 'None'} />
      <DetailRow label="Email" value={load.brokerEmail ?? 'None'} />
    </Card>
  );
}
