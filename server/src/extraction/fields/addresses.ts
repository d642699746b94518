import { findStateCode, findZipCode } from '../../stops/zipTable';
import { getHeight, getVerticalOffset } from '../layout/geometry';
import { listNeighbors, type Segment } from '../layout/segments';
import { createSpan, type Span } from '../layout/spans';
import type { Box } from '../page';
import {
  FACILITY_LABELS,
  STATE_LABELS,
  STREET_START,
  STREET_TYPES,
  ZIP_LABELS,
} from '../vocabulary/addresses';
import { matchCity } from './city';
import { CONFIDENCE } from './field';
import { removeStopHeading, startsWithStopHeading } from './headings';
import { compactText } from './similarity';
import { parseStreetBlock, type StreetBlock } from './street';

/** The box is that of the line from the city to the state. */
export interface Address extends StreetBlock, Box {
  city: string;
  stateCode: string;
  zipCode: string | null;
  confidence: number;
  /** The segment that holds the state. */
  segment: Segment;
  /** The address's lines from top to bottom, ending with the city's. */
  lines: Segment[];
}

interface StateMention {
  span: Span;
  stateCode: string;
}

const MAX_LINES_ABOVE_CITY = 4;
/** In font heights. An unused second street line leaves a blank line above the city. */
const MAX_PITCH_RATIO = { nearCity: 3.2, elsewhere: 1.9 };
const MIN_STREET_WORD_CONFIDENCE = 0.7;
const ZIP_AFTER_STATE = new RegExp(
  String.raw`^[\s,.|(-]*(?:/[A-Z]{0,4}|U\.?S\.?A?\b\.?|United States(?: of America)?)?[\s,]*(?:${ZIP_LABELS.source}\W*)?(\d{5})(?:\d{4})?(?![\d/]|[.,]\d| ?lbs)`,
  'i',
);

/** An address is a state that follows a known city, or that precedes one of its ZIP codes. */
export function findAddresses(segments: Segment[]): Address[] {
  const addresses: Address[] = [];
  const usedSegments = new Set<Segment>();
  for (const mention of segments.flatMap(findStateMentions)) {
    const address =
      readAddress(mention, usedSegments) ?? readAddressInZipState(mention, usedSegments);
    if (!address) continue;
    addresses.push(address);
    usedSegments.add(address.segment).add(address.lines.at(-1) ?? address.segment);
  }
  return addresses;
}

export function formatAddress({ street, city, stateCode, zipCode }: Address): string {
  return [street, city, zipCode ? `${stateCode} ${zipCode}` : stateCode].filter(Boolean).join(', ');
}

function findStateMentions(segment: Segment): StateMention[] {
  const unreadState = inferUnreadState(segment);
  if (unreadState) return [unreadState];
  const pattern = /\b(?:(?:new|north|south|west|rhode) )?(?:[a-z]{2,}|\w\w(?= \d{5}|$))/gi;
  return [...segment.text.matchAll(pattern)].flatMap(({ 0: text, index }) => {
    const textAfter = segment.text.slice(index + text.length);
    const stateCode = findStateCode(text) ?? inferMisreadState(segment, text, textAfter);
    return stateCode ? [{ span: createSpan(segment, index, index + text.length), stateCode }] : [];
  });
}

/** OCR can skip a state code that is alone in its cell, between a city and that city's ZIP code. */
function inferUnreadState(segment: Segment): StateMention | null {
  const { text, isOcr } = segment;
  const locality = isOcr && findZipCode(readLeadingZipCode(listZipCells(segment)) ?? '');
  if (!locality || findStateCode(text)) return null;
  if (compactText(text) !== compactText(locality.city)) return null;
  const span = { ...createSpan(segment, 0, text.length), text: '', textBefore: text };
  return { span, stateCode: locality.stateCode };
}

/** OCR often confuses the letters of a state code, as in `1D` for `ID`. */
function inferMisreadState(segment: Segment, text: string, textAfter: string): string | undefined {
  const nextText = text === segment.text ? (segment.neighbors.right?.text ?? '') : textAfter;
  const zipCode = segment.isOcr && text.length <= 2 && ZIP_AFTER_STATE.exec(nextText)?.[1];
  return zipCode ? findZipCode(zipCode)?.stateCode : undefined;
}

