import { STOP_KINDS, type StopKind } from '@dockmile/domain/stop';

import { getHorizontalGap, isSameRow } from '../layout/geometry';
import type { Segment } from '../layout/segments';
import { createSpan, type Span } from '../layout/spans';
import { STREET_TYPES } from '../vocabulary/addresses';
import { FUNCTION_WORDS } from '../vocabulary/general';
import {
  HEADING_PREFIXES,
  HEADING_SUFFIXES,
  NEUTRAL_STOP_HEADINGS,
  OTHER_ADDRESS_PHRASES,
  OTHER_PARTY_HEADINGS,
  STOP_ACTIONS,
  STOP_ATTRIBUTES,
  STOP_DIRECTIONS,
  STOP_PARTIES,
} from '../vocabulary/stops';
import type { TermPatterns } from '../vocabulary/terms';
import { hasCompanyEnding } from './companyNames';

interface HeadingType {
  /** `other` introduces an address that is not a stop, such as the carrier's or a remit-to. */
  role: 'action' | 'party' | 'direction' | 'neutral' | 'other';
  kind: StopKind | null;
}

export type Heading = Span & HeadingType;

const MAX_LABEL_GAP_POINTS = 130;
const STOP_INDEX = String.raw`[#(]? ?(?:# ?:?)? ?\d{1,2}(?: ?of ?\d{1,2})?\)?(?![\w/]|[:.,-]\d)`;
const PREFIX = String.raw`^\W*(?:(?:${HEADING_PREFIXES.source}|${STOP_INDEX}|[A-F](?=[ .)]))\W{0,3}){0,4}`;
const SUFFIX = String.raw`(?:\(s\))?(?:[ /&]{1,3}${HEADING_SUFFIXES.source}){0,3}`;

const STOP_HEADING_TYPES: (HeadingType & { pattern: RegExp })[] = [
  ...STOP_KINDS.map((kind) => defineHeadingType('action', kind, STOP_ACTIONS[kind])),
  ...STOP_KINDS.map((kind) => defineHeadingType('party', kind, STOP_PARTIES[kind])),
  ...STOP_KINDS.map((kind) => defineHeadingType('direction', kind, STOP_DIRECTIONS[kind])),
  defineHeadingType('neutral', null, NEUTRAL_STOP_HEADINGS),
];
const OTHER_HEADING = new RegExp(
  String.raw`^\W*${OTHER_PARTY_HEADINGS.source}${SUFFIX}(?: contact)?\s*(?::|$)|^.*${OTHER_ADDRESS_PHRASES.source}`,
  'i',
);

export function findHeadings(segments: Segment[]): Heading[] {
  const headings = segments.flatMap((segment): Heading[] => {
    const match = matchStopHeading(segment.text);
    if (match && isUsedAsHeading(segment, match.length)) {
      return [{ ...createSpan(segment, 0, match.length), role: match.role, kind: match.kind }];
    }
    if (isLoadHeading(segment, segments)) {
      return [{ ...createSpan(segment, 0, segment.text.length), role: 'action', kind: 'pickup' }];
    }
    const otherLength = OTHER_HEADING.exec(segment.text)?.[0].length;
    if (!otherLength) return [];
    return [{ ...createSpan(segment, 0, otherLength), role: 'other', kind: null }];
  });
  return joinRowHeadings(headings);
}

/** `Load` usually labels the load's number, and is a pickup only when it is aligned with `Unload`. */
function isLoadHeading(segment: Segment, segments: Segment[]): boolean {
  if (!/^\d?\W*load\W*$/i.test(segment.text)) return false;
  return segments.some(
    (other) =>
      /^\d?\W*unload\W*$/i.test(other.text) &&
      (isSameRow(segment, other) || getHorizontalGap(segment, other) === 0),
  );
}

/** `Stop 2` with `Delivery` further along its row is one heading. */
function joinRowHeadings(headings: Heading[]): Heading[] {
  const joinedHeadings: Heading[] = [];
  for (const heading of headings) {
    const previous = joinedHeadings.at(-1);
    if (previous && isKindOf(previous, heading)) {
      previous.role = heading.role;
      previous.kind = heading.kind;
    } else {
      joinedHeadings.push(heading);
    }
  }
  return joinedHeadings;
}

function isKindOf(numbered: Heading, heading: Heading): boolean {
  if (heading.role !== 'action' || !isSameRow(numbered, heading)) return false;
  const isSameKind = numbered.role === 'neutral' || numbered.kind === heading.kind;
  return isSameKind && isNumbered(numbered) && !isNumbered(heading);
}

export function isNumbered({ text }: Heading): boolean {
  return /\d/.test(text);
}

export function startsWithStopHeading(text: string): boolean {
  return matchStopHeading(text) !== null;
}

export function removeStopHeading(text: string): string {
  const length = matchStopHeading(text)?.length;
  return length ? removeStopHeading(text.slice(length)) : text;
}

