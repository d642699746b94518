import { getQuantile } from '../collections';
import { type GrayImage, transformImage, WHITE } from './grayImage';
import { closeImage, getAxes } from './morphology';

const THUMBNAIL_EDGE_PIXELS = 300;
/** In thumbnail pixels: wide enough to span a filled heading bar. */
const CLOSING_RADIUS = 10;
/** A region darker than this share of the brightest paper is the surface under the page. */
const MIN_PAPER_RATIO = 0.3;
/** Maps the paper's grain to pure white. */
const OUTPUT_GAIN = 1.06;

/** Divides the image by the brightness of its paper, so that paper is white everywhere. */
export async function removeShadows(image: GrayImage): Promise<GrayImage> {
  const thumbnail = await transformImage(image, (pipeline) =>
    pipeline.resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'fill',
      kernel: 'linear',
    }),
  );
  // A morphological closing erases the ink and, unlike a blur, keeps a shadow's edge in position.
  const closed = closeImage(thumbnail, Object.values(getAxes(thumbnail)), CLOSING_RADIUS);
  const paper = await transformImage(closed, (pipeline) =>
    pipeline.resize(image.width, image.height, { fit: 'fill', kernel: 'linear' }),
  );
  const minPaperLevel = getQuantile(closed.pixels, 0.95) * MIN_PAPER_RATIO;
  const pixels = new Uint8Array(image.pixels.length).fill(WHITE);
  for (let index = 0; index < pixels.length; index += 1) {
    const paperLevel = paper.pixels[index] ?? 0;
    if (paperLevel <= minPaperLevel) continue;
    pixels[index] = WHITE * Math.min(1, ((image.pixels[index] ?? 0) * OUTPUT_GAIN) / paperLevel);
  }
  return { ...image, pixels };
}
