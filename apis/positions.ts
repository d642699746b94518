import type { Position, PositionBatchResult } from '@dockmile/domain/position';

import type { HttpClient } from './client';

export function sendPositions(
  api: HttpClient,
  loadId: string,
  positions: Position[],
): Promise<PositionBatchResult> {
  const json = { positions: positions.map((position) => ({ ...position, loadId })) };
  return api.sendRequest((routes) => routes.positions.$post({ json }));
}
