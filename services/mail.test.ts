import { composeAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';

import { deviceMail } from './mail';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
}));

const DRAFT = { recipients: ['ap@summitfreight.test'], subject: 'Invoice 1001', body: 'Hello,' };

it.each(
  Platform.select({
    ios: [
      ['sent', 'sent'],
      ['saved', 'not_sent'],
      ['cancelled', 'not_sent'],
      ['undetermined', 'unknown'],
    ],
    android: [['sent', 'unknown']],
  }),
)('maps the composer status %s to %s', async (status, expectedOutcome) => {
  jest.mocked(composeAsync).mockResolvedValue({ status });

  expect(await deviceMail.composeMail(DRAFT)).toBe(expectedOutcome);
});
