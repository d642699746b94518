import { getQuantile } from '../collections';
import { type GrayImage, WHITE } from './grayImage';
import { type Axis, closeImage, erodeImage, getAxes } from './morphology';

/** One byte a pixel: 1 inside the mask and 0 outside. */
type Mask = Uint8Array;

/** Longer than any stroke of a heading's letters. */
const MIN_RULE_LENGTH_PIXELS = 90;
/** Perspective tilts a vertical rule, which moves it sideways by up to twice this over that length. */
const MAX_RULE_DRIFT_PIXELS = 3;
const MIN_CELL_HEIGHT_PIXELS = 40;
const RULE_THRESHOLD = 205;
const BAR_THRESHOLD = 190;
/** The ends of a bar blend with the paper, and would invert to a vertical stroke. */
const BAR_END_PIXELS = 4;
/** Maps a bar's grain to pure white. */
const BAR_GAIN = 1.15;
const MAX_LETTER_WIDTH_PIXELS = 36;
const MIN_BAR_HEIGHT_PIXELS = 26;

/** Tesseract skips light text on a dark bar, and misreads text that touches a table's rules. */
export function removeTableGraphics(image: GrayImage): GrayImage {
  return removeRules(whitenBars(image));
}

/**
 * Subtracts whatever stays dark for a rule's length, which includes shaded cells. Both directions
 * are found before either is removed, since removing one cuts the other into short pieces.
 */
function removeRules(image: GrayImage): GrayImage {
  const { rows, columns } = getAxes(image);
  const widenedImage = erodeImage(image, [rows], MAX_RULE_DRIFT_PIXELS);
  const horizontalRules = closeImage(image, [rows], MIN_RULE_LENGTH_PIXELS / 2);
  const verticalRules = closeImage(widenedImage, [columns], MIN_RULE_LENGTH_PIXELS / 2);
  const cellBorders = findCellBorders(widenedImage, horizontalRules);
  const pixels = new Uint8Array(image.pixels.length).fill(WHITE);
  for (let index = 0; index < pixels.length; index += 1) {
    if (cellBorders[index]) continue;
    const ruleLevel = Math.min(
      horizontalRules.pixels[index] ?? 0,
      verticalRules.pixels[index] ?? 0,
    );
    pixels[index] = Math.min(WHITE, WHITE - ruleLevel + (image.pixels[index] ?? 0));
  }
  return { ...image, pixels };
}

/** In a table of one row, a border is as short as a large letter, but it joins two rules. */
function findCellBorders(image: GrayImage, horizontalRules: GrayImage): Mask {
  const { columns } = getAxes(image);
  const rules = createMask(horizontalRules, RULE_THRESHOLD);
  const borders = new Uint8Array(rules.length);
  visitRuns(createMask(image, RULE_THRESHOLD), 1, columns, (start, length) => {
    if (length < MIN_CELL_HEIGHT_PIXELS) return;
    const end = start + (length - 1) * image.width;
    if (rules[start + image.width] && rules[end - image.width]) {
      fillRun(borders, columns, start, length);
    }
  });
  return borders;
}

/** Makes each bar white and its text dark, whether the text was lighter or darker than the bar. */
function whitenBars(image: GrayImage): GrayImage {
  const pixels = new Uint8Array(image.pixels);
  visitRuns(findBars(image), 1, getAxes(image).rows, (start, length) => {
    if (length < MIN_RULE_LENGTH_PIXELS) return;
    const barPixels = image.pixels.subarray(start, start + length);
    const barLevel = Math.min(getQuantile(barPixels, 0.45), BAR_THRESHOLD);
    barPixels.forEach((level, offset) => {
      const similarity = level < barLevel ? level / barLevel : (WHITE - level) / (WHITE - barLevel);
      const isGrain = level < barLevel && barLevel < WHITE / 2;
      const isEnd = offset < BAR_END_PIXELS || offset >= length - BAR_END_PIXELS;
      pixels[start + offset] =
        isGrain || isEnd ? WHITE : Math.min(WHITE, similarity * WHITE * BAR_GAIN);
    });
  });
  return { ...image, pixels };
}

/** A bar is solid ink, apart from letter-sized holes, between two long horizontal runs of ink. */
function findBars(image: GrayImage): Mask {
  const { rows, columns } = getAxes(image);
  const solid = createMask(image, BAR_THRESHOLD);
  const longRuns = new Uint8Array(solid.length);
  visitRuns(solid, 1, rows, (start, length) => {
    if (length >= MIN_RULE_LENGTH_PIXELS) fillRun(longRuns, rows, start, length);
  });
  visitRuns(solid, 0, rows, (start, length) => {
    if (length <= MAX_LETTER_WIDTH_PIXELS) fillRun(solid, rows, start, length);
  });
  const bars = new Uint8Array(solid.length);
  visitRuns(solid, 1, columns, (start, length) => {
    let first = start;
    let last = start + (length - 1) * image.width;
    while (first < last && !longRuns[first]) first += image.width;
    while (last > first && !longRuns[last]) last -= image.width;
    const barHeight = (last - first) / image.width;
    // The outermost rows blend with the paper, and would invert to a rule.
    if (barHeight >= MIN_BAR_HEIGHT_PIXELS) {
      fillRun(bars, columns, first + 2 * image.width, barHeight - 3);
    }
  });
  return bars;
}

function createMask({ pixels }: GrayImage, threshold: number): Mask {
  const mask = new Uint8Array(pixels.length);
  for (let index = 0; index < mask.length; index += 1) {
    if ((pixels[index] ?? WHITE) < threshold) mask[index] = 1;
  }
  return mask;
}

/** Calls `visitRun` for each maximal run of `value` along `axis`. */
function visitRuns(
  mask: Mask,
  value: number,
  { lineCount, lineStride, pixelCount, pixelStride }: Axis,
  visitRun: (start: number, length: number) => void,
): void {
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex += 1) {
    let length = 0;
    for (let position = 0; position <= pixelCount; position += 1) {
      const index = lineIndex * lineStride + position * pixelStride;
      if (position < pixelCount && mask[index] === value) {
        length += 1;
      } else if (length > 0) {
        visitRun(index - length * pixelStride, length);
        length = 0;
      }
    }
  }
}

function fillRun(mask: Mask, axis: Axis, start: number, length: number): void {
  for (let offset = 0; offset < length; offset += 1) {
    mask[start + offset * axis.pixelStride] = 1;
  }
}
