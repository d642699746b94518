import { advanceDwell, isNearStop } from '@dockmile/domain/arrivalQuestion';
import { isAccurate, type Position } from '@dockmile/domain/position';
import { isNewReading, selectPositionsToRecord } from '@dockmile/domain/positionRecording';

import type { TrackingDependencies } from './dependencies';
import { enqueuePositions } from './enqueuePositions';
import { showQuestionNotification } from './questionNotification';

/** Applies one device reading to one tracked load. Resolves with the count of recorded positions. */
export async function recordReading(
  dependencies: TrackingDependencies,
  loadId: string,
  reading: Position,
): Promise<number> {
  const { trackedLoads, services } = dependencies;
  const entry = trackedLoads.findEntry(loadId);
  if (!entry || !isNewReading(entry, reading, new Date().toISOString())) return 0;

  const positions = selectPositionsToRecord(entry, reading);
  if (positions.length > 0) await enqueuePositions(dependencies, entry.load, positions);
  if (isAccurate(reading)) {
    trackedLoads.updateEntry(loadId, ({ dwell, load }) => ({
      previousReading: reading,
      dwell: advanceDwell(dwell, load, reading),
    }));
  }

  // The process can end after any reading, but only one near a stop affects the next reading.
  const { pickup, delivery } = entry.load;
  if (positions.length > 0 || isNearStop(pickup, reading) || isNearStop(delivery, reading)) {
    await trackedLoads.saveEntries();
  }

  const newQuestion = trackedLoads
    .findEntry(loadId)
    ?.dwell.questions.find(({ arrival }) =>
      entry.dwell.questions.every((previous) => previous.arrival !== arrival),
    );
  if (newQuestion) await showQuestionNotification(services.notifications, entry.load, newQuestion);
  return positions.length;
}
