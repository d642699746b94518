import { type Page, PAGE_SHORT_EDGE_POINTS } from '../page';
import { decodeImage, transformImage } from './grayImage';
import { orientPage } from './orientation';
import { removeShadows } from './shadows';
import { recognizeWords } from './tesseract';

const MIN_SHORT_EDGE_PIXELS = 100;

/** Reads a JPEG or PNG of one page, in any orientation. */
export async function recognizePage(bytes: Uint8Array): Promise<Page> {
  const image = await decodeImage(bytes);
  const shortEdgePixels = Math.min(image.width, image.height);
  if (shortEdgePixels < MIN_SHORT_EDGE_PIXELS) return { source: 'ocr', words: [] };
  const uprightImage = await orientPage(await removeShadows(image));
  const sharpImage = await transformImage(uprightImage, (pipeline) => pipeline.sharpen());
  const scale = PAGE_SHORT_EDGE_POINTS / shortEdgePixels;
  const words = (await recognizeWords(sharpImage)).map((word) => ({
    ...word,
    left: word.left * scale,
    top: word.top * scale,
    right: word.right * scale,
    bottom: word.bottom * scale,
  }));
  return { source: 'ocr', words };
}
