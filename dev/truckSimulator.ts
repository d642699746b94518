import type { Coordinates } from '@dockmile/domain/geometry';
import { MINUTE_MS, SECOND_MS } from '@dockmile/domain/time';

import type { FakeLocation } from './fakes/location';

// The server rejects a position that is more than 10 minutes ahead of its clock.
const MAX_CLOCK_LEAD_MS = 9.5 * MINUTE_MS;
const DRIVE_STEP_COUNT = 4;

/** Moves a fake GPS receiver. Its clock runs ahead of the real one, within the server's limit. */
export class TruckSimulator {
  constructor(
    private readonly location: FakeLocation,
    public lastReadingTimeMs = 0,
  ) {}

  async driveTo(destination: Coordinates): Promise<void> {
    const origin = this.location.currentCoordinates;
    for (let step = 1; step <= DRIVE_STEP_COUNT; step++) {
      await this.emitReading(interpolateCoordinates(origin, destination, step / DRIVE_STEP_COUNT));
    }
  }

  /** Waits in real time once the clock is as far ahead as the server allows. */
  async parkTruck(minuteCount: number): Promise<void> {
    for (let minute = 0; minute < minuteCount; minute++) {
      await this.emitReading(this.location.currentCoordinates, MINUTE_MS);
    }
  }

  async emitReading({ lat, lng }: Coordinates, elapsedMs = SECOND_MS): Promise<void> {
    const timeMs = Math.max(Date.now(), this.lastReadingTimeMs) + elapsedMs;
    this.lastReadingTimeMs = timeMs;
    const delayMs = timeMs - Date.now() - MAX_CLOCK_LEAD_MS;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    const recordedAt = new Date(timeMs).toISOString();
    await this.location.emitReadings([{ lat, lng, recordedAt, accuracyMeters: 5 }]);
  }
}

export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}
