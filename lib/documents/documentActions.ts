import type { DocumentType, LoadDocument } from '@dockmile/domain/document';
import type { Load } from '@dockmile/domain/load';
import { canTransition } from '@dockmile/domain/transitions';
import type { User } from '@dockmile/domain/user';

export type AttachableType = Exclude<DocumentType, 'invoice'>;

/** A driver's first POD is left to the load's main action, because it delivers the load. */
export function listAttachableTypes(load: Load, user: Pick<User, 'role'>): AttachableType[] {
  const isAdmin = user.role === 'admin';
  const types: AttachableType[] = isAdmin ? ['rate_con', 'bol'] : ['bol'];
  if (load.deliveredAt || (isAdmin && canTransition(load.status, 'deliver'))) types.push('pod');
  if (load.acceptedAt) types.push('receipt');
  return types;
}

/** `isQueued` means that this phone still has to send the document. */
export function canRemoveDocument(
  load: Load,
  document: LoadDocument,
  user: Pick<User, 'role'>,
  isQueued: boolean,
): boolean {
  const isAdmin = user.role === 'admin';
  if (document.type === 'invoice') return false;
  if (document.type === 'pod') return isAdmin && !document.uploaded && !isQueued;
  if (isQueued) return true;
  const mayBeBilled = document.type === 'receipt' && load.invoiceId !== null;
  return isAdmin && !mayBeBilled;
}
