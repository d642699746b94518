import { type GrayImage, transformImage } from './grayImage';

/** About as wide as a pen stroke, which separates the letters of small print. */
const BLUR_OPTIONS = { sigma: 2.2, minAmplitude: 0.1 };
const DETAIL_GAIN = 2;

/** An unsharp mask. sharp's own converts to the LAB color space, which takes 1 s a page. */
export async function sharpenImage(image: GrayImage): Promise<GrayImage> {
  const blurredImage = await transformImage(image, (pipeline) => pipeline.blur(BLUR_OPTIONS));
  const pixels = new Uint8ClampedArray(image.pixels);
  for (let index = 0; index < pixels.length; index += 1) {
    const level = pixels[index] ?? 0;
    pixels[index] = level + (level - (blurredImage.pixels[index] ?? 0)) * DETAIL_GAIN;
  }
  return { ...image, pixels: new Uint8Array(pixels.buffer) };
}
