import { RuleViolationError } from './errors';
import { INITIAL_GEOFENCE_STATE, type LoadChange, type LoadProgress } from './load';
import type { EventSource, LoadStatus } from './status';
import { EMPTY_STOP_TIMES } from './stop';

export type Transition =
  | { type: 'assign'; driverId: string }
  | { type: 'unassign' | 'accept' | 'deliver' | 'cancel' | 'mark_paid' | 'undo_paid' };

interface TransitionRule {
  from: LoadStatus[];
  to: LoadStatus;
  source: EventSource;
}

const TRANSITION_RULES: Record<Transition['type'], TransitionRule> = {
  assign: { from: ['new', 'dispatched'], to: 'dispatched', source: 'manual' },
  accept: { from: ['dispatched'], to: 'in_transit', source: 'manual' },
  unassign: { from: ['dispatched', 'in_transit'], to: 'new', source: 'manual' },
  deliver: { from: ['in_transit'], to: 'delivered', source: 'system' },
  cancel: { from: ['new', 'dispatched', 'in_transit'], to: 'cancelled', source: 'manual' },
  mark_paid: { from: ['delivered'], to: 'paid', source: 'manual' },
  undo_paid: { from: ['paid'], to: 'delivered', source: 'manual' },
};

export function canTransition(status: LoadStatus, type: Transition['type']): boolean {
  return TRANSITION_RULES[type].from.includes(status);
}

/** Throws RuleViolationError when the load's status does not allow `transition`. */
export function applyTransition<Subject extends LoadProgress>(
  load: Subject,
  transition: Transition,
  occurredAt: string,
): LoadChange<Subject> {
  const { to, source } = TRANSITION_RULES[transition.type];
  if (!canTransition(load.status, transition.type)) {
    throw new RuleViolationError(
      'invalid_status_transition',
      `Invalid status transition: loadId=${load.id}, from=${load.status}, to=${to}`,
    );
  }
  return {
    load: { ...load, ...getChangedFields(load, transition, occurredAt), status: to },
    statusEvents: [{ loadId: load.id, from: load.status, to, source, at: occurredAt }],
  };
}

function getChangedFields(
  load: LoadProgress,
  transition: Transition,
  occurredAt: string,
): Partial<LoadProgress> {
  switch (transition.type) {
    case 'assign':
      return { driverId: transition.driverId };
    case 'accept':
      return { subStatus: 'en_route', acceptedAt: occurredAt };
    case 'unassign':
      return {
        driverId: null,
        subStatus: 'none',
        acceptedAt: null,
        lastPosition: null,
        isLocationOff: false,
        geofenceState: INITIAL_GEOFENCE_STATE,
        pickup: { ...load.pickup, ...EMPTY_STOP_TIMES },
        delivery: { ...load.delivery, ...EMPTY_STOP_TIMES },
      };
    case 'deliver':
      return { subStatus: 'delivered', deliveredAt: occurredAt };
    case 'mark_paid':
      return { paidAt: occurredAt };
    case 'undo_paid':
      return { paidAt: null };
    case 'cancel':
      return {};
  }
}
