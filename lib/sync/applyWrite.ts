import { confirmDeparture } from '@dockmile/domain/departure';
import type { CreateDocumentInput, LoadDocument } from '@dockmile/domain/document';
import { applyPositions } from '@dockmile/domain/geofence';
import type { Load, LoadChange, LoadDriver } from '@dockmile/domain/load';
import { findDeletionBlocker } from '@dockmile/domain/loadDeletion';
import {
  applyPayment,
  getAmountDueCents,
  type MarkPaidInput,
  undoPayment,
} from '@dockmile/domain/payment';
import { applyManualSubStatus } from '@dockmile/domain/subStatus';
import { applyTransition, canTransition } from '@dockmile/domain/transitions';
import type { User } from '@dockmile/domain/user';

import { getDeviceDate } from '../formatDates';
import { applyLoadInput, createDraftLoad } from './draftLoad';
import type { QueueItem } from './queueItem';

/**
 * Predicts the server's result of a queued write; null is a load that does not exist. Throws
 * RuleViolationError when the load's state does not allow the write.
 */
export function applyWrite(
  load: Load | null,
  { write, occurredAt }: QueueItem,
  user: User,
): Load | null {
  if (write.type === 'create_load') {
    return load ?? createDraftLoad(write.input, user.companyId, occurredAt);
  }
  if (!load) return null;

  switch (write.type) {
    case 'update_load':
      return applyLoadInput(load, write.input);
    case 'delete_load':
      return findDeletionBlocker(load) ? load : null;
    case 'assign_driver':
      return assignDriver(load, write.driver, occurredAt);
    case 'accept_load':
      return mergeChange(applyTransition(load, { type: 'accept' }, occurredAt));
    case 'cancel_load':
      return mergeChange(applyTransition(load, { type: 'cancel' }, occurredAt));
    case 'set_sub_status':
      return mergeChange(
        applyManualSubStatus(load, write.input, write.input.occurredAt ?? occurredAt),
      );
    case 'set_location_status':
      return { ...load, isLocationOff: write.isLocationOff };
    case 'confirm_departure':
      return mergeChange(confirmDeparture(load, write.input, occurredAt));
    case 'mark_paid':
      return markPaid(load, write.input, occurredAt);
    case 'undo_paid':
      return mergeChange(undoPayment(load, occurredAt));
    case 'record_position':
      return mergeChange(applyPositions(load, [write.position]));
    case 'add_document':
      return addDocument(load, write.input, occurredAt, user);
    case 'delete_document':
      return { ...load, documents: load.documents.filter(({ id }) => id !== write.documentId) };
  }
}

function assignDriver(load: Load, driver: LoadDriver | null, occurredAt: string): Load {
  if (load.driverId === (driver?.id ?? null)) return load;
  const change = driver
    ? applyTransition(load, { type: 'assign', driverId: driver.id }, occurredAt)
    : applyTransition(load, { type: 'unassign' }, occurredAt);
  return { ...mergeChange(change), driver };
}

function markPaid(load: Load, input: MarkPaidInput, occurredAt: string): Load {
  const isBackdated = input.paidDate && input.paidDate < getDeviceDate(new Date(occurredAt));
  // 18:00 UTC falls on the same date in every US time zone.
  const paidAt = isBackdated ? `${input.paidDate}T18:00:00.000Z` : occurredAt;
  return mergeChange(applyPayment(load, input, getAmountDueCents(load), paidAt));
}

function addDocument(load: Load, input: CreateDocumentInput, occurredAt: string, user: User): Load {
  if (load.documents.some(({ id }) => id === input.id)) return load;
  const document: LoadDocument = {
    storageKey: null,
    uploaded: false,
    pageCount: 1,
    pageNumber: 1,
    receiptKind: null,
    amountCents: null,
    invoiceId: null,
    createdBy: user.id,
    capturedAt: occurredAt,
    createdAt: occurredAt,
    ...input,
  };
  const loadWithDocument = { ...load, documents: [...load.documents, document] };
  if (input.type !== 'pod' || !canTransition(load.status, 'deliver')) return loadWithDocument;
  return mergeChange(applyTransition(loadWithDocument, { type: 'deliver' }, document.capturedAt));
}

function mergeChange({ load, statusEvents }: LoadChange<Load>): Load {
  if (statusEvents.length === 0) return load;
  // The cached ETA belongs to the previous status.
  return { ...load, eta: null, statusEvents: [...load.statusEvents, ...statusEvents] };
}
