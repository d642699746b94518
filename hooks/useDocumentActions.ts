import type { LoadDocument } from '@dockmile/domain/document';
import type { Load } from '@dockmile/domain/load';
import { router } from 'expo-router';

import type { IconName } from '@/constants/icons';
import { type AttachableType, listAttachableTypes } from '@/lib/documents/documentActions';
import { DOCUMENT_TYPE_LABELS, getDocumentLabel } from '@/lib/documents/documentLabels';
import { showErrorToast } from '@/lib/errorMessages';
import { findDocumentItem } from '@/lib/sync/queueItem';
import { chooseOption, confirmAction } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { usePickFiles } from './usePickFiles';
import { useMember } from './useSession';
import { useSaveChanges } from './useWriteQueue';

const OPTION_BY_TYPE: Record<AttachableType, { icon: IconName; description: string }> = {
  rate_con: { icon: 'request-quote', description: "Drivers don't see it" },
  bol: { icon: 'inventory', description: 'From the shipper, at pickup' },
  pod: { icon: 'assignment-turned-in', description: 'Signed proof of delivery' },
  receipt: { icon: 'receipt-long', description: 'Lumper, scale or toll' },
};

interface DocumentActions {
  addDocument: () => Promise<void>;
  removeDocument: (document: LoadDocument) => Promise<void>;
}

export function useDocumentActions(load: Load): DocumentActions {
  const { user, writeQueue } = useMember();
  const pickFiles = usePickFiles();
  const saveChanges = useSaveChanges();

  async function addDocument(): Promise<void> {
    const type = await chooseOption({
      title: 'What are you adding?',
      options: listAttachableTypes(load, user).map((value) => ({
        value,
        label: DOCUMENT_TYPE_LABELS[value],
        ...OPTION_BY_TYPE[value],
      })),
    });
    if (type === null) return;
    if (type === 'pod' || type === 'receipt') return router.push(`/loads/${load.id}/${type}`);
    const files = await pickFiles();
    if (files.length === 0 || !(await saveChanges(load, { type, files }))) return;
    showToast(`${DOCUMENT_TYPE_LABELS[type]} saved`, 'success');
  }

  async function removeDocument(document: LoadDocument): Promise<void> {
    const label = getDocumentLabel(document);
    const isOnAnotherPhone = !document.uploaded && document.createdBy !== user.id;
    const isConfirmed = await confirmAction({
      title: 'Remove this document?',
      message: isOnAnotherPhone
        ? `"${label}" is still on the phone that took it, and comes back if that phone sends it.`
        : `"${label}" will be deleted for everyone.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const queuedItem = findDocumentItem(writeQueue.storage.getItems(), document.id);
    if (queuedItem) await writeQueue.discardDocument(queuedItem).catch(showErrorToast);
    else await saveChanges(load, { type: 'delete_document', documentId: document.id });
  }

  return { addDocument, removeDocument };
}
