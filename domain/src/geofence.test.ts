import { describe, expect, it } from 'vitest';

import { buildLoad, buildStop } from '@/tests/support/buildLoad';
import { DELIVERY_COORDINATES, offsetNorth, PICKUP_COORDINATES } from '@/tests/support/locations';

import { applyPositions } from './geofence';

const toTimestamp = (time) => new Date(`2027-01-08T${time}Z`).toISOString();

function buildPosition(time, distanceMeters, center = PICKUP_COORDINATES) {
  return { ...offsetNorth(center, distanceMeters), recordedAt: toTimestamp(time) };
}

function buildLoadAtPickup() {
  return applyPositions(buildLoad(), [buildPosition('08:00', 10), buildPosition('08:02', 10)]).load;
}

describe('arrival at the pickup', () => {
  it('sets at_pickup after 120 s within 300 m, dated at the first position', () => {
    const { load } = applyPositions(buildLoad(), [
      buildPosition('08:00', 290),
      buildPosition('08:02', 10),
    ]);

    expect(load).toMatchObject({
      subStatus: 'at_pickup',
      pickup: { arrivedAt: toTimestamp('08:00'), arrivalSource: 'gps' },
    });
  });

  it('stays en_route after 119 s within 300 m', () => {
    const { load } = applyPositions(buildLoad(), [
      buildPosition('08:00', 10),
      buildPosition('08:01:59', 10),
    ]);

    expect(load.subStatus).toBe('en_route');
  });

  it('restarts the dwell when the truck drives past', () => {
    const { load } = applyPositions(buildLoad(), [
      buildPosition('08:00', 10),
      buildPosition('08:01', 900),
      buildPosition('08:02', 10),
    ]);

    expect(load.subStatus).toBe('en_route');
  });

  it('keeps the dwell across a single outlier', () => {
    const { load } = applyPositions(buildLoad(), [
      buildPosition('08:00', 10),
      buildPosition('08:00:12', 718),
      buildPosition('08:02', 10),
    ]);

    expect(load.pickup.arrivedAt).toBe(toTimestamp('08:00'));
  });

  it('infers arrival and departure from a position gap at under 1 m/s', () => {
    const { load } = applyPositions(buildLoad(), [
      buildPosition('08:00', 10),
      buildPosition('11:00', 600),
    ]);

    expect(load.pickup).toMatchObject({
      arrivedAt: toTimestamp('08:00'),
      lastInsideAt: toTimestamp('08:00'),
      departedAt: toTimestamp('11:00'),
    });
  });

  it('ignores a position with accuracyMeters above 200', () => {
    const inaccuratePosition = { ...buildPosition('08:02', 10), accuracyMeters: 201 };

    const { load } = applyPositions(buildLoad(), [buildPosition('08:00', 10), inaccuratePosition]);

    expect(load.subStatus).toBe('en_route');
  });

  it('applies no geofence to an approximate stop', () => {
    const approximateLoad = buildLoad({ pickup: buildStop({ locationPrecision: 'approximate' }) });

    const { load } = applyPositions(approximateLoad, [
      buildPosition('08:00', 10),
      buildPosition('08:10', 10),
    ]);

    expect(load.subStatus).toBe('en_route');
  });
});

describe('departure from the pickup', () => {
  it('sets loaded beyond 500 m', () => {
    expect(applyPositions(buildLoadAtPickup(), [buildPosition('08:04', 510)]).load.subStatus).toBe(
      'loaded',
    );
  });

  it('stays at_pickup between 300 m and 500 m', () => {
    expect(applyPositions(buildLoadAtPickup(), [buildPosition('08:04', 490)]).load.subStatus).toBe(
      'at_pickup',
    );
  });

  it('stays at_pickup for positions 10 m, 718 m and 10 m away, 12 s apart', () => {
    const { load } = applyPositions(buildLoadAtPickup(), [
      buildPosition('08:03:00', 10),
      buildPosition('08:03:12', 718),
      buildPosition('08:03:24', 10),
    ]);

    expect(load.subStatus).toBe('at_pickup');
  });

  it('dates a confirmed departure above 35 m/s at its first position', () => {
    const { load } = applyPositions(buildLoadAtPickup(), [
      buildPosition('08:02:12', 718),
      buildPosition('08:02:24', 900),
    ]);

    expect(load.pickup.departedAt).toBe(toTimestamp('08:02:12'));
  });

  it('ignores a position recorded before a manual arrival', () => {
    const arrivedLoad = buildLoad({
      subStatus: 'at_pickup',
      pickup: buildStop({ arrivedAt: toTimestamp('08:00') }),
    });

    expect(applyPositions(arrivedLoad, [buildPosition('07:50', 9000)]).load.subStatus).toBe(
      'at_pickup',
    );
  });
});

describe('arrival at the delivery', () => {
  const positionAtDelivery = buildPosition('18:00', 290, DELIVERY_COORDINATES);

  it('sets at_delivery within 300 m once loaded', () => {
    expect(
      applyPositions(buildLoad({ subStatus: 'loaded' }), [positionAtDelivery]).load.subStatus,
    ).toBe('at_delivery');
  });

  it('stays en_route at the delivery before loading', () => {
    expect(applyPositions(buildLoad(), [positionAtDelivery]).load.subStatus).toBe('en_route');
  });
});

it('never moves lastPosition back in time', () => {
  const { load } = applyPositions(buildLoadAtPickup(), [buildPosition('07:30', 9000)]);

  expect(load.lastPosition.recordedAt).toBe(toTimestamp('08:02'));
});
