import { getQuantile } from '../collections';
import { type GrayImage, WHITE } from './grayImage';
import { type Axis, closeImage, getAxes } from './morphology';

/** One byte a pixel: 1 inside the mask and 0 outside. */
type Mask = Uint8Array;

/** Longer than any stroke of a heading's letters. */
const MIN_RULE_LENGTH_PIXELS = 90;
const BAR_THRESHOLD = 190;
/** Maps a bar's grain to pure white. */
const BAR_GAIN = 1.15;
const MAX_LETTER_WIDTH_PIXELS = 36;
const MIN_BAR_HEIGHT_PIXELS = 26;

/** Tesseract skips light text on a dark bar, and misreads text that touches a table's rules. */
export function removeTableGraphics(image: GrayImage): GrayImage {
  const { rows, columns } = getAxes(image);
  return removeRules(removeRules(whitenBars(image), rows), columns);
}

/** Subtracts whatever stays dark for a rule's length along `axis`, which includes shaded cells. */
function removeRules(image: GrayImage, axis: Axis): GrayImage {
  const { pixels } = closeImage(image, [axis], MIN_RULE_LENGTH_PIXELS / 2);
  for (let index = 0; index < pixels.length; index += 1) {
    pixels[index] = WHITE - (pixels[index] ?? 0) + (image.pixels[index] ?? 0);
  }
  return { ...image, pixels };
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
      pixels[start + offset] = isGrain ? WHITE : Math.min(WHITE, similarity * WHITE * BAR_GAIN);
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
