import { amountCentsSchema } from '@dockmile/domain/money';

import { findMaximum, sumValues } from '../collections';
import { getHeight, getHorizontalGap, getVerticalOffset, isSameRow } from '../layout/geometry';
import type { Segment } from '../layout/segments';
import { FOREIGN_CURRENCIES } from '../vocabulary/charges';
import { type Amount, type AmountRole, findAmounts } from './amounts';
import { CONFIDENCE, type Field, limitConfidence } from './field';

const TOTAL_SCORES: Partial<Record<AmountRole, number>> = { carrierTotal: 5, total: 4 };
const CHARGE_ROLES: (AmountRole | null)[] = ['base', 'rate', 'extra'];
const PLAUSIBLE_RATE_CENTS = { min: 100_00, max: 20_000_00 };
const MAX_CHARGE_PITCH_POINTS = 45;
const MAX_CHARGE_COUNT = 10;
const MAX_COLUMN_GAP_POINTS = 20;

/** Returns the carrier's total pay, checked against the sum of the charges. */
export function findRate(segments: Segment[]): Field<number> | null {
  const amounts = findAmounts(segments);
  const rate =
    findLabeledTotal(amounts) ??
    inferTotal(amounts) ??
    findNetTotal(amounts) ??
    findUnlabeledSum(amounts);
  if (!rate || !amountCentsSchema.safeParse(rate.value).success) return null;
  return isPlausible(rate.value) && !amounts.some(isForeignCurrency)
    ? rate
    : limitConfidence(rate, CONFIDENCE.doubtful);
}

function isPlausible(cents: number): boolean {
  return cents >= PLAUSIBLE_RATE_CENTS.min && cents <= PLAUSIBLE_RATE_CENTS.max;
}

function isForeignCurrency({ segment }: Amount): boolean {
  const cells = [segment, segment.neighbors.left, segment.neighbors.right];
  return cells.some((cell) => FOREIGN_CURRENCIES.anywhere.test(cell?.text ?? ''));
}

function getLabelScore({ role }: Amount): number {
  return (role && TOTAL_SCORES[role]) ?? 0;
}

function findLabeledTotal(amounts: Amount[]): Field<number> | null {
  const chargeCents = sumCents(listCharges(amounts));
  const hasCharges = chargeCents !== 0;
  // `Total` also heads weights and counts, so without a currency it must equal the charges.
  const totals = amounts
    .filter((amount) => getLabelScore(amount) > 0)
    .filter((amount) => !amount.segment.isProse || amount.cents >= chargeCents)
    .map((amount) => ({ ...amount, isSum: isSumOfCharges(amount, amounts) }))
    .filter(
      (total) => total.hasCurrency || total.role === 'carrierTotal' || (total.isSum && hasCharges),
    );
  const total = findMaximum(
    totals.toSorted((a, b) => b.cents - a.cents),
    (candidate) =>
      getLabelScore(candidate) +
      (candidate.isSum ? 2 : 0) +
      (isPlausible(candidate.cents) ? 4 : 0) -
      (candidate.segment.isProse ? 2 : 0),
  );
  if (!total) return null;
  const hasRival = totals.some(
    (other) =>
      other.cents !== total.cents &&
      isPlausible(other.cents) &&
      !other.segment.isProse &&
      (other.cents > total.cents || other.role === 'carrierTotal' || !total.isSum),
  );
  // A charge under the total means that the label heads a column, or that more is added to it.
  const [nextAmount] = listColumn(
    total,
    amounts.filter(({ top }) => top > total.top),
  );
  const isFollowedByCharge =
    nextAmount?.role === 'extra' && getVerticalOffset(total, nextAmount) < getHeight(total) * 2.5;
  const isNetOfAdvance = amounts.some(
    ({ role, cents, top }) => role === 'advance' && cents < 0 && top < total.top,
  );
  if (hasRival || isFollowedByCharge || isNetOfAdvance) {
    return { value: total.cents, confidence: CONFIDENCE.uncertain };
  }
  if (total.isSum) return { value: total.cents, confidence: CONFIDENCE.confirmed };
  return {
    value: total.cents,
    confidence: hasCharges ? CONFIDENCE.uncertain : getAmountConfidence(total),
  };
}

/** OCR can read a dollar sign as a digit, so an amount without one needs a check. */
function getAmountConfidence({ segment, hasCurrency, legibility }: Amount): number {
  if (segment.isProse || (segment.isOcr && !hasCurrency)) return CONFIDENCE.uncertain;
  return Math.min(CONFIDENCE.likely, legibility);
}

