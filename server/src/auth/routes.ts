import { requestCodeSchema, verifyCodeSchema } from '@dockmile/domain/session';
import { Hono } from 'hono';

import { getClientAddress } from '../http/clientAddress';
import type { AppEnvironment } from '../http/context';
import { validateJson } from '../http/validation';
import { requireSession } from './middleware';
import { consumeOneTimeCode, sendOneTimeCode } from './oneTimeCodes';
import { enforceDailyRateLimit, enforceRateLimit } from './rateLimits';
import { buildSessionResponse, createSession, deleteSession } from './sessions';

// The 15-minute limit alone allows enough guesses to find a 6-digit code within about a year.
const DAILY_LIMIT_FACTOR = 4;

export const authRoutes = new Hono<AppEnvironment>()
  .post('/auth/code', validateJson(requestCodeSchema), async (context) => {
    const { dependencies } = context.var;
    const { email } = context.req.valid('json');
    const { perEmail, perClientAddress } = dependencies.settings.codeRequestLimits;
    const clientAddress = getClientAddress(context, dependencies.settings.trustedProxyCount);
    await enforceRateLimit(dependencies, `code-address:${clientAddress}`, perClientAddress);
    await enforceRateLimit(dependencies, `code-email:${email}`, perEmail);
    await enforceDailyRateLimit(dependencies, `code-email:${email}`, perEmail * DAILY_LIMIT_FACTOR);
    await sendOneTimeCode(dependencies, email, 'sign_in');
    return context.body(null, 204);
  })
  .post('/auth/verify', validateJson(verifyCodeSchema), async (context) => {
    const { dependencies } = context.var;
    const { email, code } = context.req.valid('json');
    const { perClientAddress } = dependencies.settings.codeAttemptLimits;
    const clientAddress = getClientAddress(context, dependencies.settings.trustedProxyCount);
    await enforceRateLimit(dependencies, `verify-address:${clientAddress}`, perClientAddress);
    await consumeOneTimeCode(dependencies, email, 'sign_in', code);
    const token = await createSession(dependencies.database, email, dependencies.getCurrentTime());
    return context.json({ token });
  })
  .get('/auth/session', requireSession, async (context) => {
    const { dependencies, session } = context.var;
    return context.json(await buildSessionResponse(dependencies.database, session));
  })
  .delete('/auth/session', requireSession, async (context) => {
    await deleteSession(context.var.dependencies.database, context.var.sessionToken);
    return context.body(null, 204);
  });
