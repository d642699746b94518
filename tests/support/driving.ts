import { MINUTE_MS, shiftTimestamp } from '@dockmile/domain/time';

/** Sends one position for each `[minutesAgo, coordinates]` pair. */
export function sendPositions(driver, load, track, now = new Date().toISOString()) {
  const positions = track.map(([minutesAgo, coordinates]) => ({
    ...coordinates,
    loadId: load.id,
    recordedAt: shiftTimestamp(now, -minutesAgo * MINUTE_MS),
  }));
  return driver.post('/positions', { positions });
}

export function confirmArrival(driver, load, stopKind, position) {
  return driver.post(`/loads/${load.id}/sub-status`, { subStatus: `at_${stopKind}`, position });
}
