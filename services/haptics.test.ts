import * as Haptics from 'expo-haptics';

import { deviceHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

describe('deviceHaptics', () => {
  it.each([
    ['playImpact', Haptics.impactAsync],
    ['playSuccess', Haptics.notificationAsync],
  ])('handles the rejection of %s on a device without a vibrator', (methodName, nativeMethod) => {
    const rejection = Promise.reject(new Error('Haptics are unavailable'));
    const handleRejection = jest.spyOn(rejection, 'catch');
    jest.mocked(nativeMethod).mockReturnValue(rejection);

    deviceHaptics[methodName]();

    expect(handleRejection).toHaveBeenCalledTimes(1);
  });
});