function defineHeadingType(
  role: HeadingType['role'],
  kind: StopKind | null,
  terms: TermPatterns,
): HeadingType & { pattern: RegExp } {
  const pattern = new RegExp(`${PREFIX}${terms.source}${SUFFIX}(?: ?${STOP_INDEX})?`, 'i');
  return { role, kind, pattern };
}

function matchStopHeading(text: string): (HeadingType & { length: number }) | null {
  // A wrapped sentence can start with a stop word, but not with a capital as well.
  if (/^[a-z].*(?: \S+){2}/.test(text)) return null;
  for (const { role, kind, pattern } of STOP_HEADING_TYPES) {
    const headingText = pattern.exec(text)?.[0];
    if (!headingText) continue;
    const textAfter = text.slice(headingText.length);
    if (!isHeadingEnd(role, headingText, textAfter)) return null;
    const length = headingText.length;
    return namesOtherKind(kind, textAfter)
      ? { role: 'neutral', kind: null, length }
      : { role, kind, length };
  }
  return null;
}

function isHeadingEnd(role: HeadingType['role'], headingText: string, textAfter: string): boolean {
  const isStreet = /\d/.test(headingText) && STREET_TYPES.anywhere.test(headingText);
  if (isStreet || STREET_TYPES.whole.test(textAfter)) return false;
  // `P` and `D` count only alone in a table cell, since `P:` labels a phone number.
  if (/^[^a-z]*[pd][^a-z]*$/i.test(headingText)) return textAfter === '';
  if (/^\s*(?::|$)/.test(textAfter)) return true;
  if (/\d\)?$/.test(headingText)) return role !== 'direction';
  if (STOP_ATTRIBUTES.atStart.test(textAfter) || /^[.,']/.test(textAfter)) return false;
  if (role === 'neutral' && textAfter.startsWith(' &')) return false;
  if (role === 'direction') return /^\s*[(/]/.test(textAfter);
  if (/^\s*[^\sa-z]/i.test(textAfter)) return true;
  // An abbreviation that a word follows is more often a name, such as Del Rio.
  return role !== 'neutral' && headingText.length > 4 && /^ [A-Z]/.test(textAfter);
}

/** `Shipper / Consignee` heads a column that holds both kinds. */
function namesOtherKind(kind: StopKind | null, textAfter: string): boolean {
  const otherKind = kind === 'pickup' ? 'delivery' : 'pickup';
  const text = textAfter.replace(/^ and /i, '');
  return STOP_ACTIONS[otherKind].atStart.test(text) || STOP_PARTIES[otherKind].atStart.test(text);
}

function isUsedAsHeading(segment: Segment, headingLength: number): boolean {
  return (
    !isLabeledValue(segment) &&
    !isChargeLabel(segment) &&
    !isCompanyName(segment, headingLength) &&
    !isInstruction(segment, headingLength)
  );
}

/** In `Stop Off  $75.00`, the stop word names a charge. */
function isChargeLabel({ neighbors: { right } }: Segment): boolean {
  return /^(?:\$ ?[\d,.]+|[\d,.]+ USD)$/.test(right?.text ?? '');
}

/** `Origin Freight LLC` is a name, and so is `Origin Materials` directly under a heading. */
function isCompanyName({ text, neighbors: { above } }: Segment, headingLength: number): boolean {
  const textAfter = text.slice(headingLength);
  if (!/^[a-z]+$/i.test(text.slice(0, headingLength)) || !/^ [a-z]/i.test(textAfter)) return false;
  if (textAfter.trim().split(' ').every(hasCompanyEnding)) return true;
  const headingAbove = above && matchStopHeading(above.text);
  return !!headingAbove?.kind && !/\w/.test(above?.text.slice(headingAbove.length) ?? '');
}

/** In `Contact: Shipper` and `Loading Type: Drop`, the stop word is another label's value. */
function isLabeledValue(segment: Segment): boolean {
  const { left } = segment.neighbors;
  if (!left?.text.endsWith(':') || /[:\d]/.test(segment.text)) return false;
  const isStopLabel = HEADING_PREFIXES.whole.test(left.text) || startsWithStopHeading(left.text);
  return !isStopLabel && getHorizontalGap(left, segment) < MAX_LABEL_GAP_POINTS;
}

/** `Unload only at the address shown` is not a heading, but `Deliver to Acme, Tulsa, OK` is. */
function isInstruction({ text, isProse, neighbors }: Segment, headingLength: number): boolean {
  const textAfter = text.slice(headingLength);
  if (/, ?[A-Z]{2}\b|\d{5}/.test(textAfter)) return false;
  const isListItem = /^[-•]/.test(text) && /[a-z]/i.test(textAfter);
  const isClause = /^[;,]? [a-z]\D*$/i.test(textAfter) && FUNCTION_WORDS.anywhere.test(textAfter);
  const endsSentence = /^[a-z]/.test(text) && neighbors.above?.isProse === true;
  return isProse || isListItem || isClause || endsSentence;
}
