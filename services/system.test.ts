import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';

import { deviceSystem } from './system';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
// `canOpenURL` is absent, because Android answers it only for schemes that the manifest declares.
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

describe('deviceSystem', () => {
  it('opens a URL without asking whether an app handles it', async () => {
    await deviceSystem.openUrl('tel:+13035550142');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+13035550142');
  });

  it('rejects when no app handles the URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

    await expect(deviceSystem.openUrl('geo:0,0')).rejects.toThrow('No Activity found');
  });

  it('copies text to the clipboard', async () => {
    await deviceSystem.copyText('4800 Dahlia St');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('4800 Dahlia St');
  });
});
