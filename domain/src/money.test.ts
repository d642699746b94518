import fc from 'fast-check';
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

describe('with arbitrary input', () => {
  const PROPERTY_OPTIONS = { seed: 1001, numRuns: 5000 };
  const amountCharacter = fc.constantFrom(...'0123456789.,$-−() \0\n\u00a0e', 'USD');
  const arbitraryText = fc.oneof(
    fc.string({ unit: amountCharacter, maxLength: 8 }),
    fc.string({ unit: 'binary' }),
  );
  const arbitraryCents = fc.integer({ min: 1, max: 100_000_000 });

  it('returns null or the value of all digits in the text', () => {
    const property = fc.property(arbitraryText, (text) => {
      const digitCents = Math.round(Number(text.replace(/[^\d.]/g, '')) * 100);

      expect([null, digitCents]).toContain(parseAmountCents(text));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('refuses any value or returns whole cents of at most $1,000,000', () => {
    const property = fc.property(fc.oneof(arbitraryText, fc.anything()), (value) => {
      const { success, data } = signedAmountTextSchema.safeParse(value);

      return !success || (Number.isInteger(data) && Math.abs(data) <= 100_000_000);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads every formatted charge and credit back exactly', () => {
    const property = fc.property(arbitraryCents, fc.constantFrom(1, -1), (amountCents, sign) => {
      const signedCents = sign * amountCents;

      expect(signedAmountTextSchema.parse(formatCents(signedCents))).toBe(signedCents);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns null for an amount with a NUL character at any index', () => {
    const property = fc.property(arbitraryCents.map(formatCents), fc.nat(13), (text, index) => {
      expect(parseAmountCents(`${text.slice(0, index)}\0${text.slice(index)}`)).toBeNull();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
