import { describe, expect, it } from 'vitest';

import { buildPage } from '@/tests/support/documentPages';

import { MIN_TRUSTED_OCR_CONFIDENCE } from '../page';
import { mergeReadings } from './reread';

function buildWords(text, confidence) {
  return buildPage(text, { source: 'ocr', confidence }).words;
}

describe('mergeReadings', () => {
  it('restores the characters that a confident first reading dropped', () => {
    const words = mergeReadings(buildWords('802', 0.96), buildWords('80216', 0.9));

    expect(words).toMatchObject([{ text: '80216' }]);
  });

  it('replaces a doubtful word with a confident second reading', () => {
    const words = mergeReadings(buildWords('115127', 0.5), buildWords('1/5/27', 0.9));

    expect(words).toMatchObject([{ text: '1/5/27', confidence: 0.9 }]);
  });

  it('ignores a doubtful second reading', () => {
    const firstWords = buildWords('48213', 0.9);

    expect(mergeReadings(firstWords, buildWords('148213', 0.5))).toEqual(firstWords);
  });

  it('distrusts a word whose two confident readings differ', () => {
    const [word] = mergeReadings(buildWords('48213', 0.95), buildWords('48218', 0.95));

    expect(word.confidence).toBeLessThan(MIN_TRUSTED_OCR_CONFIDENCE);
  });

  it('keeps two words that the second reading joins', () => {
    const firstWords = buildWords('CO 80216', 0.9);

    expect(mergeReadings(firstWords, buildWords('CO80216', 0.9))).toEqual(firstWords);
  });
});
