import type { DeleteAccountInput } from '@dockmile/domain/accountDeletion';

import { deleteAccount } from '@/apis/account';
import { getSession } from '@/apis/auth';
import type { HttpClient } from '@/apis/client';
import { hasErrorCode, NetworkError } from '@/apis/errors';

import type { AppRuntime } from '../appRuntime';

/** Deletes the account on the server, signs out, and removes the unsent work that sign-out keeps. */
export async function deleteAccountAndLocalData(
  { services, sessionManager }: AppRuntime,
  input: DeleteAccountInput,
): Promise<void> {
  const { api, member } = sessionManager.store.getState();
  try {
    await deleteAccount(api, input);
  } catch (error) {
    // The deletion ends the session, which reveals a success whose response was lost.
    const isDeleted = error instanceof NetworkError && (await hasSessionEnded(api));
    if (!isDeleted) throw error;
  }

  await sessionManager.signOut();
  if (!member) return;
  const items = member.writeQueue.storage.getItems();
  for (const { write } of items) {
    if (write.type === 'add_document') services.files.deleteDurableFile(write.fileName);
  }
  await member.writeQueue.storage.removeItems(items);
}

function hasSessionEnded(api: HttpClient): Promise<boolean> {
  return getSession(api).then(
    () => false,
    (error: unknown) => hasErrorCode(error, 'unauthenticated'),
  );
}
