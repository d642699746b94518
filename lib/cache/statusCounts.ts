import type { LoadPage } from '@dockmile/domain/load';

import type { PendingLoad } from '../sync/pendingLoads';

type StatusCounts = LoadPage['countsByStatus'];

export function adjustStatusCounts(
  confirmedCounts: StatusCounts,
  pendingLoads: readonly PendingLoad[],
): StatusCounts {
  const counts = { ...confirmedCounts };
  for (const { confirmed, predicted } of pendingLoads) {
    if (confirmed) counts[confirmed.status] = Math.max(0, counts[confirmed.status] - 1);
    if (predicted) counts[predicted.status] += 1;
  }
  return counts;
}
