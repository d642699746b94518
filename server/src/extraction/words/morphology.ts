import { type GrayImage, WHITE } from './grayImage';

/** The rows or the columns of an image, as offsets into its pixels. */
export interface Axis {
  lineCount: number;
  lineStride: number;
  pixelCount: number;
  pixelStride: number;
}

export function getAxes({ width, height }: GrayImage): { rows: Axis; columns: Axis } {
  return {
    rows: { lineCount: height, lineStride: width, pixelCount: width, pixelStride: 1 },
    columns: { lineCount: width, lineStride: 1, pixelCount: height, pixelStride: width },
  };
}

/** A morphological closing: erases dark shapes that are under `2 * radius` long on any of `axes`. */
export function closeImage(image: GrayImage, axes: Axis[], radius: number): GrayImage {
  const pixels = new Uint8Array(image.pixels);
  for (const axis of axes) dilateLines(pixels, axis, radius);
  return erodeImage({ ...image, pixels }, axes, radius);
}

/** Grows dark shapes by `radius` along each of `axes`, as a dilation of the inverted image. */
export function erodeImage(image: GrayImage, axes: Axis[], radius: number): GrayImage {
  const pixels = new Uint8Array(image.pixels);
  invertPixels(pixels);
  for (const axis of axes) dilateLines(pixels, axis, radius);
  invertPixels(pixels);
  return { ...image, pixels };
}

function invertPixels(pixels: Uint8Array): void {
  for (let index = 0; index < pixels.length; index += 1) {
    pixels[index] = WHITE - (pixels[index] ?? 0);
  }
}

/** The van Herk sliding maximum, whose cost does not depend on `radius`. */
function dilateLines(pixels: Uint8Array, axis: Axis, radius: number): void {
  const { lineCount, lineStride, pixelCount, pixelStride } = axis;
  const blockLength = 2 * radius + 1;
  const line = new Uint8Array(pixelCount + 2 * blockLength);
  const prefixMaxima = new Uint8Array(line.length);
  const suffixMaxima = new Uint8Array(line.length);
  for (let start = 0; start < lineCount * lineStride; start += lineStride) {
    for (let index = 0; index < pixelCount; index += 1) {
      line[index + radius] = pixels[start + index * pixelStride] ?? 0;
    }
    for (let first = 0; first + blockLength <= line.length; first += blockLength) {
      const last = first + blockLength - 1;
      let prefixMaximum = 0;
      let suffixMaximum = 0;
      for (let offset = 0; offset < blockLength; offset += 1) {
        prefixMaximum = Math.max(prefixMaximum, line[first + offset] ?? 0);
        suffixMaximum = Math.max(suffixMaximum, line[last - offset] ?? 0);
        prefixMaxima[first + offset] = prefixMaximum;
        suffixMaxima[last - offset] = suffixMaximum;
      }
    }
    for (let index = 0; index < pixelCount; index += 1) {
      const maximum = Math.max(suffixMaxima[index] ?? 0, prefixMaxima[index + 2 * radius] ?? 0);
      pixels[start + index * pixelStride] = maximum;
    }
  }
}
