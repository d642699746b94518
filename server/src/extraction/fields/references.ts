import { splitWords } from '../../stops/zipTable';
import { findMaximum } from '../collections';
import { getHorizontalGap } from '../layout/geometry';
import type { Segment } from '../layout/segments';
import {
  createSpan,
  findSpans,
  getLeftLabel,
  getCaption,
  isInLetterhead,
  type Span,
  startsSegment,
} from '../layout/spans';
import { MEASUREMENT_UNITS } from '../vocabulary/charges';
import { RATE_CONFIRMATION_TITLES } from '../vocabulary/general';
import {
  BILL_OF_LADING_LABELS,
  NUMBER_LABELS,
  REFERENCE_LABELS,
  REFERENCE_QUALIFIERS,
} from '../vocabulary/references';
import { DATE_PATTERN } from './dates';
import { CONFIDENCE, type Field, type ParseContext } from './field';
import { isHouseNumber } from './street';

interface Reference extends Span {
  score: number;
  occurrenceCount: number;
}

const IDENTIFIER_PATTERN =
  /(?<![\w$@/-]|\d[.,:])(?=[a-z_/-]*\d)[a-z\d][\w/-]{1,28}[a-z\d](?:(?<=\d{5})\.\d)?(?![\w@]|[.,:]\d)/gi;
