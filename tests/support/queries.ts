import { act, waitFor } from '@testing-library/react-native';

function getQueryClient(device) {
  return device.runtime.sessionManager.store.getState().member.queryClient;
}

/** Waits until the app has no query in flight. */
export async function waitForQueries(device) {
  await waitFor(() => expect(getQueryClient(device).isFetching()).toBe(0));
}

/** Runs the focused screen's next poll now, and waits for the render that follows it. */
export async function runPoll(device) {
  await act(async () => {
    await getQueryClient(device).refetchQueries({ type: 'active' });
    // TanStack Query notifies React from a timer.
    await new Promise((resolve) => setTimeout(resolve));
  });
}
