import { expect, it } from 'vitest';

import { ensureDatabase } from './databases';
import { startInbox } from './inbox';
import { devSettings } from './settings';

it('explains a refused login with the createuser command', async () => {
  const url = new URL(devSettings.DATABASE_URL);
  url.username = 'unknown_user';

  await expect(ensureDatabase(url.href)).rejects.toThrow(
    /refused the user "unknown_user".*createuser/s,
  );
});

it('explains an unreachable server with the createuser command', async () => {
  const closedListener = await startInbox();
  await closedListener.close();
  const { host } = new URL(closedListener.smtpUrl);

  await expect(ensureDatabase(`postgres://dockmile@${host}/dockmile_dev`)).rejects.toThrow(
    /not reachable.*createuser/s,
  );
});
