import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppRuntimeContext } from '@/hooks/useAppRuntime';
import { PICKUP_COORDINATES } from '@/tests/support/locations';
import { createTestDevice } from '@/tests/support/testDevice';

import { PinPicker } from './PinPicker';

async function renderPicker(initialCoordinates) {
  const onConfirm = jest.fn();
  await render(
    <AppRuntimeContext value={{ services: createTestDevice().services }}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <PinPicker
          initialCoordinates={initialCoordinates}
          onConfirm={onConfirm}
          onClose={jest.fn()}
        />
      </SafeAreaInsetsContext>
    </AppRuntimeContext>,
  );
  return onConfirm;
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

async function dragMapLeft(distancePixels: number) {
  const map = screen.getByTestId('map');
  await fireEvent(map, 'responderGrant', { nativeEvent: { pageX: distancePixels, pageY: 0 } });
  await fireEvent(map, 'responderMove', { nativeEvent: { pageX: 0, pageY: 0 } });
  await fireEvent(map, 'responderRelease');
}

describe('PinPicker', () => {
  it('confirms the center of the moved map', async () => {
    const onConfirm = await renderPicker(PICKUP_COORDINATES);
    await dragMapLeft(180);

    await fireEvent.press(getButton('Use this location'));

    expect(onConfirm).toHaveBeenCalledWith({
      lat: expect.closeTo(PICKUP_COORDINATES.lat, 5),
      lng: expect.closeTo(PICKUP_COORDINATES.lng + 0.0117, 4),
    });
  });

  it('refuses a pin from the view of the whole country', async () => {
    await renderPicker(null);

    expect(getButton('Use this location')).toBeDisabled();
  });

  it('refuses a pin after zooming out', async () => {
    await renderPicker(PICKUP_COORDINATES);

    await fireEvent.press(getButton('Zoom out'));

    expect(getButton('Use this location')).toBeDisabled();
  });
});
