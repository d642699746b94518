import type { MailDraft, MailOutcome, MailService } from '@/services/mail';
import type { SharingService } from '@/services/sharing';
import type { SystemService } from '@/services/system';

export type ExternalRequest =
  | { type: 'share_text' | 'copy_text'; text: string }
  | { type: 'share_file' | 'preview_file'; uri: string; mime: string }
  | { type: 'open_url'; url: string }
  | { type: 'open_settings' }
  | ({ type: 'compose_mail' } & MailDraft);

/** Records what the app hands to the share sheet, the mail composer and other apps. */
export class FakeExternalApps implements SharingService, MailService, SystemService {
  readonly requests: ExternalRequest[] = [];
  onRequest: ((request: ExternalRequest) => void) | null = null;
  hasMailAccount = true;
  mailOutcome: MailOutcome = 'sent';
  timeZone = 'America/Chicago';

  shareText = (text: string): Promise<void> => this.recordRequest({ type: 'share_text', text });
  copyText = (text: string): Promise<void> => this.recordRequest({ type: 'copy_text', text });
  shareFile = (uri: string, mime: string): Promise<void> =>
    this.recordRequest({ type: 'share_file', uri, mime });
  previewFile = (uri: string, mime: string): Promise<void> =>
    this.recordRequest({ type: 'preview_file', uri, mime });
  openUrl = (url: string): Promise<void> => this.recordRequest({ type: 'open_url', url });
  openAppSettings = (): Promise<void> => this.recordRequest({ type: 'open_settings' });
  getTimeZone = (): string => this.timeZone;
  isAvailable = async (): Promise<boolean> => this.hasMailAccount;

  async composeMail(draft: MailDraft): Promise<MailOutcome> {
    await this.recordRequest({ type: 'compose_mail', ...draft });
    return this.mailOutcome;
  }

  private async recordRequest(request: ExternalRequest): Promise<void> {
    this.requests.push(request);
    this.onRequest?.(request);
  }
}
