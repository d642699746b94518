import { getErrorCodeMessage } from '../errorMessages';
import { formatCount } from '../formatCount';
import { isDocumentItem, type QueueItem, type Write } from './queueItem';

export const WRITE_LABELS: Record<Exclude<Write['type'], 'add_document'>, string> = {
  create_load: 'New load',
  update_load: 'Load edited',
  delete_load: 'Load deleted',
  assign_driver: 'Driver changed',
  accept_load: 'Load accepted',
  cancel_load: 'Load cancelled',
  set_sub_status: 'Status update',
  set_location_status: 'Location setting',
  confirm_departure: 'Departure time',
  mark_paid: 'Marked paid',
  undo_paid: 'Payment undone',
  record_position: 'Truck location',
  delete_document: 'Document removed',
};

/** `2 photos, 1 update`, or an empty string. Positions are not counted. */
export function summarizeItems(items: QueueItem[]): string {
  const documents = items.filter(isDocumentItem);
  const hasPdf = documents.some(({ write }) => write.input.mime === 'application/pdf');
  const countedItems = items.filter(({ write }) => write.type !== 'record_position');
  return [
    { count: documents.length, noun: hasPdf ? 'document' : 'photo' },
    { count: countedItems.length - documents.length, noun: 'update' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun))
    .join(', ');
}

/** The general messages say "it" for the load, which beside a document would mean the document. */
export function describeDocumentRefusal(code = ''): string {
  if (code === 'not_found') return "It or its load was removed, or isn't available to you.";
  if (code === 'invalid_status_transition') return "Its load hasn't been accepted by a driver.";
  if (code === 'body_too_large') return 'The file is too large for the server.';
  return getErrorCodeMessage(code);
}
