import type { Load } from '@dockmile/domain/load';
import type { EventSource, StatusEvent } from '@dockmile/domain/status';
import { STATUS_LABELS } from '@dockmile/domain/statusLabels';
import { formatStopTime } from '@dockmile/domain/stopTimeFormat';

interface TimelineEntry {
  title: string;
  time: string;
  /** Null for the load's creation, which is not a status event. */
  source: EventSource | null;
}

const DELIVERY_STATUSES: StatusEvent['to'][] = ['at_delivery', 'delivered', 'paid'];

/** Oldest first. Each time is in the zone of its stop, so that it matches the stop's own times. */
export function listTimelineEntries(load: Load): TimelineEntry[] {
  return [
    { title: 'Created', time: formatStopTime(load.createdAt, load.pickup), source: null },
    ...load.statusEvents.map((event) => ({
      title: getEventTitle(event),
      time: formatStopTime(
        event.at,
        DELIVERY_STATUSES.includes(event.to) ? load.delivery : load.pickup,
      ),
      source: event.source,
    })),
  ];
}

function getEventTitle({ from, to }: StatusEvent): string {
  if (to === 'new') return 'Unassigned';
  if (to === 'in_transit') return 'Accepted';
  if (from === 'dispatched' && to === 'dispatched') return 'Reassigned';
  if (from === 'paid') return 'Payment undone';
  return STATUS_LABELS[to];
}
