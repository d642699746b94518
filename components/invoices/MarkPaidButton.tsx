import type { Load } from '@dockmile/domain/load';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/core/Button';

import { MarkPaidSheet } from './MarkPaidSheet';

interface MarkPaidButtonProps {
  load: Load;
  isMainAction?: boolean;
  isDisabled?: boolean;
}

export function MarkPaidButton({
  load,
  isMainAction,
  isDisabled,
}: MarkPaidButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Mark paid"
        icon="paid"
        variant={isMainAction ? 'primary' : 'secondary'}
        isCompact={!isMainAction}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MarkPaidSheet load={load} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
