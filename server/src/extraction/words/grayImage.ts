import sharp, { type Sharp } from 'sharp';

/** About 270 dpi for US Letter. The pixel lengths in this directory assume this scale. */
export const OCR_LONG_EDGE_PIXELS = 3000;
export const WHITE = 255;
/** After shadow removal, a pixel below this level is ink. */
export const INK_THRESHOLD = 170;

/** One byte a pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Applies the EXIF orientation and scales the image for OCR. */
export function decodeImage(bytes: Uint8Array): Promise<GrayImage> {
  return readPixels(
    sharp(bytes, { autoOrient: true, failOn: 'truncated' })
      .flatten({ background: 'white' })
      .resize(OCR_LONG_EDGE_PIXELS, OCR_LONG_EDGE_PIXELS, { fit: 'inside' }),
  );
}

export function transformImage(
  { pixels, width, height }: GrayImage,
  addOperations: (pipeline: Sharp) => Sharp,
): Promise<GrayImage> {
  return readPixels(addOperations(sharp(pixels, { raw: { width, height, channels: 1 } })));
}

export function rotateImage(image: GrayImage, clockwiseDegrees: number): Promise<GrayImage> {
  return transformImage(image, (pipeline) =>
    pipeline.rotate(clockwiseDegrees, { background: 'white' }),
  );
}

/** PGM is a header and the raw pixels, which saves compressing an image only to decompress it. */
export function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), pixels]);
}

async function readPixels(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
