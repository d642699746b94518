import type { AccountDeletionPreview } from '@dockmile/domain/accountDeletion';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { QueryPlaceholder } from '@/components/core/QueryPlaceholder';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { useDeletionPreview, useRequestDeletionCode } from '@/hooks/useAccountDeletion';

import { DeletionWarnings } from './DeletionWarnings';

interface DeletionReviewStepProps {
  onCodeSent: (preview: AccountDeletionPreview) => void;
}

export function DeletionReviewStep({ onCodeSent }: DeletionReviewStepProps): ReactElement {
  const query = useDeletionPreview();
  const requestCode = useRequestDeletionCode();
  const preview = query.data;
  return (
    <Screen
      header={<ScreenHeader title="Delete account" subtitle="This can't be undone" />}
      footer={
        preview && (
          <Button
            variant="destructive"
            label="Email me a code to confirm"
            onPress={() => requestCode().then(() => onCodeSent(preview))}
          />
        )
      }
    >
      {preview ? <DeletionWarnings {...preview} /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}
