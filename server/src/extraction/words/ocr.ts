import { type Page, PAGE_SHORT_EDGE_POINTS, type Word } from '../page';
import { decodeImage, type GrayImage } from './grayImage';
import { orientPage } from './orientation';
import { rereadPhrases } from './reread';
import { removeShadows } from './shadows';
import { sharpenImage } from './sharpen';
import { listInkCorners } from './skew';
import { recognizeWords } from './tesseract';

const MIN_SHORT_EDGE_PIXELS = 100;
const LETTERHEAD_HEIGHT_RATIO = 0.16;

/** Reads a JPEG or PNG of one page, in any orientation. `rereadDeadlineMs` is an epoch time. */
export async function recognizePage(bytes: Uint8Array, rereadDeadlineMs: number): Promise<Page> {
  const image = await decodeImage(bytes);
  if (getShortEdge(image) < MIN_SHORT_EDGE_PIXELS) return { source: 'ocr', words: [] };
  const evenImage = await removeShadows(image);
  // A blank page would be tried in all four orientations.
  if (listInkCorners(evenImage).length === 0) return { source: 'ocr', words: [] };
  const pageImage = await sharpenImage(await orientPage(evenImage));
  const words = await rereadPhrases(pageImage, await recognizeWords(pageImage), rereadDeadlineMs);
  return { source: 'ocr', words: convertToPoints(words, image) };
}

/** Reads only the top of an upright, evenly lit page. */
export async function recognizeLetterhead(bytes: Uint8Array): Promise<Word[]> {
  const image = await decodeImage(bytes);
  if (getShortEdge(image) < MIN_SHORT_EDGE_PIXELS) return [];
  const height = Math.round(image.height * LETTERHEAD_HEIGHT_RATIO);
  const strip = { ...image, height, pixels: image.pixels.subarray(0, image.width * height) };
  return convertToPoints(await recognizeWords(strip), image);
}

function getShortEdge({ width, height }: GrayImage): number {
  return Math.min(width, height);
}

function convertToPoints(words: Word[], pageImage: GrayImage): Word[] {
  const scale = PAGE_SHORT_EDGE_POINTS / getShortEdge(pageImage);
  return words.map((word) => ({
    ...word,
    left: word.left * scale,
    top: word.top * scale,
    right: word.right * scale,
    bottom: word.bottom * scale,
  }));
}
