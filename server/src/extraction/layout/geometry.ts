import type { Box } from '../page';

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getCenterX(box: Box): number {
  return (box.left + box.right) / 2;
}

function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

/** Positive when `box` is lower on the page than `origin`. */
export function getVerticalOffset(origin: Box, box: Box): number {
  return getCenterY(box) - getCenterY(origin);
}

/** 0 for boxes that overlap horizontally. */
export function getHorizontalGap(a: Box, b: Box): number {
  return Math.max(0, a.left - b.right, b.left - a.right);
}

export function isSameRow(a: Box, b: Box): boolean {
  const overlap = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return overlap > Math.min(getHeight(a), getHeight(b)) / 2;
}

export function mergeBoxes(boxes: Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

/** Groups the boxes that follow each other on a row, less than `maxGapRatio` heights apart. */
export function groupRowBoxes<Item extends Box>(boxes: Item[], maxGapRatio: number): Item[][] {
  const groups: Item[][] = [];
  for (const box of boxes.toSorted((a, b) => a.left - b.left)) {
    const group = groups.find((candidate) => isNextBox(candidate.at(-1), box, maxGapRatio));
    if (group) group.push(box);
    else groups.push([box]);
  }
  return groups;
}

function isNextBox(previous: Box | undefined, box: Box, maxGapRatio: number): boolean {
  if (!previous || !isSameRow(previous, box)) return false;
  const gapRatio = (box.left - previous.right) / Math.min(getHeight(previous), getHeight(box));
  return gapRatio < maxGapRatio;
}
