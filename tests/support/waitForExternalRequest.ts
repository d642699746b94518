import { waitFor } from '@testing-library/react-native';

/** Printing a PDF starts Chromium. */
export const PRINT_TIMEOUT = { timeout: 90_000 };

/** Resolves with the first request of `type` that the app hands to another app. */
export function waitForExternalRequest(device, type: string) {
  return waitFor(() => {
    const request = device.externalApps.requests.find((candidate) => candidate.type === type);
    if (!request) throw new Error(`No external request was made: type=${type}`);
    return request;
  }, PRINT_TIMEOUT);
}
