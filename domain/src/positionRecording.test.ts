import { describe, expect, it } from 'vitest';

import { buildLoad, buildStop } from '@/tests/support/buildLoad';
import { buildReadings, buildTrack, getTripTime } from '@/tests/support/readings';

import { applyPositions } from './geofence';
import { isAccurate } from './position';
import { isNewReading, selectPositionsToRecord } from './positionRecording';

function listRecordedTimes(track, loadOverrides = {}) {
  let state = { load: buildLoad(loadOverrides), previousReading: null };
  return buildReadings(track).flatMap((reading) => {
    const positions = selectPositionsToRecord(state, reading);
    state = {
      load: applyPositions(state.load, positions).load,
      previousReading: isAccurate(reading) ? reading : state.previousReading,
    };
    return positions.map(({ recordedAt }) => recordedAt);
  });
}

// prettier-ignore
describe('selectPositionsToRecord', () => {
  it('records a parked truck every 120 s when readings arrive every second', () => {
    const track = buildTrack(20_000, [{ count: 300, intervalSeconds: 1 }]);

    expect(listRecordedTimes(track)).toEqual([0, 120, 240].map(getTripTime));
  });

  it('records a moving truck every 500 m', () => {
    const track = buildTrack(20_000, [{ count: 50, intervalSeconds: 1, stepMeters: 26 }]);

    expect(listRecordedTimes(track)).toEqual([0, 20, 40].map(getTripTime));
  });

  it('records both sides of a crossing of the 300 m geofence', () => {
    const track = [[0, 450], [10, 380], [20, 310], [30, 290], [40, 200]];

    expect(listRecordedTimes(track)).toEqual([0, 20, 30].map(getTripTime));
  });

  it('records both sides of a crossing of the 500 m geofence', () => {
    const track = [[0, 350], [10, 420], [20, 490], [30, 510], [40, 600]];

    expect(listRecordedTimes(track)).toEqual([0, 20, 30].map(getTripTime));
  });

  it('records a reading once when it is beside two crossings', () => {
    const track = [[0, 10], [12, 718], [24, 10]];

    expect(listRecordedTimes(track)).toEqual([0, 12, 24].map(getTripTime));
  });

  it('records the reading that confirms an implausibly fast departure', () => {
    const track = [[0, 10], [12, 718], [13, 730], [14, 745]];

    const recordedTimes = listRecordedTimes(track, { subStatus: 'at_pickup' });

    expect(recordedTimes).toEqual([0, 12, 13].map(getTripTime));
  });

  it('records inaccurate readings by time only', () => {
    const track = [[0, 10], [30, 3000, 2000], [60, -3000, 2000], [120, 3000, 2000]];

    expect(listRecordedTimes(track)).toEqual([0, 120].map(getTripTime));
  });

  it('has no geofence around an approximate stop', () => {
    const pickup = buildStop({ locationPrecision: 'approximate' });

    expect(listRecordedTimes([[0, 450], [10, 290]], { pickup })).toEqual([getTripTime(0)]);
  });
});

describe('isNewReading', () => {
  const now = getTripTime(200);
  const [reading] = buildReadings([[200, 0]]);
  const load = buildLoad({ acceptedAt: getTripTime(100) });

  it('accepts a current reading', () => {
    expect(isNewReading({ load, previousReading: null }, reading, now)).toBe(true);
  });

  it('rejects a repeated reading', () => {
    expect(isNewReading({ load, previousReading: reading }, reading, now)).toBe(false);
  });

  it.each([
    ['from before acceptedAt', { recordedAt: getTripTime(99) }],
    ['dated an hour ahead', { recordedAt: getTripTime(3800) }],
    ['with latitude 999', { lat: 999 }],
  ])('rejects a reading %s', (_, overrides) => {
    expect(isNewReading({ load, previousReading: null }, { ...reading, ...overrides }, now)).toBe(
      false,
    );
  });
});
