import { findMinimum, getQuantile } from '../collections';
import type { Box, Page, Word } from '../page';
import { FUNCTION_WORDS } from '../vocabulary/general';
import { cleanWords } from './cleanWords';
import {
  getHeight,
  getHorizontalGap,
  getVerticalOffset,
  groupRowBoxes,
  isSameRow,
  mergeBoxes,
} from './geometry';
import { pairColumnHeadings } from './tableRows';

type Direction = 'left' | 'right' | 'above' | 'below';

/** Words on one row with no wide gap between them: a table cell's line, a label, a line of prose. */
export interface Segment extends Box {
  /** The texts of `words`, joined by single spaces. */
  text: string;
  words: Word[];
  pageIndex: number;
  isOcr: boolean;
  isProse: boolean;
  neighbors: Partial<Record<Direction, Segment>>;
}

/** In font heights. OCR measures between inked pixels, which makes its gaps wider. */
const MAX_WORD_GAP_RATIO = { text: 0.85, ocr: 1.15 };
const MAX_VERTICAL_NEIGHBOR_POINTS = 45;
const PAGE_GAP_POINTS = 20;

/** Returns the segments in reading order, with the pages stacked and their margins removed. */
export function buildSegments(pages: Page[]): Segment[] {
  const segments: Segment[] = [];
  let pageTop = 0;
  for (const [pageIndex, page] of pages.entries()) {
    const words = cleanWords(page);
    // The surface around a photographed page yields stray marks, which are not its content.
    const legibleWords = words.filter((word) => word.confidence > 0.7 && /\w{3}/.test(word.text));
    if (words.length === 0) continue;
    const content = mergeBoxes(legibleWords.length > 0 ? legibleWords : words);
    const offset = pageTop - content.top;
    const movedWords = words.map((word) => ({
      ...word,
      top: word.top + offset,
      bottom: word.bottom + offset,
    }));
    const pageSegments = groupRowBoxes(movedWords, MAX_WORD_GAP_RATIO[page.source])
      .map((group) => createSegment(group, pageIndex, page.source === 'ocr'))
      .sort(compareReadingOrder);
    linkNeighbors(pageSegments);
    segments.push(...pageSegments);
    pageTop += getHeight(content) + PAGE_GAP_POINTS;
  }
  return segments;
}

export function compareReadingOrder(a: Box, b: Box): number {
  return isSameRow(a, b) ? a.left - b.left : a.top - b.top;
}

/** Returns up to `maxCount` successive neighbors, nearest first. */
export function listNeighbors(segment: Segment, direction: Direction, maxCount: number): Segment[] {
  const neighbor = segment.neighbors[direction];
  if (!neighbor || maxCount === 0) return [];
  return [neighbor, ...listNeighbors(neighbor, direction, maxCount - 1)];
}

function createSegment(words: Word[], pageIndex: number, isOcr: boolean): Segment {
  const functionWordCount = words.filter((word) => FUNCTION_WORDS.whole.test(word.text)).length;
  const plainWordCount = words.filter((word) => /^[a-z']{2,}\W?$/i.test(word.text)).length;
  const tops = words.map((word) => word.top);
  const bottoms = words.map((word) => word.bottom);
  return {
    ...mergeBoxes(words),
    top: getQuantile(tops, 0.5),
    bottom: getQuantile(bottoms, 0.5),
    text: words.map((word) => word.text).join(' '),
    words,
    pageIndex,
    isOcr,
    isProse: plainWordCount >= 7 && functionWordCount >= 2,
    neighbors: {},
  };
}

function linkNeighbors(pageSegments: Segment[]): void {
  for (const segment of pageSegments) segment.neighbors = findNeighbors(segment, pageSegments);
  for (const { heading, value } of pairColumnHeadings(pageSegments)) {
    heading.neighbors.below = value;
    value.neighbors.above = heading;
  }
}

function findNeighbors(segment: Segment, pageSegments: Segment[]): Segment['neighbors'] {
  const nearby = pageSegments.filter(
    (other) => Math.abs(getVerticalOffset(segment, other)) < MAX_VERTICAL_NEIGHBOR_POINTS,
  );
  const row = nearby.filter((other) => isSameRow(segment, other));
  const column = nearby.filter(
    (other) => !isSameRow(segment, other) && getHorizontalGap(segment, other) === 0,
  );
  // The small weight of the left edges picks the aligned one of several segments on one row.
  const findNearest = (candidates: Segment[]): Segment | undefined =>
    findMinimum(
      candidates,
      (other) =>
        getHorizontalGap(segment, other) +
        Math.abs(getVerticalOffset(segment, other)) +
        Math.abs(segment.left - other.left) * 0.03,
    );
  return {
    left: findNearest(row.filter((other) => other.left < segment.left)),
    right: findNearest(row.filter((other) => other.left > segment.left)),
    above: findNearest(column.filter((other) => other.top < segment.top)),
    below: findNearest(column.filter((other) => other.top > segment.top)),
  };
}
