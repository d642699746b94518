import type { DeleteAccountInput } from '@dockmile/domain/accountDeletion';

import { deleteAccount } from '@/apis/account';
import { getSession } from '@/apis/auth';
import type { HttpClient } from '@/apis/client';
import { hasErrorCode, NetworkError } from '@/apis/errors';
import type { Services } from '@/services/services';

import type { AppRuntime } from '../appRuntime';
import { getDurableFileName } from '../documents/documentFiles';
import type { PodDraft } from '../pod/podDrafts';
import { QueueStorage } from '../sync/queueStorage';

/** Deletes the account on the server, signs out, and removes the unsent work that sign-out keeps. */
export async function deleteAccountAndLocalData(
  { services, sessionManager }: AppRuntime,
  input: DeleteAccountInput,
  userIds: string[],
): Promise<void> {
  const { api } = sessionManager.store.getState();
  try {
    await deleteAccount(api, input);
  } catch (error) {
    // The deletion ends the session, which reveals a success whose response was lost.
    const isDeleted = error instanceof NetworkError && (await hasSessionEnded(api));
    if (!isDeleted) throw error;
  }

  await sessionManager.signOut();
  for (const userId of userIds) {
    await deleteQueuedWrites(services, userId);
    await deletePodDrafts(services, userId);
  }
}

async function deleteQueuedWrites({ storage, files }: Services, userId: string): Promise<void> {
  const queueStorage = await QueueStorage.open(storage, userId);
  const items = queueStorage.getItems();
  for (const { write } of items) {
    if (write.type === 'add_document') files.deleteDurableFile(write.fileName);
  }
  await queueStorage.removeItems(items);
}

async function deletePodDrafts({ storage, files }: Services, userId: string): Promise<void> {
  const keyPrefix = `podDraft:${userId}:`;
  const drafts = await storage.listValues<PodDraft>(keyPrefix);
  for (const page of drafts.flatMap((draft) => draft.pages)) {
    files.deleteDurableFile(getDurableFileName(page));
  }
  await storage.removeValuesByPrefix(keyPrefix);
}

function hasSessionEnded(api: HttpClient): Promise<boolean> {
  return getSession(api).then(
    () => false,
    (error: unknown) => hasErrorCode(error, 'unauthenticated'),
  );
}
