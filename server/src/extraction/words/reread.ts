import { getHeight, groupRowBoxes, mergeBoxes } from '../layout/geometry';
import { MIN_TRUSTED_OCR_CONFIDENCE, type Word } from '../page';
import { type GrayImage, transformImage } from './grayImage';
import { recognizeLine } from './tesseract';

/** In font heights. The margin holds any dropped characters, and stops short of the next phrase. */
const MAX_WORD_GAP_RATIO = 2;
const MARGIN_RATIO = { horizontal: 1.5, vertical: 0.12 };
const BORDER_PIXELS = 10;
/** A longer phrase is a sentence of the terms. */
const MAX_PHRASE_WORD_COUNT = 9;
/** A phrase takes about 40 ms. */
const MAX_PHRASE_COUNT = 40;
const DISPUTED_CONFIDENCE = 0.7;

/**
 * Recognizes each short phrase that has a number or a doubtful word again, as a single line.
 * Tesseract's page segmentation can drop a word's outer characters, and its confidence covers only
 * those that it kept: `23452` becomes `234` at 0.96.
 */
export async function rereadPhrases(
  image: GrayImage,
  words: Word[],
  deadlineMs: number,
): Promise<Word[]> {
  const phrases = groupRowBoxes(words, MAX_WORD_GAP_RATIO).filter(needsSecondReading);
  const replacements = new Map<Word, Word | undefined>();
  for (const phrase of phrases.slice(0, MAX_PHRASE_COUNT)) {
    if (Date.now() > deadlineMs) break;
    const mergedWords = mergeReadings(phrase, await recognizePhrase(image, phrase));
    phrase.forEach((word, index) => replacements.set(word, mergedWords[index]));
  }
  return words.map((word) => replacements.get(word) ?? word);
}

/** Returns `firstWords`, each corrected by the one trusted word of `secondWords` at its position. */
export function mergeReadings(firstWords: Word[], secondWords: Word[]): Word[] {
  return firstWords.map((first) => {
    const second = findOnlyOverlap(first, secondWords);
    if (!second || !isTrusted(second) || !findOnlyOverlap(second, firstWords)) return first;
    if (isTrusted(first) && !second.text.includes(first.text)) {
      return { ...first, confidence: DISPUTED_CONFIDENCE };
    }
    return { ...second, top: first.top, bottom: first.bottom };
  });
}

function needsSecondReading(phrase: Word[]): boolean {
  return (
    phrase.length <= MAX_PHRASE_WORD_COUNT &&
    phrase.some((word) => /\d.*\d/.test(word.text) || (!isTrusted(word) && /\w{3}/.test(word.text)))
  );
}

function isTrusted({ confidence }: Word): boolean {
  return confidence >= MIN_TRUSTED_OCR_CONFIDENCE;
}

function findOnlyOverlap(word: Word, otherWords: Word[]): Word | undefined {
  const overlaps = otherWords.filter(({ left, right }) => left < word.right && right > word.left);
  return overlaps.length === 1 ? overlaps[0] : undefined;
}

/** Returns words whose `left` and `right` are in the pixels of `image`. */
async function recognizePhrase(image: GrayImage, phrase: Word[]): Promise<Word[]> {
  const box = mergeBoxes(phrase);
  const marginX = getHeight(box) * MARGIN_RATIO.horizontal;
  const marginY = getHeight(box) * MARGIN_RATIO.vertical;
  const left = Math.max(0, Math.round(box.left - marginX));
  const top = Math.max(0, Math.round(box.top - marginY));
  const width = Math.min(image.width, Math.round(box.right + marginX)) - left;
  const height = Math.min(image.height, Math.round(box.bottom + marginY)) - top;
  const hasArea = width > 0 && height > 0;
  if (!hasArea) return [];
  const lineImage = await transformImage(image, (pipeline) =>
    pipeline.extract({ left, top, width, height }).extend({
      left: BORDER_PIXELS,
      top: BORDER_PIXELS,
      right: BORDER_PIXELS,
      bottom: BORDER_PIXELS,
      background: 'white',
    }),
  );
  const offset = left - BORDER_PIXELS;
  const words = await recognizeLine(lineImage);
  return words.map((word) => ({ ...word, left: word.left + offset, right: word.right + offset }));
}
