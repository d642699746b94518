import { buildExtractionResult } from '@/tests/support/buildExtractionResult';

import { listFieldReadings, resolveReading } from './fieldReadings';

function buildReading(text, overrides = {}) {
  return { name: 'rateCents', text, isUncertain: false, ...overrides };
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

describe('resolveReading', () => {
  const next = buildReading('$1,850.00');
  const uncertain = buildReading('$150.00', { isUncertain: true });

  it('fills an empty field', () => {
    expect(resolveReading('', undefined, next)).toBe(next);
  });

  it.each([
    ['typed', '1900', undefined],
    ['corrected', '1900', uncertain],
    ['cleared', '', uncertain],
  ])('leaves a field that the user %s', (_action, currentText, previous) => {
    expect(resolveReading(currentText, previous, next)).toBeNull();
  });

  it('replaces an uncertain reading with a confident one', () => {
    expect(resolveReading(uncertain.text, uncertain, next)).toBe(next);
  });

  it('ignores an uncertain reading of a filled field', () => {
    expect(resolveReading(next.text, next, uncertain)).toBeNull();
  });

  it('marks the rate as uncertain when a later page has another', () => {
    const previous = buildReading('$1,700.00');

    expect(resolveReading(previous.text, previous, next)).toEqual({
      ...previous,
      isUncertain: true,
    });
  });
});
