import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { useAcceptLoad } from '@/hooks/useAcceptLoad';

export function AcceptButton({ load }: { load: Load }): ReactElement {
  return <Button label="Accept" icon="check" onPress={useAcceptLoad(load)} />;
}
