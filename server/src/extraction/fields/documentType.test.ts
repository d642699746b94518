import { describe, expect, it } from 'vitest';

import { buildTextSegments } from '@/tests/support/documentPages';

import { findDocumentType } from './documentType';

function readDocumentType(text, { hasRate = false } = {}) {
  return findDocumentType(buildTextSegments(text), hasRate)?.value;
}

describe('findDocumentType', () => {
  it.each([
    ['Carrier Load Tender', 'rate_con'],
    ['STRAIGHT BILL OF LADING', 'bol'],
    ['Load Confirmation\nBill of Lading: 48213', 'rate_con'],
    ['Fuel receipt', undefined],
  ])('classifies %j as %s', (text, expected) => {
    expect(readDocumentType(text)).toBe(expected);
  });

  it('classifies a bill of lading that shows a rate as rate_con', () => {
    expect(readDocumentType('Bill of Lading', { hasRate: true })).toBe('rate_con');
  });
});
