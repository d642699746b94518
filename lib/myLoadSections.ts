import { isVisibleToDriver } from '@dockmile/domain/document';
import type { Load } from '@dockmile/domain/load';
import { calculateElapsedMs } from '@dockmile/domain/time';

import type { QueueItem } from './sync/queueItem';

export interface WaitingUpload {
  loadId: string;
  loadLabel: string;
  /** Undefined when the server no longer lists the load for this driver. */
  load: Load | undefined;
  items: QueueItem[];
}

interface MyLoadSections {
  /** Loads in transit, and then dispatched loads, each by pickup time. */
  activeLoads: Load[];
  waitingUploads: WaitingUpload[];
  recentDeliveries: Load[];
}

/** Puts each load in one section of My Loads. */
export function groupMyLoads(loads: Load[], items: QueueItem[]): MyLoadSections {
  const loadsByPickupTime = [...loads].sort((left, right) =>
    calculateElapsedMs(getPickupTime(right), getPickupTime(left)),
  );
  const activeLoads = [
    ...loadsByPickupTime.filter((load) => load.status === 'in_transit'),
    ...loadsByPickupTime.filter((load) => load.status === 'dispatched'),
  ];
  const waitingUploads = listWaitingUploads(loads, items).filter(
    ({ load }) => !load || !activeLoads.includes(load),
  );
  const recentDeliveries = loadsByPickupTime
    .filter((load) => load.deliveredAt && !waitingUploads.some((upload) => upload.load === load))
    .reverse();
  return { activeLoads, waitingUploads, recentDeliveries };
}

function getPickupTime({ pickup, acceptedAt, createdAt }: Load): string {
  return pickup.arrivedAt ?? pickup.windowStart ?? acceptedAt ?? createdAt;
}

function listWaitingUploads(loads: Load[], items: QueueItem[]): WaitingUpload[] {
  const documentItems = items.filter(
    ({ write }) => write.type === 'add_document' && isVisibleToDriver(write.input.type),
  );
  const labelByLoadId = new Map(documentItems.map((item) => [item.loadId, item.loadLabel]));
  return [...labelByLoadId].map(([loadId, loadLabel]) => ({
    loadId,
    loadLabel,
    load: loads.find(({ id }) => id === loadId),
    items: documentItems.filter((item) => item.loadId === loadId),
  }));
}
