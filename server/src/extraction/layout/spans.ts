import { type Box, MIN_TRUSTED_OCR_CONFIDENCE } from '../page';
import { getHeight, mergeBoxes } from './geometry';
import { listNeighbors, type Segment } from './segments';

/** A part of a segment's text, with the box of the words that it touches. */
export interface Span extends Box {
  segment: Segment;
  text: string;
  textBefore: string;
  textAfter: string;
  /** The highest confidence that a value read from these words may have. */
  legibility: number;
}

const MAX_CAPTION_GAP_RATIO = 2.2;
const LETTERHEAD_HEIGHT_POINTS = 110;

export function createSpan(segment: Segment, start: number, end: number): Span {
  let wordStart = 0;
  const words = segment.words.filter((word) => {
    const isTouched = wordStart <= end - 1 && wordStart + word.text.length > start;
    wordStart += word.text.length + 1;
    return isTouched;
  });
  const confidence = Math.min(1, ...words.map((word) => word.confidence));
  return {
    ...mergeBoxes(words),
    top: segment.top,
    bottom: segment.bottom,
    segment,
    text: segment.text.slice(start, end),
    textBefore: segment.text.slice(0, start),
    textAfter: segment.text.slice(end),
    legibility: confidence < MIN_TRUSTED_OCR_CONFIDENCE ? 0.2 + confidence * 0.45 : confidence,
  };
}

/** `pattern` must have the global flag. */
export function findSpans(segments: Segment[], pattern: RegExp): Span[] {
  return segments.flatMap((segment) =>
    [...segment.text.matchAll(pattern)].map((match) =>
      createSpan(segment, match.index, match.index + match[0].length),
    ),
  );
}

export function startsSegment(span: Span): boolean {
  return !/[a-z\d]/i.test(span.textBefore);
}

/** The text that precedes `span` on its row: in its own segment, or else in the one to the left. */
export function getLeftLabel(span: Span): string {
  if (!startsSegment(span)) return span.textBefore;
  const [nearest, further] = listNeighbors(span.segment, 'left', 2).map(({ text }) => text);
  // A colon or a number sign can be set apart from its label.
  const label = nearest && /\w/.test(nearest) ? [nearest] : [further, nearest];
  return [...label, span.textBefore].join(' ').trim();
}

/** The column heading or caption of a value that starts its segment. */
export function getCaption(span: Span): string {
  if (!startsSegment(span)) return '';
  const { above, below } = span.segment.neighbors;
  const gapAbove = above ? (span.top - above.bottom) / getHeight(span) : Infinity;
  // A form to be filled in by hand prints small captions close under its lines.
  const isSmallBelow = below && getHeight(below) < getHeight(span) * 0.8 && !/\d/.test(below.text);
  if (isSmallBelow && gapAbove > 1 && below.top - span.bottom < getHeight(span)) return below.text;
  return above && !above.isProse && gapAbove < MAX_CAPTION_GAP_RATIO ? above.text : '';
}

export function isInLetterhead(box: Box): boolean {
  return box.top < LETTERHEAD_HEIGHT_POINTS;
}
