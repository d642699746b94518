import { describe, expect, it } from 'vitest';

import { amountTextSchema, formatCents, parseAmountCents, signedAmountTextSchema } from './money';

describe('parseAmountCents', () => {
  it.each([
    ['$1,850.00', 185_000],
    ['1850', 185_000],
    [' 19.99 ', 1999],
    ['$ 2,175.5', 217_550],
    ['.50', 50],
    ['USD $1,750.00', 175_000],
    ['700 usd', 70_000],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseAmountCents(text)).toBe(expectedCents);
  });

  it.each(['', '$', '.', '1.850', '18,50', '1.850,00', '1 850', '-5', '1e3', '12abc'])(
    'returns null for %j',
    (text) => {
      expect(parseAmountCents(text)).toBeNull();
    },
  );
});

describe('amountTextSchema', () => {
  it.each([
    ['0', 'Enter an amount above $0'],
    ['1,000,000.01', 'Enter at most $1,000,000'],
    ['1.850', 'Enter dollars and cents, like 1,850.00'],
  ])('rejects %j with %j', (text, expectedMessage) => {
    expect(amountTextSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
  });
});

describe('signedAmountTextSchema', () => {
  it.each([
    ['$1,850.00', 185_000],
    [' -$1,850.00 ', -185_000],
    ['$-50', -5000],
    ['($19.99)', -1999],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(signedAmountTextSchema.parse(text)).toBe(expectedCents);
  });

  it.each(['-0', '--5', '-1.850', '(50', '-1,000,000.01'])('rejects %j', (text) => {
    expect(signedAmountTextSchema.safeParse(text).success).toBe(false);
  });
});

it('formats cents as US dollars', () => {
  expect(formatCents(2_500_000_005)).toBe('$25,000,000.05');
});
