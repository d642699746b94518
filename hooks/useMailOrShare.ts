import type { MailDraft } from '@/services/mail';

import { useServices } from './useAppRuntime';

type OpenDraft = (draft: MailDraft, getAttachments?: () => Promise<string[]>) => Promise<void>;

/**
 * Returns a function that opens a draft in the mail composer. Without a recipient or a mail
 * account, it hands only the draft's text to the share sheet.
 */
export function useMailOrShare(): OpenDraft {
  const { mail, sharing } = useServices();

  return async (draft, getAttachments) => {
    if (draft.recipients.length > 0 && (await mail.isAvailable())) {
      await mail.composeMail({ ...draft, attachments: (await getAttachments?.()) ?? [] });
    } else {
      await sharing.shareText(`${draft.subject}\n\n${draft.body}`);
    }
  };
}
