import { LOW_CONFIDENCE_THRESHOLD } from '@dockmile/domain/extraction';
import { describe, expect, it } from 'vitest';

import { buildTextSegments, PARSE_CONTEXT } from '@/tests/support/documentPages';

import { findReferences } from './references';

function readReferences(text, { isBillOfLading = false, brokerName = '' } = {}) {
  return findReferences(buildTextSegments(text), PARSE_CONTEXT.carrier, isBillOfLading, brokerName);
}

describe('findReferences', () => {
  it.each([
    ['Load #: 48213', '48213'],
    ['Load # SF 48213', 'SF 48213'],
    ['Load # 48213.1', '48213.1'],
    ['Order No.     0048213', '0048213'],
    ['Shipment ID\nSF-48213-A', 'SF-48213-A'],
    ['No. 48213', '48213'],
    ['RATE CONFIRMATION FOR PO# 48213', '48213'],
  ])('reads %j as %s', (text, expected) => {
    expect(readReferences(text).value).toEqual([expected]);
  });

  it('lists the load number before references that are printed above it', () => {
    const references = readReferences('Customer Order # 9911\nPU# 5520, 5521\nTrip # 48213');

    expect(references.value).toEqual(['48213', '9911', '5520', '5521']);
  });

  it("lists the number that is labeled with the broker's name first", () => {
    const references = readReferences('PO # 9911\nSummit No. 48213', {
      brokerName: 'Summit Freight',
    });

    expect(references.value[0]).toBe('48213');
  });

  it("lists a bill of lading's own number first", () => {
    const references = readReferences('Pro # 9911\nBOL No. 48213', { isBillOfLading: true });

    expect(references.value[0]).toBe('48213');
  });

  it.each(['Load: 01/05/2027', 'Reference: 806-555-0142', 'Load: 42000 lbs', 'Trailer # 5318'])(
    'returns null for %s',
    (text) => {
      expect(readReferences(text)).toBeNull();
    },
  );

  it('is uncertain between two equally ranked labels', () => {
    const references = readReferences('Order # 48213\nTrip # 9911');

    expect(references.confidence).toBeLessThan(LOW_CONFIDENCE_THRESHOLD);
  });
});
