import { palette } from './theme';

/** The Dockmile mark in a 100 × 100 box: a D with a road's center line running into it. */
export const LOGO_STROKES = [
  { path: 'M22 22H52a28 28 0 0 1 0 56H22', width: 15, color: palette.onAction },
  { path: 'M20 50h8M43 50h8', width: 10, color: palette.gold },
];
