import type { AccountDeletionPreview } from '@dockmile/domain/accountDeletion';
import { type ReactElement, useState } from 'react';

import { DeletionCodeStep } from './DeletionCodeStep';
import { DeletionReviewStep } from './DeletionReviewStep';

/** Needs a session, but no company. */
export function DeleteAccountScreen(): ReactElement {
  // The preview that the user read. A later refetch must not confirm a company's deletion for them.
  const [acceptedPreview, setAcceptedPreview] = useState<AccountDeletionPreview | null>(null);
  if (!acceptedPreview) return <DeletionReviewStep onCodeSent={setAcceptedPreview} />;
  return <DeletionCodeStep {...acceptedPreview} />;
}
