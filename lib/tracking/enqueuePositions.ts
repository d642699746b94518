import type { Load } from '@dockmile/domain/load';
import type { Position } from '@dockmile/domain/position';
import { MAX_BUFFERED_POSITIONS, selectPositionsToDrop } from '@dockmile/domain/positionBuffer';

import type { QueueItem } from '../sync/queueItem';
import type { TrackingDependencies } from './dependencies';
import { predictLoad } from './inTransitLoads';

type PositionItem = QueueItem & { write: { type: 'record_position' } };

/** Queues `positions`, after thinning the queued positions if they would not fit. */
export async function enqueuePositions(
  dependencies: TrackingDependencies,
  load: Load,
  positions: Position[],
): Promise<void> {
  const { writeQueue } = dependencies;
  const items = writeQueue.storage.getItems().filter(isPositionItem);
  if (items.length + positions.length > MAX_BUFFERED_POSITIONS) {
    const loadId = findMostBufferedLoadId(items) ?? load.id;
    await writeQueue.storage.removeItems(selectItemsToDrop(dependencies, items, loadId));
  }
  await writeQueue.enqueueWrites(
    load,
    positions.map((position) => ({ type: 'record_position', position })),
  );
}

function isPositionItem(item: QueueItem): item is PositionItem {
  return item.write.type === 'record_position';
}

function findMostBufferedLoadId(items: PositionItem[]): string | undefined {
  const countItems = (loadId: string): number =>
    items.filter((item) => item.loadId === loadId).length;
  const loadIds = [...new Set(items.map(({ loadId }) => loadId))];
  return loadIds.sort((left, right) => countItems(right) - countItems(left))[0];
}

function selectItemsToDrop(
  dependencies: TrackingDependencies,
  items: PositionItem[],
  loadId: string,
): PositionItem[] {
  const load = predictLoad(dependencies, loadId);
  const loadItems = items.filter((item) => item.loadId === loadId);
  const droppedPositions = new Set(
    selectPositionsToDrop(
      loadItems.map(({ write }) => write.position),
      load ? [load.pickup, load.delivery] : [],
    ),
  );
  return loadItems.filter(({ write }) => droppedPositions.has(write.position));
}
