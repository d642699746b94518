import { pino } from 'pino';

import { createApp } from './app';
import { rejectingPurchaseVerifier } from './billing/purchaseVerifier';
import { applyMigrations, openDatabase } from './db/database';
import { createDirectoryMediaStore } from './documents/mediaStore';
import { readEnvironment } from './environment';
import { createDocumentExtractor } from './extraction/documentExtractor';
import { startListener } from './http/listen';
import { createSmtpMailer } from './mail/mailer';

const environment = readEnvironment();
const logger = pino();
const database = openDatabase(environment.DATABASE_URL, logger);
await applyMigrations(database);

const app = createApp({
  database,
  logger,
  mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
  mediaStore: createDirectoryMediaStore(environment.MEDIA_DIRECTORY),
  extractor: createDocumentExtractor(),
  purchaseVerifier: rejectingPurchaseVerifier,
  getCurrentTime: () => new Date().toISOString(),
  settings: {
    publicUrl: environment.PUBLIC_URL,
    upgradeRequestEmail: environment.UPGRADE_REQUEST_EMAIL,
    codeRequestLimits: { perEmail: 5, perClientAddress: 100 },
  },
});
const listener = await startListener({
  fetch: app.fetch,
  hostname: environment.HOST,
  port: environment.PORT,
});
logger.info({ host: environment.HOST, port: listener.port }, 'Server listening');
