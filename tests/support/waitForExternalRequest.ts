import { waitFor } from '@testing-library/react-native';

/** Resolves with the first request of `type` that the app hands to another app. */
export function waitForExternalRequest(device, type: string) {
  return waitFor(() => {
    const request = device.externalApps.requests.find((candidate) => candidate.type === type);
    if (!request) throw new Error(`No external request was made: type=${type}`);
    return request;
  });
}
