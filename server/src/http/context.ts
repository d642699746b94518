import type { Company } from '@dockmile/domain/company';
import type { User } from '@dockmile/domain/user';

import type { Dependencies } from '../dependencies';

export interface AppEnvironment {
  Variables: { dependencies: Dependencies };
}

/** The member on whose behalf a use case runs, and the time of the request. */
export interface Actor {
  user: User;
  company: Company;
  now: string;
}

/** A queued write carries the time of its action. A fast phone clock cannot date it later. */
export function resolveActionTime(actor: Actor, occurredAt: string | undefined): string {
  return occurredAt !== undefined && occurredAt < actor.now ? occurredAt : actor.now;
}
