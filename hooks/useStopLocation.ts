import type { Coordinates } from '@dockmile/domain/geometry';
import { isAccurate } from '@dockmile/domain/position';
import type { StopKind, StopLocationPreview } from '@dockmile/domain/stop';
import { useQuery } from '@tanstack/react-query';
import { useController, useWatch } from 'react-hook-form';

import { deleteFacility, previewStopLocation } from '@/apis/stopLocations';
import { LOAD_DATA_KEY } from '@/lib/cache/queryKeys';
import { getActivePin } from '@/lib/loadForm/formSchema';
import { getLocationSource, type LocationSource } from '@/lib/loadForm/locationSource';
import { confirmAction } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { useServices } from './useAppRuntime';
import { useDebouncedValue } from './useDebouncedValue';
import { useLoadFormContext } from './useLoadForm';
import { useMember } from './useSession';

export interface StopLocationState {
  hasAddress: boolean;
  source: LocationSource;
  pin: Coordinates | null;
  /** The pin of the stop's previous address, which no longer applies. */
  stalePin: Coordinates | null;
  /** Where the server locates the address without a pin. Undefined while loading or offline. */
  preview: StopLocationPreview | undefined;
  isLoading: boolean;
  setPin: (coordinates: Coordinates | null) => void;
  pinCurrentPosition: () => Promise<void>;
  clearFacility: () => Promise<void>;
}

/** The location of one stop of the surrounding load form. */
export function useStopLocation(stopKind: StopKind): StopLocationState {
  const { api } = useMember();
  const { location } = useServices();
  const { control } = useLoadFormContext();
  const { field: pinField } = useController({ control, name: `${stopKind}.pin` });
  const address = useWatch({ control, name: `${stopKind}.address` }).trim();
  const debouncedAddress = useDebouncedValue(address);
  const query = useQuery({
    queryKey: [LOAD_DATA_KEY, 'stopLocation', address],
    queryFn: () => previewStopLocation(api, address),
    enabled: address !== '' && address === debouncedAddress,
  });
  const pin = getActivePin({ pin: pinField.value, address });

  function setPin(coordinates: Coordinates | null): void {
    pinField.onChange(coordinates && { lat: coordinates.lat, lng: coordinates.lng, address });
  }

  async function pinCurrentPosition(): Promise<void> {
    if (!(await location.requestForegroundPermission())) {
      showToast("Allow location for Dockmile in your phone's Settings first.", 'error');
      return;
    }
    const position = await location.getCurrentPosition().catch(() => null);
    if (position && isAccurate(position)) setPin(position);
    else showToast("Couldn't get your exact position. Step outside and try again.", 'error');
  }

  async function clearFacility(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Clear this saved facility?',
      message: 'New loads at this address will be approximate. Other loads keep their locations.',
      confirmLabel: 'Clear facility',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteFacility(api, address);
    setPin(null);
    await query.refetch();
  }

  return {
    hasAddress: address !== '',
    source: getLocationSource(pin, query.data),
    pin,
    stalePin: pin ? null : pinField.value,
    preview: query.data,
    isLoading: !pin && query.isPending,
    setPin,
    pinCurrentPosition,
    clearFacility,
  };
}
