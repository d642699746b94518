import { createInviteMessage, extractInviteCode } from './teamText';

const INVITE = { code: 'K7MXQ4TD', role: 'driver', expiresAt: '2027-01-15T18:00:00.000Z' };
const MESSAGE = createInviteMessage(INVITE, 'BLUEMESA TRUCKING');

it.each([
  ['a whole invite message', MESSAGE],
  ['a message whose line breaks the text field removed', MESSAGE.replaceAll('\n', '')],
])('extracts the code from %s', (_description, text) => {
  expect(extractInviteCode(text)).toBe('K7MXQ4TD');
});

it('leaves a partly typed code unchanged', () => {
  expect(extractInviteCode('k7mx ')).toBe('k7mx ');
});
