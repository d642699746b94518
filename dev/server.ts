import { createApp } from '@dockmile/server';
import { applyMigrations, openDatabase } from '@dockmile/server/db/database';
import type { Dependencies, Settings } from '@dockmile/server/dependencies';
import { createDirectoryMediaStore } from '@dockmile/server/documents/mediaStore';
import { createDocumentExtractor } from '@dockmile/server/extraction/documentExtractor';
import { startListener } from '@dockmile/server/http/listen';
import { createLogger } from '@dockmile/server/logger';
import { createSmtpMailer, type EmailMessage } from '@dockmile/server/mail/mailer';
import { startMaintenance } from '@dockmile/server/maintenance/startMaintenance';
import { Hono } from 'hono';

import type { ServerAddresses } from './apiClient';
import { allowLoopbackOrigins, startControlServer } from './controlServer';
import { fakePurchaseVerifier } from './fakes/purchaseVerifier';
import { startInbox } from './inbox';

export interface DevServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  /** When set, the API also listens on this LAN address. Otherwise it stays on loopback. */
  lanAddress?: string;
  port?: number;
  controlPort?: number;
  onEmail?: (message: EmailMessage) => void;
  dependencies?: Partial<Omit<Dependencies, 'database' | 'settings'>>;
  settings?: Partial<Settings>;
}

export interface DevServer extends ServerAddresses {
  dependencies: Dependencies;
  close(): Promise<void>;
}

/** Starts the API with a local SMTP inbox, for `npm run dev` and for tests. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const logger = createLogger('error');
  const database = openDatabase(options.databaseUrl, logger);
  await applyMigrations(database);
  const inbox = await startInbox({ onMessage: options.onEmail });
  const controlServer = await startControlServer(inbox, options.controlPort ?? 0);

  const devApp = new Hono().use(allowLoopbackOrigins);
  const apiListener = await startListener({
    fetch: devApp.fetch,
    hostname: options.lanAddress ? '0.0.0.0' : '127.0.0.1',
    port: options.port ?? 0,
  });
  const dependencies: Dependencies = {
    database,
    logger,
    mailer: createSmtpMailer(inbox.smtpUrl, 'Dockmile <no-reply@dockmile.test>'),
    mediaStore: createDirectoryMediaStore(options.mediaDirectory),
    extractor: options.dependencies?.extractor ?? createDocumentExtractor(),
    purchaseVerifier: fakePurchaseVerifier,
    getCurrentTime: () => new Date().toISOString(),
    ...options.dependencies,
    settings: {
      publicUrl: `http://${options.lanAddress ?? '127.0.0.1'}:${apiListener.port}`,
      upgradeRequestEmail: 'upgrades@dockmile.test',
      privacyContactEmail: 'privacy@dockmile.test',
      trustedProxyCount: 0,
      codeRequestLimits: { perEmail: 1000, perClientAddress: 100_000 },
      codeAttemptLimits: { perEmail: 1000, perClientAddress: 100_000 },
      ...options.settings,
    },
  };
  const app = createApp(dependencies);
  devApp.all('*', (context) => app.fetch(context.req.raw, context.env));
  const maintenance = startMaintenance(dependencies);

  return {
    apiUrl: `http://127.0.0.1:${apiListener.port}`,
    controlUrl: `http://127.0.0.1:${controlServer.port}`,
    dependencies,
    async close() {
      await Promise.all([apiListener.close(), controlServer.close()]);
      await maintenance.stop();
      await Promise.all([inbox.close(), dependencies.extractor.close()]);
      await database.$client.end();
    },
  };
}
