import { getPodProgress, type LoadDocument } from '@dockmile/domain/document';
import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { useDocumentActions } from '@/hooks/useDocumentActions';
import { useMember } from '@/hooks/useSession';
import { useQueueItems } from '@/hooks/useWriteQueue';
import { canRemoveDocument } from '@/lib/documents/documentActions';
import { formatStopTime } from '@dockmile/domain/stopTimeFormat';
import { findDocumentItem, listRefusedItems } from '@/lib/sync/queueItem';

import { DocumentRow } from './DocumentRow';
import { RefusedDocument } from './RefusedDocument';

/** A load's documents with their upload status, and the actions that the user's role allows. */
export function DocumentsCard({ load }: { load: Load }): ReactElement {
  const { user } = useMember();
  const { addDocument, removeDocument } = useDocumentActions(load);
  const items = useQueueItems().filter((item) => item.loadId === load.id);
  const refusedItems = listRefusedItems(items);
  const documents = load.documents
    .filter(({ id }) => !findDocumentItem(refusedItems, id))
    .filter(({ type, invoiceId }) => type !== 'invoice' || invoiceId === load.invoiceId)
    .sort(comparePodFirst);
  const { uploadedCount, expectedCount } = getPodProgress(load.documents);

  return (
    <Card title="Documents">
      {expectedCount > 1 && uploadedCount < expectedCount && (
        <Row isSpread canWrap>
          <Text variant="smallStrong">Proof of delivery</Text>
          <Badge tone="gold" label={`${uploadedCount} of ${expectedCount} uploaded`} />
        </Row>
      )}
      {refusedItems.map((item) => (
        <RefusedDocument key={item.idempotencyKey} item={item} />
      ))}
      {documents.map((document) => {
        const isQueued = findDocumentItem(items, document.id) !== null;
        const isRemovable = canRemoveDocument(load, document, user, isQueued);
        return (
          <DocumentRow
            key={document.id}
            document={document}
            uploadStatus={document.uploaded ? 'uploaded' : 'pending'}
            caption={formatCaptureTime(document, load)}
            onRemove={isRemovable ? () => removeDocument(document) : undefined}
          />
        );
      })}
      {documents.length + refusedItems.length === 0 && (
        <Text variant="small" color="textMuted">
          No documents yet.
        </Text>
      )}
      <Button
        isCompact
        label={user.role === 'admin' || load.deliveredAt ? 'Add document' : 'Add BOL or receipt'}
        variant="secondary"
        icon="add"
        onPress={addDocument}
      />
    </Card>
  );
}

/** Uses the same zones as the timeline: the delivery's once the truck is there, else the pickup's. */
function formatCaptureTime({ type, capturedAt }: LoadDocument, load: Load): string {
  const arrivedAt = load.delivery.arrivedAt ?? load.deliveredAt;
  const isAtDelivery = type === 'pod' || (arrivedAt !== null && capturedAt >= arrivedAt);
  return formatStopTime(capturedAt, isAtDelivery ? load.delivery : load.pickup);
}

function comparePodFirst(left: LoadDocument, right: LoadDocument): number {
  return Number(right.type === 'pod') - Number(left.type === 'pod');
}
