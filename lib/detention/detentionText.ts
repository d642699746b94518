import type { StopTime } from '@dockmile/domain/departure';
import type { Detention, DetentionExclusion } from '@dockmile/domain/detention';

export const STOP_TIME_SOURCE_LABELS: Record<StopTime['source'], string> = {
  gps: 'GPS',
  manual: 'manual',
  pod: 'POD',
};

export const EXCLUSION_MESSAGES: Record<DetentionExclusion, string> = {
  no_appointment_time: 'No detention: this stop has no appointment time.',
  late_arrival: 'No detention: the truck arrived after the appointment.',
};

/** Returns `45 min`, `2 hr` or `1 hr 30 min`. */
export function formatMinutes(totalMinutes: number): string {
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} hr` : `${hourCount} hr ${minuteCount} min`;
}

export function formatClockStatus(detention: Detention): string {
  const { billableMinutes, freeMinutes, elapsedMinutes, departure, needsConfirmation } = detention;
  if (billableMinutes > 0) return `${formatMinutes(billableMinutes)} over`;
  if (needsConfirmation) return 'Departure not confirmed';
  if (departure) return 'Left within free time';
  return `${formatMinutes(freeMinutes - elapsedMinutes)} free time left`;
}
