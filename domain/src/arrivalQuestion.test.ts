import { describe, expect, it } from 'vitest';

import { buildLoad, buildStop } from '@/tests/support/buildLoad';
import { offsetNorth, PICKUP_COORDINATES } from '@/tests/support/locations';
import { buildReadings, getTripTime } from '@/tests/support/readings';

import { advanceDwell, INITIAL_DWELL_STATE, listConfirmedChanges, removeObsoleteQuestion } from './arrivalQuestion';

const LOAD = buildLoad({
  pickup: buildStop({ locationPrecision: 'approximate' }),
  delivery: buildStop({ ...offsetNorth(PICKUP_COORDINATES, 100_000), locationPrecision: 'approximate' }),
});

function applyTrack(track, loadOverrides = {}, initialState = INITIAL_DWELL_STATE) {
  const load = { ...LOAD, ...loadOverrides };
  return buildReadings(track).reduce((state, reading) => advanceDwell(state, load, reading), initialState);
}

/** The state after 300 s at 2,000 m from the pickup's centroid. */
function buildAskedState() {
  return applyTrack([[0, 2000], [300, 2000]]);
}

// prettier-ignore
describe('advanceDwell', () => {
  it("asks about an approximate pickup after 300 s, with the dwell's first reading", () => {
    const { question } = applyTrack([[0, 5000], [100, 2000], [220, 2010], [400, 2005]]);

    expect(question).toEqual({ stopKind: 'pickup', arrival: buildReadings([[100, 2000]])[0], departedAt: null });
  });

  it.each([
    ['after 299 s', [[0, 2000], [299, 2000]], {}],
    ['more than 15 km from the stop', [[0, 15_100], [600, 15_100]], {}],
    ['in slow traffic', [[0, 2000], [150, 2200], [300, 2400], [450, 2600]], {}],
    ['near a precise pickup', [[0, 2000], [600, 2000]], { pickup: buildStop() }],
    ['after the arrival is logged', [[0, 2000], [600, 2000]], { subStatus: 'at_pickup' }],
    ['near the delivery before the truck was near the pickup', [[0, 98_000], [600, 98_000]], {}],
  ])('asks nothing %s', (_, track, loadOverrides) => {
    expect(applyTrack(track, loadOverrides).question).toBeNull();
  });

  it('continues a dwell across a single outlier', () => {
    const { question } = applyTrack([[0, 2000], [200, 2718], [212, 2000], [300, 2000]]);

    expect(question.arrival.recordedAt).toBe(getTripTime(0));
  });

  it('does not repeat a dismissed question while the truck moves within the yard', () => {
    const dismissedState = { ...buildAskedState(), question: null };

    const state = applyTrack([[400, 2300], [500, 2300], [1500, 2300]], {}, dismissedState);

    expect(state.question).toBeNull();
  });

  it('asks again at the next dwell', () => {
    const dismissedState = { ...buildAskedState(), question: null };

    const { question } = applyTrack([[600, 4000], [900, 4000]], {}, dismissedState);

    expect(question.arrival.recordedAt).toBe(getTripTime(600));
  });

  it('asks about an approximate delivery once the truck is loaded', () => {
    const { question } = applyTrack([[0, 98_000], [300, 98_000]], { subStatus: 'loaded' });

    expect(question.stopKind).toBe('delivery');
  });

  it('asks about the delivery when the pickup was passed without a dwell', () => {
    const { question } = applyTrack([[0, 2000], [5000, 98_000], [5300, 98_000]]);

    expect(question.stopKind).toBe('delivery');
  });

  it('asks nothing about a nearby delivery while the loaded truck is still at the pickup', () => {
    const loadOverrides = {
      subStatus: 'loaded',
      pickup: buildStop({ departedAt: getTripTime(100) }),
      delivery: buildStop({ locationPrecision: 'approximate' }),
    };

    expect(applyTrack([[0, 0], [600, 0]], loadOverrides).question).toBeNull();
  });
});

// prettier-ignore
describe('listConfirmedChanges', () => {
  it('adds the departure when the truck left before the answer', () => {
    const { question } = applyTrack([[3600, 2600], [3615, 2900], [5000, 30_000]], {}, buildAskedState());

    expect(listConfirmedChanges(question)).toMatchObject([
      { subStatus: 'at_pickup', occurredAt: getTripTime(0) },
      { subStatus: 'loaded', occurredAt: getTripTime(3600) },
    ]);
  });
});

describe('removeObsoleteQuestion', () => {
  it('removes the question once the load has reached its stop', () => {
    const state = removeObsoleteQuestion(buildAskedState(), { ...LOAD, subStatus: 'at_pickup' });

    expect(state.question).toBeNull();
  });
});
