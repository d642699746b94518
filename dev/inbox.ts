import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { EmailMessage } from '@dockmile/server/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Inbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: EmailMessage[];
  close(): Promise<void>;
}

interface InboxOptions {
  port?: number;
  onMessage?: (message: EmailMessage) => void;
}

/** Starts an SMTP listener on loopback that keeps every message in memory. */
export async function startInbox({ port = 0, onMessage }: InboxOptions = {}): Promise<Inbox> {
  const messages: EmailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          const message = { to: address, subject, text };
          messages.push(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
