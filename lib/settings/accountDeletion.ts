import type { DeleteAccountInput } from '@dockmile/domain/accountDeletion';

import { deleteAccount } from '@/apis/account';
import { getSession } from '@/apis/auth';
import type { HttpClient } from '@/apis/client';
import { hasErrorCode, NetworkError } from '@/apis/errors';
import type { Services } from '@/services/services';

import type { AppRuntime } from '../appRuntime';
import { deletePodDrafts } from '../pod/podDrafts';
import { QueueStorage } from '../sync/queueStorage';

/** Deletes the account on the server, removes its unsent work from the phone, and signs out. */
export async function deleteAccountAndLocalData(
  { services, sessionManager }: AppRuntime,
  input: DeleteAccountInput,
  userIds: string[],
): Promise<void> {
  const { api, member } = sessionManager.store.getState();
  try {
    await deleteAccount(api, input);
  } catch (error) {
    // The deletion ends the session, which reveals a success whose response was lost.
    const isDeleted = error instanceof NetworkError && (await hasSessionEnded(api));
    if (!isDeleted) throw error;
  }

  if (member) {
    await member.tracker.stopTracking();
    await deleteQueuedWrites(services, member.writeQueue.storage);
  }
  // A user who was deactivated has no runtime, and their work is only in storage.
  for (const userId of userIds) {
    await deleteQueuedWrites(services, await QueueStorage.open(services.storage, userId));
    await deletePodDrafts(services, userId);
  }
  // The sign-in screen reports the work that is still stored, so it opens last.
  await sessionManager.signOut();
}

async function deleteQueuedWrites({ files }: Services, queueStorage: QueueStorage): Promise<void> {
  const items = queueStorage.getItems();
  for (const { write } of items) {
    if (write.type === 'add_document') files.deleteDurableFile(write.fileName);
  }
  await queueStorage.removeItems(items);
}

function hasSessionEnded(api: HttpClient): Promise<boolean> {
  return getSession(api).then(
    () => false,
    (error: unknown) => hasErrorCode(error, 'unauthenticated'),
  );
}
