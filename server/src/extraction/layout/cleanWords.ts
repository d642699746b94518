import type { Page, Word } from '../page';
import { getHeight, isSameRow } from './geometry';
import { correctKeyword } from './spelling';

// These limits bound the quadratic neighbor search and the cost of each pattern.
const MAX_PAGE_WORD_COUNT = 3000;
const MAX_WORD_LENGTH = 80;

const MIN_HEIGHT_POINTS = 2;
const MAX_DIGIT_GAP_RATIO = 0.3;
const MIN_OCR_CONFIDENCE = 0.45;
const SPLIT_EMAIL = /\w @[\w-]+\.|\w@[\w-]+\. [a-z]{2}/i;
const RULE_REMNANTS = /^[|[\]{}~=!'"]+|[|[\]{}~=]+$/g;

/** Returns the page's words with plain punctuation, and without control characters or OCR noise. */
export function cleanWords({ words, source }: Page): Word[] {
  const cleanedWords = words
    .slice(0, MAX_PAGE_WORD_COUNT)
    .map((word) => ({ ...word, text: normalizeText(word.text) }))
    .map((word) => (source === 'ocr' ? { ...word, text: correctOcrText(word) } : word))
    .filter((word) => word.text !== '' && getHeight(word) > MIN_HEIGHT_POINTS);
  return source === 'ocr' ? joinSplitWords(cleanedWords) : cleanedWords;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\.+:/, ':')
    .replace(/_{2,}|\.{3,}/g, ' ')
    .slice(0, MAX_WORD_LENGTH)
    .replace(/[\p{Pd}\u2212\u00AD]/gu, '-')
    .replace(/\p{C}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function correctOcrText({ text, confidence }: Word): string {
  const isSpeck = confidence < MIN_OCR_CONFIDENCE && !/[a-z]{3}|[A-Z\d]{2}|[#$/]/.test(text);
  if (isSpeck || /^(?:[il]{1,2}|[I()])$/.test(text)) return '';
  return correctKeyword(text.replace(RULE_REMNANTS, ''));
}

function joinSplitWords(words: Word[]): Word[] {
  const joinedWords: Word[] = [];
  for (const word of words) {
    const previous = joinedWords.at(-1);
    if (previous && (isSplitNumber(previous, word) || isSplitEmail(previous, word))) {
      previous.text += word.text;
      previous.right = word.right;
      previous.confidence = Math.min(previous.confidence, word.confidence);
    } else {
      joinedWords.push({ ...word });
    }
  }
  return joinedWords;
}

/** OCR can put a space before the `@` of an email address, or after the period of its domain. */
function isSplitEmail(first: Word, second: Word): boolean {
  return SPLIT_EMAIL.test(`${first.text} ${second.text}`) && isSameRow(first, second);
}

/** The narrow digit 1 has wide margins, which OCR can take for a space. */
function isSplitNumber(first: Word, second: Word): boolean {
  const gapRatio = Math.abs(second.left - first.right) / getHeight(first);
  return (
    /^#?\d+ \d+$/.test(`${first.text} ${second.text}`) &&
    isSameRow(first, second) &&
    gapRatio < MAX_DIGIT_GAP_RATIO
  );
}
