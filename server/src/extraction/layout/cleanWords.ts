import type { Page, Word } from '../page';
import { getHeight } from './geometry';

// These limits bound the quadratic neighbor search and the cost of each pattern.
const MAX_PAGE_WORD_COUNT = 3000;
const MAX_WORD_LENGTH = 80;

const MIN_OCR_CONFIDENCE = 0.45;
const RULE_REMNANTS = /^[|[\]{}~=!'"]+|[|[\]{}~=]+$/g;

/** Returns the page's words with plain punctuation, and without control characters or OCR noise. */
export function cleanWords({ words, source }: Page): Word[] {
  return words
    .slice(0, MAX_PAGE_WORD_COUNT)
    .map((word) => ({ ...word, text: normalizeText(word.text) }))
    .map((word) => (source === 'ocr' ? { ...word, text: removeOcrNoise(word) } : word))
    .filter((word) => word.text !== '' && getHeight(word) > 0);
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/_{2,}|\.{3,}/g, ' ')
    .slice(0, MAX_WORD_LENGTH)
    .replace(/[\p{Pd}\u2212\u00AD]/gu, '-')
    .replace(/\p{C}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function removeOcrNoise({ text, confidence }: Word): string {
  if (confidence < MIN_OCR_CONFIDENCE && !/[a-z]{3}|[A-Z\d]{2}|[#$]/.test(text)) return '';
  return text.replace(RULE_REMNANTS, '');
}
