import { findMaximum, sumValues } from '../collections';
import { type GrayImage, INK_THRESHOLD, rotateImage, WHITE } from './grayImage';

interface Point {
  x: number;
  y: number;
}

interface SkewEstimate {
  /** Positive when the rows descend to the right. */
  degrees: number;
  /** How much better the ink forms rows at this angle than at others. Higher for upright text. */
  contrast: number;
}

const MAX_SKEW_DEGREES = 20;
const MAX_KEYSTONE_DEGREES = 4;
const MIN_CORRECTED_DEGREES = 0.15;
const MAX_POINT_COUNT = 20_000;
const CORNER_HEIGHT_PIXELS = 4;
const PROFILE_BIN_PIXELS = 4;
const MIN_HALF_DISTANCE_PIXELS = 300;

export function estimateSkew(image: GrayImage): SkewEstimate {
  return findRowAngle(listInkCorners(image), MAX_SKEW_DEGREES);
}

/** Makes the rows of text horizontal. */
export async function straightenImage(image: GrayImage): Promise<GrayImage> {
  const { degrees } = estimateSkew(image);
  const isLevel = Math.abs(degrees) < MIN_CORRECTED_DEGREES;
  return correctKeystone(isLevel ? image : await rotateImage(image, -degrees));
}

/** In a photo taken at an angle, the slope of the rows changes linearly down the page. */
function correctKeystone(image: GrayImage): GrayImage {
  const points = listInkCorners(image);
  const upper = measureRows(points.slice(0, points.length / 2));
  const lower = measureRows(points.slice(points.length / 2));
  const areParallel = Math.abs(lower.degrees - upper.degrees) < MIN_CORRECTED_DEGREES;
  if (areParallel || lower.y - upper.y < MIN_HALF_DISTANCE_PIXELS) return image;
  const degreesPerPixel = (lower.degrees - upper.degrees) / (lower.y - upper.y);
  const { width, height } = image;
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y += 1) {
    const slope = convertToSlope(upper.degrees + (y - upper.y) * degreesPerPixel);
    for (let x = 0; x < width; x += 1) {
      const sourceY = Math.min(height - 2, Math.max(0, y + slope * (x - width / 2)));
      const index = Math.floor(sourceY) * width + x;
      const above = image.pixels[index] ?? WHITE;
      const below = image.pixels[index + width] ?? WHITE;
      pixels[y * width + x] = above + (below - above) * (sourceY - Math.floor(sourceY));
    }
  }
  return { pixels, width, height };
}

function measureRows(points: Point[]): { y: number; degrees: number } {
  return {
    y: sumValues(points.map((point) => point.y)) / Math.max(1, points.length),
    degrees: findRowAngle(points, MAX_KEYSTONE_DEGREES).degrees,
  };
}

/** Samples the top left corners of ink, from the top down. Rules, bars and barcodes have few. */
export function listInkCorners({ pixels, width }: GrayImage): Point[] {
  const isInk = (index: number): boolean => (pixels[index] ?? WHITE) < INK_THRESHOLD;
  const upwardOffset = CORNER_HEIGHT_PIXELS * width;
  const indexes: number[] = [];
  for (let index = upwardOffset; index < pixels.length; index += 1) {
    if (!isInk(index) || isInk(index - 1)) continue;
    if (isInk(index + 1) && !isInk(index + 1 - upwardOffset)) indexes.push(index);
  }
  const stride = Math.ceil(indexes.length / MAX_POINT_COUNT);
  return indexes
    .filter((_, position) => position % stride === 0)
    .map((index) => ({ x: index % width, y: Math.floor(index / width) }));
}

function findRowAngle(points: Point[], maxDegrees: number): SkewEstimate {
  const coarseScores = scoreAngles(points, 0, maxDegrees, 0.5);
  const coarse = findMaximum(coarseScores, ({ score }) => score);
  const fine = findMaximum(scoreAngles(points, coarse?.degrees ?? 0, 0.5, 0.05), (a) => a.score);
  if (!fine || fine.score === 0) return { degrees: 0, contrast: 0 };
  const meanScore = sumValues(coarseScores.map(({ score }) => score)) / coarseScores.length;
  return { degrees: fine.degrees, contrast: fine.score / meanScore };
}

function scoreAngles(
  points: Point[],
  centerDegrees: number,
  radiusDegrees: number,
  stepDegrees: number,
): { degrees: number; score: number }[] {
  return Array.from({ length: (2 * radiusDegrees) / stepDegrees + 1 }, (_, index) => {
    const degrees = centerDegrees - radiusDegrees + index * stepDegrees;
    return { degrees, score: scoreProjection(points, convertToSlope(degrees)) };
  });
}

/** The sum of squares of the projection profile, which peaks when `slope` follows the rows. */
function scoreProjection(points: Point[], slope: number): number {
  const profile = new Uint32Array(4096);
  for (const { x, y } of points) {
    const binIndex = Math.floor((y - x * slope) / PROFILE_BIN_PIXELS) + profile.length / 2;
    profile[binIndex] = (profile[binIndex] ?? 0) + 1;
  }
  return profile.reduce((sum, count) => sum + count * count, 0);
}

function convertToSlope(degrees: number): number {
  return Math.tan((degrees * Math.PI) / 180);
}
