import * as SecureStore from 'expo-secure-store';

import { deviceTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores the token so that a locked iPhone can read it', async () => {
  await deviceTokenStorage.setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects on a refused read instead of reporting no token', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(deviceTokenStorage.getToken()).rejects.toThrow('not allowed');
});
