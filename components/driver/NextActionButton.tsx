import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { useDriveActions } from '@/hooks/useDriveActions';

import { AcceptButton } from './AcceptButton';

/** The main action on a dispatched or in-transit load whose status GPS advances. */
export function NextActionButton({ load }: { load: Load }): ReactElement {
  const { navigateToNextStop, markSubStatus } = useDriveActions(load);
  if (load.status === 'dispatched') return <AcceptButton load={load} />;
  if (load.subStatus === 'at_delivery') {
    return (
      <Button label="Capture POD" icon="photo-camera" onPress={() => markSubStatus('delivered')} />
    );
  }
  return <Button label="Navigate" icon="navigation" onPress={navigateToNextStop} />;
}
