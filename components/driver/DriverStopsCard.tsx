import { getCurrentStopKind, type Load } from '@dockmile/domain/load';
import type { StopKind } from '@dockmile/domain/stop';
import type { ReactElement } from 'react';

import { Text } from '@/components/core/Text';
import { StopTimeline } from '@/components/loads/StopTimeline';

import { CopyAddressButton } from './CopyAddressButton';

export function DriverStopsCard({ load }: { load: Load }): ReactElement {
  const isInTransit = load.status === 'in_transit';
  const isActive = isInTransit || load.status === 'dispatched';

  function renderStopFooter(stopKind: StopKind): ReactElement {
    const { address, arrivedAt, locationPrecision } = load[stopKind];
    return (
      <>
        {isInTransit && !arrivedAt && locationPrecision !== 'precise' && (
          <Text variant="small" color="goldTint">
            No exact pin, so you confirm this arrival.
          </Text>
        )}
        <CopyAddressButton stopKind={stopKind} address={address} />
      </>
    );
  }

  return (
    <StopTimeline
      load={load}
      isPickupCollapsed={isInTransit && getCurrentStopKind(load) === 'delivery'}
      renderStopFooter={isActive ? renderStopFooter : undefined}
    />
  );
}
