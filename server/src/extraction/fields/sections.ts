import { findMinimum } from '../collections';
import {
  getCenterX,
  getHeight,
  getHorizontalGap,
  getVerticalOffset,
  isSameRow,
} from '../layout/geometry';
import type { Box } from '../page';
import { type Heading, isNumbered } from './headings';

/** The part of the page under a heading. Headings side by side divide the page into columns. */
export interface Section {
  heading: Heading;
  left: number;
  right: number;
}

/** In font heights: how far above its heading a value on the same row can be. */
export const SAME_ROW_TOLERANCE = 0.7;

const SIDE_BY_SIDE_TOLERANCE = 0.9;
const ALIGNMENT_TOLERANCE_POINTS = 8;
const MAX_OTHER_SECTION_HEIGHT_POINTS = 90;
const MAX_OTHER_SECTION_GAP_POINTS = 130;
// Values are usually under or to the right of their heading, so distance to the left costs more.
const RIGHTWARD_COST = 0.04;
const LEFTWARD_COST = 0.5;

export function createSections(headings: Heading[]): Section[] {
  return headings.map((heading) => {
    const siblings = headings.filter((other) => areSideBySide(heading, other));
    const leftSibling = siblings.findLast((other) => other.left < heading.left);
    const rightSibling = siblings.find((other) => other.left > heading.left);
    const isSidebar = heading.role === 'other' && isLeftAligned(heading);
    const ownLeft = isSidebar ? heading.left - ALIGNMENT_TOLERANCE_POINTS : -Infinity;
    return {
      heading,
      left: leftSibling ? findColumnBoundary(leftSibling, heading) : ownLeft,
      right: rightSibling ? findColumnBoundary(heading, rightSibling) : Infinity,
    };
  });
}

/** Returns the nearest heading above `box` or at most `tolerance` font heights below it. */
export function findHeadingOf(
  box: Box,
  sections: Section[],
  tolerance = SAME_ROW_TOLERANCE,
): Heading | undefined {
  const headings = sections
    .filter((section) => containsBox(section, box, tolerance))
    .map((section) => section.heading);
  return findMinimum(
    headings,
    (heading) =>
      getVerticalOffset(heading, box) + getHorizontalGap(heading, box) * getGapCost(heading, box),
  );
}

/** A heading that is alone on its row spans the page, wherever its text is placed. */
function getGapCost(heading: Heading, box: Box): number {
  const { left, right } = heading.segment.neighbors;
  const isInOtherColumn = heading.left > box.right && (left ?? right) && !isSameRow(heading, box);
  return isInOtherColumn ? LEFTWARD_COST : RIGHTWARD_COST;
}

function containsBox({ heading, left, right }: Section, box: Box, tolerance: number): boolean {
  const offset = getVerticalOffset(heading, box);
  if (offset < -tolerance * getHeight(box) || box.left < left || box.left >= right) return false;
  const { right: nextCell } = heading.segment.neighbors;
  const isInNextCell =
    !!nextCell && isSameRow(nextCell, box) && getHorizontalGap(nextCell, box) === 0;
  if (heading.role !== 'other' || (isInNextCell && !/\w/.test(heading.textAfter))) return true;
  return (
    offset < MAX_OTHER_SECTION_HEIGHT_POINTS &&
    getHorizontalGap(heading, box) < MAX_OTHER_SECTION_GAP_POINTS
  );
}

function areSideBySide(a: Heading, b: Heading): boolean {
  const areDistinct = a.role !== 'neutral' && b.role !== 'neutral' && a.kind !== b.kind;
  const areInSequence = a.role === b.role && a.text !== b.text && isNumbered(a) && isNumbered(b);
  if (!areDistinct && !areInSequence) return false;
  return Math.abs(getVerticalOffset(a, b)) < getHeight(a) * SIDE_BY_SIDE_TOLERANCE;
}

function findColumnBoundary(leftHeading: Heading, rightHeading: Heading): number {
  const { left, below } = rightHeading.segment.neighbors;
  if (isLeftAligned(rightHeading) || /\w/.test(rightHeading.textAfter)) {
    return rightHeading.left - ALIGNMENT_TOLERANCE_POINTS;
  }
  // A centered heading starts further right than the values of its column.
  const valueLeft = below && below.left > leftHeading.right ? below.left : Infinity;
  const boundary = Math.min(rightHeading.left, valueLeft) - ALIGNMENT_TOLERANCE_POINTS;
  if (left !== leftHeading.segment) return boundary;
  return Math.min(boundary, (getCenterX(leftHeading) + getCenterX(rightHeading)) / 2);
}

function isLeftAligned({ left, segment }: Heading): boolean {
  const { below } = segment.neighbors;
  return below !== undefined && Math.abs(below.left - left) < ALIGNMENT_TOLERANCE_POINTS;
}
