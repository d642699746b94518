import { describe, expect, it } from 'vitest';

import { buildLoad, buildStop } from '@/tests/support/buildLoad';
import { offsetNorth, PICKUP_COORDINATES } from '@/tests/support/locations';

import { calculateDetention, isDetentionNoticeDue } from './detention';

const COMPANY = { detentionFreeMinutes: 120, detentionHourlyRateCents: 6000 };
const COMPANY_WITHOUT_RATE = { ...COMPANY, detentionHourlyRateCents: null };

function toTimestamp(time: string) {
  return new Date(`2027-01-08T${time}Z`).toISOString();
}

/** Has an 08:00 appointment and a GPS arrival at 07:40. */
function buildVisitedStop(overrides = {}) {
  return buildStop({
    localDate: '2027-01-08',
    localStartTime: '08:00',
    windowStart: toTimestamp('08:00'),
    windowEnd: toTimestamp('08:00'),
    arrivedAt: toTimestamp('07:40'),
    arrivalSource: 'gps',
    ...overrides,
  });
}

/** Left the pickup at 11:30 by GPS. */
function buildLoadedLoad(stopOverrides = {}, loadOverrides = {}) {
  const pickup = buildVisitedStop({
    lastInsideAt: toTimestamp('11:29'),
    departedAt: toTimestamp('11:30'),
    departureSource: 'gps',
    ...stopOverrides,
  });
  return buildLoad({ subStatus: 'loaded', pickup, ...loadOverrides });
}

/** Has a POD taken at 11:30. */
function buildDeliveredLoad(stopOverrides = {}, loadOverrides = {}) {
  return buildLoad({
    status: 'delivered',
    subStatus: 'delivered',
    deliveredAt: toTimestamp('11:30'),
    delivery: buildVisitedStop(stopOverrides),
    ...loadOverrides,
  });
}

function buildDistantPosition(time: string) {
  return { ...offsetNorth(PICKUP_COORDINATES, 20_000), recordedAt: toTimestamp(time) };
}

function calculateAtPickup(load, company = COMPANY, time = '15:00') {
  return calculateDetention(load, 'pickup', company, toTimestamp(time));
}

function calculateAtDelivery(load) {
  return calculateDetention(load, 'delivery', COMPANY, toTimestamp('15:00'));
}

describe('start of the clock', () => {
  it('is the appointment after an early arrival', () => {
    expect(calculateAtPickup(buildLoadedLoad()).startedAt).toBe(toTimestamp('08:00'));
  });

  it('is the arrival within an appointment window', () => {
    const load = buildLoadedLoad({
      windowEnd: toTimestamp('10:00'),
      arrivedAt: toTimestamp('09:00'),
    });

    expect(calculateAtPickup(load).startedAt).toBe(toTimestamp('09:00'));
  });

  it("is the arrival within the appointment's own minute", () => {
    const load = buildLoadedLoad({ arrivedAt: toTimestamp('08:00:40') });

    expect(calculateAtPickup(load).startedAt).toBe(toTimestamp('08:00:40'));
  });

  it.each([
    ['an arrival after the window', { arrivedAt: toTimestamp('08:01') }],
    ['a date without a time', { localStartTime: null, windowEnd: toTimestamp('23:59') }],
    ['a stop without an arrival', { arrivedAt: null }],
  ])('does not exist for %s', (_description, stopOverrides) => {
    expect(calculateAtPickup(buildLoadedLoad(stopOverrides))).toBeNull();
  });
});

describe('amount', () => {
  it('is $90 for 3.5 hours with 2 free hours at $60', () => {
    expect(calculateAtPickup(buildLoadedLoad())).toMatchObject({
      billableMinutes: 90,
      amountCents: 9000,
    });
  });

  it("uses the load's overrides and rounds to a cent", () => {
    const load = buildLoadedLoad({}, { detentionFreeMinutes: 200, detentionHourlyRateCents: 4000 });

    expect(calculateAtPickup(load, COMPANY_WITHOUT_RATE).amountCents).toBe(667);
  });

  it("is null in a driver's view", () => {
    const load = buildLoadedLoad({}, { rateCents: null, detentionFreeMinutes: 120 });

    expect(calculateAtPickup(load)).toMatchObject({ billableMinutes: 90, amountCents: null });
  });
});

it('returns null when the company has no rate and the load has no override', () => {
  expect(calculateAtPickup(buildLoadedLoad(), COMPANY_WITHOUT_RATE)).toBeNull();
});

