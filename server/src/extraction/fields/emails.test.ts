import { describe, expect, it } from 'vitest';

import { buildTextSegments, PARSE_CONTEXT } from '@/tests/support/documentPages';

import { findBrokerEmail } from './emails';

function readBrokerEmail(text, options = {}) {
  return findBrokerEmail(buildTextSegments(text, options), PARSE_CONTEXT.carrier)?.value;
}

describe('findBrokerEmail', () => {
  it('reads the address under an invoicing label in lowercase', () => {
    expect(readBrokerEmail('Send invoices to:\nLoads@Summit.test')).toBe('loads@summit.test');
  });

  it.each(['ap @summit.test', 'ap@summit. test'])('joins %j, which OCR has split', (text) => {
    expect(readBrokerEmail(text, { source: 'ocr' })).toBe('ap@summit.test');
  });

  it('prefers standard invoicing to quick pay', () => {
    const text = 'Invoices: quickpay@summit.test\n\n\n\n\nap@summit.test';

    expect(readBrokerEmail(text)).toBe('ap@summit.test');
  });

  it("ignores the carrier's own address", () => {
    expect(readBrokerEmail('Billing: accounting@bluemesa.test')).toBeUndefined();
  });

  it("ignores a sales contact's address", () => {
    expect(readBrokerEmail('Booked by: dana@summit.test')).toBeUndefined();
  });
});