function isSumOfCharges(total: Amount, amounts: Amount[]): boolean {
  const others = amounts.filter((amount) => amount !== total && amount.role !== 'netTotal');
  const column = listColumn(total, others.filter((amount) => amount.top < total.top).reverse());
  const row = others.filter((amount) => isSameRow(amount, total) && amount.left < total.left);
  return [column, row, listCharges(others)].some((charges) => sumCents(charges) === total.cents);
}

/** Without a labeled total, the total is the last charge if the others add up to it, or their sum. */
function inferTotal(amounts: Amount[]): Field<number> | null {
  const charges = listCharges(amounts);
  const lastCharge = charges.at(-1);
  if (!lastCharge) return null;
  if (lastCharge.role !== 'extra' && sumCents(charges.slice(0, -1)) === lastCharge.cents) {
    return { value: lastCharge.cents, confidence: CONFIDENCE.likely };
  }
  const value = sumCents(charges);
  if (amounts.some(({ role, cents }) => role === 'netTotal' && cents === value)) {
    return { value, confidence: CONFIDENCE.likely };
  }
  const isOnlyPrice =
    lastCharge.role === 'rate' &&
    amounts.every(
      ({ role, cents }) => role === 'other' || role === 'advance' || cents === lastCharge.cents,
    );
  return {
    value,
    confidence: isOnlyPrice ? getAmountConfidence(lastCharge) : CONFIDENCE.uncertain,
  };
}

function findNetTotal(amounts: Amount[]): Field<number> | null {
  const netTotal = amounts.findLast(({ role, hasCurrency }) => role === 'netTotal' && hasCurrency);
  return netTotal ? { value: netTotal.cents, confidence: CONFIDENCE.uncertain } : null;
}

/** With no known label, only arithmetic identifies a total: it equals a column of other amounts. */
function findUnlabeledSum(amounts: Amount[]): Field<number> | null {
  const columnSums = amounts
    .map((amount, index) => [
      amount,
      ...listColumn(amount, amounts.slice(index + 1, index + MAX_CHARGE_COUNT)),
    ])
    .flatMap((column) => column.slice(1).map((_, index) => sumCents(column.slice(0, index + 2))));
  const total = amounts.find(
    ({ role, hasCurrency, cents }) => role === null && hasCurrency && columnSums.includes(cents),
  );
  return total ? { value: total.cents, confidence: CONFIDENCE.uncertain } : null;
}

/** The base charge and the charges listed with it, taking each row's extended amount. */
function listCharges(amounts: Amount[]): Amount[] {
  const candidates = amounts.filter(({ role }) => role === null || CHARGE_ROLES.includes(role));
  const extendedAmounts = candidates.filter(
    (amount) => !candidates.some((other) => isExtensionOf(amount, other)),
  );
  const baseCharge = findMaximum(
    extendedAmounts.filter(
      ({ role, cents }) =>
        (role === 'base' || role === 'rate') && cents >= PLAUSIBLE_RATE_CENTS.min,
    ),
    ({ role, hasCurrency }) => Number(role === 'base') + Number(hasCurrency) * 2,
  );
  if (!baseCharge) return [];
  const index = extendedAmounts.indexOf(baseCharge);
  const totalTop = amounts.find(
    (amount) =>
      (getLabelScore(amount) > 0 || amount.role === 'netTotal') && amount.top > baseCharge.bottom,
  )?.top;
  const laterAmounts = extendedAmounts
    .slice(index + 1)
    .filter(({ top }) => top < (totalTop ?? Infinity));
  return [
    ...listColumn(baseCharge, extendedAmounts.slice(0, index).reverse()).filter(
      ({ role }) => role === 'extra',
    ),
    baseCharge,
    ...laterAmounts.filter((amount) => amount.role === 'extra' && isSameRow(amount, baseCharge)),
    ...listColumn(baseCharge, laterAmounts),
  ];
}

/** In `Fuel  702  $0.64  $449.28`, the last amount extends the ones before it. */
function isExtensionOf(amount: Amount, other: Amount): boolean {
  return isSameRow(amount, other) && other.left > amount.left && other.role === amount.role;
}

/** Follows the column of `start` through `amounts`, which are ordered away from it. */
function listColumn(start: Amount, amounts: Amount[]): Amount[] {
  const column: Amount[] = [];
  for (const amount of amounts) {
    const previous = column.at(-1) ?? start;
    if (Math.abs(getVerticalOffset(previous, amount)) > MAX_CHARGE_PITCH_POINTS) break;
    const isInColumn = getHorizontalGap(start, amount) < MAX_COLUMN_GAP_POINTS;
    if (isInColumn && !isSameRow(previous, amount)) column.push(amount);
  }
  return column;
}

function sumCents(amounts: Amount[]): number {
  return sumValues(amounts.map((amount) => amount.cents));
}
