import type { Load } from './load';

/** Returns the error code with which `DELETE /loads/:id` refuses the load. */
export function findDeletionBlocker({
  status,
  documents,
}: Pick<Load, 'status' | 'documents'>): 'load_not_deletable' | 'load_has_pod' | null {
  if (status !== 'new') return 'load_not_deletable';
  // An unassigned load is new again, but can hold its former driver's POD.
  return documents.some(({ type }) => type === 'pod') ? 'load_has_pod' : null;
}
