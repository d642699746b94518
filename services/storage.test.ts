import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  await deviceStorage.setValues({ 'queue:a': { id: 1 }, 'queue:b': { id: 2 }, 'cache:a': 'text' });
});

it('writes several values in one native transaction', () => {
  expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
});

it('returns null for a missing key', async () => {
  expect(await deviceStorage.getValue('missing')).toBeNull();
});

it('lists only the values under a prefix', async () => {
  expect(await deviceStorage.listValues('queue:')).toEqual([{ id: 1 }, { id: 2 }]);
});

it('removes only the values under a prefix', async () => {
  await deviceStorage.removeValuesByPrefix('queue:');

  expect(await deviceStorage.listValues('')).toEqual(['text']);
});

it('does not pass an empty key list, which Android rejects', async () => {
  await deviceStorage.removeValuesByPrefix('missing:');

  expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
});

it('rejects instead of returning a partial list when a read fails', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));

  await expect(deviceStorage.listValues('queue:')).rejects.toThrow('Database is locked');
});