const PHONE_NUMBER = /^(?:1-)?\d{3}-\d{3}-\d{4}$/;
const BARE_NUMBER = /^[A-Z-]{0,5}\d{6,}$/;
const DOCUMENT_NUMBER = /^(?:#|no\b|number\b)\W*\S+$/i;
const EARLIER_LIST_ITEMS = /(?:\S*\d\S*[,;] ?)+$/;
const MAX_REFERENCE_COUNT = 20;
const MAX_LABEL_GAP_POINTS = 100;
const QUALIFIED_LABEL_SCORE = 1;
const UNLABELED_SCORE = 2;
const DOCUMENT_NUMBER_SCORE = 5;
const OWN_BILL_OF_LADING_SCORE = 9;
const BROKER_LABEL_SCORE = 9;
const MIN_LOAD_NUMBER_SCORE = 8;
const MIN_SCORE_MARGIN = 2;

/** Returns the labeled reference numbers, with the most likely load number first. */
export function findReferences(
  segments: Segment[],
  carrier: ParseContext['carrier'],
  isBillOfLading: boolean,
  brokerName = '',
): Field<string[]> | null {
  const identifiers = findSpans(segments, IDENTIFIER_PATTERN)
    .filter(
      (span) =>
        isIdentifier(span) && span.text !== carrier.mcNumber && span.text !== carrier.dotNumber,
    )
    .map(includePrefix);
  const spansByText = Map.groupBy(identifiers, (span) => span.text);
  const references = identifiers.flatMap((span): Reference[] => {
    const labelScore = hasBrokerLabel(span, brokerName)
      ? BROKER_LABEL_SCORE
      : scoreLabels(span, isBillOfLading);
    if (labelScore === 0) return [];
    const occurrenceCount = spansByText.get(span.text)?.length ?? 1;
    const score = labelScore + scorePosition(span) + Math.min(occurrenceCount - 1, 2) / 2;
    return [{ ...span, score, occurrenceCount }];
  });
  const loadNumber = findMaximum(references, ({ score, legibility }) => score + legibility);
  if (!loadNumber) return null;
  // A prefix of the load number is the same number, wrapped at a hyphen.
  const others = references.filter(({ text }) => !loadNumber.text.startsWith(text));
  const texts = new Set([loadNumber, ...others.filter(isShipmentReference)].map(formatReference));
  return {
    value: [...texts].slice(0, MAX_REFERENCE_COUNT),
    confidence: getLoadNumberConfidence(loadNumber, others),
  };
}

function isIdentifier(span: Span): boolean {
  const { text, textAfter } = span;
  return (
    text.replace(DATE_PATTERN, '') !== '' &&
    !PHONE_NUMBER.test(text) &&
    !(MEASUREMENT_UNITS.atStart.test(textAfter) && !textAfter.includes(':')) &&
    !/^\d+(?:lbs?|ft|[ap]m)$/i.test(text) &&
    !isHouseNumber(span)
  );
}

/** In `Load # SF 48213`, the letters belong to the number unless they are a label themselves. */
function includePrefix(span: Span): Span {
  const prefix = /(?<=#:? ?)[A-Z]{1,4}[ -]{1,3}$/.exec(span.textBefore);
  if (!prefix || scoreLabel(prefix[0], false) > 0) return span;
  return createSpan(span.segment, prefix.index, span.textBefore.length + span.text.length);
}

/** An e-signature page gives the document an id of its own, which no broker would recognize. */
function isShipmentReference(reference: Reference): boolean {
  return (
    reference.segment.pageIndex === 0 ||
    !RATE_CONFIRMATION_TITLES.anywhere.test(reference.textBefore)
  );
}

/** OCR cannot tell the case of a letter such as C or S among digits. */
function formatReference({ text, segment }: Span): string {
  return segment.isOcr && !/[a-z]{3}/.test(text) ? text.toUpperCase() : text;
}

/** Some brokers label the load number with their own name: `Summit No.`. */
function hasBrokerLabel(span: Span, brokerName: string): boolean {
  const label = getLeftLabel(span);
  const [brokerWord] = splitWords(brokerName);
  if (!brokerWord || !NUMBER_LABELS.atEnd.test(label)) return false;
  return splitWords(label.replace(NUMBER_LABELS.atEnd, '')).at(-1) === brokerWord;
}

/** The label is after the value in parentheses, or to its left, or above it. */
function scoreLabels(span: Span, isBillOfLading: boolean): number {
  const trailingScore = scoreLabel(/^ ?\((.+?)\)/.exec(span.textAfter)?.[1] ?? '', isBillOfLading);
  if (trailingScore > 0) return trailingScore;
  if (isQuantity(span)) return 0;
  const textBefore = span.textBefore.replace(EARLIER_LIST_ITEMS, '');
  const leftLabel = getLeftLabel({ ...span, textBefore });
  const leftScore = scoreLabel(leftLabel, isBillOfLading);
  // A label that ends in a colon or a number sign owns the value, even if it is not a reference.
  const isOwned = /[a-z] ?[:#]\W*$/i.test(leftLabel) && !textBefore.startsWith('#');
  if (leftScore > 0 || isOwned || /^ [a-z]/i.test(span.textAfter)) return leftScore;
  return scoreLabel(getCaption(span), isBillOfLading) || scoreUnlabeledNumber(span);
}

/** A number that stands alone in the letterhead is the document's own, more surely after `No.`. */
function scoreUnlabeledNumber(span: Span): number {
  if (!isInLetterhead(span)) return 0;
  if (DOCUMENT_NUMBER.test(span.segment.text)) return DOCUMENT_NUMBER_SCORE;
  return BARE_NUMBER.test(span.segment.text) ? UNLABELED_SCORE : 0;
}

/** `450 cases` in another column does not belong to the label on its row. */
function isQuantity(span: Span): boolean {
  const { left } = span.segment.neighbors;
  if (!left || !startsSegment(span) || !/^ [a-z]/i.test(span.textAfter)) return false;
  return getHorizontalGap(left, span) > MAX_LABEL_GAP_POINTS;
}

function scoreLabel(text: string, isBillOfLading: boolean): number {
  const label = text.replace(/\(s\)|'s\b/gi, '');
  const matches = REFERENCE_LABELS.flatMap(({ terms, score }) => {
    const match = terms.atEnd.exec(label);
    return match ? [{ terms, score, start: match.index }] : [];
  });
  const longestMatch = findMaximum(matches, ({ start }) => -start);
  if (!longestMatch) return 0;
  const isQualified = REFERENCE_QUALIFIERS.atEnd.test(label.slice(0, longestMatch.start));
  if (isQualified && !RATE_CONFIRMATION_TITLES.anywhere.test(label)) return QUALIFIED_LABEL_SCORE;
  const isOwnNumber = isBillOfLading && longestMatch.terms === BILL_OF_LADING_LABELS;
  return isOwnNumber ? OWN_BILL_OF_LADING_SCORE : longestMatch.score;
}

/** A form prints its own number at the top, often in or under its title. */
function scorePosition(span: Span): number {
  if (!isInLetterhead(span)) return span.segment.pageIndex === 0 ? 1 : 0;
  const titleText = `${span.segment.neighbors.above?.text ?? ''} ${span.segment.text}`;
  return RATE_CONFIRMATION_TITLES.anywhere.test(titleText) ? 4 : 2.5;
}

function getLoadNumberConfidence(loadNumber: Reference, others: Reference[]): number {
  const hasRival = others.some(({ score }) => loadNumber.score - score < MIN_SCORE_MARGIN);
  if (hasRival || loadNumber.score < MIN_LOAD_NUMBER_SCORE) return CONFIDENCE.uncertain;
  const mayBePartial = loadNumber.text.length < 4 || /^(?:-| \d+$)/.test(loadNumber.textAfter);
  if (mayBePartial) return CONFIDENCE.uncertain;
  if (loadNumber.occurrenceCount > 1) return CONFIDENCE.confirmed;
  return Math.min(CONFIDENCE.likely, loadNumber.legibility);
}
