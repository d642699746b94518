import { RuleViolationError } from '@dockmile/domain/errors';
import type { Load } from '@dockmile/domain/load';
import type { User } from '@dockmile/domain/user';

import { applyWrite } from './applyWrite';
import type { QueueItem } from './queueItem';

/** A load that has queued writes. Null means that the load does not exist in that state. */
export interface PendingLoad {
  id: string;
  confirmed: Load | null;
  predicted: Load | null;
}

// Keeps each result's identity stable for React, and makes one more position cost one evaluation.
const resultByItem = new WeakMap<QueueItem, { input: Load | null; output: Load | null }>();

/** Returns `confirmedLoad` with the unrefused `items` of that load applied in order. */
export function applyQueueItems(
  confirmedLoad: Load | null,
  items: readonly QueueItem[],
  user: User,
): Load | null {
  let load = confirmedLoad;
  for (const item of items) {
    if (item.refusalCode) continue;
    let result = resultByItem.get(item);
    if (!result || result.input !== load) {
      result = { input: load, output: applyWriteIfAllowed(load, item, user) };
      resultByItem.set(item, result);
    }
    load = result.output;
  }
  return load;
}

export function listPendingLoads(
  items: readonly QueueItem[],
  findConfirmedLoad: (loadId: string) => Load | null,
  user: User,
): PendingLoad[] {
  return [...new Set(items.map((item) => item.loadId))].map((id) => {
    const confirmed = findConfirmedLoad(id);
    const loadItems = items.filter((item) => item.loadId === id);
    return { id, confirmed, predicted: applyQueueItems(confirmed, loadItems, user) };
  });
}

/** Adds, replaces and removes a list's loads according to their predicted state, newest first. */
export function mergePendingLoads(
  confirmedLoads: readonly Load[],
  pendingLoads: readonly Pick<PendingLoad, 'id' | 'predicted'>[],
  belongsInList: (load: Load) => boolean,
): Load[] {
  const pendingIds = new Set(pendingLoads.map(({ id }) => id));
  return [
    ...confirmedLoads.filter(({ id }) => !pendingIds.has(id)),
    ...pendingLoads.flatMap(({ predicted }) => predicted ?? []).filter(belongsInList),
  ].sort(compareNewestFirst);
}

function compareNewestFirst(left: Load, right: Load): number {
  return left.createdAt + left.id < right.createdAt + right.id ? 1 : -1;
}

function applyWriteIfAllowed(load: Load | null, item: QueueItem, user: User): Load | null {
  try {
    return applyWrite(load, item, user);
  } catch (error) {
    // The cached load already includes the write, or the server is going to refuse it.
    if (error instanceof RuleViolationError) return load;
    throw error;
  }
}