function readAddress(
  { span, stateCode }: StateMention,
  usedSegments: Set<Segment>,
): Address | null {
  const { segment } = span;
  const zipSpan = findZipSpan(span, stateCode);
  const zipCode = zipSpan?.text.padStart(5, '0') ?? null;
  if (!zipCode && !isStateWithoutZip(span)) return null;
  for (const cityLine of listCityLines(span)) {
    const linesAbove = listLinesAbove(cityLine.segment, usedSegments);
    const text = [...linesAbove.map((line) => line.text), cityLine.text].join('\n');
    const match = matchCity({ text, stateCode, zipCode, isOcr: segment.isOcr });
    // A state that was inferred from the ZIP code needs the city to confirm it.
    if (!match || (!findStateCode(span.text) && !match.isListed)) continue;
    const block = readStreetBlock(match.textBefore, cityLine.segment);
    const cityStart = Math.max(0, cityLine.text.lastIndexOf(match.city));
    const isZipUnread = !zipCode && (!!block.street || /^\D{0,20}\d+(?: |$)/.test(span.textAfter));
    const mayBeLabel = !match.isListed && cityLine.segment !== segment;
    const lines = [...linesAbove, cityLine.segment];
    const isUncertain = isZipUnread || mayBeLabel || hasIllegibleStreet(block, lines);
    const maxConfidence = isUncertain ? CONFIDENCE.uncertain : (zipSpan ?? span).legibility;
    return {
      ...block,
      left: createSpan(cityLine.segment, cityStart, cityStart + 1).left,
      top: span.top,
      right: span.right,
      bottom: span.bottom,
      city: match.city,
      stateCode,
      zipCode,
      confidence: Math.min(match.confidence, maxConfidence),
      segment,
      lines,
    };
  }
  return null;
}

/** A mistyped or misread state can be another valid state. The city and the ZIP code override it. */
function readAddressInZipState({ span }: StateMention, usedSegments: Set<Segment>): Address | null {
  const stateCode = findZipCode(ZIP_AFTER_STATE.exec(span.textAfter)?.[1] ?? '')?.stateCode;
  const address = stateCode && readAddress({ span, stateCode }, usedSegments);
  if (!address || address.confidence <= CONFIDENCE.likely) return null;
  return { ...address, confidence: CONFIDENCE.uncertain };
}

/** No table can confirm a street, so only the OCR confidence of its words vouches for it. */
function hasIllegibleStreet({ street }: StreetBlock, lines: Segment[]): boolean {
  const streetWords = street?.split(/,? /) ?? [];
  return lines
    .flatMap((line) => line.words)
    .some(
      (word) => word.confidence < MIN_STREET_WORD_CONFIDENCE && streetWords.includes(word.text),
    );
}

/** The ZIP code follows the state, or is in the next cell, or on the next line. */
function findZipSpan({ segment, textAfter }: Span, stateCode: string): Span | null {
  const { below } = segment.neighbors;
  const adjacentZipCode = ZIP_AFTER_STATE.exec(textAfter)?.[1];
  if (adjacentZipCode) return locateText([segment], adjacentZipCode);
  // A system that stores ZIP codes as numbers drops their leading zero.
  const shortZipCode = /^,? (\d{4})(?:,? USA?)?$/.exec(textAfter)?.[1];
  if (shortZipCode && findZipCode(`0${shortZipCode}`)?.stateCode === stateCode) {
    return locateText([segment], shortZipCode);
  }
  if (/\w/.test(textAfter)) return null;
  const rowBelow = below ? [below, ...listNeighbors(below, 'right', 1)] : [];
  for (const cells of [listZipCells(segment), rowBelow, rowBelow.slice(1)]) {
    const zipCode = readLeadingZipCode(cells);
    if (zipCode && findZipCode(zipCode)?.stateCode === stateCode) return locateText(cells, zipCode);
  }
  return null;
}

/** The cells to the right of `segment` that can hold a ZIP code and its label. */
function listZipCells(segment: Segment): Segment[] {
  return listNeighbors(segment, 'right', 3).filter(({ text }) => !STATE_LABELS.whole.test(text));
}

