import { getPodProgress } from '@dockmile/domain/document';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { LoadStatusBadge } from '@/components/loads/LoadStatusBadge';
import type { WaitingUpload } from '@/lib/myLoadSections';
import { listRefusedItems } from '@/lib/sync/queueItem';
import { summarizeItems } from '@/lib/sync/queueLabels';

export function WaitingUploadCard({ upload }: { upload: WaitingUpload }): ReactElement {
  const { load, loadLabel, items } = upload;
  return (
    <Card onPress={() => router.navigate(load ? `/loads/${load.id}/drive` : '/settings/unsent')}>
      <Row isSpread>
        <Text variant="bodyStrong" numberOfLines={2}>
          Load {loadLabel}
        </Text>
        {load && <LoadStatusBadge load={load} />}
      </Row>
      <Row isSpread canWrap>
        <Text variant="small" color="textSecondary">
          {describeProgress(upload)}
        </Text>
        {listRefusedItems(items).length > 0 ? (
          <Badge tone="error" icon="error-outline" label="Not sent" />
        ) : (
          <Badge tone="gold" icon="cloud-upload" label="pending upload" />
        )}
      </Row>
    </Card>
  );
}

function describeProgress({ load, items }: WaitingUpload): string {
  const { uploadedCount, expectedCount } = getPodProgress(load?.documents ?? []);
  if (uploadedCount < expectedCount) return `${uploadedCount} of ${expectedCount} uploaded`;
  return `${summarizeItems(items)} on this phone`;
}
