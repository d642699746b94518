import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import type { StopLocationState } from '@/hooks/useStopLocation';
import { isPinFarFromAddress } from '@/lib/loadForm/locationSource';

/** Warns when a stop's pin and address may not belong together. */
export function PinWarning({ location }: { location: StopLocationState }): ReactElement | null {
  const { source, pin, stalePin, preview, setPin } = location;
  if (pin && isPinFarFromAddress(pin, preview)) {
    return (
      <Notice
        tone="gold"
        icon="warning-amber"
        message={`This pin is far from ${preview?.cityState ?? 'the address'}. Check that it's the right place.`}
      />
    );
  }
  if (!stalePin) return null;

  const canKeepPin = source !== 'facility' && !isPinFarFromAddress(stalePin, preview);
  return (
    <Notice
      icon="wrong-location"
      message="The address changed, so its pin was removed."
      action={canKeepPin ? { label: 'Keep the pin', onPress: () => setPin(stalePin) } : undefined}
    />
  );
}
