import type { Session } from '@dockmile/domain/session';
import type { HonoRequest } from 'hono';
import { createMiddleware } from 'hono/factory';

import type { Dependencies } from '../dependencies';
import type { Actor, AppEnvironment } from '../http/context';
import { HttpError } from '../http/errors';
import { findSession } from './sessions';

interface Authentication {
  session: Session;
  sessionToken: string;
}

type ActorEnvironment = AppEnvironment & { Variables: { actor: Actor } };

/** Admits any signed-in person, with or without a company. */
export const requireSession = createMiddleware<AppEnvironment & { Variables: Authentication }>(
  async (context, next) => {
    const authentication = await authenticateRequest(context.get('dependencies'), context.req);
    context.set('session', authentication.session);
    context.set('sessionToken', authentication.sessionToken);
    await next();
  },
);

/** Admits an active admin or driver. */
export const requireMember = createMiddleware<ActorEnvironment>(async (context, next) => {
  context.set('actor', await authenticateMember(context.get('dependencies'), context.req));
  await next();
});

export const requireAdmin = createMiddleware<ActorEnvironment>(async (context, next) => {
  const actor = await authenticateMember(context.get('dependencies'), context.req);
  if (actor.user.role !== 'admin') {
    throw new HttpError(403, 'forbidden', `Route requires role admin: role=${actor.user.role}`);
  }
  context.set('actor', actor);
  await next();
});

async function authenticateMember(
  dependencies: Dependencies,
  request: HonoRequest,
): Promise<Actor> {
  const { user, company } = (await authenticateRequest(dependencies, request)).session;
  if (!user || !company) {
    throw new HttpError(403, 'company_required', 'The session belongs to no company');
  }
  return { user, company, now: dependencies.getCurrentTime() };
}

async function authenticateRequest(
  { database, getCurrentTime }: Dependencies,
  request: HonoRequest,
): Promise<Authentication> {
  const sessionToken = /^Bearer (\S+)$/i.exec(request.header('Authorization') ?? '')?.[1];
  const session = sessionToken && (await findSession(database, sessionToken, getCurrentTime()));
  if (!sessionToken || !session) {
    throw new HttpError(401, 'unauthenticated', 'The bearer token is missing, unknown or expired');
  }
  return { session, sessionToken };
}
