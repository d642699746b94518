import { calculateDistanceMeters, type Coordinates } from './geometry';
import type { LoadProgress } from './load';
import type { SetSubStatusInput } from './loadInput';
import type { Position } from './position';
import { hasReachedSubStatus } from './status';
import {
  DEPARTURE_RADIUS_METERS,
  getCoordinates,
  type StopKind,
  type StopLocation,
  VICINITY_RADIUS_METERS,
} from './stop';
import { calculateElapsedMs, MINUTE_MS } from './time';

const QUESTION_DWELL_MS = 5 * MINUTE_MS;
// Half the arrival radius, so that a geofence around the dwell's start contains the parked truck.
const DWELL_RADIUS_METERS = 150;

export interface ArrivalQuestion {
  stopKind: StopKind;
  /** The first reading of the dwell. */
  arrival: Position;
  /** Set when the truck leaves before the driver answers. */
  departedAt: string | null;
}

export interface DwellState {
  start: Position | null;
  /** A single reading outside the dwell, which may be a GPS outlier. */
  unconfirmedExit: Position | null;
  hasAsked: boolean;
  wasNearPickup: boolean;
  /** The unanswered questions, at most one for each stop. */
  questions: ArrivalQuestion[];
}

export const INITIAL_DWELL_STATE: DwellState = {
  start: null,
  unconfirmedExit: null,
  hasAsked: false,
  wasNearPickup: false,
  questions: [],
};

/** Applies an accurate reading, and asks once per dwell near a stop that GPS cannot detect. */
export function advanceDwell(
  previousState: DwellState,
  load: LoadProgress,
  reading: Position,
): DwellState {
  const wasNearPickup = previousState.wasNearPickup || isNearStop(load.pickup, reading);
  const state = { ...updateDwellStart(previousState, reading), wasNearPickup };
  const { start } = state;
  if (!start || state.hasAsked || state.unconfirmedExit) return state;
  if (calculateElapsedMs(start.recordedAt, reading.recordedAt) < QUESTION_DWELL_MS) return state;

  const stopKind = findStopToConfirm(load, start, wasNearPickup);
  if (!stopKind) return state;
  const { questions } = removeQuestion(state, stopKind);
  return {
    ...state,
    hasAsked: true,
    questions: [...questions, { stopKind, arrival: start, departedAt: null }],
  };
}

export function removeQuestion(state: DwellState, stopKind: StopKind): DwellState {
  const questions = state.questions.filter((question) => question.stopKind !== stopKind);
  return { ...state, questions };
}

/** Removes the questions that GPS, a manual button or the dispatcher has answered meanwhile. */
export function removeObsoleteQuestions(state: DwellState, load: LoadProgress): DwellState {
  const questions = state.questions.filter(
    ({ stopKind }) => !hasReachedSubStatus(load.subStatus, `at_${stopKind}`),
  );
  return { ...state, questions };
}

/** The sub-status changes that the answer "Yes" stands for. */
export function listConfirmedChanges({
  stopKind,
  arrival,
  departedAt,
}: ArrivalQuestion): SetSubStatusInput[] {
  const changes: SetSubStatusInput[] = [
    { subStatus: `at_${stopKind}`, occurredAt: arrival.recordedAt, position: arrival },
  ];
  // GPS would date the departure at the first position after the answer, which can be hours late.
  if (stopKind === 'pickup' && departedAt) {
    changes.push({ subStatus: 'loaded', occurredAt: departedAt });
  }
  return changes;
}

export function isNearStop(stop: StopLocation, position: Coordinates): boolean {
  return calculateDistanceToStop(stop, position) <= VICINITY_RADIUS_METERS;
}

function updateDwellStart(state: DwellState, reading: Position): DwellState {
  const { start, unconfirmedExit, hasAsked, questions } = state;
  if (!start) return { ...state, start: reading };
  // Moving from the gate to a dock must not repeat the question.
  const radiusMeters = hasAsked ? DEPARTURE_RADIUS_METERS : DWELL_RADIUS_METERS;
  if (calculateDistanceMeters(start, reading) <= radiusMeters) {
    return { ...state, unconfirmedExit: null };
  }
  if (!unconfirmedExit) return { ...state, unconfirmedExit: reading };

  const isParkedAtExit = calculateDistanceMeters(unconfirmedExit, reading) <= DWELL_RADIUS_METERS;
  return {
    ...state,
    start: isParkedAtExit ? unconfirmedExit : reading,
    unconfirmedExit: null,
    hasAsked: false,
    questions: questions.map((question) =>
      question.departedAt ? question : { ...question, departedAt: unconfirmedExit.recordedAt },
    ),
  };
}

function findStopToConfirm(
  { subStatus, pickup, delivery }: LoadProgress,
  dwellStart: Position,
  wasNearPickup: boolean,
): StopKind | null {
  if (subStatus === 'loaded') {
    const isStillAtPickup = pickup.departedAt !== null && dwellStart.recordedAt < pickup.departedAt;
    return !isStillAtPickup && isNearApproximateStop(delivery, dwellStart) ? 'delivery' : null;
  }
  if (subStatus !== 'en_route' && subStatus !== 'at_pickup') return null;
  if (subStatus === 'en_route' && isNearApproximateStop(pickup, dwellStart)) return 'pickup';

  // GPS missed the arrival at the pickup, or the departure from a pickup that has no geofence.
  const hasPassedPickup =
    wasNearPickup &&
    calculateDistanceToStop(delivery, dwellStart) < calculateDistanceToStop(pickup, dwellStart);
  return hasPassedPickup && isNearStop(delivery, dwellStart) ? 'delivery' : null;
}

function isNearApproximateStop(stop: StopLocation, position: Coordinates): boolean {
  return stop.locationPrecision === 'approximate' && isNearStop(stop, position);
}

function calculateDistanceToStop(stop: StopLocation, position: Coordinates): number {
  const coordinates = getCoordinates(stop);
  return coordinates ? calculateDistanceMeters(coordinates, position) : Infinity;
}
