import { screen } from '@testing-library/react-native';

import { getLatestCode } from '@/dev/apiClient';

import { fillField, pressButton } from './renderApp';
import { server } from './testDevice';

/** Submits the email step, and returns the code that the server sent. */
export async function requestCodeOnScreen(email: string) {
  await fillField('Email', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  return getLatestCode(server, email);
}

export async function signInOnScreen(email: string) {
  await fillField('Code', await requestCodeOnScreen(email));
  await pressButton('Sign in');
}
