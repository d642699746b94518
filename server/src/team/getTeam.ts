import type { Team } from '@dockmile/domain/team';
import { and, desc, eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { invites, users } from '../db/schema/accounts';
import { loads } from '../db/schema/loads';
import type { Actor } from '../http/context';
import { findActiveLoads } from './activeLoads';
import { getSeatUsage, isOpenInvite } from './seats';

export async function getTeam(database: Database, { company, now }: Actor): Promise<Team> {
  const [members, activeLoads, openInvites, seats] = await Promise.all([
    database
      .select()
      .from(users)
      .where(eq(users.companyId, company.id))
      .orderBy(users.name, users.id),
    findActiveLoads(database, eq(loads.companyId, company.id)),
    database
      .select()
      .from(invites)
      .where(and(eq(invites.companyId, company.id), isOpenInvite(now)))
      .orderBy(desc(invites.expiresAt)),
    getSeatUsage(database, company, now),
  ]);
  return {
    users: members.map((member) => ({
      ...member,
      currentLoad: activeLoads.find((load) => load.driverId === member.id) ?? null,
    })),
    openInvites,
    plan: company.plan,
    seats,
  };
}
