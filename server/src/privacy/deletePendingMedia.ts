import { eq } from 'drizzle-orm';

import { pendingMediaDeletions } from '../db/schema/accounts';
import type { Dependencies } from '../dependencies';

/** Deletes the files of deleted companies. A failed deletion is logged and stays pending. */
export async function deletePendingMedia({
  database,
  mediaStore,
  logger,
}: Dependencies): Promise<void> {
  for (const { companyId } of await database.select().from(pendingMediaDeletions)) {
    try {
      await mediaStore.deleteCompanyFiles(companyId);
      await database
        .delete(pendingMediaDeletions)
        .where(eq(pendingMediaDeletions.companyId, companyId));
    } catch (error) {
      logger.error({ err: error, companyId }, 'Media deletion failed');
    }
  }
}
