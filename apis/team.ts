import type { Invite } from '@dockmile/domain/invite';
import type { Team } from '@dockmile/domain/team';
import type { Role, UpdateMemberInput, User } from '@dockmile/domain/user';

import type { HttpClient } from './client';

export function getTeam(api: HttpClient): Promise<Team> {
  return api.sendRequest((routes) => routes.users.$get());
}

export function updateMember(api: HttpClient, id: string, json: UpdateMemberInput): Promise<User> {
  return api.sendRequest((routes) => routes.users[':id'].$patch({ param: { id }, json }));
}

export function deactivateMember(api: HttpClient, id: string): Promise<User> {
  return api.sendRequest((routes) => routes.users[':id'].deactivate.$post({ param: { id } }));
}

export function reactivateMember(api: HttpClient, id: string): Promise<User> {
  return api.sendRequest((routes) => routes.users[':id'].reactivate.$post({ param: { id } }));
}

export function createInvite(api: HttpClient, role: Role): Promise<Invite> {
  return api.sendRequest((routes) => routes.invites.$post({ json: { role } }));
}

export async function revokeInvite(api: HttpClient, code: string): Promise<void> {
  await api.sendRequest((routes) => routes.invites[':code'].$delete({ param: { code } }));
}
