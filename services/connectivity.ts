import NetInfo from '@react-native-community/netinfo';

export interface ConnectivityService {
  /** `isConnected` is a hint for retries, never a gate. Returns the unsubscribe function. */
  addListener(listener: (isConnected: boolean) => void): () => void;
}

export function createDeviceConnectivity(apiUrl: string): ConnectivityService {
  // The default probes a Google host. `configure` drops existing listeners, so it comes first.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityMethod: 'HEAD' });
  return {
    addListener: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
