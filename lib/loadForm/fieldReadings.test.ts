import { buildExtractionResult } from '@/tests/support/buildExtractionResult';

import { listFieldChanges, listFieldReadings, mergeReadings } from './fieldReadings';

function buildReadings(fields, confidence = {}) {
  return listFieldReadings(buildExtractionResult(fields, confidence));
}

describe('listFieldReadings', () => {
  it('returns the form text of only the fields that were found', () => {
    const result = buildExtractionResult({
      referenceNumbers: ['SF-48213', 'PO 77120'],
      rateCents: 185_000,
      deliveryDate: '2027-02-02',
    });

    expect(listFieldReadings(result)).toMatchObject([
      { name: 'referenceNumbers', text: 'SF-48213, PO 77120' },
      { name: 'rateCents', text: '$1,850.00' },
      { name: 'delivery.localDate', text: '2027-02-02' },
    ]);
  });

  it.each([
    [0.59, true],
    [0.6, false],
  ])('maps confidence %f to isUncertain=%s', (confidence, isUncertain) => {
    const result = buildExtractionResult({ rateCents: 185_000 }, { rateCents: confidence });

    expect(listFieldReadings(result)).toMatchObject([{ isUncertain }]);
  });
});

describe('mergeReadings', () => {
  const total = buildReadings({ rateCents: 185_000 });
  const uncertainRate = buildReadings({ rateCents: 15_000 }, { rateCents: 0.4 });
  const linehaul = buildReadings({ rateCents: 170_000 });

  it('adds a field that the earlier pages lack', () => {
    const broker = buildReadings({ brokerName: 'Summit Freight' });

    expect(mergeReadings(broker, total)).toEqual([...broker, ...total]);
  });

  it('replaces an uncertain reading with a confident one', () => {
    expect(mergeReadings(uncertainRate, total)).toEqual(total);
  });

  it('ignores an uncertain reading of a field that was already read', () => {
    expect(mergeReadings(total, uncertainRate)).toEqual(total);
  });

  it('records a different rate on a later page as conflictingText', () => {
    expect(mergeReadings(linehaul, total)).toMatchObject([
      { text: '$1,700.00', conflictingText: '$1,850.00' },
    ]);
  });

  it('keeps conflictingText when a third page repeats the first rate', () => {
    expect(mergeReadings(mergeReadings(linehaul, total), linehaul)).toMatchObject([
      { conflictingText: '$1,850.00' },
    ]);
  });

  it("drops a middle stop's appointment when the last stop replaces it", () => {
    const middleStop = buildReadings(
      { deliveryAddress: 'Salina, KS', deliveryStartTime: '06:00' },
      { deliveryAddress: 0.5 },
    );
    const lastStop = buildReadings({ deliveryAddress: 'Kansas City, KS' });

    expect(mergeReadings(middleStop, lastStop)).toEqual(lastStop);
  });

  it("does not give the first pickup a second pickup's appointment", () => {
    const firstPickup = buildReadings({ pickupAddress: 'Denver, CO' });
    const secondPickup = buildReadings({ pickupAddress: 'Limon, CO', pickupStartTime: '14:00' });

    expect(mergeReadings(firstPickup, secondPickup)).toEqual(firstPickup);
  });

  it('completes a city with the street address and appointment of a later page', () => {
    const city = buildReadings({ deliveryAddress: 'Kansas City, KS' });
    const stop = buildReadings({
      deliveryAddress: '5000 Kansas Ave, KANSAS CITY, KS 66106',
      deliveryStartTime: '14:00',
    });

    expect(mergeReadings(city, stop)).toEqual(stop);
  });
});

describe('listFieldChanges', () => {
  const previous = buildReadings({ rateCents: 15_000 });
  const next = buildReadings({ rateCents: 185_000 });

  it('fills an empty field', () => {
    expect(listFieldChanges([], next, () => '')).toEqual([
      { name: 'rateCents', text: '$1,850.00' },
    ]);
  });

  it('clears a field whose reading was removed', () => {
    expect(listFieldChanges(previous, [], () => '$150.00')).toEqual([
      { name: 'rateCents', text: '' },
    ]);
  });

  it.each([
    ['typed', '1900', []],
    ['corrected', '1900', previous],
    ['cleared', '', previous],
  ])('leaves a field that the user %s', (_action, fieldText, previousReadings) => {
    expect(listFieldChanges(previousReadings, next, () => fieldText)).toEqual([]);
  });
});
