import type { Box } from '../page';
import { getHeight, isSameRow } from './geometry';

interface Cell extends Box {
  text: string;
}

/** In font heights. */
const MAX_HEADING_GAP_RATIO = 2;

/**
 * Pairs each cell of a heading row with the cell of the same index in the next row. A centered
 * heading need not overlap a left-aligned value. `cells` must be in reading order.
 */
export function pairColumnHeadings<TableCell extends Cell>(
  cells: TableCell[],
): { heading: TableCell; value: TableCell }[] {
  const rows = groupRows(cells);
  return rows.flatMap((headings, rowIndex) => {
    const values = rows[rowIndex + 1] ?? [];
    if (headings.length < 2 || headings.length !== values.length) return [];
    const pairs = headings.map((heading, index) => ({ heading, value: values[index] ?? heading }));
    const isTable = pairs.every(({ heading, value }, index) => {
      const next = pairs[index + 1];
      const nextColumnLeft = next ? Math.min(next.heading.left, next.value.left) : Infinity;
      return isHeadingOf(heading, value) && Math.max(heading.right, value.right) < nextColumnLeft;
    });
    return isTable ? pairs : [];
  });
}

function groupRows<TableCell extends Cell>(cells: TableCell[]): TableCell[][] {
  const rows: TableCell[][] = [];
  for (const cell of cells) {
    const row = rows.at(-1);
    if (row?.[0] && isSameRow(row[0], cell)) row.push(cell);
    else rows.push([cell]);
  }
  return rows;
}

function isHeadingOf(heading: Cell, value: Cell): boolean {
  const gapRatio = (value.top - heading.bottom) / getHeight(value);
  return !/\d/.test(heading.text) && gapRatio < MAX_HEADING_GAP_RATIO;
}
