import type { Coordinates } from '@dockmile/domain/geometry';
import { STOP_KIND_LABELS } from '@dockmile/domain/statusLabels';
import { getCoordinates, type Stop, type StopKind } from '@dockmile/domain/stop';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/core/Button';
import { PinPicker } from '@/components/map/PinPicker';
import { useServices } from '@/hooks/useAppRuntime';
import type { StopLocationState } from '@/hooks/useStopLocation';
import { chooseOption } from '@/store/dialogStore';

import { PasteLocationSheet } from './PasteLocationSheet';

export interface LocationButtonProps {
  location: StopLocationState;
  stopKind: StopKind;
  savedStop?: Stop;
}

const OPTIONS = [
  { value: 'map', label: 'Drop a pin on the map', icon: 'map' },
  { value: 'paste', label: 'Paste a link or coordinates', icon: 'content-paste' },
  { value: 'position', label: 'Use my current position', icon: 'my-location' },
  { value: 'removePin', label: 'Remove the pin', icon: 'location-off', isDestructive: true },
  {
    value: 'clearFacility',
    label: 'Clear the saved facility',
    icon: 'delete-outline',
    isDestructive: true,
  },
] as const;

export function LocationButton({
  location,
  stopKind,
  savedStop,
}: LocationButtonProps): ReactElement {
  const { MapView } = useServices();
  const [openPicker, setOpenPicker] = useState<'map' | 'paste' | null>(null);
  const { source, pin, preview } = location;
  const isPrecise = source === 'pin' || source === 'facility';
  // The server lets a new pin replace the location of a driver's arrival, but never removes it.
  const isConfirmedByDriver =
    savedStop?.arrivalSource === 'manual' &&
    savedStop.lat === pin?.lat &&
    savedStop.lng === pin.lng;

  async function chooseLocationAction(): Promise<void> {
    const isAvailable = {
      map: MapView !== null,
      paste: true,
      position: true,
      removePin: source === 'pin' && !isConfirmedByDriver,
      clearFacility: source === 'facility',
    };
    const action = await chooseOption({
      title: `${STOP_KIND_LABELS[stopKind]} location`,
      options: OPTIONS.filter(({ value }) => isAvailable[value]),
    });
    if (action === 'position') await location.pinCurrentPosition();
    else if (action === 'clearFacility') await location.clearFacility();
    else if (action === 'removePin') location.setPin(null);
    else setOpenPicker(action);
  }

  function closePicker(): void {
    setOpenPicker(null);
  }

  function confirmPin(coordinates: Coordinates): void {
    location.setPin(coordinates);
    closePicker();
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        label={isPrecise ? 'Change location' : 'Set exact location'}
        accessibilityLabel={`${isPrecise ? 'Change' : 'Set exact'} location of the ${stopKind}`}
        onPress={chooseLocationAction}
      />
      {openPicker === 'paste' && (
        <PasteLocationSheet onConfirm={confirmPin} onClose={closePicker} />
      )}
      {openPicker === 'map' && (
        <PinPicker
          initialCoordinates={pin ?? getCoordinates(preview ?? {})}
          onConfirm={confirmPin}
          onClose={closePicker}
        />
      )}
    </>
  );
}
