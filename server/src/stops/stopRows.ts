import type { Stop, StopKind } from '@dockmile/domain/stop';

import { STOP_SEQUENCE_NUMBERS, type stops } from '../db/schema/stops';

type StopRow = typeof stops.$inferSelect;
export type StoredStop = Omit<StopRow, 'loadId' | 'sequenceNumber'>;

export function convertStopRows(rows: StopRow[]): Record<StopKind, StoredStop> {
  return { pickup: getStop(rows, 'pickup'), delivery: getStop(rows, 'delivery') };
}

export function omitInternalFields({
  isFacilityCopy,
  replacedLocation,
  ...stop
}: StoredStop): Stop {
  return stop;
}

function getStop(rows: StopRow[], stopKind: StopKind): StoredStop {
  const row = rows.find(({ sequenceNumber }) => sequenceNumber === STOP_SEQUENCE_NUMBERS[stopKind]);
  if (!row) throw new Error(`Stop row is missing: loadId=${rows[0]?.loadId}, stopKind=${stopKind}`);
  const { loadId, sequenceNumber, ...stop } = row;
  return stop;
}
