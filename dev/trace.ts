import type { Load } from '@dockmile/domain/load';
import { loadPositionSchema, type Position, sortByRecordedAt } from '@dockmile/domain/position';
import type { StatusEvent } from '@dockmile/domain/status';
import { calculateElapsedMs, shiftTimestamp } from '@dockmile/domain/time';
import { parse } from 'csv-parse/sync';

import type { ApiClient } from './apiClient';

const BATCH_SIZE = 50;
const traceRowSchema = loadPositionSchema.omit({ loadId: true });

export function parseTrace(csvText: string): Position[] {
  const rows: unknown[] = parse(csvText, {
    columns: true,
    cast: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
  });
  const positions = rows.map((row, index) => {
    const position = traceRowSchema.safeParse(row).data;
    if (!position)
      throw new Error(`Invalid trace row: rowNumber=${index + 1}, row=${JSON.stringify(row)}`);
    return position;
  });
  return sortByRecordedAt(positions);
}

/** Posts the trace, shifted to end now, and returns the GPS events in the trace's own time. */
export async function replayTrace(
  driver: ApiClient,
  load: Load,
  trace: Position[],
): Promise<StatusEvent[]> {
  const now = new Date().toISOString();
  const offsetMs = calculateElapsedMs(trace.at(-1)?.recordedAt ?? now, now);
  const positions = trace.map((position) => ({
    ...position,
    loadId: load.id,
    recordedAt: shiftTimestamp(position.recordedAt, offsetMs),
  }));

  if (load.status !== 'in_transit') {
    await driver.post(`/loads/${load.id}/accept`, { occurredAt: positions[0]?.recordedAt });
  }
  for (let index = 0; index < positions.length; index += BATCH_SIZE) {
    await driver.post('/positions', { positions: positions.slice(index, index + BATCH_SIZE) });
  }
  const { statusEvents } = await driver.get<Load>(`/loads/${load.id}`);
  return statusEvents
    .filter(({ source }) => source === 'gps')
    .map((event) => ({ ...event, at: shiftTimestamp(event.at, -offsetMs) }));
}
