import { getPodProgress } from '@dockmile/domain/document';
import type { InvoiceBlocker } from '@dockmile/domain/invoiceDraft';
import type { Load } from '@dockmile/domain/load';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/core/Notice';
import { getErrorCodeMessage } from '@/lib/errorMessages';

import { LoadFieldSheet } from './LoadFieldSheet';

interface BlockerNoticeProps {
  load: Load;
  blocker: InvoiceBlocker;
  onAllowPartialPod: () => void;
}

/** Explains why the load cannot be invoiced, and offers the fix. */
export function BlockerNotice({
  load,
  blocker,
  onAllowPartialPod,
}: BlockerNoticeProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const message = getErrorCodeMessage(blocker);
  const { uploadedCount, expectedCount } = getPodProgress(load.documents);

  switch (blocker) {
    case 'reference_required':
      return (
        <>
          <Notice
            tone="gold"
            icon="tag"
            message={message}
            action={{ label: 'Add reference', onPress: () => setIsSheetOpen(true) }}
          />
          {isSheetOpen && (
            <LoadFieldSheet load={load} field="reference" onClose={() => setIsSheetOpen(false)} />
          )}
        </>
      );
    case 'pod_required':
      return (
        <Notice
          tone="gold"
          icon="photo-camera"
          message={message}
          action={{ label: 'Add POD', onPress: () => router.push(`/loads/${load.id}/pod`) }}
        />
      );
    case 'pod_incomplete':
      return (
        <Notice
          tone="gold"
          icon="cloud-upload"
          message={`POD pages: ${uploadedCount} of ${expectedCount} uploaded. The rest arrive when the driver's phone has signal.`}
          action={{ label: 'Go ahead without them', onPress: onAllowPartialPod }}
        />
      );
    default:
      return <Notice tone="gold" message={message} />;
  }
}
