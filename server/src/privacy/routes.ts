import { deleteAccountSchema } from '@dockmile/domain/accountDeletion';
import { Hono } from 'hono';

import { requireSession } from '../auth/middleware';
import { consumeOneTimeCode, sendOneTimeCode } from '../auth/oneTimeCodes';
import { enforceRateLimit } from '../auth/rateLimits';
import type { AppEnvironment } from '../http/context';
import { validateJson } from '../http/validation';
import { flushOutbox } from '../mail/outbox';
import { renderPage } from '../pages/renderPage';
import {
  assertCompanyDeletionConfirmed,
  deleteAccount,
  previewAccountDeletion,
} from './deleteAccount';
import { deletePendingMedia } from './deletePendingMedia';
import { createPrivacyPage } from './privacyPage';

export const privacyRoutes = new Hono<AppEnvironment>()
  .get('/privacy', (context) => {
    const { privacyContactEmail } = context.var.dependencies.settings;
    return renderPage(context, createPrivacyPage(privacyContactEmail));
  })
  .get('/account/deletion', requireSession, async (context) => {
    const { dependencies, session } = context.var;
    return context.json(await previewAccountDeletion(dependencies.database, session));
  })
  .post('/account/deletion/code', requireSession, async (context) => {
    const { dependencies, session } = context.var;
    const { perEmail } = dependencies.settings.codeRequestLimits;
    await enforceRateLimit(dependencies, `deletion-code-email:${session.email}`, perEmail);
    await sendOneTimeCode(dependencies, session.email, 'delete_account');
    return context.body(null, 204);
  })
  .post('/account/deletion', requireSession, validateJson(deleteAccountSchema), async (context) => {
    const { dependencies, session } = context.var;
    const { database, getCurrentTime } = dependencies;
    const { email } = session;
    const { code, isCompanyDeletionConfirmed } = context.req.valid('json');
    // deleteAccount repeats this check under a lock. Refusing here leaves the code usable.
    const { willDeleteCompany } = await previewAccountDeletion(database, session);
    if (willDeleteCompany) assertCompanyDeletionConfirmed(isCompanyDeletionConfirmed);

    await consumeOneTimeCode(dependencies, email, 'delete_account', code);
    await deleteAccount(database, { email, isCompanyDeletionConfirmed, now: getCurrentTime() });
    await deletePendingMedia(dependencies);
    void flushOutbox(dependencies);
    return context.body(null, 204);
  });
