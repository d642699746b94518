import type { Load } from '@dockmile/domain/load';
import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/core/Notice';

import { LoadFieldSheet } from './LoadFieldSheet';

export function MissingEmailNotice({ load }: { load: Load }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        tone="gold"
        icon="mail-outline"
        message="Add the broker's billing email to send this invoice."
        action={{ label: 'Add email', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <LoadFieldSheet load={load} field="email" onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