it('returns null when the load has its own free time and no rate applies', () => {
  const load = buildLoadedLoad({}, { detentionFreeMinutes: 60 });

  expect(calculateAtPickup(load, COMPANY_WITHOUT_RATE)).toBeNull();
});

it("runs in a driver's view, which hides both rates, when the load has free time", () => {
  const load = buildLoadedLoad({}, { rateCents: null, detentionFreeMinutes: 120 });

  expect(calculateAtPickup(load, COMPANY_WITHOUT_RATE).billableMinutes).toBe(90);
});

describe('end of the clock at the pickup', () => {
  it('is the current time while the truck is there', () => {
    const load = buildLoad({ subStatus: 'at_pickup', pickup: buildVisitedStop() });

    expect(calculateAtPickup(load, COMPANY, '10:15')).toMatchObject({
      departure: null,
      elapsedMinutes: 135,
    });
  });

  it('is the last position inside when a position gap hides the departure', () => {
    const load = buildLoadedLoad({ lastInsideAt: toTimestamp('08:30') });

    expect(calculateAtPickup(load)).toMatchObject({
      departure: { at: toTimestamp('08:30') },
      needsConfirmation: true,
    });
  });

  it('needs no confirmation when the whole gap is within free time', () => {
    const load = buildLoadedLoad({
      lastInsideAt: toTimestamp('08:30'),
      departedAt: toTimestamp('09:30'),
    });

    expect(calculateAtPickup(load).needsConfirmation).toBe(false);
  });

  it('is a manual departure despite a position gap', () => {
    const load = buildLoadedLoad({ lastInsideAt: toTimestamp('08:30'), departureSource: 'manual' });

    expect(calculateAtPickup(load).departure).toEqual({
      at: toTimestamp('11:30'),
      source: 'manual',
    });
  });

  it('needs confirmation when the load skipped the sub-status loaded', () => {
    const load = buildLoad({ subStatus: 'at_delivery', pickup: buildVisitedStop() });

    expect(calculateAtPickup(load)).toMatchObject({ amountCents: 0, needsConfirmation: true });
  });

  it('is the last position inside after the load is cancelled', () => {
    const pickup = buildVisitedStop({ lastInsideAt: toTimestamp('09:00') });
    const load = buildLoad({ status: 'cancelled', subStatus: 'at_pickup', pickup });

    expect(calculateAtPickup(load).departure.at).toBe(toTimestamp('09:00'));
  });
});

describe('end of the clock at the delivery', () => {
  it.each([
    ['positions inside until then', { lastInsideAt: toTimestamp('11:28') }],
    ['a manual arrival and no positions', { arrivalSource: 'manual' }],
  ])('is the POD with %s', (_description, stopOverrides) => {
    expect(calculateAtDelivery(buildDeliveredLoad(stopOverrides)).departure).toEqual({
      at: toTimestamp('11:30'),
      source: 'pod',
    });
  });

  it('is the last position inside when the POD is taken long after it', () => {
    const load = buildDeliveredLoad({ lastInsideAt: toTimestamp('09:00') });

    expect(calculateAtDelivery(load)).toMatchObject({
      departure: { at: toTimestamp('09:00') },
      needsConfirmation: true,
    });
  });

  it('needs confirmation when a distant position follows a manual arrival', () => {
    const load = buildDeliveredLoad(
      { arrivalSource: 'manual' },
      { lastPosition: buildDistantPosition('11:00') },
    );

    expect(calculateAtDelivery(load)).toMatchObject({ amountCents: 0, needsConfirmation: true });
  });

  it('is the last position inside when the truck leaves without a POD', () => {
    const load = buildLoad({
      subStatus: 'at_delivery',
      delivery: buildVisitedStop({ lastInsideAt: toTimestamp('09:00') }),
      lastPosition: buildDistantPosition('09:20'),
    });

    expect(calculateAtDelivery(load).departure.at).toBe(toTimestamp('09:00'));
  });
});

describe('isDetentionNoticeDue', () => {
  it.each([
    ['09:29', false],
    ['09:30', true],
    ['11:00', true],
  ])('at %s is %s for free time that ends at 10:00', (time, expected) => {
    const load = buildLoad({ subStatus: 'at_pickup', pickup: buildVisitedStop() });

    expect(isDetentionNoticeDue(calculateAtPickup(load, COMPANY, time))).toBe(expected);
  });

  it('is false after the departure', () => {
    expect(isDetentionNoticeDue(calculateAtPickup(buildLoadedLoad()))).toBe(false);
  });
});
