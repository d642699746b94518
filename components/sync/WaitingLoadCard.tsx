import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { DetailRow } from '@/components/core/DetailRow';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { formatDeviceTime } from '@/lib/formatDeviceTime';
import type { QueueItem } from '@/lib/sync/queueItem';
import { WRITE_LABELS } from '@/lib/sync/queueLabels';

interface WaitingLoadCardProps {
  loadLabel: string;
  items: QueueItem[];
}

/** One load's unsent items in their sending order. Its latest position stands for all of them. */
export function WaitingLoadCard({ loadLabel, items }: WaitingLoadCardProps): ReactElement {
  const latestPosition = items.filter(({ write }) => write.type === 'record_position').at(-1);
  const listedItems = items.filter(
    (item) => item.write.type !== 'record_position' || item === latestPosition,
  );
  return (
    <Card title={`Load ${loadLabel}`}>
      {listedItems.map(({ idempotencyKey, occurredAt, write }) =>
        write.type === 'add_document' ? (
          <DocumentRow
            key={idempotencyKey}
            document={write.input}
            uploadStatus="pending"
            caption={formatDeviceTime(occurredAt)}
          />
        ) : (
          <DetailRow
            key={idempotencyKey}
            label={WRITE_LABELS[write.type]}
            value={formatDeviceTime(occurredAt)}
          />
        ),
      )}
    </Card>
  );
}
