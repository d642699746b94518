import { describe, expect, it } from 'vitest';

import { buildLoad, buildStop } from '@/tests/support/buildLoad';
import { offsetNorth, PICKUP_COORDINATES } from '@/tests/support/locations';
import { buildReadings, getTripTime } from '@/tests/support/readings';

import {
  advanceDwell,
  INITIAL_DWELL_STATE,
  listConfirmedChanges,
  removeObsoleteQuestions,
  removeQuestion,
} from './arrivalQuestion';

const LOAD = buildLoad({
  pickup: buildStop({ locationPrecision: 'approximate' }),
  delivery: buildStop({
    ...offsetNorth(PICKUP_COORDINATES, 100_000),
    locationPrecision: 'approximate',
  }),
});

function applyTrack(track, loadOverrides = {}, initialState = INITIAL_DWELL_STATE) {
  const load = { ...LOAD, ...loadOverrides };
  return buildReadings(track).reduce(
    (state, reading) => advanceDwell(state, load, reading),
    initialState,
  );
}

function buildDwell(startSeconds, distanceMeters) {
  return [0, 300].map((elapsedSeconds) => [startSeconds + elapsedSeconds, distanceMeters]);
}

const ASKED_STATE = applyTrack(buildDwell(0, 2000));
const DISMISSED_STATE = removeQuestion(ASKED_STATE, 'pickup');

// prettier-ignore
describe('advanceDwell', () => {
  it("asks about an approximate pickup after 300 s, with the dwell's first reading", () => {
    const { questions } = applyTrack([[0, 5000], [100, 2000], [220, 2010], [400, 2005]]);

    const [arrival] = buildReadings([[100, 2000]]);
    expect(questions).toEqual([{ stopKind: 'pickup', arrival, departedAt: null }]);
  });

  it.each([
    ['after 299 s', [[0, 2000], [299, 2000]], {}],
    ['more than 15 km from the stop', buildDwell(0, 15_100), {}],
    ['in slow traffic', [[0, 2000], [150, 2200], [300, 2400], [450, 2600]], {}],
    ['near a precise pickup', buildDwell(0, 2000), { pickup: buildStop() }],
    ['after the arrival is logged', buildDwell(0, 2000), { subStatus: 'at_pickup' }],
    ['near the delivery before the truck was near the pickup', buildDwell(0, 98_000), {}],
  ])('asks nothing %s', (_, track, loadOverrides) => {
    expect(applyTrack(track, loadOverrides).questions).toEqual([]);
  });

  it('continues a dwell across a single outlier', () => {
    const { questions } = applyTrack([[0, 2000], [200, 2718], [212, 2000], [300, 2000]]);

    expect(questions).toMatchObject([{ arrival: { recordedAt: getTripTime(0) } }]);
  });

  it('does not repeat a dismissed question while the truck moves within the yard', () => {
    const { questions } = applyTrack(buildDwell(400, 2300), {}, DISMISSED_STATE);

    expect(questions).toEqual([]);
  });

  it.each([
    ['dismissed', DISMISSED_STATE],
    ['unanswered', ASKED_STATE],
  ])('asks only about the next dwell near a stop whose question is %s', (_, state) => {
    const { questions } = applyTrack(buildDwell(600, 4000), {}, state);

    expect(questions).toMatchObject([{ arrival: { recordedAt: getTripTime(600) } }]);
  });

  it('asks about an approximate delivery once the truck is loaded', () => {
    const { questions } = applyTrack(buildDwell(0, 98_000), { subStatus: 'loaded' });

    expect(questions).toMatchObject([{ stopKind: 'delivery' }]);
  });

  it.each([
    'en_route',
    'at_pickup',
  ])('asks about the delivery when the truck passed the pickup and is still %s', (subStatus) => {
    const { questions } = applyTrack([[0, 2000], ...buildDwell(5000, 98_000)], { subStatus });

    expect(questions).toMatchObject([{ stopKind: 'delivery' }]);
  });

  it("keeps the pickup's unanswered question when it asks about the delivery", () => {
    const { questions } = applyTrack(buildDwell(5000, 98_000), {}, ASKED_STATE);

    expect(questions).toMatchObject([{ stopKind: 'pickup' }, { stopKind: 'delivery' }]);
  });

  it('asks nothing about a nearby delivery while the loaded truck is still at the pickup', () => {
    const loadOverrides = {
      subStatus: 'loaded',
      pickup: buildStop({ departedAt: getTripTime(100) }),
      delivery: buildStop({ locationPrecision: 'approximate' }),
    };

    expect(applyTrack(buildDwell(0, 0), loadOverrides).questions).toEqual([]);
  });
});

// prettier-ignore
describe('listConfirmedChanges', () => {
  it('adds the departure when the truck left before the answer', () => {
    const { questions } = applyTrack([[3600, 2600], [3615, 2900], [5000, 30_000]], {}, ASKED_STATE);

    expect(listConfirmedChanges(questions[0])).toMatchObject([
      { subStatus: 'at_pickup', occurredAt: getTripTime(0) },
      { subStatus: 'loaded', occurredAt: getTripTime(3600) },
    ]);
  });
});

describe('removeObsoleteQuestions', () => {
  it('removes a question once the load has reached its stop', () => {
    const { questions } = removeObsoleteQuestions(ASKED_STATE, { ...LOAD, subStatus: 'at_pickup' });

    expect(questions).toEqual([]);
  });
});
