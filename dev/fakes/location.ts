import type { Coordinates } from '@dockmile/domain/geometry';
import type { Position } from '@dockmile/domain/position';

import { canReadLocation } from '@/lib/tracking/locationAccess';
import type { LocationAccess, LocationService } from '@/services/location';
import type { NotificationContent } from '@/services/notifications';

/** A GPS receiver whose readings and permission answers the caller supplies. */
export class FakeLocation implements LocationService {
  access: LocationAccess = 'undetermined';
  /** The access that the user chooses at the system's prompts. */
  promptAnswer: LocationAccess = 'always';
  currentCoordinates: Coordinates = { lat: 39.7392, lng: -104.9903 };
  /** The notice of the running updates, or null while they are stopped. */
  notice: NotificationContent | null = null;
  private handleReadings: ((readings: Position[]) => Promise<void>) | null = null;

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestForegroundPermission(): Promise<boolean> {
    if (this.access === 'undetermined') {
      this.access = this.promptAnswer === 'always' ? 'foreground' : this.promptAnswer;
    }
    return canReadLocation(this.access);
  }

  async requestBackgroundPermission(): Promise<boolean> {
    if (this.access === 'foreground' && this.promptAnswer === 'always') this.access = 'always';
    return this.access === 'always';
  }

  /** The user turns location services on. */
  async openServicesSettings(): Promise<void> {
    this.access = this.promptAnswer;
  }

  async getCurrentPosition(): Promise<Position> {
    this.assertAccess();
    return { ...this.currentCoordinates, recordedAt: new Date().toISOString(), accuracyMeters: 5 };
  }

  defineTask(handleReadings: (readings: Position[]) => Promise<void>): void {
    this.handleReadings = handleReadings;
  }

  async startUpdates(notice: NotificationContent): Promise<void> {
    this.assertAccess();
    this.notice = notice;
  }

  async stopUpdates(): Promise<void> {
    this.notice = null;
  }

  /** Runs the location task once with `readings`, unless updates are stopped. */
  async emitReadings(readings: Position[]): Promise<void> {
    if (!this.notice || !canReadLocation(this.access)) return;
    const { lat, lng } = readings.at(-1) ?? this.currentCoordinates;
    this.currentCoordinates = { lat, lng };
    await this.handleReadings?.(readings);
  }

  private assertAccess(): void {
    if (!canReadLocation(this.access))
      throw new Error(`Location is unavailable: access=${this.access}`);
  }
}
