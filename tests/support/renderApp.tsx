import { act, cleanup, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppRuntimeContext } from '@/hooks/useAppRuntime';

import { createTestDevice, launchRuntime, signInDevice } from './testDevice';

/**
 * Launches the real routes on `device`, signed in as `client` when one is given. Passing a device
 * that already runs the app restarts it.
 */
export async function renderApp({
  client = undefined,
  device = createTestDevice(),
  url = '/',
} = {}) {
  await cleanup();
  if (client) await signInDevice(device, client);
  const runtime = launchRuntime(device);
  const rendering = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppRuntimeContext value={runtime}>{children}</AppRuntimeContext>,
  });
  // renderRouter switches to fake timers, which would stall requests to the real server.
  jest.useRealTimers();
  await rendering;
  return device;
}

/** Waits for an enabled button, and presses it without waiting for its handler to finish. */
export async function pressButton(name: string | RegExp, container = screen) {
  await fireEvent.press(await container.findByRole('button', { name, disabled: false }));
}

export async function pressTab(name: string | RegExp) {
  await fireEvent.press(await screen.findByLabelText(name));
}

/** Presses a button of the sheet or dialog that has `title`. */
export async function pressDialogButton(title: string | RegExp, name: string | RegExp) {
  const candidates = await screen.findAllByLabelText(title);
  await pressButton(name, within(candidates.find((element) => element.props.role === 'dialog')));
}

export async function fillField(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickDateOrTime(label: string | RegExp, value: string) {
  await pressButton(label);
  await fillField('Picker value', value);
}

export async function setOnline(device, isOnline: boolean) {
  await act(() => device.network.setOnline(isOnline));
}
