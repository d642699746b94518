import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';

export interface SystemService {
  /** Rejects when no app handles the URL. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  getTimeZone(): string;
}

export const deviceSystem: SystemService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
