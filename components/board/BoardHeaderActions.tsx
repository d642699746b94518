import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';

export function BoardHeaderActions(): ReactElement {
  return (
    <>
      <Button
        isCompact
        icon="document-scanner"
        label="Scan"
        onPress={() => router.navigate('/loads/scan')}
      />
      <IconButton icon="add" label="Add a load" onPress={() => router.navigate('/loads/new')} />
    </>
  );
}
