import type { AccountDeletionPreview, DeleteAccountInput } from '@dockmile/domain/accountDeletion';
import type { UpdateProfileInput, User } from '@dockmile/domain/user';

import type { HttpClient } from './client';

export function updateProfile(api: HttpClient, json: UpdateProfileInput): Promise<User> {
  return api.sendRequest((routes) => routes.profile.$patch({ json }));
}

export function getDeletionPreview(api: HttpClient): Promise<AccountDeletionPreview> {
  return api.sendRequest((routes) => routes.account.deletion.$get());
}

export async function requestDeletionCode(api: HttpClient): Promise<void> {
  await api.sendRequest((routes) => routes.account.deletion.code.$post());
}

export async function deleteAccount(api: HttpClient, json: DeleteAccountInput): Promise<void> {
  await api.sendRequest((routes) => routes.account.deletion.$post({ json }));
}
