import { LOW_CONFIDENCE_THRESHOLD } from '@dockmile/domain/extraction';
import { describe, expect, it } from 'vitest';

import { buildTextSegments } from '@/tests/support/documentPages';

import { findRate } from './rate';

function readRate(text, options = {}) {
  return findRate(buildTextSegments(text, options));
}

describe('findRate', () => {
  it.each([
    ['under its charges', 'Line Haul   $1,500.00\nFuel          $350.00\nTotal       $1,850.00'],
    ['before its label', '$1,850.00 FLAT RATE\n$1,850.00 TOTAL'],
    ['under its label', 'Agreed Amount\n$1,850.00'],
    ['in a numbered box', '18. TOTAL (15 + 16)\n$1,850.00'],
    ['on one line with its charges', 'Line Haul: $1750.00, Tarp: $100.00, TOTAL: $1850.00 USD'],
    ['without a label', 'Line Haul   $1,500.00\nFuel          $350.00\n            $1,850.00'],
    ['after a deduction', 'Line Haul   $1,900.00\nRental       ($50.00)\nTotal       $1,850.00'],
    ['beside a larger cargo value', 'Total Value   $90,000.00\nTotal Pay     $1,850.00'],
    ['without cents or a currency', 'All-In Rate: 1850'],
  ])('is confident of a total %s', (_description, text) => {
    expect(readRate(text)).toEqual({
      value: 185_000,
      confidence: expect.toSatisfy((confidence) => confidence >= LOW_CONFIDENCE_THRESHOLD),
    });
  });

  it.each([
    ['the charges do not add up to the total', 'Line Haul   $1,500.00\nTotal       $7,500.00'],
    ['two totals differ', 'Total Pay: $1,500.00\n\n\n\n\nTotal Rate: $1,650.00'],
    ['no total is printed', 'Line Haul   $1,500.00'],
    ['a charge follows the total', 'Total Rate   $1,500.00\nFuel           $350.00'],
    [
      'an advance is deducted',
      'Line Haul   $1,850.00\nAdvance      -$500.00\nTotal       $1,350.00',
    ],
    ['only a sentence states it', 'We agree to pay the carrier $950.00 for this load on delivery.'],
    ['the currency is not USD', 'Total Pay: $1,500.00 CAD'],
    ['the total is implausibly high', 'Total Pay: $51,500.00'],
  ])('is uncertain when %s', (_description, text) => {
    expect(readRate(text).confidence).toBeLessThan(LOW_CONFIDENCE_THRESHOLD);
  });

  it('is uncertain of an OCR total whose dollar sign may have been read as a digit', () => {
    const rate = readRate('Total Pay: 5950.00', { source: 'ocr' });

    expect(rate.confidence).toBeLessThan(LOW_CONFIDENCE_THRESHOLD);
  });

  it('adds up the extended charges when the total is blank', () => {
    const rate = readRate(`
      Flat Rate        1     $1,500.00     $1,500.00
      Fuel Surcharge   700   $0.50           $350.00
      Total`);

    expect(rate.value).toBe(185_000);
  });

  it('finds a total with an unknown label as the sum of other amounts', () => {
    const rate = readRate('Bid       $1,800.00\nReward       $50.00\nYou get   $1,850.00');

    expect(rate.value).toBe(185_000);
  });

  it('prefers the charges to a smaller total in the fine print', () => {
    const rate = readRate(
      'Line Haul   $1,500.00\n\nIf the load is cancelled, we owe you a total amount of $150.00',
    );

    expect(rate.value).toBe(150_000);
  });

  it('prefers the rate to the balance after an advance', () => {
    const rate = readRate(`
      Rate:           $4,200.00
      Less advance:   $1,000.00
      Balance due:    $3,200.00`);

    expect(rate.value).toBe(420_000);
  });

  it.each([
    ['a total weight', 'Item          Weight\nPaper         12,300.00\nGrand Total   12,300.00'],
    ['a fee in the fine print', 'Detention is paid to the carrier up to a total of $250.00'],
    ['a price per mile', 'Rate: $2.50 per mile'],
  ])('returns null for %s', (_description, text) => {
    expect(readRate(text)).toBeNull();
  });
});
