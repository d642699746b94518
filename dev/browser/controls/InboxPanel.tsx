import type { EmailMessage } from '@dockmile/server/mail/mailer';
import { type ReactElement, useEffect, useState } from 'react';

import { listEmails, type ServerAddresses } from '../../apiClient';

const POLL_INTERVAL_MS = 1500;

export function InboxPanel({ server }: { server: ServerAddresses }): ReactElement {
  const [latestMessage, setLatestMessage] = useState<EmailMessage>();
  useEffect(() => {
    const timer = setInterval(() => {
      listEmails(server).then(
        (messages) => setLatestMessage(messages.at(-1)),
        () => setLatestMessage(undefined),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [server]);

  return (
    <section>
      <h3>Latest email</h3>
      <pre>
        {latestMessage
          ? `To: ${latestMessage.to}\n${latestMessage.subject}\n\n${latestMessage.text}`
          : 'None'}
      </pre>
    </section>
  );
}
