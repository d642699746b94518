import type { Logger } from 'pino';

import type { PurchaseVerifier } from './billing/purchaseVerifier';
import type { Database } from './db/database';
import type { MediaStore } from './documents/mediaStore';
import type { Extractor } from './extraction/extractor';
import type { Mailer } from './mail/mailer';

export interface Settings {
  /** The origin of upload and tracking URLs, without a trailing slash. */
  publicUrl: string;
  upgradeRequestEmail: string;
  privacyContactEmail: string;
  /** The number of reverse proxies in front of the server that append to X-Forwarded-For. */
  trustedProxyCount: number;
  /** The number of one-time codes that can be requested in each rate-limit window. */
  codeRequestLimits: { perEmail: number; perClientAddress: number };
  /**
   * The number of codes that can be tried in each rate-limit window. `perEmail` applies to invite
   * codes only, because a one-time code counts its own attempts.
   */
  codeAttemptLimits: { perEmail: number; perClientAddress: number };
}

export interface Dependencies {
  database: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
  extractor: Extractor;
  purchaseVerifier: PurchaseVerifier;
  logger: Logger;
  settings: Settings;
  /** Returns an ISO 8601 timestamp in UTC. */
  getCurrentTime: () => string;
}
