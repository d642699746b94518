import { describe, expect, it } from 'vitest';

import { correctKeyword } from './spelling';

describe('correctKeyword', () => {
  it.each([
    ['Tota1:', 'Total:'],
    ['Deilvery', 'Delivery'],
    ['CONSIGNFE', 'CONSIGNEE'],
  ])('corrects %s to %s', (text, expected) => {
    expect(correctKeyword(text)).toBe(expected);
  });

  it.each(['Road', 'Dale', 'Landing', 'Broken', 'References'])('keeps %s', (text) => {
    expect(correctKeyword(text)).toBe(text);
  });
});
