import NetInfo from '@react-native-community/netinfo';

import { createDeviceConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it("probes the API's health route, configured before any listener exists", () => {
  createDeviceConnectivity('https://api.test');

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.test/health',
    reachabilityMethod: 'HEAD',
  });
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
])('reports %j as isConnected=%s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((handleState) => handleState(state));

  createDeviceConnectivity('https://api.test').addListener(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
