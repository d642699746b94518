import { LOW_CONFIDENCE_THRESHOLD } from '@dockmile/domain/extraction';
import { describe, expect, it } from 'vitest';

import { parsePageTexts } from '@/tests/support/documentPages';

describe('brokerName', () => {
  it.each([
    ['the letterhead', 'Summit Freight LLC\n40 Mill Rd'],
    ['a logo on two lines', 'Summit\nFreight LLC'],
    ['the terms', 'This load is arranged by Summit Freight LLC ("Broker") for the shipper.'],
    ['a line under the carrier', 'Blue Mesa Trucking LLC\n\nSummit Freight LLC'],
    ['a line under a person labeled Broker', 'BROKER: Dana Ortiz\n\nSummit Freight LLC'],
    ['a line under its software vendor', 'Powered by Orvello Logistics Inc\n\nSummit Freight LLC'],
    [
      'a line under a stop',
      'Pickup\nAcme Logistics Inc\n40 Mill Rd\nDenver, CO 80216\n\nSummit Freight LLC',
    ],
  ])('is read from %s', (_description, text) => {
    expect(parsePageTexts(text).brokerName).toBe('Summit Freight LLC');
  });

  it.each(['First Call Logistics', 'Route 66 Freight', "Murphy's Logistics", 'Origin Transport'])(
    'keeps every word of %s',
    (name) => {
      const text = `${name}\n40 Mill Rd\n\nThis load is arranged by ${name} for the shipper.`;

      expect(parsePageTexts(text).brokerName).toBe(name);
    },
  );

  it('is never a stop heading', () => {
    expect(parsePageTexts('PICK UPS\n40 Mill Rd').brokerName).toBeNull();
  });

  it('is uncertain when only an email domain names the broker', () => {
    const { confidence } = parsePageTexts('ap@summit.test');

    expect(confidence.brokerName).toBeLessThan(LOW_CONFIDENCE_THRESHOLD);
  });

  it("is null on a bill of lading with the shipper's letterhead", () => {
    expect(parsePageTexts('Acme Foods Inc\n40 Mill Rd\nBILL OF LADING').brokerName).toBeNull();
  });
});