function readLeadingZipCode(cells: Segment[]): string | undefined {
  return ZIP_AFTER_STATE.exec(cells.map((cell) => cell.text).join(' '))?.[1];
}

function locateText(segments: Segment[], text: string): Span | null {
  const segment = segments.find((candidate) => candidate.text.includes(text));
  if (!segment) return null;
  const start = segment.text.lastIndexOf(text);
  return createSpan(segment, start, start + text.length);
}

/** Many state codes are also words or street types: IN, OR, CO, CT. */
function isStateWithoutZip({ text, textBefore, textAfter }: Span): boolean {
  const isCode = /^[A-Z]{2}$/.test(text);
  const isLastWord = !/^\s*[a-z]/i.test(textAfter);
  if (/,\s*$/.test(textBefore)) return isCode || (isLastWord && !/^, ?[A-Z]{2}\b/.test(textAfter));
  return isCode && isLastWord && !/^\d+ /.test(textBefore);
}

/** The city precedes the state, or is in the previous cell, or on the previous line. */
function listCityLines({ segment, textBefore }: Span): { segment: Segment; text: string }[] {
  const rowLines = [
    { segment, text: textBefore },
    ...listNeighbors(segment, 'left', 2).map((cell) => ({ segment: cell, text: cell.text })),
  ].map((line) => ({ ...line, text: removeStateLabel(line.text) }));
  const rowLine = rowLines.find(({ text }) => /[a-z]/i.test(text));
  if (rowLine?.segment === segment) return [rowLine];
  const { above } = segment.neighbors;
  const lines = [rowLine, above && { segment: above, text: above.text }].filter((line) => !!line);
  return above?.text.endsWith(',') ? lines.reverse() : lines;
}

/** Removes `State:`, `ST:` or `Origin State` from the end of `text`. */
function removeStateLabel(text: string): string {
  const remainder = text.replace(STATE_LABELS.atEnd, '').replace(/\bST:\s*$/i, '');
  return remainder !== text && removeStopHeading(remainder).trim() === '' ? '' : remainder;
}

function listLinesAbove(cityLine: Segment, usedSegments: Set<Segment>): Segment[] {
  const lines: Segment[] = [];
  if (startsWithStopHeading(cityLine.text)) return lines;
  for (const line of listNeighbors(cityLine, 'above', MAX_LINES_ABOVE_CITY)) {
    const pitchRatio = getVerticalOffset(line, lines[0] ?? cityLine) / getHeight(cityLine);
    const maxPitchRatio = lines.length < 2 ? MAX_PITCH_RATIO.nearCity : MAX_PITCH_RATIO.elsewhere;
    if (pitchRatio > maxPitchRatio || line.isProse || usedSegments.has(line)) break;
    lines.unshift(line);
    if (isFirstAddressLine(line)) break;
  }
  return lines;
}

function isFirstAddressLine({ text, neighbors }: Segment): boolean {
  const labels = /^\d/.test(text) ? [text] : [text, neighbors.left?.text ?? ''];
  return labels.some(
    (label) => startsWithStopHeading(label) || FACILITY_LABELS.atStart.test(label),
  );
}

/** The street is above the city, or on one of the first two lines of the cell to its left. */
function readStreetBlock(textBeforeCity: string, cityLine: Segment): StreetBlock {
  const block = parseStreetBlock(textBeforeCity);
  const [streetCell, nameCell] = listNeighbors(cityLine, 'left', 2);
  if (block.street || !streetCell) return block;
  const lineBelow = streetCell.neighbors.below?.text ?? '';
  const wrappedLine = /\d$/.test(streetCell.text) ? lineBelow : '';
  const rowBlock = parseStreetBlock(`${nameCell?.text ?? ''}\n${streetCell.text} ${wrappedLine}`);
  if (rowBlock.street) return rowBlock;
  const isStreetBelow = STREET_START.test(lineBelow) && STREET_TYPES.anywhere.test(lineBelow);
  return isStreetBelow ? parseStreetBlock(`${streetCell.text}\n${lineBelow}`) : block;
}
