import * as MailComposer from 'expo-mail-composer';
import { Platform } from 'react-native';

export interface MailDraft {
  recipients: string[];
  subject: string;
  body: string;
  /** URIs of local files. */
  attachments?: string[];
}

export type MailOutcome = 'sent' | 'not_sent' | 'unknown';

export interface MailService {
  isAvailable(): Promise<boolean>;
  composeMail(draft: MailDraft): Promise<MailOutcome>;
}

export const deviceMail: MailService = {
  isAvailable: () => MailComposer.isAvailableAsync(),
  async composeMail(draft) {
    const { status } = await MailComposer.composeAsync(draft);
    // Android reports `sent` whatever the user did.
    if (Platform.OS === 'android') return 'unknown';
    if (status === MailComposer.MailComposerStatus.UNDETERMINED) return 'unknown';
    return status === MailComposer.MailComposerStatus.SENT ? 'sent' : 'not_sent';
  },
};
