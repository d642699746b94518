import * as z from 'zod';

const MAX_AMOUNT_CENTS = 100_000_000;

export const amountCentsSchema = z
  .int('Enter an amount')
  .positive('Enter an amount above $0')
  .max(MAX_AMOUNT_CENTS, 'Enter at most $1,000,000');

/** A negative amount is a credit, such as an advance or a discount. */
export const signedAmountCentsSchema = z
  .int('Enter an amount')
  .refine((amountCents) => amountCents !== 0, 'Enter an amount other than $0')
  .refine((amountCents) => Math.abs(amountCents) <= MAX_AMOUNT_CENTS, 'Enter at most $1,000,000');

const CURRENCY_MARKER = /^(?:USD\s?)?\$?|(?:\$|USD)$/gi;
const US_AMOUNT = /^([1-9]\d{0,2}(?:,\d{3}){1,3}|\d{0,12})(?:\.(\d{0,2}))?$/;
const NEGATIVE_AMOUNT = /^\$?[-−–](.+)$|^\((.+)\)$/;

/** Returns null for text that is not one unambiguous US amount, such as `1.850` or `18,50`. */
export function parseAmountCents(text: string): number | null {
  const amountText = text.trim().replace(CURRENCY_MARKER, '').trim();
  const [, dollars = '', cents = ''] = US_AMOUNT.exec(amountText) ?? [];
  if (dollars === '' && cents === '') return null;
  return Number(dollars.replaceAll(',', '')) * 100 + Number(cents.padEnd(2, '0'));
}

/** Also reads a credit, written as `-$50`, `$-50` or `($50)`. */
function parseSignedAmountCents(text: string): number | null {
  const [, afterMinusSign, inParentheses] = NEGATIVE_AMOUNT.exec(text) ?? [];
  const creditText = afterMinusSign ?? inParentheses;
  if (creditText === undefined) return parseAmountCents(text);
  const creditCents = parseAmountCents(creditText);
  return creditCents === null ? null : -creditCents;
}

function createAmountTextSchema(
  parseCents: (text: string) => number | null,
  centsSchema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, 'Enter an amount')
    .transform(parseCents)
    .pipe(z.number('Enter dollars and cents, like 1,850.00'))
    .pipe(centsSchema);
}

/** An amount as a user types it, converted to cents. */
export const amountTextSchema = createAmountTextSchema(parseAmountCents, amountCentsSchema);

export const signedAmountTextSchema = createAmountTextSchema(
  parseSignedAmountCents,
  signedAmountCentsSchema,
);

const usdFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function formatCents(amountCents: number): string {
  return usdFormat.format(amountCents / 100);
}
