import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { useOtherUsersDocuments } from '@/hooks/useSyncStatus';
import { summarizeItems } from '@/lib/sync/queueLabels';

/** Reveals that documents wait for a user who is signed out, and nothing about their loads. */
export function SignedOutWorkNotice(): ReactElement | null {
  const documents = useOtherUsersDocuments();
  if (documents.length === 0) return null;
  return (
    <Notice
      tone="gold"
      icon="cloud-upload"
      message={`Not sent yet: ${summarizeItems(documents)} from a signed-out account. Sign in to it on this phone to finish. If it was deactivated, ask its dispatcher to reactivate it.`}
    />
  );
}
