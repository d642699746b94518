import { createApp } from './app';
import { rejectingPurchaseVerifier } from './billing/purchaseVerifier';
import { applyMigrations } from './db/database';
import type { Dependencies } from './dependencies';
import { createDirectoryMediaStore } from './documents/mediaStore';
import { readEnvironment, serverEnvironmentSchema } from './environment';
import { createDocumentExtractor } from './extraction/documentExtractor';
import { startListener } from './http/listen';
import { connectDatabase, waitForShutdownSignal } from './lifecycle';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { startMaintenance } from './maintenance/startMaintenance';

const environment = readEnvironment(serverEnvironmentSchema);
const logger = createLogger(environment.LOG_LEVEL);
const database = await connectDatabase(environment.DATABASE_URL, logger);
await applyMigrations(database);

const dependencies: Dependencies = {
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
    privacyContactEmail: environment.PRIVACY_CONTACT_EMAIL ?? environment.UPGRADE_REQUEST_EMAIL,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    codeRequestLimits: { perEmail: 5, perClientAddress: 100 },
    codeAttemptLimits: { perEmail: 10, perClientAddress: 300 },
  },
};
const listener = await startListener({
  fetch: createApp(dependencies).fetch,
  hostname: environment.HOST,
  port: environment.PORT,
});
const maintenance = startMaintenance(dependencies);
const shutdownSignal = waitForShutdownSignal();
logger.info({ host: environment.HOST, port: listener.port }, 'Server listening');

logger.info({ signal: await shutdownSignal }, 'Server stopping');
await listener.close();
await Promise.all([maintenance.stop(), dependencies.extractor.close()]);
await database.$client.end();
logger.info('Server stopped');
