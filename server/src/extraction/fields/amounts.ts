import { amountCentsSchema, parseAmountCents } from '@dockmile/domain/money';

import { listNeighbors, type Segment } from '../layout/segments';
import { findSpans, getCaption, type Span } from '../layout/spans';
import {
  ADVANCE_LABELS,
  BASE_CHARGE_LABELS,
  CARRIER_TOTAL_LABELS,
  EXTRA_CHARGE_LABELS,
  MEASUREMENT_UNITS,
  NET_TOTAL_LABELS,
  OTHER_AMOUNT_LABELS,
  RATE_LABELS,
  TOTAL_LABELS,
  UNIT_PRICE_LABELS,
  WHOLE_PRICE_PHRASES,
} from '../vocabulary/charges';

export type AmountRole =
  | 'carrierTotal'
  | 'total'
  | 'netTotal'
  | 'base'
  | 'rate'
  | 'extra'
  | 'deduction'
  | 'advance'
  | 'other';

export interface Amount extends Span {
  cents: number;
  /** Null when no label is recognized. */
  role: AmountRole | null;
  hasCurrency: boolean;
}

const AMOUNT_PATTERN =
  /(?:(?:USD ?)?\$ ?|USD ?|(?<![\w.,/#-]))\d[\d,]*(?:\.\d+)*(?![\d/:%]|-\d)(?: ?USD\b|(?![a-z]))/gi;
const MAX_LABEL_WORD_COUNT = 5;
const MAX_TABLE_ROW_COUNT = 12;

/** Finds the sums of money outside the fine print, and a total that a sentence states. */
export function findAmounts(segments: Segment[]): Amount[] {
  return findSpans(segments, AMOUNT_PATTERN).flatMap((span): Amount[] => {
    const cents = parseCents(span);
    if (!cents || isMeasurement(span)) return [];
    const hasCurrency = /\$|USD/i.test(span.text) || /(?:\$|USD)\W*$/.test(getAdjacentText(span));
    const role = span.segment.isProse ? classifySentence(span) : classifyAmount(span);
    if (span.segment.isProse && !(role && hasCurrency)) return [];
    const isMoney = hasCurrency || /\.\d\d$/.test(span.text) || isBareTotal(span);
    if (!isMoney || (!hasCurrency && isInQuantityColumn(span))) return [];
    if (!isDeduction(span)) return [{ ...span, cents, role, hasCurrency }];
    return [{ ...span, cents: -cents, role: role === 'advance' ? role : 'deduction', hasCurrency }];
  });
}

function parseCents({ text, segment }: Span): number | undefined {
  const plainText = text.replace(/,$/, '').replace(/(?<=\.\d\d)0+$/, '');
  // OCR confuses commas and periods, whose meaning follows from their position.
  const correctedText = plainText.replace(/\.(?=\d{3}[.,])/, ',').replace(/,(?=\d\d(?!\d))/, '.');
  return amountCentsSchema.safeParse(parseAmountCents(segment.isOcr ? correctedText : plainText))
    .data;
}

function isMeasurement({ textAfter }: Span): boolean {
  return MEASUREMENT_UNITS.atStart.test(textAfter) && !/^ per (?:load|truck|trip)/i.test(textAfter);
}

function isInQuantityColumn({ segment, textBefore }: Span): boolean {
  const heading = listNeighbors(segment, 'above', MAX_TABLE_ROW_COUNT).find(({ text }) =>
    /[a-z]{2}/i.test(text),
  );
  if (textBefore !== '' || !heading || heading.isProse || /\d/.test(heading.text)) return false;
  return OTHER_AMOUNT_LABELS.anywhere.test(heading.text);
}

/** A cell that reads `-$45.00` or `($45.00)`. */
function isDeduction({ textBefore, textAfter }: Span): boolean {
  return /(?:^| )-$/.test(textBefore) || (textBefore === '(' && textAfter === ')');
}

function getAdjacentText({ textBefore, segment }: Span): string {
  return textBefore || (segment.neighbors.left?.text ?? '');
}

/** `Total Pay: 1850` has neither a currency nor cents. */
function isBareTotal(span: Span): boolean {
  const label = getAdjacentText(span);
  const isPayLabel = CARRIER_TOTAL_LABELS.atEnd.test(label) || RATE_LABELS.atEnd.test(label);
  return isPayLabel && /^[\d,]{3,6}$/.test(span.text);
}

function classifySentence({ textBefore, textAfter }: Span): AmountRole | null {
  const role = classifyLabel(keepLastWords(textBefore));
  const isWholePrice = (role ?? 'rate') === 'rate' && WHOLE_PRICE_PHRASES.atStart.test(textAfter);
  return role === 'carrierTotal' || isWholePrice ? 'carrierTotal' : null;
}

/** Tries the labels from the nearest to the furthest. */
function classifyAmount(span: Span): AmountRole | null {
  const { segment, textBefore, textAfter } = span;
  const leftCells = listNeighbors(segment, 'left', 5).filter(isLabelCell);
  const hasOwnLabel = /[a-z]{3}.*:\W*$/i.test(textBefore);
  const rightCell = segment.neighbors.right;
  const labels = [
    keepLastWords(textBefore.replace(/^.*\d\.\d\d(?=.*[a-z]{3})/i, '')),
    textAfter.includes(':') ? '' : textAfter,
    ...(hasOwnLabel ? [] : leftCells.slice(0, 1).map((cell) => cell.text)),
    hasValue(getCaption(span)) ? '' : getCaption(span),
    rightCell && leftCells.length === 0 && isLabelCell(rightCell) ? rightCell.text : '',
  ];
  return labels.map(classifyLabel).find(Boolean) ?? null;
}

/** The digits of a box number or a remark, as in `18. Total (15 + 16)`, are not a value. */
function hasValue(text: string): boolean {
  return /\d/.test(text.replace(/^\d\d?[.)] |\(.*\)/g, ''));
}

function isLabelCell({ text, isProse }: Segment): boolean {
  return (
    !isProse &&
    /[a-z]{3}/i.test(text.replace(/USD/g, '')) &&
    !MEASUREMENT_UNITS.whole.test(text.replace(/\d/g, ''))
  );
}

function keepLastWords(text: string): string {
  return text.trim().split(' ').slice(-MAX_LABEL_WORD_COUNT).join(' ');
}

function classifyLabel(text: string): AmountRole | null {
  // Neither `Total (fuel included)` nor `Linehaul + Fuel` is a fuel charge.
  const label = text.replace(/(?<=\w.*)(?:[(+]|\bincl).*/i, '');
  if (ADVANCE_LABELS.anywhere.test(label)) return 'advance';
  if (OTHER_AMOUNT_LABELS.anywhere.test(label) || /^\W*miles\W*$/i.test(label)) return 'other';
  if (EXTRA_CHARGE_LABELS.anywhere.test(label)) return 'extra';
  if (UNIT_PRICE_LABELS.anywhere.test(label)) return 'other';
  if (NET_TOTAL_LABELS.anywhere.test(label)) return 'netTotal';
  if (CARRIER_TOTAL_LABELS.anywhere.test(label)) return 'carrierTotal';
  if (BASE_CHARGE_LABELS.anywhere.test(label)) return 'base';
  if (TOTAL_LABELS.anywhere.test(label)) return 'total';
  return RATE_LABELS.anywhere.test(label) ? 'rate' : null;
}
