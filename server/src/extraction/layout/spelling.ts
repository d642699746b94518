import { distance } from 'fastest-levenshtein';

import { LABEL_KEYWORDS } from '../vocabulary/general';

const CONFUSABLE_PAIRS = ['cd', 'ce', 'co', 'il', 'ft', 'lt', 'it', 'bd', '0o', '1l', '1i'];
/** A shorter word is often one edit away from a different real word: Road and Load. */
const MIN_FREELY_CORRECTED_LENGTH = 8;

/** Restores a label's keyword from a near miss such as `Tota1` or `Deilvery`. */
export function correctKeyword(text: string): string {
  return text.replace(/^[a-z][a-z01]{3,}(?=\W*$)/i, (word) => {
    const lowerCaseWord = word.toLowerCase();
    const keyword = LABEL_KEYWORDS.find((candidate) => isMisreading(lowerCaseWord, candidate));
    if (!keyword || LABEL_KEYWORDS.includes(lowerCaseWord)) return word;
    return word === word.toUpperCase() ? keyword.toUpperCase() : word.charAt(0) + keyword.slice(1);
  });
}

function isMisreading(word: string, keyword: string): boolean {
  if (word[0] !== keyword[0] || word.startsWith(keyword)) return false;
  const isLong = keyword.length >= MIN_FREELY_CORRECTED_LENGTH;
  if (isLong && word.at(-1) === keyword.at(-1) && distance(word, keyword) === 1) return true;
  if (word.length !== keyword.length) return false;
  const differences = [...word].flatMap((character, index) =>
    character === keyword[index] ? [] : [[character, keyword[index]].sort().join('')],
  );
  return (
    differences.length <= (isLong ? 2 : 1) &&
    differences.every((pair) => CONFUSABLE_PAIRS.includes(pair))
  );
}
